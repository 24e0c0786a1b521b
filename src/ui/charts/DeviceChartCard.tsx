import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChartQuery, useRunTimeQuery, type ChartRange } from '../../app/charts';
import type { Device } from '../../app/dashboard';
import { findLatestReading } from '../../app/deviceState';
import { useMetrics } from '../../app/metrics';
import { useSiteTime } from '../../app/siteTime';
import { addDays } from '../../format/time';
import { getServerNow } from '../../protocol/serverClock';
import type { Metric } from '../../protocol/types';
import { Card } from '../components/Card';
import { Chip, ChipRow } from '../components/Chip';
import { SegmentedControl } from '../components/SegmentedControl';
import { Text } from '../components/Text';
import { ChartHeader } from './ChartHeader';
import { ChartQueryView } from './ChartQueryView';
import { ReadingChart, type ChartThreshold } from './ReadingChart';
import { RunTimeCard } from './RunTimeCard';
import { formatRecentRunTime } from './runTimeText';

const RANGES: ChartRange[] = ['1h', '24h', '7d', '30d'];

interface DeviceChartCardProps {
  device: Device;
  isCached: boolean;
  thresholds: ChartThreshold[] | undefined;
}

/** The chart of a device's readings; for an output without readings, its run time this week. */
export function DeviceChartCard({ device, isCached, thresholds }: DeviceChartCardProps): ReactNode {
  const { t } = useTranslation();
  const { getLabel } = useMetrics();
  const { getLocalDate, timeZoneNote } = useSiteTime();
  const [selectedMetric, setSelectedMetric] = useState<Metric>();
  const [range, setRange] = useState<ChartRange>('24h');
  const metric = selectedMetric ?? device.metrics[0];

  if (!metric) {
    const today = getLocalDate(getServerNow());
    const lastWeek = { from: addDays(today, -6), to: today };
    return device.hasOutput && <RunTimeCard deviceId={device.id} range={lastWeek} />;
  }

  // The device screen lists the values of a sensor with several metrics above this card.
  const hasHeader = device.hasOutput || device.metrics.length === 1;
  return (
    <Card>
      {device.metrics.length > 1 && (
        <ChipRow>
          {device.metrics.map((option) => (
            <Chip
              key={option}
              label={getLabel(option)}
              isSelected={option === metric}
              onPress={() => setSelectedMetric(option)}
            />
          ))}
        </ChipRow>
      )}
      {hasHeader && <CurrentValue device={device} isCached={isCached} metric={metric} />}
      <MetricChart
        key={metric + range}
        deviceId={device.id}
        metric={metric}
        range={range}
        thresholds={thresholds}
      />
      <SegmentedControl
        label={t('history.chart.range')}
        options={RANGES.map((value) => ({ value, label: t(`history.chart.ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      {timeZoneNote && (
        <Text variant="caption" color="textSecondary" align="center">
          {timeZoneNote}
        </Text>
      )}
    </Card>
  );
}

interface CurrentValueProps {
  device: Device;
  metric: Metric;
  isCached: boolean;
}

function CurrentValue({ device, metric, isCached }: CurrentValueProps): ReactNode {
  const { t } = useTranslation();
  const { getLabel, getUnit, formatNumber } = useMetrics();
  const { formatMoment, getLocalDate } = useSiteTime();
  const today = getLocalDate(getServerNow());
  const runTime = useRunTimeQuery(device.id, { from: today, to: today }, device.hasOutput).data;
  const reading = findLatestReading(device, metric);
  const isCurrent = reading !== undefined && !reading.isStale && !isCached;
  const label = getLabel(metric);
  return (
    <ChartHeader
      title={
        reading && !isCurrent
          ? t('history.chart.lastReading', { metric: label, time: formatMoment(reading.at) })
          : label
      }
      value={reading ? formatNumber(metric, reading.value) : '–'}
      unit={reading && getUnit(metric)}
      isDimmed={!isCurrent}
      note={runTime && formatRecentRunTime(runTime.last24HoursSec)}
    />
  );
}

interface MetricChartProps {
  deviceId: string;
  metric: Metric;
  range: ChartRange;
  thresholds: ChartThreshold[] | undefined;
}

function MetricChart({ deviceId, metric, range, thresholds }: MetricChartProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChartQueryView
      query={useChartQuery(deviceId, metric, range)}
      isEmpty={({ points }) => points.length === 0}
      emptyMessage={t('history.chart.empty', { period: t(`history.chart.periods.${range}`) })}
    >
      {(chart) => <ReadingChart chart={chart} range={range} thresholds={thresholds} />}
    </ChartQueryView>
  );
}
