import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { PagedQuery } from '../../app/pagedQuery';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { TextButton } from './TextButton';

/** The footer of a paged list. */
export function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.textSecondary}
        style={styles.spinner}
      />
    );
  }
  if (!query.hasNextPage) return null;
  return (
    <TextButton
      label={t(query.isFetchNextPageError ? 'common.loadMoreFailed' : 'common.loadMore')}
      onPress={() => void query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.md } });
