import { sql } from 'kysely';
import type { Transaction } from '../database/database.js';
import type { AlertKind, AlertSeverity } from '../database/schema.generated.js';
import { matchAny } from '../database/sqlFragments.js';
import { ALERT_KINDS, type AlertDetails } from './alertDetails.js';
import { enqueueAlertDelivery } from './enqueueAlertDelivery.js';

export interface AlertRequest {
  siteId: string;
  deviceId?: string;
  routineId?: string;
  severity: AlertSeverity;
  /** Unique across sites, such as `offline:<deviceId>`. A cause has at most one unresolved alert. */
  causeKey: string;
  details: AlertDetails;
  raisedBy?: string;
  /** For a past event, such as a routine run, that has no state to resolve. */
  isResolved?: boolean;
}

interface RaisedAlert {
  id: string;
  siteId: string;
  causeKey: string;
  kind: AlertKind;
  severity: AlertSeverity;
}

/** Stores the alerts whose cause has no unresolved alert yet, enqueues their delivery and returns them. */
export async function raiseAlerts(
  transaction: Transaction,
  requests: AlertRequest[],
  now: Date,
): Promise<RaisedAlert[]> {
  if (requests.length === 0) return [];
  const records = requests.map((request) => ({
    ...request,
    kind: ALERT_KINDS[request.details.type],
  }));
  const { rows: alerts } = await sql<RaisedAlert>`
    INSERT INTO alerts
      (site_id, device_id, routine_id, kind, severity, cause_key, details, raised_by, at, resolved_at)
    SELECT "siteId", "deviceId", "routineId", kind, severity, "causeKey", details, "raisedBy",
      ${now}, CASE WHEN "isResolved" THEN ${now}::timestamptz END
    FROM json_to_recordset(${JSON.stringify(records)}) AS request(
      "siteId" uuid, "deviceId" uuid, "routineId" uuid, kind alert_kind, severity alert_severity,
      "causeKey" text, details jsonb, "raisedBy" uuid, "isResolved" boolean
    )
    ON CONFLICT (cause_key) WHERE resolved_at IS NULL DO NOTHING
    RETURNING id, site_id, cause_key, kind, severity`.execute(transaction);
  await enqueueAlertDelivery(transaction, alerts);
  return alerts;
}

/** Resolving an alert also lifts its lockouts. */
export async function resolveAlerts(
  transaction: Transaction,
  causeKeys: string[],
  now: Date,
): Promise<void> {
  if (causeKeys.length === 0) return;
  await transaction
    .updateTable('alerts')
    .set({ resolvedAt: now })
    .where(matchAny('causeKey', causeKeys))
    .where('resolvedAt', 'is', null)
    .execute();
}
