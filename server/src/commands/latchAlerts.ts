import { randomUUID } from 'node:crypto';
import { sql, type SqlBool } from 'kysely';
import type { AlertDetails } from '../alerts/alertDetails.js';
import { raiseAlerts } from '../alerts/raiseAlerts.js';
import type { Transaction } from '../database/database.js';
import { matchAny } from '../database/sqlFragments.js';

interface LatchAlert {
  siteId: string;
  /** The devices that this stop newly latched. */
  deviceIds: string[];
  details: Extract<AlertDetails, { type: 'device_estop' | 'site_estop' }>;
  raisedBy?: string;
}

/** Raises the one critical alert of an emergency stop, and ties the latches to it. */
export async function raiseLatchAlert(
  transaction: Transaction,
  { deviceIds, ...request }: LatchAlert,
  now: Date,
): Promise<void> {
  const deviceId = request.details.type === 'device_estop' ? deviceIds[0] : undefined;
  const [alert] = await raiseAlerts(
    transaction,
    [{ ...request, deviceId, severity: 'critical', causeKey: `estop:${randomUUID()}` }],
    now,
  );
  await transaction
    .updateTable('deviceOutputs')
    .set({ latchAlertId: alert?.id })
    .where(matchAny('deviceId', deviceIds))
    .execute();
}

/** Resolves those of the emergency stop alerts that no latch refers to any more. */
export async function resolveClearedLatchAlerts(
  transaction: Transaction,
  alertIds: string[],
  now: Date,
): Promise<void> {
  if (alertIds.length === 0) return;
  await transaction
    .updateTable('alerts')
    .set({ resolvedAt: now })
    .where(matchAny('id', alertIds))
    .where('resolvedAt', 'is', null)
    .where(sql<SqlBool>`NOT EXISTS (SELECT FROM device_outputs WHERE latch_alert_id = alerts.id)`)
    .execute();
}
