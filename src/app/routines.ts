import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Routine, RoutineDefinition, RoutineRun } from '../protocol/routineTypes';
import type { BodyOf } from '../protocol/types';
import { useSite } from './currentSite';
import { persistedQuery, usePolling } from './queryOptions';
import { useApi } from './session';

export type PauseDays = BodyOf<'post', '/routines/{id}/pause'>['days'];

export function getRoutinesKey(siteId: string): string[] {
  return ['routines', siteId];
}

function getListKey(siteId: string): string[] {
  return [...getRoutinesKey(siteId), 'list'];
}

export function useRoutinesQuery(): UseQueryResult<Routine[]> {
  const api = useApi();
  const siteId = useSite().id;
  return useQuery({
    queryKey: getListKey(siteId),
    queryFn: async ({ signal }) =>
      (await api.get('/routines', { query: { siteId }, signal })).items,
    ...usePolling(),
    ...persistedQuery,
  });
}

/** Not cached between screens, so that a draft never starts from an outdated routine. */
export function useRoutineQuery(id: string, { isPolled = false } = {}): UseQueryResult<Routine> {
  const api = useApi();
  const { refetchInterval, subscribed: isVisible } = usePolling();
  return useQuery({
    queryKey: [...getRoutinesKey(useSite().id), id],
    queryFn: ({ signal }) => api.get('/routines/{id}', { path: { id }, signal }),
    // It stays subscribed while hidden, or its data and an open draft would be discarded.
    refetchInterval: isPolled && isVisible && refetchInterval,
    gcTime: 0,
  });
}

interface RoutineActions {
  createRoutine: (definition: RoutineDefinition) => Promise<Routine>;
  updateRoutine: (id: string, changes: BodyOf<'patch', '/routines/{id}'>) => Promise<Routine>;
  pauseRoutine: (id: string, days: PauseDays) => Promise<Routine>;
  resumeRoutine: (id: string) => Promise<Routine>;
  deleteRoutine: (id: string) => Promise<void>;
  runRoutine: (id: string) => Promise<RoutineRun>;
  stopRun: (runId: string) => Promise<RoutineRun>;
}

/** Each request resolves once the site's routine queries show its effect. */
export function useRoutineActions(): RoutineActions {
  const api = useApi();
  const queryClient = useQueryClient();
  const siteId = useSite().id;

  async function refreshAfter<Result>(
    request: Promise<Result>,
    queryKey = getRoutinesKey(siteId),
  ): Promise<Result> {
    const result = await request;
    await queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
    return result;
  }

  return {
    createRoutine: (definition) =>
      refreshAfter(api.post('/routines', { body: { ...definition, siteId, enabled: true } })),
    updateRoutine: (id, body) => refreshAfter(api.patch('/routines/{id}', { path: { id }, body })),
    pauseRoutine: (id, days) =>
      refreshAfter(api.post('/routines/{id}/pause', { path: { id }, body: { days } })),
    resumeRoutine: (id) => refreshAfter(api.post('/routines/{id}/resume', { path: { id } })),
    deleteRoutine: (id) =>
      refreshAfter(api.delete('/routines/{id}', { path: { id } }), getListKey(siteId)),
    runRoutine: (id) => refreshAfter(api.post('/routines/{id}/run', { path: { id } })),
    stopRun: (id) => refreshAfter(api.post('/routine-runs/{id}/stop', { path: { id } })),
  };
}
