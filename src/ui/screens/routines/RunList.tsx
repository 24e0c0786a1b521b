import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermissions } from '../../../app/currentSite';
import { useRoutineRequests } from '../../../app/routines';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { Routine, RoutineRun } from '../../../protocol/routineTypes';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { ActionList } from '../../editors/routines/ActionList';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/tokens';
import { RunCard } from './RunCard';

interface RunListProps {
  routine: Routine;
  runsQuery: UseInfiniteQueryResult<RoutineRun[]>;
}

export function RunList({ routine, runsQuery }: RunListProps): ReactNode {
  const { t } = useTranslation();
  const { canControl } = usePermissions();
  const { runRoutine } = useRoutineRequests();
  const refreshControl = useRefreshControl(runsQuery.refetch);
  // The newest run is expanded, and the others collapsed, until the user chooses otherwise.
  const [expansionById, setExpansionById] = useState<Record<string, boolean>>({});
  const [isConfirmingRun, setIsConfirmingRun] = useState(false);
  const canRun = canControl && routine.actions.length > 0;

  function loadOlderRuns(): void {
    if (runsQuery.hasNextPage && !runsQuery.isFetchingNextPage) void runsQuery.fetchNextPage();
  }

  return (
    <>
      <FlashList
        data={runsQuery.data}
        keyExtractor={({ id }) => id}
        // A new run must come into view at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: run, index }) => {
          const isExpanded = expansionById[run.id] ?? index === 0;
          return (
            <RunCard
              run={run}
              isExpanded={isExpanded}
              onToggle={() => setExpansionById({ ...expansionById, [run.id]: !isExpanded })}
              onRunNow={canRun ? () => setIsConfirmingRun(true) : undefined}
            />
          );
        }}
        onEndReached={loadOlderRuns}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
        ListFooterComponent={
          runsQuery.isFetchNextPageError ? (
            <Notice
              message={getErrorMessage(runsQuery.error)}
              action={{ label: t('common.tryAgain'), onPress: loadOlderRuns }}
            />
          ) : runsQuery.hasNextPage ? (
            <Skeleton cardCount={1} cardHeight={64} />
          ) : null
        }
      />
      {isConfirmingRun && (
        <ConfirmSheet
          title={t('routines.log.runNowTitle', { name: routine.name })}
          message={t('routines.log.runNowMessage')}
          confirmLabel={t('routines.log.runNow')}
          onConfirm={() => runRoutine(routine.id)}
          onClose={() => setIsConfirmingRun(false)}
        >
          <ActionList actions={routine.actions} />
        </ConfirmSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.md } });
