import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { darkColors } from '../../theme/colors';

/** The roof over two furrows, in the app icon's colours in both themes. */
export function Logo(): ReactNode {
  return (
    <Svg width={76} height={76} viewBox="0 0 100 100" aria-hidden>
      <Rect y={5} width={100} height={95} rx={24} fill={darkColors.outputOnEdge} />
      <Rect width={100} height={95} rx={24} fill={darkColors.outputOn} />
      <Path
        d="M21 44 50 18l29 26M23 62q27-13 54 0M23 77q27-13 54 0"
        fill="none"
        stroke={darkColors.background}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={50} cy={40} r={5.2} fill={darkColors.background} />
    </Svg>
  );
}
