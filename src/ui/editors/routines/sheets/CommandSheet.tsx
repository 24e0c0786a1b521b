import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { mixed, object } from 'yup';
import { useRoutineContext } from '../../../../app/routineContext';
import { describeCommandRisk } from '../../../../format/routines/actions';
import type { ActionOf } from '../../../../protocol/routineTypes';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useForm } from '../../../hooks/useForm';
import { durationSchema, readNumber } from '../../numberFields';
import { deviceIdSchema } from './fieldSchemas';
import { MinutesField } from './MinutesField';
import { OutputPartSheet } from './OutputPartSheet';
import type { PartSheetProps } from './PartSheet';

type CommandAction = ActionOf<'command'>;
type CommandValues = Pick<CommandAction, 'deviceId' | 'action'> & { durationMin: string };

const DEFAULT_DURATION_MIN = 20;

const validationSchema = object({
  deviceId: deviceIdSchema,
  durationMin: mixed().when('action', { is: 'on_for', then: () => durationSchema }),
});

function toAction({ deviceId, action, durationMin }: CommandValues): CommandAction {
  const command = { type: 'command', deviceId, action } as const;
  return action === 'on_for' ? { ...command, durationMin: readNumber(durationMin) } : command;
}

export function CommandSheet({
  part,
  onDone,
  callbacks,
}: PartSheetProps<CommandAction>): ReactNode {
  const { t } = useTranslation();
  const context = useRoutineContext();
  const form = useForm<CommandValues>({
    initialValues: {
      deviceId: part?.deviceId ?? '',
      action: part?.action ?? 'on_for',
      durationMin: String(part?.durationMin ?? DEFAULT_DURATION_MIN),
    },
    validationSchema,
    onSubmit: (values) => onDone(toAction(values)),
  });
  const riskMessage = describeCommandRisk(context, toAction(form.values));
  return (
    <OutputPartSheet title={t('routines.types.command.title')} form={form} callbacks={callbacks}>
      <SegmentedControl
        label={t('routines.types.command.title')}
        options={[
          { value: 'on_for', label: t('routines.fields.onFor') },
          { value: 'on', label: t('routines.fields.on') },
          { value: 'off', label: t('routines.fields.off') },
        ]}
        value={form.values.action}
        onChange={(action) => void form.setFieldValue('action', action)}
      />
      {form.values.action === 'on_for' && (
        <MinutesField label={t('routines.fields.duration')} {...form.bindField('durationMin')} />
      )}
      {riskMessage ? <Notice tone="warning" message={riskMessage} /> : null}
    </OutputPartSheet>
  );
}
