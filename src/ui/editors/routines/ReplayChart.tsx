import { memo, type ReactNode } from 'react';
import { Circle, Line } from 'react-native-svg';
import { useMetrics } from '../../../app/metrics';
import type { TriggerOf } from '../../../protocol/routineTypes';
import type { Schemas } from '../../../protocol/types';
import type { Plot } from '../../charts/plot';
import { ReadingChart } from '../../charts/ReadingChart';
import { useTheme } from '../../theme/theme';

const POINT_INTERVAL_MS = 3_600_000;

interface ReplayChartProps {
  trigger: TriggerOf<'sensor'>;
  replay: NonNullable<Schemas['RoutinePreview']['replay']>;
}

/** Last week's readings, with the trigger's limit and a dot wherever it would have fired. */
export const ReplayChart = memo(function ReplayChart(props: ReplayChartProps): ReactNode {
  const { trigger, replay } = props;
  const { colors } = useTheme();
  const { toDisplayValue } = useMetrics();
  const { metric } = trigger;
  const points = replay.points.map((point, index) => {
    const previousAt = replay.points[index - 1]?.at ?? point.at;
    return {
      ...point,
      isAfterGap: Date.parse(point.at) - Date.parse(previousAt) > POINT_INTERVAL_MS,
    };
  });

  function drawFirings(plot: Plot): ReactNode {
    const getY = (value: number): number => plot.toY(toDisplayValue(metric, value));
    const limitY = getY(trigger.value);
    return (
      <>
        <Line
          x1={plot.left}
          x2={plot.right}
          y1={limitY}
          y2={limitY}
          stroke={colors.textSecondary}
          strokeDasharray="4 4"
        />
        {replay.firings.map(({ at, value }, index) => (
          <Circle
            key={index}
            cx={plot.toX(Date.parse(at))}
            cy={getY(value)}
            r={4.5}
            fill={colors.outputOn}
            stroke={colors.outputOnEdge}
          />
        ))}
      </>
    );
  }

  return (
    <ReadingChart
      chart={{ metric, startAt: replay.from, endAt: replay.to, points }}
      range="7d"
      thresholds={undefined}
      overlay={{ value: trigger.value, draw: drawFirings }}
    />
  );
});
