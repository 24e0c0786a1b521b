import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { TextButton } from '../components/TextButton';
import { createStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { CHART_HEIGHT } from './plot';

interface ChartQueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  isEmpty: (data: Data) => boolean;
  emptyMessage: string;
  children: (data: Data) => ReactNode;
}

/** Like `QueryView`, with states of the chart's own height, so that the card does not jump. */
export function ChartQueryView<Data>(props: ChartQueryViewProps<Data>): ReactNode {
  const { query, isEmpty, emptyMessage, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { data, error } = query;
  if (data !== undefined && !isEmpty(data)) return children(data);
  if (data === undefined && !error) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={[styles.placeholder, styles.skeleton]}
      />
    );
  }
  return (
    <View style={styles.placeholder}>
      <Icon name="chart-line-variant" size={28} color="textSecondary" />
      <Text variant="caption" color="textSecondary" align="center">
        {data === undefined ? getErrorMessage(error) : emptyMessage}
      </Text>
      {data === undefined && (
        <TextButton label={t('common.tryAgain')} onPress={() => void query.refetch()} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  placeholder: {
    minHeight: CHART_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  skeleton: { borderRadius: radius.tile, backgroundColor: colors.tile },
}));
