import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermissions } from '../../../app/currentSite';
import { listItems, loadNextPage, type PagedQuery } from '../../../app/pagedQuery';
import { useRoutineActions } from '../../../app/routines';
import type { Routine, RoutineRun } from '../../../protocol/routineTypes';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { NextPageStatus } from '../../components/NextPageStatus';
import { ActionList } from '../../editors/routines/ActionList';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/tokens';
import { RunCard } from './RunCard';

interface RunListProps {
  routine: Routine;
  runsQuery: PagedQuery<RoutineRun>;
}

export function RunList({ routine, runsQuery }: RunListProps): ReactNode {
  const { t } = useTranslation();
  const { canControl } = usePermissions();
  const { runRoutine } = useRoutineActions();
  const refreshControl = useRefreshControl(runsQuery.refetch);
  // The newest run is expanded, and the others collapsed, until the user chooses otherwise.
  const [expansionById, setExpansionById] = useState<Record<string, boolean>>({});
  const [isConfirmingRun, setIsConfirmingRun] = useState(false);
  const canRun = canControl && routine.actions.length > 0;

  return (
    <>
      <FlashList
        data={listItems(runsQuery.data)}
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
        onEndReached={() => loadNextPage(runsQuery)}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
        ListFooterComponent={<NextPageStatus query={runsQuery} />}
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
