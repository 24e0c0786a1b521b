import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingDeviceIds } from '../../../app/commands';
import { usePermissions } from '../../../app/currentSite';
import { getDeviceState } from '../../../app/deviceState';
import { useThresholdsQuery } from '../../../app/thresholds';
import { joinDetails } from '../../../format/details';
import { formatElapsed } from '../../../format/time';
import { DeviceChartCard } from '../../charts/DeviceChartCard';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useDeviceControl } from '../../hooks/useDeviceControl';
import { useIsCached } from '../../hooks/useIsCached';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/stack';
import { DeviceGate, type DeviceContext } from './DeviceGate';
import { DeviceHeaderActions } from './DeviceHeaderActions';
import { DeviceNotices } from './DeviceNotices';
import { DeviceSettingsCard } from './DeviceSettingsCard';
import { EmergencyStopButton } from './EmergencyStopButton';
import { LiveValuesCard } from './LiveValuesCard';
import { OutputActions } from './OutputActions';
import { RefreshFailedNotice } from './RefreshFailedNotice';
import { RemoveDeviceSheet } from './RemoveDeviceSheet';
import { StateCard } from './StateCard';

const LAST_SEEN_INTERVAL_MS = 5_000;

function DeviceDetail({ device, zone, query }: DeviceContext): ReactNode {
  const { t } = useTranslation();
  const { canControl, isOwner } = usePermissions();
  const nowMs = useNow(LAST_SEEN_INTERVAL_MS);
  const isCached = useIsCached(query);
  const isRequestPending = usePendingDeviceIds().includes(device.id);
  const controlDevice = useDeviceControl();
  const { data: thresholds } = useThresholdsQuery(device.id);
  const [isRemoving, setIsRemoving] = useState(false);
  const state = getDeviceState(device, { isCached, isRequestPending });
  const subtitle = joinDetails(
    zone.name,
    !isCached && t(`devices.status.${device.status}`),
    device.lastSeenAt && t('devices.seen', { elapsed: formatElapsed(device.lastSeenAt, nowMs) }),
  );
  const isStopConfirmed = device.emergencyStop?.isConfirmed === true;

  return (
    <Screen
      title={device.name}
      subtitle={subtitle}
      actions={<DeviceHeaderActions deviceId={device.id} />}
      onRefresh={query.refetch}
      footer={
        device.hasOutput && (
          <EmergencyStopButton
            label={t(
              device.emergencyStop && !isStopConfirmed
                ? 'devices.stopAgain'
                : 'devices.emergencyStop',
            )}
            onPress={() => controlDevice(device, { action: 'estop' })}
          />
        )
      }
    >
      <RefreshFailedNotice query={query} />
      {(device.hasOutput || state !== 'online') && (
        <StateCard device={device} state={state} onControl={controlDevice} />
      )}
      <DeviceNotices device={device} />
      {device.hasOutput && canControl && (
        <OutputActions
          device={device}
          state={state}
          isRequestPending={isRequestPending}
          onControl={controlDevice}
        />
      )}
      {/* The chart card shows one metric's value itself. */}
      {device.metrics.length > 1 && <LiveValuesCard device={device} isCached={isCached} />}
      <DeviceChartCard device={device} isCached={isCached} thresholds={thresholds} />
      <DeviceSettingsCard device={device} thresholds={thresholds} />
      {isOwner && (
        <ListCard>
          <ListRow
            icon="trash-can-outline"
            tone="destructive"
            title={t('devices.remove.action')}
            onPress={() => setIsRemoving(true)}
          />
        </ListCard>
      )}
      {isRemoving && <RemoveDeviceSheet device={device} onClose={() => setIsRemoving(false)} />}
    </Screen>
  );
}

export function DeviceDetailScreen({ route }: ScreenProps<'DeviceDetail'>): ReactNode {
  const { deviceId } = route.params;
  return (
    <DeviceGate deviceId={deviceId}>
      {(context) => <DeviceDetail key={deviceId} {...context} />}
    </DeviceGate>
  );
}
