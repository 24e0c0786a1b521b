import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZonedDevice } from '../../../../format/routines/context';
import { getDeviceIcon } from '../../../components/deviceIcons';
import { PickerList } from '../../../components/PickerList';

export interface DeviceChoice {
  title: string;
  devices: ZonedDevice[];
  selectedId?: string;
  onSelect: (device: ZonedDevice) => void;
}

export function sortKindFirst(devices: ZonedDevice[], kind: ZonedDevice['kind']): ZonedDevice[] {
  return [...devices].sort((a, b) => Number(b.kind === kind) - Number(a.kind === kind));
}

export function DevicePickerList({ devices, selectedId, onSelect }: DeviceChoice): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerList
      options={devices.map((device) => ({
        value: device.id,
        title: device.name,
        subtitle:
          device.status === 'offline'
            ? t('routines.fields.offlineDevice', { zone: device.zoneName })
            : device.zoneName,
        icon: getDeviceIcon(device),
      }))}
      value={selectedId}
      emptyMessage={t('routines.fields.noDevices')}
      onSelect={(deviceId) => onSelect(devices.find(({ id }) => id === deviceId)!)}
    />
  );
}
