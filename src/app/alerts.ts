import {
  useInfiniteQuery,
  useMutation,
  useQueries,
  useQueryClient,
  type InfiniteData,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { Schemas, Site } from '../protocol/types';
import { useSite } from './currentSite';
import { usePaging, type Page, type PagedQuery } from './pagedQuery';
import { persistedQuery, usePolling } from './queryOptions';
import { useApi } from './session';

export type Alert = Schemas['Alert'];
export type AlertSeverity = Schemas['AlertSeverity'];
export type AlertSummary = Schemas['AlertSummary'];

/** The prefix of every alert query's key. */
export const ALERTS_QUERY_KEY = ['alerts'];
const FEED_QUERY_KEY = [...ALERTS_QUERY_KEY, 'feed'];
const OTHER_SITE_POLL_INTERVAL_MS = 30_000;

export function useAlertFeedQuery(severity: AlertSeverity | undefined): PagedQuery<Alert> {
  const api = useApi();
  const siteId = useSite().id;
  return useInfiniteQuery({
    queryKey: [...FEED_QUERY_KEY, siteId, severity ?? 'all'],
    ...usePaging(),
    queryFn: ({ pageParam, signal }): Promise<Page<Alert>> =>
      api.get('/alerts', { query: { siteId, severity, cursor: pageParam }, signal }),
    ...persistedQuery,
  });
}

/** One summary per site, undefined while it loads. */
export function useAlertSummaries(sites: Site[]): (AlertSummary | undefined)[] {
  const api = useApi();
  const currentSiteId = useSite().id;
  const { refetchInterval, subscribed } = usePolling();
  return useQueries({
    queries: sites.map(({ id }) => ({
      queryKey: [...ALERTS_QUERY_KEY, 'summary', id],
      queryFn: () => api.get('/sites/{id}/alert-summary', { path: { id } }),
      refetchInterval: id === currentSiteId ? refetchInterval : OTHER_SITE_POLL_INTERVAL_MS,
      ...persistedQuery,
    })),
    subscribed,
  }).map(({ data }) => data);
}

export function useAcknowledgeAlert(): UseMutationResult<Alert, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.post('/alerts/{id}/ack', { path: { id } }),
    onSuccess(acknowledged) {
      const updatePage = (page: Page<Alert>): Page<Alert> => ({
        ...page,
        items: page.items.map((alert) => (alert.id === acknowledged.id ? acknowledged : alert)),
      });
      queryClient.setQueriesData<InfiniteData<Page<Alert>>>(
        { queryKey: FEED_QUERY_KEY },
        (feed) => feed && { ...feed, pages: feed.pages.map(updatePage) },
      );
      void queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY });
    },
  });
}

export function useAcknowledgeResolvedAlerts(): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const { id } = useSite();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/sites/{id}/ack-resolved-alerts', { path: { id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY }),
  });
}
