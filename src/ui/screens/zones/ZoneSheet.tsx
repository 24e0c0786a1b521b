import { t } from 'i18next';
import type { PropsWithChildren, ReactNode } from 'react';
import { object } from 'yup';
import { useSite } from '../../../app/currentSite';
import type { DashboardZone } from '../../../app/dashboard';
import { createNameSchema } from '../../../app/fieldSchemas';
import { useZoneActions, type ZoneFields } from '../../../app/zones';
import { SubmitButton } from '../../components/SubmitButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useForm } from '../../hooks/useForm';

const ZONE_KINDS = ['field', 'room'] as const;
const schema = object({ name: createNameSchema(() => t('devices.nameRequired')) });

interface ZoneSheetProps extends PropsWithChildren {
  /** The zone to edit. Without one, the sheet creates a zone. */
  zone?: DashboardZone;
  onCreated?: (zoneId: string) => void;
  onClose: () => void;
}

export function ZoneSheet({ zone, onCreated, onClose, children }: ZoneSheetProps): ReactNode {
  const site = useSite();
  const { createZone, updateZone } = useZoneActions();
  const defaultKind = site.type === 'home' ? 'room' : 'field';
  const form = useForm<ZoneFields>({
    initialValues: { name: zone?.name ?? '', kind: zone?.kind ?? defaultKind },
    validationSchema: schema,
    fieldByProblemCode: { zone_name_taken: 'name' },
    async onSubmit({ name, kind }) {
      const fields = { name: name.trim(), kind };
      if (zone) {
        await updateZone(zone.id, fields);
      } else {
        const zoneId = await createZone(fields);
        onCreated?.(zoneId);
      }
      onClose();
    },
  });

  return (
    <Sheet
      title={t(zone ? 'zones.edit' : 'zones.new')}
      isDirty={form.dirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t(zone ? 'common.save' : 'zones.create')} />}
    >
      <TextField
        label={t('zones.name')}
        placeholder={t(`zones.namePlaceholder.${form.values.kind}`)}
        autoFocus={!zone}
        autoCapitalize="words"
        returnKeyType="done"
        {...form.bindField('name')}
      />
      <SegmentedControl
        label={t('zones.kind')}
        options={ZONE_KINDS.map((value) => ({ value, label: t(`zones.kinds.${value}`) }))}
        value={form.values.kind}
        onChange={(kind) => void form.setFieldValue('kind', kind)}
      />
      {children}
    </Sheet>
  );
}
