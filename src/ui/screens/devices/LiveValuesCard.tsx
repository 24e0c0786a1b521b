import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Device } from '../../../app/dashboard';
import { findLatestReading } from '../../../app/deviceState';
import { useMetrics } from '../../../app/metrics';
import { useSiteTime } from '../../../app/siteTime';
import type { Metric } from '../../../protocol/types';
import { Card } from '../../components/Card';
import { getMetricIcon } from '../../components/deviceIcons';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { ReadingValue } from './ReadingValue';

interface LiveValuesCardProps {
  device: Device;
  isCached: boolean;
}

function LiveValue({
  device,
  isCached,
  metric,
}: LiveValuesCardProps & { metric: Metric }): ReactNode {
  const { t } = useTranslation();
  const metrics = useMetrics();
  const { formatMoment } = useSiteTime();
  const reading = findLatestReading(device, metric);
  const isLive = reading?.isStale === false && !isCached;
  return (
    <View accessible style={styles.value}>
      <View style={styles.label}>
        <Icon name={getMetricIcon(metric)} size={16} color={isLive ? 'info' : 'textSecondary'} />
        <Text variant="caption" color="textSecondary">
          {metrics.getLabel(metric)}
        </Text>
      </View>
      {reading && <ReadingValue reading={reading} color={isLive ? 'text' : 'textSecondary'} />}
      {!isLive && (
        <Text variant="caption" color={reading?.isStale && !isCached ? 'warning' : 'textSecondary'}>
          {reading
            ? t(isCached ? 'devices.cachedState.sensor' : 'devices.oldReading', {
                time: formatMoment(reading.at),
              })
            : t('devices.noReading')}
        </Text>
      )}
    </View>
  );
}

export function LiveValuesCard(props: LiveValuesCardProps): ReactNode {
  return (
    <Card testID="live-values" style={styles.card}>
      {props.device.metrics.map((metric) => (
        <LiveValue key={metric} metric={metric} {...props} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  value: { flexGrow: 1, minWidth: 96 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
