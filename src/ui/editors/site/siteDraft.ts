import { t } from 'i18next';
import { mixed, object } from 'yup';
import { createNameSchema } from '../../../app/fieldSchemas';
import type { Coordinates } from '../../../format/coordinates';
import type { Schemas, Site } from '../../../protocol/types';

interface SiteDraft {
  name: string;
  type: Site['type'];
  location: Coordinates | null;
  /** Empty until a location is chosen. */
  timezone: string;
}

export const siteDraftSchema = object({
  name: createNameSchema(() => t('sites.nameRequired')),
  location: mixed().required(() => t('sites.locationRequired')),
});

export function createSiteDraft(site: Site | undefined): SiteDraft {
  if (!site) return { name: '', type: 'farm', location: null, timezone: '' };
  const { name, type, lat, lon, timezone } = site;
  return { name, type, location: { lat, lon }, timezone };
}

export function toSiteRequest({ location, name, ...draft }: SiteDraft): Schemas['SiteRequest'] {
  if (!location) throw new Error('toSiteRequest requires a validated draft with a location');
  return { ...draft, ...location, name: name.trim() };
}
