import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { RoutineRun } from '../protocol/routineTypes';
import { useSite } from './currentSite';
import { usePolling } from './queryOptions';
import { getRoutinesKey } from './routines';
import { useApi } from './session';

const ACTIVE_RUN_POLL_INTERVAL_MS = 1_000;

/** The loaded pages of a routine's runs as one list, newest first. */
export function useRoutineRunsQuery(id: string): UseInfiniteQueryResult<RoutineRun[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...getRoutinesKey(useSite().id), id, 'runs'],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/routines/{id}/runs', { path: { id }, query: { cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    ...usePolling(),
    gcTime: 0,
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
