import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listDevices, useDashboardQuery } from '../../../app/dashboard';
import { Chip } from '../../components/Chip';
import { getDeviceIcon } from '../../components/deviceIcons';
import { PickerSheet } from '../../components/PickerSheet';
import { ScreenBody } from '../../components/ScreenBody';
import { HistoryView } from './HistoryView';

const ALL_DEVICES = 'all';
const ALL_DEVICES_ICON = 'view-grid-outline' as const;

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const dashboard = useDashboardQuery().data;
  const [selectedId, setSelectedId] = useState(ALL_DEVICES);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const device = listDevices(dashboard).find(({ id }) => id === selectedId);

  const deviceOptions = (dashboard?.zones ?? []).flatMap((zone) =>
    zone.devices.map((option) => ({
      value: option.id,
      title: option.name,
      subtitle: zone.name,
      icon: getDeviceIcon(option),
    })),
  );

  return (
    <ScreenBody isScrollable={false}>
      <HistoryView
        device={device}
        deviceChip={
          <Chip
            icon={device ? getDeviceIcon(device) : ALL_DEVICES_ICON}
            iconColor="accent"
            label={device?.name ?? t('history.allDevices')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {isPickerOpen && (
        <PickerSheet
          title={t('history.chooseDevice')}
          options={[
            { value: ALL_DEVICES, title: t('history.allDevices'), icon: ALL_DEVICES_ICON },
            ...deviceOptions,
          ]}
          value={device?.id ?? ALL_DEVICES}
          onSelect={setSelectedId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScreenBody>
  );
}
