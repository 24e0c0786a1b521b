import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDashboardQuery, type Dashboard } from '../../../app/dashboard';
import { RoutineContextProvider } from '../../../app/routineContext';
import { useRoutineQuery } from '../../../app/routines';
import { ErrorView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { createDraft, toDraft } from '../../editors/routines/drafts';
import { RoutineEditor } from '../../editors/routines/RoutineEditor';
import type { ScreenProps } from '../../navigation/stack';
import { combineQueries } from './combineQueries';

function UnloadedEditor(props: { error: unknown; refetch: () => Promise<unknown> }): ReactNode {
  const { error, refetch } = props;
  const { t } = useTranslation();
  return (
    <Screen title={t('routines.editor.subtitle')}>
      {error ? <ErrorView error={error} onRetry={() => void refetch()} /> : <Skeleton />}
    </Screen>
  );
}

interface SavedRoutineEditorProps {
  routineId: string;
  dashboardQuery: UseQueryResult<Dashboard>;
}

function SavedRoutineEditor({ routineId, dashboardQuery }: SavedRoutineEditorProps): ReactNode {
  const { data, error, refetch } = combineQueries(useRoutineQuery(routineId), dashboardQuery);
  if (!data) return <UnloadedEditor error={error} refetch={refetch} />;
  return <RoutineEditor initialDraft={toDraft(data)} routine={data} />;
}

export function RoutineEditorScreen({ route }: ScreenProps<'RoutineEditor'>): ReactNode {
  const { routineId, draft } = route.params;
  const dashboardQuery = useDashboardQuery();
  const { data, error, refetch } = dashboardQuery;
  if (!routineId && !data) return <UnloadedEditor error={error} refetch={refetch} />;
  return (
    <RoutineContextProvider dashboard={data}>
      {routineId ? (
        <SavedRoutineEditor key={routineId} routineId={routineId} dashboardQuery={dashboardQuery} />
      ) : (
        <RoutineEditor initialDraft={draft ?? createDraft()} />
      )}
    </RoutineContextProvider>
  );
}
