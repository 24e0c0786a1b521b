import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Text } from '../components/Text';
import { createStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';
import type { Plot } from './plot';

const DOT_SIZE = 10;

export interface ReadoutProps {
  points: { x: number; y: number }[];
  formatPoint: (index: number) => string;
}

/**
 * Shows the point nearest to a touch. It never blocks the native responder, so a vertical drag
 * still scrolls the screen, and that ends the read-out. Its own state spares the chart a redraw.
 */
export function ChartReadout({
  plot,
  points,
  formatPoint,
}: ReadoutProps & { plot: Plot }): ReactNode {
  const styles = useStyles();
  const [touchX, setTouchX] = useState<number | null>(null);
  const handleTouch = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouchX(nativeEvent.locationX);

  const distances = touchX === null ? [] : points.map(({ x }) => Math.abs(plot.toX(x) - touchX));
  const index = distances.indexOf(Math.min(...distances));
  const point = points[index];
  const left = point ? plot.toX(point.x) : 0;

  return (
    <View
      testID="chart-touch-area"
      style={styles.touchArea}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      onResponderTerminate={() => setTouchX(null)}
    >
      {point && (
        <>
          <View style={[styles.line, { left, height: plot.bottom }]} />
          <View style={[styles.dot, { left, top: plot.toY(point.y) }]} />
          {/* The spacers slide the label along with the point and keep it inside the chart. */}
          <View style={styles.labelRow}>
            <View style={{ flexGrow: left }} />
            <View style={styles.label}>
              <Text variant="captionStrong" color="background">
                {formatPoint(index)}
              </Text>
            </View>
            <View style={{ flexGrow: plot.right - left }} />
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  touchArea: { ...StyleSheet.absoluteFill, pointerEvents: 'box-only', userSelect: 'none' },
  line: { position: 'absolute', top: 0, width: 1, backgroundColor: colors.textSecondary },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.text,
  },
  labelRow: { flexDirection: 'row', marginTop: -spacing.sm },
  label: {
    flexShrink: 1,
    paddingVertical: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.sm,
    backgroundColor: colors.text,
  },
}));
