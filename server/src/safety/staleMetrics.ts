import { sql } from 'kysely';
import { raiseAlerts, resolveAlerts, type AlertRequest } from '../alerts/raiseAlerts.js';
import { addMinutes } from '../clock.js';
import { runTransaction, type Database } from '../database/database.js';
import type { Series } from '../readings/reading.js';
import { staleIntervalExpression } from '../readings/staleInterval.js';

const STALE_ALERT_DELAY_MIN = 10;

interface StaleSeries extends Series {
  siteId: string;
  deviceName: string;
  lastReadingAt: Date | null;
}

/** The series that a threshold or an enabled routine depends on; one may appear several times. */
const usedSeriesQuery = sql`
  SELECT device_id, metric FROM thresholds
  UNION ALL
  SELECT device_id, metric FROM routine_devices JOIN routines ON routines.id = routine_id
  WHERE enabled AND metric IS NOT NULL`;

const staleAlertsQuery = sql`
  SELECT cause_key, device_id, details ->> 'metric' AS metric FROM alerts
  WHERE resolved_at IS NULL AND details ->> 'type' = 'stale_metric'`;

/** Warns of each used metric that has been stale for 10 min on a device that was online throughout. */
export async function raiseStaleMetricAlerts(
  database: Database,
  monitoredSince: Date,
  now: Date,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const { rows } = await sql<StaleSeries>`
      SELECT DISTINCT device_id, metric, site_id, name AS device_name, at AS last_reading_at
      FROM (${usedSeriesQuery}) AS used
      JOIN device_liveness USING (device_id)
      JOIN devices ON devices.id = device_id
      LEFT JOIN latest_readings USING (device_id, metric)
      WHERE NOT is_offline AND last_seen_at IS NOT NULL
        AND greatest(at, online_since, heartbeat_changed_at, ${monitoredSince})
          + ${staleIntervalExpression} <= ${addMinutes(now, -STALE_ALERT_DELAY_MIN)}
        AND (device_id, metric) NOT IN (SELECT device_id, metric FROM (${staleAlertsQuery}) AS raised)
    `.execute(transaction);
    await raiseAlerts(transaction, rows.map(toAlertRequest), now);
  });
}

/** Resolves the warnings whose metric is fresh again, or no longer used. */
export async function resolveStaleMetricAlerts(database: Database, now: Date): Promise<void> {
  const { rows } = await sql<{ causeKey: string }>`
    SELECT cause_key FROM (${staleAlertsQuery}) AS alert
    JOIN devices ON devices.id = device_id
    LEFT JOIN latest_readings USING (device_id, metric)
    WHERE at + ${staleIntervalExpression} > ${now} OR NOT EXISTS (
      SELECT FROM (${usedSeriesQuery}) AS used
      WHERE used.device_id = alert.device_id AND used.metric = alert.metric
    )`.execute(database);
  if (rows.length === 0) return;
  const causeKeys = rows.map(({ causeKey }) => causeKey);
  await runTransaction(database, (transaction) => resolveAlerts(transaction, causeKeys, now));
}

function toAlertRequest(series: StaleSeries): AlertRequest {
  const { siteId, deviceId, deviceName, metric } = series;
  const lastReadingAt = series.lastReadingAt?.toISOString() ?? null;
  return {
    siteId,
    deviceId,
    severity: 'warning',
    causeKey: `stale_metric:${deviceId}:${metric}`,
    details: { type: 'stale_metric', deviceName, metric, lastReadingAt },
  };
}
