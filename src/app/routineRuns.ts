import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RoutineRun } from '../protocol/routineTypes';
import { useSite } from './currentSite';
import { usePaging, type Page, type PagedQuery } from './pagedQuery';
import { getRoutinesKey } from './routines';
import { useApi } from './session';

const ACTIVE_RUN_POLL_INTERVAL_MS = 1_000;

export function useRoutineRunsQuery(id: string): PagedQuery<RoutineRun> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...getRoutinesKey(useSite().id), id, 'runs'],
    ...usePaging(),
    queryFn: ({ pageParam: cursor, signal }): Promise<Page<RoutineRun>> =>
      api.get('/routines/{id}/runs', { path: { id }, query: { cursor }, signal }),
  });
}

/** Polls a run that has just started until it has a result. */
export function useActiveRunQuery(startedRun: RoutineRun): UseQueryResult<RoutineRun> {
  const api = useApi();
  const { id } = startedRun;
  return useQuery({
    queryKey: [...getRoutinesKey(useSite().id), 'run', id],
    queryFn: ({ signal }) => api.get('/routine-runs/{id}', { path: { id }, signal }),
    initialData: startedRun,
    refetchInterval: ({ state }) => (state.data?.result ? false : ACTIVE_RUN_POLL_INTERVAL_MS),
    gcTime: 0,
  });
}
