import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { radius } from '../theme/tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
}

export function ProgressBar({ label, fraction, color }: ProgressBarProps): ReactNode {
  const backgroundColor = useTheme().colors[color];
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View style={[styles.track, { backgroundColor }]} />
      <View style={[styles.fill, { backgroundColor, width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, marginBottom: 2, borderRadius: radius.pill, overflow: 'hidden' },
  track: { ...StyleSheet.absoluteFill, opacity: 0.2 },
  fill: { flex: 1, borderRadius: radius.pill },
});
