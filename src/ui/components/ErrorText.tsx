import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** An inline error that screen readers announce. Renders nothing without a `message`. */
export function ErrorText({ message }: { message?: string }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={17} color="critical" />
      <Text role="alert" variant="caption" color="critical" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
