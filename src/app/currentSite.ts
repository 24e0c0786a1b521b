import { createContext, use } from 'react';
import type { Site } from '../protocol/types';

interface SiteSelection {
  sites: Site[];
  selectSite: (siteId: string) => void;
}

export const SiteSelectionContext = createContext<SiteSelection | null>(null);

/** Null while signed out, and while the user belongs to no site. */
export const CurrentSiteContext = createContext<Site | null>(null);

export function useSiteSelection(): SiteSelection {
  const selection = use(SiteSelectionContext);
  if (!selection) throw new Error('useSiteSelection requires a SiteProvider ancestor');
  return selection;
}

export function useSite(): Site {
  const site = use(CurrentSiteContext);
  if (!site) throw new Error('useSite requires a SiteProvider ancestor with at least one site');
  return site;
}

/** What the user's role on the current site permits. The server enforces the same rules. */
export function usePermissions(): { canControl: boolean; isOwner: boolean } {
  const { role } = useSite();
  return { canControl: role !== 'viewer', isOwner: role === 'owner' };
}
