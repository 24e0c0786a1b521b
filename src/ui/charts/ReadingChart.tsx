import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Line } from 'react-native-svg';
import type { Chart, ChartRange } from '../../app/charts';
import { useSite } from '../../app/currentSite';
import { useMetrics } from '../../app/metrics';
import { useSiteTime } from '../../app/siteTime';
import type { Metric } from '../../protocol/types';
import { useTheme } from '../theme/theme';
import { ChartFrame } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import type { Plot } from './plot';
import { ReadingSeries } from './ReadingSeries';
import { splitIntoSegments } from './series';
import { getTimeTicks, getValueTicks, type Domain } from './ticks';

/** Keeps sensor noise from filling the chart's height. */
const MIN_VALUE_STEP = 0.5;

export interface ChartThreshold {
  metric: Metric;
  min: number | null;
  max: number | null;
  severity: 'warning' | 'critical';
}

interface ChartLimit {
  /** In API units. */
  value: number;
  limitType: 'min' | 'max';
  severity: ChartThreshold['severity'];
}

interface ReadingChartProps {
  chart: Chart;
  range: ChartRange;
  thresholds: ChartThreshold[] | undefined;
  /** Drawn over the readings. The vertical axis includes `value`, which is in API units. */
  overlay?: { value: number; draw: (plot: Plot) => ReactNode };
}

/** Memoised, because the device screen renders far more often than its chart changes. */
export const ReadingChart = memo(function ReadingChart({
  chart,
  range,
  thresholds,
  overlay,
}: ReadingChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { timezone } = useSite();
  const { formatMoment } = useSiteTime();
  const metrics = useMetrics();
  const { metric, points } = chart;
  const convertValue = (value: number): number => metrics.toDisplayValue(metric, value);

  const limits = listLimits(thresholds ?? [], metric);
  const segments = splitIntoSegments(points, convertValue);
  const min = Math.min(...points.map((point) => point.min));
  const max = Math.max(...points.map((point) => point.max));
  const values = [min, max, ...limits.map(({ value }) => value), overlay?.value ?? min].map(
    convertValue,
  );
  const xDomain: Domain = [Date.parse(chart.startAt), Date.parse(chart.endAt)];

  function formatPoint(index: number): string {
    const point = points[index];
    if (!point) return '';
    const minText = metrics.formatNumber(metric, point.min);
    const maxText = metrics.formatReading(metric, point.max);
    const hasSpread = minText !== metrics.formatNumber(metric, point.max);
    const value = hasSpread ? t('history.chart.spread', { min: minText, max: maxText }) : maxText;
    return t('history.chart.readout', { value, time: formatMoment(point.at) });
  }

  return (
    <ChartFrame
      label={t('history.chart.summary', {
        metric: metrics.getLabel(metric),
        period: t(`history.chart.periods.${range}`),
        min: metrics.formatReading(metric, min),
        max: metrics.formatReading(metric, max),
      })}
      xDomain={xDomain}
      xTicks={getTimeTicks(xDomain, range, timezone)}
      yTicks={getValueTicks(Math.min(...values), Math.max(...values), MIN_VALUE_STEP).map(
        (value) => ({ value, label: `${value} ${metrics.getUnit(metric)}` }),
      )}
      points={segments.flat()}
      formatPoint={formatPoint}
    >
      {(plot) => (
        <>
          <ReadingSeries plot={plot} segments={segments} />
          {overlay?.draw(plot)}
          {limits.map(({ value, limitType, severity }, index) => (
            <G key={index} transform={`translate(0 ${plot.toY(convertValue(value))})`}>
              <Line
                x1={plot.left}
                x2={plot.right}
                stroke={colors[severity]}
                strokeDasharray="4 4"
              />
              {/* The severities take opposite ends, so that the labels of close limits do not overlap. */}
              <ChartLabel
                x={severity === 'critical' ? plot.left : plot.right}
                y={-5}
                textAnchor={severity === 'critical' ? 'start' : 'end'}
                color={severity}
              >
                {t(`history.chart.limits.${severity}.${limitType}`, {
                  limit: metrics.formatLimit(metric, value),
                })}
              </ChartLabel>
            </G>
          ))}
        </>
      )}
    </ChartFrame>
  );
});

function listLimits(thresholds: ChartThreshold[], metric: Metric): ChartLimit[] {
  return thresholds
    .filter((threshold) => threshold.metric === metric)
    .flatMap((threshold) =>
      (['min', 'max'] as const).flatMap((limitType) => {
        const value = threshold[limitType];
        return value === null ? [] : { value, limitType, severity: threshold.severity };
      }),
    );
}
