import { sql } from 'kysely';
import { raiseAlerts, resolveAlerts, type AlertRequest } from '../alerts/raiseAlerts.js';
import { runTransaction, type Database, type Transaction } from '../database/database.js';
import { getForecastCutoff } from '../weather/weatherCache.js';
import { matchActiveRoutines } from './routineQueries.js';
import { hasWeatherTrigger } from './triggers/weatherTriggers.js';

const CAUSE_KEY_PREFIX = 'forecast_outage:';

/** Raises one alert per outage, on each site whose active routines depend on the forecast. */
export async function raiseForecastAlerts(database: Database, now: Date): Promise<void> {
  const { rows } = await sql<{ siteId: string }>`
    SELECT site_id FROM weather_caches AS cache
    WHERE has_refresh_failed AND (fetched_at IS NULL OR fetched_at < ${getForecastCutoff(now)})
      AND NOT EXISTS (
        SELECT FROM alerts
        WHERE cause_key = ${CAUSE_KEY_PREFIX} || cache.site_id AND resolved_at IS NULL
      )
      AND EXISTS (
        SELECT FROM routines WHERE site_id = cache.site_id AND ${matchActiveRoutines(now)} AND (
          ${hasWeatherTrigger}
          OR conditions @> '[{"type": "rain"}]'
          OR conditions @> '[{"type": "forecast_temperature"}]'
        )
      )`.execute(database);
  if (rows.length === 0) return;
  const requests = rows.map(({ siteId }): AlertRequest => ({
    siteId,
    severity: 'info',
    causeKey: CAUSE_KEY_PREFIX + siteId,
    details: {
      type: 'routine_failed',
      title: 'No recent weather forecast',
      message:
        'Until it is back, routines that wait for rain or a forecast temperature will not run, and “unless rain is due” will not hold a routine back.',
    },
  }));
  await runTransaction(database, (transaction) => raiseAlerts(transaction, requests, now));
}

export function resolveForecastAlert(
  transaction: Transaction,
  siteId: string,
  now: Date,
): Promise<void> {
  return resolveAlerts(transaction, [CAUSE_KEY_PREFIX + siteId], now);
}
