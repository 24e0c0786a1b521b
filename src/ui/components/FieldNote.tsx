import type { ReactNode } from 'react';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

/** The line below a field: its error, or else its hint. */
export function FieldNote({ error, hint }: { error?: string; hint?: string }): ReactNode {
  if (error) return <ErrorText message={error} />;
  return hint ? (
    <Text variant="caption" color="textSecondary">
      {hint}
    </Text>
  ) : null;
}
