import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { usePermissions } from '../../../app/currentSite';
import { formatDuration } from '../../../format/time';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useForm } from '../../hooks/useForm';
import { createWholeNumberSchema, readNumber } from '../numberFields';
import { MAX_COOLDOWN_MIN } from './limits';
import { MinutesField } from './sheets/MinutesField';
import { PartSheet } from './sheets/PartSheet';

interface CooldownProps {
  cooldownMin: number;
  onChange: (cooldownMin: number) => void;
}

const validationSchema = object({ cooldownMin: createWholeNumberSchema(0, MAX_COOLDOWN_MIN) });

function CooldownSheet(props: CooldownProps & { onClose: () => void }): ReactNode {
  const { cooldownMin, onChange, onClose } = props;
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { cooldownMin: String(cooldownMin) },
    validationSchema,
    onSubmit: (values) => {
      onChange(readNumber(values.cooldownMin));
      onClose();
    },
  });
  return (
    <PartSheet title={t('routines.editor.cooldown')} form={form} callbacks={{ onClose }}>
      <MinutesField
        label={t('routines.fields.atLeast')}
        hint={t('routines.editor.cooldownHint')}
        min={0}
        max={240}
        {...form.bindField('cooldownMin')}
      />
    </PartSheet>
  );
}

export function CooldownCard(props: CooldownProps): ReactNode {
  const { t } = useTranslation();
  const { canControl } = usePermissions();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon="timer-sand"
          title={t('routines.editor.cooldown')}
          value={formatDuration(props.cooldownMin)}
          onPress={canControl ? () => setIsEditing(true) : undefined}
        />
      </ListCard>
      {isEditing && <CooldownSheet {...props} onClose={() => setIsEditing(false)} />}
    </>
  );
}
