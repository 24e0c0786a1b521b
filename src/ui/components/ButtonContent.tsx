import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const BUTTON_FACE_HEIGHT = 50;

interface ButtonContentProps {
  label: string;
  icon: IconName | undefined;
  color: ColorName;
  isBusy: boolean;
  maxLineCount?: number;
}

export function ButtonContent(props: ButtonContentProps): ReactNode {
  const { label, icon, color, isBusy, maxLineCount } = props;
  const { colors } = useTheme();
  return (
    <View style={styles.content}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant="button"
        color={color}
        align="center"
        numberOfLines={maxLineCount}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  label: { flexShrink: 1 },
});
