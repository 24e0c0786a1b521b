import type { ReactNode } from 'react';
import type { Device } from '../../../app/dashboard';
import { useMetrics } from '../../../app/metrics';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';

interface ReadingValueProps {
  reading: Device['latestReadings'][number];
  color: ColorName;
}

/** A large number with a small unit. */
export function ReadingValue({ reading: { metric, value }, color }: ReadingValueProps): ReactNode {
  const metrics = useMetrics();
  return (
    <Text variant="value" color={color} numberOfLines={1} adjustsFontSizeToFit>
      {metrics.formatNumber(metric, value)}
      <Text variant="captionStrong" color={color}>
        {` ${metrics.getUnit(metric)}`}
      </Text>
    </Text>
  );
}
