import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { ChartLabel } from './ChartLabel';
import { ChartReadout, type ReadoutProps } from './ChartReadout';
import { CHART_HEIGHT, createPlot, LABEL_CHARACTER_WIDTH, type Plot } from './plot';
import type { Domain, Tick } from './ticks';

interface ChartFrameProps extends ReadoutProps {
  /** What a screen reader says in place of the drawing. */
  label: string;
  xDomain: Domain;
  xTicks: Tick[];
  /** Ascending; the first and the last bound the vertical axis. */
  yTicks: Tick[];
  children: (plot: Plot) => ReactNode;
}

/** The axes and touch read-out that the charts share; `children` draws the data. */
export function ChartFrame(props: ChartFrameProps): ReactNode {
  const { label, xDomain, xTicks, yTicks, children, ...readoutProps } = props;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const axisWidth = Math.max(...yTicks.map(getLabelWidth)) + spacing.sm;
  const yValues = yTicks.map(({ value }) => value);
  const yDomain: Domain = [Math.min(...yValues), Math.max(...yValues)];
  const plot = createPlot(width, axisWidth, { x: xDomain, y: yDomain });
  const isInside = (tick: Tick): boolean => plot.toX(tick.value) + getLabelWidth(tick) / 2 <= width;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={CHART_HEIGHT}>
            {yTicks.map((tick) => (
              <G key={tick.value} transform={`translate(0 ${plot.toY(tick.value)})`}>
                <Line x1={plot.left} x2={plot.right} stroke={colors.border} />
                <ChartLabel x={0} y={4}>
                  {tick.label}
                </ChartLabel>
              </G>
            ))}
            {xTicks.filter(isInside).map(({ value, label: text }) => (
              <ChartLabel key={value} x={plot.toX(value)} y={CHART_HEIGHT - 4} textAnchor="middle">
                {text}
              </ChartLabel>
            ))}
            {children(plot)}
          </Svg>
          <ChartReadout plot={plot} {...readoutProps} />
        </>
      )}
    </View>
  );
}

function getLabelWidth({ label }: Tick): number {
  return label.length * LABEL_CHARACTER_WIDTH;
}

const styles = StyleSheet.create({ frame: { height: CHART_HEIGHT } });
