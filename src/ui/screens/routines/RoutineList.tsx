import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUser } from '../../../app/account';
import { useSiteTime } from '../../../app/siteTime';
import type { Routine } from '../../../protocol/routineTypes';
import { Text } from '../../components/Text';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/tokens';
import { RoutineCard } from './RoutineCard';

interface RoutineListProps {
  /** Oldest first. */
  routines: Routine[];
  onRefresh: () => Promise<unknown>;
}

export function RoutineList({ routines, onRefresh }: RoutineListProps): ReactNode {
  const { timeZoneNote } = useSiteTime();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Routine>>(null);
  const shownCount = useRef(routines.length);
  const isFocused = useIsFocused();
  const isNewestOwn = routines.at(-1)?.createdBy === useUser().id;

  // Brings a routine that the user has just created into view.
  useEffect(() => {
    if (!isFocused) return;
    if (isNewestOwn && routines.length > shownCount.current) listRef.current?.scrollToEnd();
    shownCount.current = routines.length;
  }, [isFocused, isNewestOwn, routines.length]);

  return (
    <FlashList
      ref={listRef}
      data={routines}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RoutineCard routine={item} />}
      refreshControl={refreshControl}
      contentContainerStyle={styles.list}
      ListFooterComponent={
        timeZoneNote ? (
          <Text variant="caption" color="textSecondary" align="center">
            {timeZoneNote}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.md } });
