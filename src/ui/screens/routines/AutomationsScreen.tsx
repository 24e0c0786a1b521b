import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermissions } from '../../../app/currentSite';
import { useDashboardQuery } from '../../../app/dashboard';
import { RoutineContextProvider } from '../../../app/routineContext';
import { useRoutinesQuery } from '../../../app/routines';
import { useSiteTime } from '../../../app/siteTime';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { QueryView } from '../../components/QueryView';
import { ScreenBody } from '../../components/ScreenBody';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/tokens';
import { combineQueries } from './combineQueries';
import { RoutineCard } from './RoutineCard';

export function AutomationsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canControl } = usePermissions();
  const { timeZoneNote } = useSiteTime();
  const dashboardQuery = useDashboardQuery();
  const query = combineQueries(useRoutinesQuery(), dashboardQuery);
  const refreshControl = useRefreshControl(query.refetch);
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
        <FlashList
          data={query.data}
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
      </RoutineContextProvider>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.md } });
