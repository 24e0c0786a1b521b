import type { ReactNode } from 'react';
import { Text as SvgText } from 'react-native-svg';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { fonts } from '../theme/tokens';
import { LABEL_FONT_SIZE } from './plot';

interface ChartLabelProps {
  x: number;
  y: number;
  textAnchor?: 'start' | 'middle' | 'end';
  color?: ColorName;
  children: string;
}

export function ChartLabel({ color = 'textSecondary', ...props }: ChartLabelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SvgText
      fill={colors[color]}
      fontFamily={fonts.regular}
      fontSize={LABEL_FONT_SIZE}
      {...props}
    />
  );
}
