import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas, Site } from '../protocol/types';
import { useSiteSelection } from './currentSite';
import { persistedQuery } from './queryOptions';
import { useApi } from './session';

export const SITES_QUERY_KEY = ['sites'];
const SITES_POLL_INTERVAL_MS = 30_000;

/** Calls `onSiteLost` when a site disappears other than by the user's own action on this phone. */
export function useSitesQuery(onSiteLost: (site: Site) => void): UseQueryResult<Site[]> {
  const api = useApi();
  return useQuery({
    queryKey: SITES_QUERY_KEY,
    async queryFn({ client }) {
      const { items } = await api.get('/sites');
      const cachedSites = client.getQueryData<Site[]>(SITES_QUERY_KEY);
      const lostSite = cachedSites?.find((site) => !items.some(({ id }) => id === site.id));
      if (lostSite) onSiteLost(lostSite);
      return items;
    },
    refetchInterval: SITES_POLL_INTERVAL_MS,
    ...persistedQuery,
  });
}

interface SiteActions {
  /** Adds a site that the user has created or joined, and selects it. */
  enterSite: (site: Site) => Promise<void>;
  createSite: (body: Schemas['SiteRequest']) => Promise<void>;
  updateSite: (id: string, body: Schemas['SiteRequest']) => Promise<void>;
  deleteSite: (id: string) => Promise<void>;
  leaveSite: (id: string) => Promise<void>;
}

export function useSiteActions(): SiteActions {
  const api = useApi();
  const queryClient = useQueryClient();
  const { selectSite } = useSiteSelection();

  async function updateCache(update: (sites: Site[]) => Site[]): Promise<void> {
    // A poll that started before the change would bring the old list back.
    await queryClient.cancelQueries({ queryKey: SITES_QUERY_KEY, exact: true });
    queryClient.setQueryData<Site[]>(SITES_QUERY_KEY, (sites = []) => update(sites));
  }

  async function enterSite(site: Site): Promise<void> {
    await updateCache((sites) => [...sites.filter(({ id }) => id !== site.id), site]);
    selectSite(site.id);
  }

  function removeFromCache(id: string): Promise<void> {
    return updateCache((sites) => sites.filter((site) => site.id !== id));
  }

  return {
    enterSite,
    createSite: async (body) => enterSite(await api.post('/sites', { body })),
    async updateSite(id, body) {
      const updatedSite = await api.patch('/sites/{id}', { path: { id }, body });
      await updateCache((sites) => sites.map((site) => (site.id === id ? updatedSite : site)));
    },
    async deleteSite(id) {
      await api.delete('/sites/{id}', { path: { id } });
      await removeFromCache(id);
    },
    async leaveSite(id) {
      await api.post('/sites/{id}/leave', { path: { id } });
      await removeFromCache(id);
    },
  };
}
