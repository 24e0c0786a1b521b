import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({ label, onPress, color, isDisabled }: TextButtonProps): ReactNode {
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Text
        variant="bodyStrong"
        align="center"
        color={isDisabled ? 'textSecondary' : (color ?? 'info')}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.sm } });
