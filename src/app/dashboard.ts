import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Schemas } from '../protocol/types';
import { useSite } from './currentSite';
import { persistedQuery, usePolling } from './queryOptions';
import { useApi } from './session';

export type Device = Schemas['Device'];
export type Dashboard = Schemas['Dashboard'];
export type DashboardZone = Schemas['DashboardZone'];

const FAST_POLL_INTERVAL_MS = 1_000;

function getDashboardKey(siteId: string): string[] {
  return ['dashboard', siteId];
}

/** Every device of the site in dashboard order; empty while the dashboard is loading. */
export function listDevices(dashboard: Dashboard | undefined): Device[] {
  return dashboard?.zones.flatMap((zone) => zone.devices) ?? [];
}

function isAwaitingAck(device: Device): boolean {
  return device.unconfirmedCommand?.status === 'sent';
}

/**
 * The current site's zones and devices, polled while the calling screen is visible. Polling is
 * faster while a command awaits its ack, or while `isChangeExpected` is true.
 */
export function useDashboardQuery({ isChangeExpected = false } = {}): UseQueryResult<Dashboard> {
  const api = useApi();
  const { id } = useSite();
  const polling = usePolling();
  return useQuery({
    queryKey: getDashboardKey(id),
    queryFn: ({ signal }) => api.get('/sites/{id}/dashboard', { path: { id }, signal }),
    ...polling,
    ...persistedQuery,
    refetchInterval: ({ state }) =>
      isChangeExpected || listDevices(state.data).some(isAwaitingAck)
        ? FAST_POLL_INTERVAL_MS
        : polling.refetchInterval,
  });
}

/** Returns a function that refetches the dashboard, also for hidden screens. It never rejects. */
export function useDashboardRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  const { id } = useSite();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: getDashboardKey(id), refetchType: 'all' }),
    [queryClient, id],
  );
}
