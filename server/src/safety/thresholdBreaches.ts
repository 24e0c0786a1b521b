import { sql } from 'kysely';
import { raiseAlerts, resolveAlerts, type AlertRequest } from '../alerts/raiseAlerts.js';
import type { Transaction } from '../database/database.js';
import type { LimitType, ThresholdSeverity } from '../database/schema.generated.js';
import { matchAny } from '../database/sqlFragments.js';
import type { Metric } from '../devices/metricCatalog.js';
import type { Breach } from './thresholdRules.js';

export interface LimitKey {
  thresholdId: string;
  limitType: LimitType;
}

export interface Crossing extends LimitKey {
  limit: number;
  value: number;
}

export type BreachProgress = LimitKey & Breach;

export interface Lockout {
  alertId: string;
  deviceIds: string[];
}

interface DescribedCrossing extends Crossing {
  siteId: string;
  deviceId: string;
  deviceName: string;
  metric: Metric;
  severity: ThresholdSeverity;
  targetNames: string[];
}

/** Raises an alert for each crossing, and returns the lockouts of their thresholds. */
export async function openBreaches(
  transaction: Transaction,
  crossings: Crossing[],
  now: Date,
): Promise<Lockout[]> {
  if (crossings.length === 0) return [];
  const { rows } = await sql<DescribedCrossing>`
    SELECT crossing.*, thresholds.site_id, device_id, name AS device_name, metric, severity,
      ARRAY(
        SELECT name FROM fail_safe_targets JOIN devices AS target ON target.id = device_id
        WHERE threshold_id = "thresholdId" AND limit_type = "limitType"
        ORDER BY target.sequence_number
      ) AS target_names
    FROM json_to_recordset(${JSON.stringify(crossings)}) AS crossing(
      "thresholdId" uuid, "limitType" limit_type, "limit" double precision, value double precision
    )
    JOIN thresholds ON thresholds.id = "thresholdId"
    JOIN devices ON devices.id = device_id`.execute(transaction);
  const alerts = await raiseAlerts(transaction, rows.map(toAlertRequest), now);

  const alertIdsByCause = new Map(alerts.map(({ causeKey, id }) => [causeKey, id]));
  const breaches = crossings.map(({ thresholdId, limitType }) => ({
    thresholdId,
    limitType,
    alertId: alertIdsByCause.get(getCauseKey({ thresholdId, limitType }))!,
  }));
  await transaction.insertInto('thresholdBreaches').values(breaches).execute();
  return getLockouts(
    transaction,
    crossings.map(({ thresholdId }) => thresholdId),
  );
}

export async function saveBreachProgress(
  transaction: Transaction,
  progress: BreachProgress[],
): Promise<void> {
  if (progress.length === 0) return;
  await sql`
    UPDATE threshold_breaches SET inside_since = "insideSince", last_inside_at = "lastInsideAt"
    FROM json_to_recordset(${JSON.stringify(progress)}) AS progress(
      "thresholdId" uuid, "limitType" limit_type, "insideSince" timestamptz, "lastInsideAt" timestamptz
    )
    WHERE threshold_id = "thresholdId" AND limit_type = "limitType"`.execute(transaction);
}

/** Resolves the limits' alerts, which lifts their lockouts. */
export async function closeBreaches(
  transaction: Transaction,
  limits: LimitKey[],
  now: Date,
): Promise<void> {
  if (limits.length === 0) return;
  await sql`
    DELETE FROM threshold_breaches
    USING json_to_recordset(${JSON.stringify(limits)}) AS closed("thresholdId" uuid, "limitType" limit_type)
    WHERE threshold_id = "thresholdId" AND limit_type = "limitType"`.execute(transaction);
  await resolveAlerts(transaction, limits.map(getCauseKey), now);
}

/** The targets of each open breach of the thresholds. Valves come last, so that pumps stop first. */
export function getLockouts(transaction: Transaction, thresholdIds: string[]): Promise<Lockout[]> {
  return transaction
    .selectFrom('thresholdBreaches as breach')
    .select('alertId')
    .select(
      sql<string[]>`ARRAY(
        SELECT device_id FROM fail_safe_targets JOIN devices ON devices.id = device_id
        WHERE threshold_id = breach.threshold_id AND limit_type = breach.limit_type
        ORDER BY kind = 'valve'
      )`.as('deviceIds'),
    )
    .where(matchAny('thresholdId', thresholdIds))
    .execute();
}

function toAlertRequest(crossing: DescribedCrossing): AlertRequest {
  const { deviceName, metric, value, limitType, limit, targetNames } = crossing;
  return {
    siteId: crossing.siteId,
    deviceId: crossing.deviceId,
    severity: crossing.severity,
    causeKey: getCauseKey(crossing),
    details: { type: 'threshold', deviceName, metric, value, limitType, limit, targetNames },
  };
}

function getCauseKey({ thresholdId, limitType }: LimitKey): string {
  return `threshold:${thresholdId}:${limitType}`;
}
