import { sql, type SqlBool } from 'kysely';
import { addMinutes } from '../clock.js';
import type { Database } from '../database/database.js';
import { matchAny, toJsonb } from '../database/sqlFragments.js';
import type { ForecastHour } from './weatherProvider.js';

const MAX_AGE_MIN = 180;
const REFRESH_INTERVAL_MIN = 60;
const RETRY_INTERVAL_MIN = 5;

export interface SiteLocation {
  id: string;
  lat: number;
  lon: number;
}

/** `pending`: there is no usable forecast, but no refresh has failed yet, so one is on its way. */
export type Forecast =
  { status: 'fresh'; hours: ForecastHour[] } | { status: 'pending' | 'unavailable' };

type StoredHour = Omit<ForecastHour, 'at'> & { at: string };

const isCacheOfSite = sql<SqlBool>`
  (weather_caches.site_id, weather_caches.lat, weather_caches.lon) = (sites.id, sites.lat, sites.lon)`;

/** A forecast fetched before this instant is too old to act on. */
export function getForecastCutoff(now: Date): Date {
  return addMinutes(now, -MAX_AGE_MIN);
}

/** Keyed by site id. */
export async function getForecasts(
  database: Database,
  siteIds: string[],
  now: Date,
): Promise<Map<string, Forecast>> {
  if (siteIds.length === 0) return new Map();
  const rows = await database
    .selectFrom('sites')
    .leftJoin('weatherCaches', (join) => join.on(isCacheOfSite))
    .select(['id', 'fetchedAt', 'hours', 'hasRefreshFailed'])
    .where(matchAny('id', siteIds))
    .$narrowType<{ hours: StoredHour[] }>()
    .execute();
  return new Map(
    rows.map(({ id, fetchedAt, hours, hasRefreshFailed }): [string, Forecast] => [
      id,
      fetchedAt && fetchedAt >= getForecastCutoff(now)
        ? { status: 'fresh', hours: hours.map((hour) => ({ ...hour, at: new Date(hour.at) })) }
        : { status: hasRefreshFailed ? 'unavailable' : 'pending' },
    ]),
  );
}

/** New and moved sites come first. */
export function listSitesToRefresh(
  database: Database,
  limit: number,
  now: Date,
): Promise<SiteLocation[]> {
  return database
    .selectFrom('sites')
    .leftJoin('weatherCaches', (join) => join.on(isCacheOfSite))
    .select(['id', 'sites.lat', 'sites.lon'])
    .where(sql<SqlBool>`next_refresh_at IS NULL OR next_refresh_at <= ${now}`)
    .orderBy('nextRefreshAt', (order) => order.asc().nullsFirst())
    .limit(limit)
    .execute();
}

/** Null `hours` record a failed refresh, which keeps the previous forecast of the same location. */
export async function saveRefresh(
  database: Database,
  { id, lat, lon }: SiteLocation,
  hours: ForecastHour[] | null,
  now: Date,
): Promise<void> {
  const nextRefreshAt = addMinutes(now, hours ? REFRESH_INTERVAL_MIN : RETRY_INTERVAL_MIN);
  await sql`
    INSERT INTO weather_caches AS cache
      (site_id, lat, lon, fetched_at, hours, has_refresh_failed, next_refresh_at)
    SELECT id, ${lat}, ${lon}, ${hours && now}, ${toJsonb(hours ?? [])}, ${!hours}, ${nextRefreshAt}
    FROM sites WHERE id = ${id}
    ON CONFLICT (site_id) DO UPDATE SET
      lat = excluded.lat, lon = excluded.lon,
      has_refresh_failed = excluded.has_refresh_failed, next_refresh_at = excluded.next_refresh_at,
      hours = CASE WHEN excluded.has_refresh_failed THEN cache.hours ELSE excluded.hours END,
      fetched_at = coalesce(
        excluded.fetched_at,
        CASE WHEN (cache.lat, cache.lon) = (excluded.lat, excluded.lon) THEN cache.fetched_at END
      )`.execute(database);
}
