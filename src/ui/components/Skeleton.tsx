import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

interface SkeletonProps {
  cardCount?: number;
  cardHeight?: number;
}

export function Skeleton({ cardCount = 3, cardHeight = 84 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.column}>
      {Array.from({ length: cardCount }, (_, index) => (
        <View key={index} style={[styles.card, { height: cardHeight }]}>
          <View style={styles.icon} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  column: { gap: spacing.md },
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  icon: { width: 40, height: 40, borderRadius: 11, backgroundColor: colors.tile },
  lines: { flex: 1, gap: spacing.sm, paddingTop: spacing.xs },
  line: { width: '80%', height: 12, borderRadius: radius.pill, backgroundColor: colors.tile },
  shortLine: { width: '45%' },
}));
