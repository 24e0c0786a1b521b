import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDashboardQuery } from '../../../app/dashboard';
import { listItems } from '../../../app/pagedQuery';
import { RoutineContextProvider } from '../../../app/routineContext';
import { useRoutineRunsQuery } from '../../../app/routineRuns';
import { useRoutineQuery } from '../../../app/routines';
import { useSiteTime } from '../../../app/siteTime';
import { joinDetails } from '../../../format/details';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/stack';
import { combineQueries } from './combineQueries';
import { RunList } from './RunList';

export function RoutineRunsScreen({ route, navigation }: ScreenProps<'RoutineRuns'>): ReactNode {
  const { routineId } = route.params;
  const { t } = useTranslation();
  const { timeZoneNote } = useSiteTime();
  const dashboardQuery = useDashboardQuery();
  // Polled, because "Run now" confirms the routine's actions, which another member may change.
  const routineQuery = combineQueries(
    useRoutineQuery(routineId, { isPolled: true }),
    dashboardQuery,
  );
  const runsQuery = useRoutineRunsQuery(routineId);
  const routine = routineQuery.data;
  const hasRuns = routine && listItems(runsQuery.data).length > 0;

  return (
    <Screen
      title={routine?.name ?? t('routines.editor.subtitle')}
      subtitle={joinDetails(t('routines.log.title'), timeZoneNote)}
      isScrollable={!hasRuns}
      actions={
        routine && (
          <IconButton
            icon="tune-variant"
            label={t('routines.log.edit')}
            onPress={() => navigation.navigate('RoutineEditor', { routineId }, { pop: true })}
          />
        )
      }
    >
      {hasRuns ? (
        <RoutineContextProvider dashboard={dashboardQuery.data}>
          <RunList routine={routine} runsQuery={runsQuery} />
        </RoutineContextProvider>
      ) : (
        <QueryView
          query={combineQueries(runsQuery, routineQuery)}
          skeleton={<Skeleton cardCount={6} cardHeight={64} />}
        >
          {() => (
            <EmptyView
              icon="history"
              title={t('routines.log.emptyTitle')}
              message={t('routines.log.emptyMessage')}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
