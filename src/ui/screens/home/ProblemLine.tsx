import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/tokens';

interface ProblemLineProps {
  text: string;
  icon: IconName;
  color: ColorName;
  /** False when the tile already shows the icon in its corner. */
  hasIcon: boolean;
}

export function ProblemLine({ text, icon, color, hasIcon }: ProblemLineProps): ReactNode {
  return (
    <View style={styles.line}>
      {hasIcon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionStrong" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
