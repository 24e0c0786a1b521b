import type { ReactNode } from 'react';
import type { Device } from '../../../app/dashboard';
import { useMetrics } from '../../../app/metrics';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';
import type { TextVariant } from '../../theme/tokens';

/** The largest variant at which `numberText` fits beside a tile's icon on a 320 dp screen. */
function getCompactVariant(numberText: string): TextVariant {
  if (numberText.length <= 4) return 'value';
  return numberText.length === 5 ? 'title' : 'bodyStrong';
}

interface ReadingValueProps {
  reading: Device['latestReadings'][number];
  color: ColorName;
  /** Right-aligns the value and shrinks a long number, for a tile. */
  isCompact?: boolean;
}

/** A large number with a small unit. */
export function ReadingValue({ reading, color, isCompact }: ReadingValueProps): ReactNode {
  const { metric, value } = reading;
  const metrics = useMetrics();
  const numberText = metrics.formatNumber(metric, value);
  return (
    <Text
      variant={isCompact ? getCompactVariant(numberText) : 'value'}
      align={isCompact ? 'right' : undefined}
      color={color}
    >
      {numberText}
      <Text variant="captionStrong" color={color}>
        {` ${metrics.getUnit(metric)}`}
      </Text>
    </Text>
  );
}
