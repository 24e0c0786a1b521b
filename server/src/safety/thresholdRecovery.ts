import { sql } from 'kysely';
import { addMinutes } from '../clock.js';
import { runTransaction, type Database, type Transaction } from '../database/database.js';
import { staleIntervalExpression } from '../readings/staleInterval.js';
import { lockLiveness } from './liveness.js';
import { closeBreaches, type LimitKey } from './thresholdBreaches.js';
import { DRY_RUN_METRICS } from './thresholdRules.js';

const RECOVERY_DURATION_MIN = 5;

/** Resolves the threshold alerts that have recovered, which lifts their lockouts. */
export async function resolveRecoveredBreaches(database: Database, now: Date): Promise<void> {
  const candidates = await findRecoveredBreaches(database, now);
  if (candidates.length === 0) return;
  const deviceIds = candidates.map(({ deviceId }) => deviceId);
  await runTransaction(database, (transaction) =>
    closeRecoveredBreaches(transaction, deviceIds, now),
  );
}

/** Called after an acknowledgement, so that a pump that ran dry can be started at once. */
export async function resolveAcknowledgedDryRunAlert(
  transaction: Transaction,
  alertId: string,
  now: Date,
): Promise<void> {
  const breach = await transaction
    .selectFrom('thresholdBreaches')
    .innerJoin('thresholds', 'thresholds.id', 'thresholdId')
    .select('deviceId')
    .where('alertId', '=', alertId)
    .executeTakeFirst();
  if (breach) await closeRecoveredBreaches(transaction, [breach.deviceId], now);
}

async function closeRecoveredBreaches(
  transaction: Transaction,
  deviceIds: string[],
  now: Date,
): Promise<void> {
  await lockLiveness(transaction, deviceIds);
  // A reading outside the limit may have arrived before the locks were granted.
  const recovered = await findRecoveredBreaches(transaction, now);
  const lockedIds = new Set(deviceIds);
  await closeBreaches(
    transaction,
    recovered.filter(({ deviceId }) => lockedIds.has(deviceId)),
    now,
  );
}

/**
 * A breach recovers after 5 min inside its limit, provided that the sensor still reports.
 * A stopped pump cannot prove that it has water again, so an acknowledgement does instead.
 */
async function findRecoveredBreaches(
  database: Database,
  now: Date,
): Promise<(LimitKey & { deviceId: string })[]> {
  const { rows } = await sql<LimitKey & { deviceId: string }>`
    SELECT threshold_id, limit_type, devices.id AS device_id
    FROM threshold_breaches
    JOIN thresholds ON thresholds.id = threshold_id
    JOIN devices ON devices.id = thresholds.device_id
    WHERE (
      inside_since <= ${addMinutes(now, -RECOVERY_DURATION_MIN)}
      AND last_inside_at + ${staleIntervalExpression} > ${now}
    ) OR (
      limit_type = 'min' AND has_output AND metric = ANY(${DRY_RUN_METRICS})
      AND (SELECT acknowledged_at IS NOT NULL FROM alerts WHERE id = alert_id)
      AND (SELECT NOT is_on FROM device_outputs WHERE device_id = devices.id)
    )`.execute(database);
  return rows;
}
