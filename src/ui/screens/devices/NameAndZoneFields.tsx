import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { object, string } from 'yup';
import type { DashboardZone } from '../../../app/dashboard';
import { createNameSchema } from '../../../app/fieldSchemas';
import { ListCard } from '../../components/Card';
import { getZoneIcon } from '../../components/deviceIcons';
import { ErrorText } from '../../components/ErrorText';
import { ListRow } from '../../components/ListRow';
import { PickerList } from '../../components/PickerList';
import { SectionLabel } from '../../components/SectionLabel';
import { TextField } from '../../components/TextField';
import type { Form } from '../../hooks/useForm';
import { ZoneSheet } from '../zones/ZoneSheet';

export const nameAndZoneSchema = object({
  name: createNameSchema(() => t('devices.nameRequired')),
  zoneId: string().required(() => t('devices.add.zoneRequired')),
});

interface NameAndZoneFieldsProps {
  form: Form<{ name: string; zoneId: string }>;
  zones: DashboardZone[];
  namePlaceholder?: string;
}

export function NameAndZoneFields(props: NameAndZoneFieldsProps): ReactNode {
  const { form, zones, namePlaceholder } = props;
  const [isCreatingZone, setIsCreatingZone] = useState(false);
  const selectZone = (zoneId: string): void => void form.setFieldValue('zoneId', zoneId);
  return (
    <>
      <TextField
        label={t('devices.edit.name')}
        placeholder={namePlaceholder}
        autoCapitalize="words"
        returnKeyType="done"
        {...form.bindField('name')}
      />
      <SectionLabel>{t('devices.edit.zone')}</SectionLabel>
      {zones.length > 0 && (
        <PickerList
          options={zones.map(({ id, name, kind }) => ({
            value: id,
            title: name,
            icon: getZoneIcon(kind),
          }))}
          value={form.values.zoneId}
          onSelect={selectZone}
        />
      )}
      <ListCard>
        <ListRow
          icon="plus"
          tone="action"
          title={t('zones.new')}
          subtitle={zones.length === 0 ? t('zones.emptyMessage') : undefined}
          onPress={() => setIsCreatingZone(true)}
        />
      </ListCard>
      <ErrorText message={form.getError('zoneId')} />
      {isCreatingZone && (
        <ZoneSheet onCreated={selectZone} onClose={() => setIsCreatingZone(false)} />
      )}
    </>
  );
}
