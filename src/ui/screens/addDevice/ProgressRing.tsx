import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, type IconName } from '../../components/Icon';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

const STROKE_WIDTH = 8;

interface ProgressRingProps {
  size: number;
  /** From 0 to 1. */
  progress: number;
  color: ColorName;
  icon: IconName;
}

export function ProgressRing({ size, progress, color, icon }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.rotated}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={`${circumference * progress} ${circumference}`}
          />
        </Svg>
      </View>
      <Icon name={icon} size={size * 0.4} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  rotated: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
