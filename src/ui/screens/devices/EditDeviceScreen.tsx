import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceActions } from '../../../app/devices';
import { useThresholdActions, type FailSafeLink } from '../../../app/thresholds';
import { SubmitButton } from '../../components/SubmitButton';
import { Screen } from '../../components/Screen';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/stack';
import { DeviceGate, type DeviceContext } from './DeviceGate';
import { MoveDeviceSheet } from './MoveDeviceSheet';
import { NameAndZoneFields, nameAndZoneSchema } from './NameAndZoneFields';

function EditDeviceForm({ device, query }: DeviceContext): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateDevice } = useDeviceActions();
  const { listZoneBoundLinks } = useThresholdActions(device.id);
  const [linksToRemove, setLinksToRemove] = useState<FailSafeLink[]>([]);
  const form = useForm({
    initialValues: { name: device.name, zoneId: device.zoneId },
    validationSchema: nameAndZoneSchema,
    fieldByProblemCode: { zone_not_found: 'zoneId' },
    async onSubmit({ zoneId }): Promise<void> {
      const links = zoneId === device.zoneId ? [] : await listZoneBoundLinks();
      if (links.length > 0) setLinksToRemove(links);
      else await saveChanges();
    },
  });
  const { discardSheet, allowLeaving } = useDiscardPrompt(form.dirty);

  async function saveChanges(): Promise<void> {
    await updateDevice(device.id, nameAndZoneSchema.cast(form.values));
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('devices.edit.title')}
      subtitle={device.name}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <NameAndZoneFields form={form} zones={query.data?.zones ?? []} />
      {linksToRemove.length > 0 && (
        <MoveDeviceSheet
          links={linksToRemove}
          onConfirm={saveChanges}
          onClose={() => setLinksToRemove([])}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

export function EditDeviceScreen({ route }: ScreenProps<'EditDevice'>): ReactNode {
  return (
    <DeviceGate deviceId={route.params.deviceId}>
      {(context) => <EditDeviceForm {...context} />}
    </DeviceGate>
  );
}
