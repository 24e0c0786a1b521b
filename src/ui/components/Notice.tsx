import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

const toneIcons = {
  info: 'information-outline',
  ok: 'check-circle',
  warning: 'alert',
  critical: 'alert-octagon',
} as const satisfies Record<string, IconName>;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof toneIcons;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline note, such as a denied permission or a warning about a setting. */
export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={[styles.notice, tone === 'critical' && styles.critical]}>
      <Icon name={icon ?? toneIcons[tone]} size={20} color={tone} />
      <View style={styles.texts}>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text variant="caption" color={title ? 'textSecondary' : 'text'}>
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} />
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  notice: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: 14 },
  critical: { backgroundColor: colors.criticalSurface },
  texts: { flex: 1, gap: 2, justifyContent: 'center' },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginBottom: -spacing.md },
}));
