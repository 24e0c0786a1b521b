import type { ReactNode } from 'react';
import { Path, type PathProps } from 'react-native-svg';

type PathStyle = Pick<
  PathProps,
  'fill' | 'fillOpacity' | 'stroke' | 'strokeOpacity' | 'strokeWidth' | 'strokeLinejoin'
>;

/** Victory's `pathComponent`, without accessibility properties: `ChartFrame` labels the chart. */
export function ChartPath({ d, style }: { d?: string; style?: PathStyle }): ReactNode {
  const { fill, fillOpacity, stroke, strokeOpacity, strokeWidth, strokeLinejoin } = style ?? {};
  return (
    <Path d={d} {...{ fill, fillOpacity, stroke, strokeOpacity, strokeWidth, strokeLinejoin }} />
  );
}
