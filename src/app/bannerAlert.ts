import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Site, User } from '../protocol/types';
import { useUser } from './account';
import { useAlertSummaries, type Alert } from './alerts';
import { useSite, useSiteSelection } from './currentSite';
import { persistedQuery } from './queryOptions';

/** The query cache shares the list between the banners of all screens, and persists it. */
const DISMISSED_IDS_QUERY_KEY = ['dismissedAlertIds'];
const MAX_DISMISSED_ID_COUNT = 200;

export interface BannerAlert {
  alert: Alert;
  site: Site;
  /** How many more new alerts `dismiss` dismisses. */
  otherAlertCount: number;
  /** Absent for a critical alert, which stays until someone acknowledges it. */
  dismiss?: () => void;
}

function isPushed(
  { kind, severity }: Alert,
  preferences: User['notificationPreferences'],
): boolean {
  return kind === 'routine_notification' ? preferences.routineMessages : preferences[severity].push;
}

/**
 * An unacknowledged critical alert of any of the user's sites, else the newest alert that the
 * user's preferences would push. The current site comes first.
 */
export function useBannerAlert(): BannerAlert | undefined {
  const queryClient = useQueryClient();
  const { notificationPreferences } = useUser();
  const currentSite = useSite();
  const sites = [
    currentSite,
    ...useSiteSelection().sites.filter(({ id }) => id !== currentSite.id),
  ];
  const summaries = useAlertSummaries(sites);
  const { data: dismissedIds = [] } = useQuery<string[]>({
    queryKey: DISMISSED_IDS_QUERY_KEY,
    queryFn: skipToken,
    ...persistedQuery,
  });

  const criticalAlert = summaries.find((summary) => summary?.criticalAlert)?.criticalAlert;
  const newAlerts = summaries
    .flatMap((summary) => summary?.recentAlerts ?? [])
    .filter(
      (alert) => isPushed(alert, notificationPreferences) && !dismissedIds.includes(alert.id),
    );
  const alert = criticalAlert ?? newAlerts[0];
  const site = sites.find(({ id }) => id === alert?.siteId);
  if (!alert || !site) return undefined;
  if (criticalAlert) return { alert, site, otherAlertCount: 0 };

  const siteAlertIds = newAlerts.filter(({ siteId }) => siteId === site.id).map(({ id }) => id);
  return {
    alert,
    site,
    otherAlertCount: siteAlertIds.length - 1,
    dismiss: () =>
      queryClient.setQueryData(
        DISMISSED_IDS_QUERY_KEY,
        [...siteAlertIds, ...dismissedIds].slice(0, MAX_DISMISSED_ID_COUNT),
        // The offline banner dates the cached values by the cache's newest update.
        { updatedAt: 0 },
      ),
  };
}
