import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../../app/currentSite';
import { useDashboardQuery } from '../../../app/dashboard';
import { RoutineContextProvider } from '../../../app/routineContext';
import { useRoutinesQuery } from '../../../app/routines';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { QueryView } from '../../components/QueryView';
import { ScreenBody } from '../../components/ScreenBody';
import { Skeleton } from '../../components/Skeleton';
import { combineQueries } from './combineQueries';
import { RoutineList } from './RoutineList';

export function AutomationsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canControl } = usePermissions();
  const dashboardQuery = useDashboardQuery();
  const query = combineQueries(useRoutinesQuery(), dashboardQuery);
  const newRoutineButton = canControl && (
    <Button
      icon="plus"
      label={t('routines.newRoutine')}
      onPress={() => navigation.navigate('NewRoutine')}
    />
  );

  if (!query.data?.length) {
    return (
      <ScreenBody onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<Skeleton cardCount={4} cardHeight={126} />}>
          {() => (
            <EmptyView
              icon="calendar-sync"
              sideIcons={['water-percent', 'weather-sunset-up']}
              title={t(canControl ? 'routines.emptyTitle' : 'routines.emptyViewerTitle')}
              message={t(canControl ? 'routines.emptyMessage' : 'routines.emptyViewerMessage')}
            >
              {newRoutineButton}
            </EmptyView>
          )}
        </QueryView>
      </ScreenBody>
    );
  }
  return (
    <ScreenBody isScrollable={false} footer={newRoutineButton}>
      <RoutineContextProvider dashboard={dashboardQuery.data}>
        <RoutineList routines={query.data} onRefresh={query.refetch} />
      </RoutineContextProvider>
    </ScreenBody>
  );
}
