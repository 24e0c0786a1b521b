import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Condition, RoutineDraft, RoutineRun, Trigger } from '../protocol/routineTypes';
import type { ResponseOf, Schemas } from '../protocol/types';
import { useSite } from './currentSite';
import { persistedQuery } from './queryOptions';
import { useApi } from './session';

/** Whether the server has a forecast source. */
export function useHasForecastsQuery(): UseQueryResult<boolean> {
  const api = useApi();
  return useQuery({
    queryKey: ['hasForecasts'],
    queryFn: async () => (await api.get('/routine-capabilities')).hasForecasts,
    ...persistedQuery,
  });
}

export function usePreviewQuery(
  trigger: Trigger,
  cooldownMin: number,
): UseQueryResult<Schemas['RoutinePreview']> {
  const api = useApi();
  const body = { siteId: useSite().id, trigger, cooldownMin };
  return useQuery({
    queryKey: ['routinePreview', body],
    queryFn: ({ signal }) => api.post('/routines/preview', { body, signal }),
  });
}

/** Evaluates `conditions` now. Never cached, as the answer describes this moment. */
export function useConditionCheckQuery(
  conditions: Condition[],
): UseQueryResult<ResponseOf<'post', '/routines/check-conditions'>> {
  const api = useApi();
  const body = { siteId: useSite().id, conditions };
  return useQuery({
    queryKey: ['routineConditionCheck', body],
    queryFn: ({ signal }) => api.post('/routines/check-conditions', { body, signal }),
    gcTime: 0,
  });
}

/** Runs a draft's actions once. With `routineId`, the run appears in that routine's log. */
export function useTestRunMutation(
  routineId: string | undefined,
): UseMutationResult<RoutineRun, Error, RoutineDraft> {
  const api = useApi();
  const siteId = useSite().id;
  return useMutation({
    mutationFn: ({ name, actions }) =>
      api.post('/routines/test', { body: { siteId, routineId, name, actions } }),
  });
}
