import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { Site } from '../protocol/types';
import { getAccountKey } from '../storage/accountStorage';
import { useStoredValue } from '../storage/useStoredValue';
import { useUser } from './account';
import { CurrentSiteContext, SiteSelectionContext } from './currentSite';

/**
 * Provides the selected site, or the first one when the selection is gone. When the user loses
 * the site on screen, `children` remount, which closes every screen and draft of that site.
 */
export function SiteProvider({ sites, children }: PropsWithChildren<{ sites: Site[] }>): ReactNode {
  const selectedId = useStoredValue<string | null>(getAccountKey(useUser().id, 'siteId'), null);
  const site = sites.find(({ id }) => id === selectedId.value) ?? sites[0] ?? null;
  const selectSite = selectedId.setValue;
  const selection = useMemo(() => ({ sites, selectSite }), [sites, selectSite]);

  const [shown, setShown] = useState({ siteId: site?.id, resetCount: 0 });
  if (shown.siteId !== site?.id) {
    const isStillMember = sites.some(({ id }) => id === shown.siteId);
    setShown({ siteId: site?.id, resetCount: shown.resetCount + (isStillMember ? 0 : 1) });
  }

  if (!selectedId.isLoaded) return null;
  return (
    <SiteSelectionContext value={selection}>
      <CurrentSiteContext key={shown.resetCount} value={site}>
        {children}
      </CurrentSiteContext>
    </SiteSelectionContext>
  );
}
