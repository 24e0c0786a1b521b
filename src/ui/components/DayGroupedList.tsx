import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { listItems, loadNextPage, type PagedQuery } from '../../app/pagedQuery';
import { useSiteTime } from '../../app/siteTime';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../theme/tokens';
import { NextPageStatus } from './NextPageStatus';
import { QueryView } from './QueryView';
import { SectionLabel } from './SectionLabel';

export interface DayRow<Item> {
  item: Item;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

interface DayGroupedListProps<Item> {
  query: PagedQuery<Item>;
  renderRow: (row: DayRow<Item>) => ReactNode;
  emptyView: ReactNode;
  header?: ReactElement;
}

/** A virtualised, paged list with a label above each day, and its loading and error states. */
export function DayGroupedList<Item extends { id: string; at: string }>(
  props: DayGroupedListProps<Item>,
): ReactNode {
  const { query, renderRow, emptyView, header } = props;
  const { formatDay, getLocalDate } = useSiteTime();
  const refreshControl = useRefreshControl(query.refetch);
  const rows = useMemo(() => {
    const items = listItems(query.data);
    const dates = items.map(({ at }) => getLocalDate(at));
    return items.map((item, index) => ({
      item,
      isFirstOfDay: dates[index] !== dates[index - 1],
      isLastOfDay: dates[index] !== dates[index + 1],
    }));
  }, [query.data, getLocalDate]);

  if (rows.length === 0) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.placeholder}>
        {header}
        <QueryView query={query}>{() => emptyView}</QueryView>
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={rows}
      // Lets a hardware keyboard scroll rows that have no controls.
      tabIndex={0}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: row }) => (
        <>
          {row.isFirstOfDay && (
            <View style={styles.dayLabel}>
              <SectionLabel>{formatDay(row.item.at)}</SectionLabel>
            </View>
          )}
          {renderRow(row)}
        </>
      )}
      // Anchoring would keep a new first row out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => loadNextPage(query)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.header}
      ListFooterComponent={<NextPageStatus query={query} />}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  placeholder: { flexGrow: 1, gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  dayLabel: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
