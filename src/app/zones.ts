import type { BodyOf } from '../protocol/types';
import { useSite } from './currentSite';
import { useDashboardRefresh } from './dashboard';
import { useApi } from './session';

export type ZoneFields = BodyOf<'post', '/sites/{id}/zones'>;

interface ZoneActions {
  /** Resolves to the new zone's id. */
  createZone: (fields: ZoneFields) => Promise<string>;
  updateZone: (id: string, fields: ZoneFields) => Promise<void>;
  deleteZone: (id: string) => Promise<void>;
}

/** Zones are read from the dashboard, which each action refreshes before it resolves. */
export function useZoneActions(): ZoneActions {
  const api = useApi();
  const siteId = useSite().id;
  const refreshDashboard = useDashboardRefresh();
  return {
    async createZone(body) {
      const zone = await api.post('/sites/{id}/zones', { path: { id: siteId }, body });
      await refreshDashboard();
      return zone.id;
    },
    updateZone: (id, body) =>
      api.patch('/zones/{id}', { path: { id }, body }).then(refreshDashboard),
    deleteZone: (id) => api.delete('/zones/{id}', { path: { id } }).then(refreshDashboard),
  };
}
