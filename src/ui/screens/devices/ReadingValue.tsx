import type { ReactNode } from 'react';
import type { Device } from '../../../app/dashboard';
import { useMetrics } from '../../../app/metrics';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';

/** A longer number would not fit beside a tile's icon on a 320 dp screen. */
const MAX_LARGE_NUMBER_LENGTH = 4;

interface ReadingValueProps {
  reading: Device['latestReadings'][number];
  color: ColorName;
}

/** A large number with a small unit. */
export function ReadingValue({ reading: { metric, value }, color }: ReadingValueProps): ReactNode {
  const metrics = useMetrics();
  const numberText = metrics.formatNumber(metric, value);
  return (
    <Text variant={numberText.length > MAX_LARGE_NUMBER_LENGTH ? 'title' : 'value'} color={color}>
      {numberText}
      <Text variant="captionStrong" color={color}>
        {` ${metrics.getUnit(metric)}`}
      </Text>
    </Text>
  );
}
