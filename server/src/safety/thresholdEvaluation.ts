import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../database/database.js';
import { matchAny } from '../database/sqlFragments.js';
import type { Series } from '../readings/reading.js';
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

type DeviceObservation = Observation & Series;

interface LimitRow extends Limit, LimitKey, Breach {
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
  const observationsByThresholdId = await findAffectedThresholds(transaction, observations);
  if (observationsByThresholdId.size === 0) return [];

  const crossings: Crossing[] = [];
  const progress: BreachProgress[] = [];
  for (const row of await loadLimits(transaction, [...observationsByThresholdId.keys()], now)) {
    const { thresholdId, limitType, limit, insideSince, lastInsideAt } = row;
    let breach = row.isBreached ? { insideSince, lastInsideAt } : null;
    for (const observation of observationsByThresholdId.get(thresholdId) ?? []) {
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

/** The observations of each threshold that is breached, or that one of them lies outside of. */
async function findAffectedThresholds(
  transaction: Transaction,
  observations: DeviceObservation[],
): Promise<Map<string, DeviceObservation[]>> {
  const observationsByDeviceId = new Map<string, DeviceObservation[]>();
  for (const observation of observations) {
    const deviceObservations = observationsByDeviceId.get(observation.deviceId);
    if (deviceObservations) deviceObservations.push(observation);
    else observationsByDeviceId.set(observation.deviceId, [observation]);
  }
  const thresholds = await transaction
    .selectFrom('thresholds')
    .select(['id', 'deviceId', 'metric', 'min', 'max'])
    .select(sql<boolean>`id IN (SELECT threshold_id FROM threshold_breaches)`.as('isBreached'))
    .where(matchAny('deviceId', [...observationsByDeviceId.keys()]))
    .execute();

  const affected = new Map<string, DeviceObservation[]>();
  for (const { id, deviceId, metric, min, max, isBreached } of thresholds) {
    const series = observationsByDeviceId.get(deviceId)!.filter((item) => item.metric === metric);
    const isCrossed = series.some(({ value }) => value < (min ?? value) || value > (max ?? value));
    if (isBreached || isCrossed) affected.set(id, series);
  }
  return affected;
}

/** Null while the output is off, or may be off although the device has not reported that yet. */
function selectOutputOnSince(now: Date): RawBuilder<Date | null> {
  return sql`
    SELECT changed_at FROM device_outputs
    WHERE is_dry_run_limit AND device_id = devices.id AND is_on
      AND coalesce(
        least(run_ends_at, changed_at + make_interval(mins => max_run_duration_min)) > ${now}, true
      )
      AND NOT EXISTS (SELECT FROM commands WHERE id = newest_stop_command_id AND status = 'sent')`;
}

async function loadLimits(
  transaction: Transaction,
  thresholdIds: string[],
  now: Date,
): Promise<LimitRow[]> {
  const { rows } = await sql<LimitRow>`
    SELECT thresholds.id AS threshold_id, side.limit_type, side.limit,
      heartbeat_sec, is_dry_run_limit,
      (${selectOutputOnSince(now)}) AS output_on_since,
      alert_id IS NOT NULL AS is_breached, inside_since, last_inside_at
    FROM thresholds
    JOIN devices ON devices.id = thresholds.device_id
    CROSS JOIN LATERAL (VALUES
      ('min'::limit_type, min, has_output AND metric = ANY(${DRY_RUN_METRICS})),
      ('max'::limit_type, max, false)
    ) AS side(limit_type, "limit", is_dry_run_limit)
    LEFT JOIN threshold_breaches AS breach
      ON breach.threshold_id = thresholds.id AND breach.limit_type = side.limit_type
    WHERE thresholds.id = ANY(${thresholdIds}) AND side.limit IS NOT NULL`.execute(transaction);
  return rows;
}
