import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Site } from '../protocol/types';
import { persistedQuery } from './queryOptions';
import { useApi } from './session';

export const SITES_QUERY_KEY = ['sites'];
const SITES_POLL_INTERVAL_MS = 30_000;

export function useSitesQuery(): UseQueryResult<Site[]> {
  const api = useApi();
  return useQuery({
    queryKey: SITES_QUERY_KEY,
    queryFn: async () => (await api.get('/sites')).items,
    refetchInterval: SITES_POLL_INTERVAL_MS,
    ...persistedQuery,
  });
}
