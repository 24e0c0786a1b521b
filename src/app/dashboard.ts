import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../protocol/types';
import { useSite } from './currentSite';
import { persistedQuery, usePolling } from './queryOptions';
import { useApi } from './session';

export type Device = Schemas['Device'];
export type Dashboard = Schemas['Dashboard'];
export type DashboardZone = Schemas['DashboardZone'];

export function getDashboardKey(siteId: string): string[] {
  return ['dashboard', siteId];
}

/** The current site's zones and devices, polled while the calling screen is visible. */
export function useDashboardQuery(): UseQueryResult<Dashboard> {
  const api = useApi();
  const { id } = useSite();
  return useQuery({
    queryKey: getDashboardKey(id),
    queryFn: ({ signal }) => api.get('/sites/{id}/dashboard', { path: { id }, signal }),
    ...usePolling(),
    ...persistedQuery,
  });
}

/** Every device of the site in dashboard order; empty while the dashboard is loading. */
export function listDevices(dashboard: Dashboard | undefined): Device[] {
  return dashboard?.zones.flatMap((zone) => zone.devices) ?? [];
}
