import { sql } from 'kysely';
import type { Transaction } from '../database/database.js';
import type { Metric } from '../devices/metricCatalog.js';
import { getSeriesKey } from '../readings/reading.js';
import {
  openBreaches,
  saveBreachProgress,
  type BreachProgress,
  type Crossing,
  type LimitKey,
  type Lockout,
} from './thresholdBreaches.js';
import {
  applyObservation,
  DRY_RUN_METRICS,
  type Breach,
  type Limit,
  type Observation,
} from './thresholdRules.js';

type DeviceObservation = Observation & { deviceId: string; metric: Metric };

interface LimitRow extends Limit, LimitKey, Breach {
  deviceId: string;
  metric: Metric;
  isBreached: boolean;
}

/**
 * Applies the observations, in order, to their devices' thresholds and raises the alerts.
 * The caller holds the devices' liveness locks, and enforces the lockouts that are returned.
 */
export async function evaluateThresholds(
  transaction: Transaction,
  observations: DeviceObservation[],
  now: Date,
): Promise<Lockout[]> {
  const observationsBySeries = new Map<string, DeviceObservation[]>();
  for (const observation of observations) {
    const key = getSeriesKey(observation);
    const series = observationsBySeries.get(key);
    if (series) series.push(observation);
    else observationsBySeries.set(key, [observation]);
  }

  const crossings: Crossing[] = [];
  const progress: BreachProgress[] = [];
  const deviceIds = [...new Set(observations.map(({ deviceId }) => deviceId))];
  for (const row of await loadLimits(transaction, deviceIds)) {
    const { thresholdId, limitType, limit, insideSince, lastInsideAt } = row;
    let breach = row.isBreached ? { insideSince, lastInsideAt } : null;
    for (const observation of observationsBySeries.get(getSeriesKey(row)) ?? []) {
      const nextBreach = applyObservation(row, breach, observation);
      if (nextBreach && !breach) {
        crossings.push({ thresholdId, limitType, limit, value: observation.value });
      }
      breach = nextBreach;
    }
    if (breach && breach.lastInsideAt !== lastInsideAt) {
      progress.push({ thresholdId, limitType, ...breach });
    }
  }

  const lockouts = await openBreaches(transaction, crossings, now);
  await saveBreachProgress(transaction, progress);
  return lockouts;
}

async function loadLimits(transaction: Transaction, deviceIds: string[]): Promise<LimitRow[]> {
  const { rows } = await sql<LimitRow>`
    SELECT thresholds.id AS threshold_id, thresholds.device_id, metric, side.limit_type, side.limit,
      heartbeat_sec, is_dry_run_limit,
      (SELECT changed_at FROM device_outputs
       WHERE is_dry_run_limit AND device_id = devices.id AND is_on) AS output_on_since,
      alert_id IS NOT NULL AS is_breached, inside_since, last_inside_at
    FROM thresholds
    JOIN devices ON devices.id = thresholds.device_id
    CROSS JOIN LATERAL (VALUES
      ('min'::limit_type, min, has_output AND metric = ANY(${DRY_RUN_METRICS})),
      ('max'::limit_type, max, false)
    ) AS side(limit_type, "limit", is_dry_run_limit)
    LEFT JOIN threshold_breaches AS breach
      ON breach.threshold_id = thresholds.id AND breach.limit_type = side.limit_type
    WHERE thresholds.device_id = ANY(${deviceIds}) AND side.limit IS NOT NULL`.execute(transaction);
  return rows;
}
