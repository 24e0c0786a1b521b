import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Device } from '../../../app/dashboard';
import { useMetrics } from '../../../app/metrics';
import { useSiteTime } from '../../../app/siteTime';
import type { Threshold } from '../../../app/thresholds';
import { joinDetails } from '../../../format/details';
import type { MetricFormatter } from '../../../format/metrics';
import { formatThreshold } from '../../../format/thresholds';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

function summarizeThresholds(
  [threshold, ...others]: Threshold[],
  metrics: MetricFormatter,
): string {
  if (!threshold) return t('thresholds.none');
  const first = formatThreshold(threshold, metrics);
  return others.length > 0 ? t('thresholds.firstAndMore', { first, count: others.length }) : first;
}

function summarizeFailSafe(device: Device): string {
  const setting = device.hasOutput
    ? t(`devices.failSafe.summary.${device.failSafe}`)
    : t('devices.failSafe.summary.sensor', { seconds: device.heartbeatSec });
  return joinDetails(
    setting,
    device.isLifeSupport && t('devices.failSafe.lifeSupport'),
    !device.isConfigConfirmed && t('devices.failSafe.waitingTitle'),
  );
}

interface DeviceSettingsCardProps {
  device: Device;
  thresholds: Threshold[] | undefined;
}

export function DeviceSettingsCard({ device, thresholds }: DeviceSettingsCardProps): ReactNode {
  const navigation = useNavigation();
  const metrics = useMetrics();
  const { formatMoment } = useSiteTime();
  const params = { deviceId: device.id };
  return (
    <ListCard>
      {device.metrics.length > 0 && (
        <ListRow
          icon="arrow-collapse-vertical"
          title={t('thresholds.title')}
          subtitle={thresholds && summarizeThresholds(thresholds, metrics)}
          onPress={() => navigation.navigate('Thresholds', params)}
        />
      )}
      <ListRow
        icon="shield-check-outline"
        title={t('devices.failSafe.title')}
        subtitle={summarizeFailSafe(device)}
        onPress={() => navigation.navigate('FailSafe', params)}
      />
      <ListRow
        icon="history"
        title={t('devices.history')}
        onPress={() => navigation.navigate('DeviceHistory', params)}
      />
      <ListRow
        icon="access-point"
        title={t('devices.lastSeen')}
        value={device.lastSeenAt ? formatMoment(device.lastSeenAt) : t('devices.neverSeen')}
      />
      <ListRow icon="barcode" title={t('devices.serial')} value={device.serial} />
    </ListCard>
  );
}
