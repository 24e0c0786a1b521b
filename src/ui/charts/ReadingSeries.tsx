import type { ReactNode } from 'react';
import { Circle, G, Line } from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { Area } from 'victory-native/lib/components/victory-primitives/area';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import { useTheme } from '../theme/theme';
import { ChartPath } from './ChartPath';
import type { Plot } from './plot';
import type { SeriesPoint } from './series';

const FILL_OPACITY = 0.1;
const BAND_OPACITY = 0.4;

/** The average as a line over its min-max band. A point between two gaps is a dot. */
export function ReadingSeries({
  plot,
  segments,
}: {
  plot: Plot;
  segments: SeriesPoint[][];
}): ReactNode {
  const color = useTheme().colors.info;
  const lonePoints = segments.filter((segment) => segment.length === 1).flat();
  // Victory breaks a path at a null value.
  const data = segments
    .filter((segment) => segment.length > 1)
    .flatMap((segment) => [...segment, { x: segment.at(-1)?.x, y: null, min: null, max: null }]);
  const shared = { ...plot.victoryProps, data, groupComponent: <G /> };
  const area = <Area pathComponent={<ChartPath />} />;

  return (
    <>
      {data.length > 0 && (
        <>
          <VictoryArea
            {...shared}
            dataComponent={area}
            style={{ data: { fill: color, fillOpacity: FILL_OPACITY, stroke: 'none' } }}
          />
          <VictoryArea
            {...shared}
            dataComponent={area}
            y="max"
            y0="min"
            style={{
              data: { fill: color, fillOpacity: BAND_OPACITY, strokeOpacity: BAND_OPACITY },
            }}
          />
          <VictoryLine
            {...shared}
            dataComponent={<Curve pathComponent={<ChartPath />} />}
            style={{ data: { stroke: color, strokeWidth: 1.75, strokeLinejoin: 'round' } }}
          />
        </>
      )}
      {lonePoints.map(({ x, y, min, max }) => (
        <G key={x} transform={`translate(${plot.toX(x)} 0)`}>
          <Line
            y1={plot.toY(min)}
            y2={plot.toY(max)}
            stroke={color}
            strokeWidth={3}
            strokeOpacity={BAND_OPACITY}
          />
          <Circle cy={plot.toY(y)} r={2.5} fill={color} />
        </G>
      ))}
    </>
  );
}
