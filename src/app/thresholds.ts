import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { BodyOf, Schemas } from '../protocol/types';
import { persistedQuery, usePolling } from './queryOptions';
import { useApi } from './session';

export type Threshold = Schemas['Threshold'];
export type ThresholdRequest = BodyOf<'post', '/devices/{id}/thresholds'>;
export type LimitType = Schemas['LimitType'];
export type FailSafeLink = Schemas['FailSafeLink'];

export const LIMIT_TYPES = ['min', 'max'] as const;

function getThresholdsKey(deviceId: string): string[] {
  return ['thresholds', deviceId];
}

export function useThresholdsQuery(deviceId: string): UseQueryResult<Threshold[]> {
  const api = useApi();
  return useQuery({
    queryKey: getThresholdsKey(deviceId),
    queryFn: async ({ signal }) =>
      (await api.get('/devices/{id}/thresholds', { path: { id: deviceId }, signal })).items,
    ...usePolling(),
    ...persistedQuery,
  });
}

interface ThresholdActions {
  /** Creates a threshold, or replaces the one with `thresholdId`. */
  saveThreshold: (request: ThresholdRequest, thresholdId?: string) => Promise<void>;
  deleteThreshold: (thresholdId: string) => Promise<void>;
  /** The fail-safe links that moving the device to another zone removes. */
  listZoneBoundLinks: () => Promise<FailSafeLink[]>;
}

export function useThresholdActions(deviceId: string): ThresholdActions {
  const api = useApi();
  const queryClient = useQueryClient();
  const devicePath = { id: deviceId };
  const refreshThresholds = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: getThresholdsKey(deviceId), refetchType: 'all' });
  return {
    async saveThreshold(body, id) {
      await (id
        ? api.put('/thresholds/{id}', { path: { id }, body })
        : api.post('/devices/{id}/thresholds', { path: devicePath, body }));
      await refreshThresholds();
    },
    deleteThreshold: (id) =>
      api.delete('/thresholds/{id}', { path: { id } }).then(refreshThresholds),
    async listZoneBoundLinks() {
      const { items } = await api.get('/devices/{id}/fail-safe-links', { path: devicePath });
      return items.filter((link) => link.isRemovedByZoneChange);
    },
  };
}
