import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  backgroundColor: ColorName;
  textColor?: ColorName;
  iconColor?: ColorName;
  /** Text or icon buttons at the trailing edge. */
  children?: ReactNode;
}

/** A full-width strip below the header. */
export function Banner(props: BannerProps): ReactNode {
  const { icon, title, message, backgroundColor, textColor, iconColor, children } = props;
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors[backgroundColor] }]}>
      <Icon name={icon} color={iconColor ?? textColor} />
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        <Text variant="captionStrong" color={textColor} numberOfLines={2}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={textColor} numberOfLines={2}>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1, paddingVertical: spacing.sm, paddingLeft: 10 },
});
