import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import { spacing } from '../theme/tokens';

interface ChartHeaderProps {
  title: string;
  value: string;
  unit?: string;
  /** Greys a value that is not current. */
  isDimmed?: boolean;
  note?: string;
}

export function ChartHeader({ title, value, unit, isDimmed, note }: ChartHeaderProps): ReactNode {
  const color = isDimmed ? 'textSecondary' : 'text';
  return (
    <View style={styles.header}>
      <View accessible style={styles.titles}>
        <Text variant="caption" color="textSecondary">
          {title}
        </Text>
        <Text variant="value" color={color}>
          {value}
          {unit ? <Text variant="captionStrong" color={color}>{` ${unit}`}</Text> : null}
        </Text>
      </View>
      {note ? (
        <Text variant="caption" color="textSecondary" align="right" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  note: { maxWidth: '50%' },
});
