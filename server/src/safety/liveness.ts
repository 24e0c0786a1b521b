import { sql, type RawBuilder } from 'kysely';
import { raiseAlerts, resolveAlerts, type AlertRequest } from '../alerts/raiseAlerts.js';
import { runTransaction, type Database, type Transaction } from '../database/database.js';
import type { FailSafeMode } from '../database/schema.generated.js';
import { staleIntervalExpression } from '../readings/staleInterval.js';

interface OfflineDevice {
  deviceId: string;
  siteId: string;
  deviceName: string;
  lastSeenAt: Date;
  isLifeSupport: boolean;
  failSafe: FailSafeMode | null;
}

/**
 * Locks the devices' liveness rows in id order, which prevents deadlocks. The lock serialises a
 * device's ingestion with its offline check and with changes to its thresholds.
 */
function selectLockedLiveness(deviceIds: string[]): RawBuilder<unknown> {
  return sql`
    SELECT device_id, is_offline FROM device_liveness WHERE device_id = ANY(${deviceIds})
    ORDER BY device_id FOR NO KEY UPDATE`;
}

export async function lockLiveness(transaction: Transaction, deviceIds: string[]): Promise<void> {
  await selectLockedLiveness(deviceIds).execute(transaction);
}

/**
 * Records that the devices sent a message at `now`, and resolves their offline alerts.
 * Returns the ids of those that still exist, whose liveness locks the transaction now holds.
 */
export async function recordHeartbeats(
  transaction: Transaction,
  deviceIds: string[],
  now: Date,
): Promise<Set<string>> {
  const { rows } = await sql<{ existingIds: string[] | null; offlineIds: string[] | null }>`
    WITH locked AS (${selectLockedLiveness(deviceIds)}),
    updated AS (
      UPDATE device_liveness AS liveness SET
        last_seen_at = greatest(last_seen_at, ${now}), is_offline = false,
        online_since = CASE WHEN locked.is_offline THEN ${now} ELSE coalesce(online_since, ${now}) END
      FROM locked WHERE liveness.device_id = locked.device_id
    )
    SELECT json_agg(device_id) AS existing_ids,
      json_agg(device_id) FILTER (WHERE is_offline) AS offline_ids
    FROM locked`.execute(transaction);
  const { existingIds, offlineIds } = rows[0]!;
  await resolveAlerts(transaction, offlineIds?.map(getOfflineCauseKey) ?? [], now);
  return new Set(existingIds);
}

/** Marks devices offline after 3 heartbeats of silence, counted from `monitoredSince` at the earliest. */
export async function markSilentDevicesOffline(
  database: Database,
  monitoredSince: Date,
  now: Date,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    // A locked row is about to get a heartbeat, or is checked by the next pass.
    const { rows } = await sql<OfflineDevice>`
      WITH silent AS (
        SELECT device_id, site_id, name AS device_name, last_seen_at, is_life_support,
          CASE WHEN has_output THEN fail_safe END AS fail_safe
        FROM device_liveness JOIN devices ON devices.id = device_id
        WHERE NOT is_offline AND last_seen_at IS NOT NULL
          AND greatest(last_seen_at, heartbeat_changed_at, ${monitoredSince})
            + ${staleIntervalExpression} <= ${now}
        FOR NO KEY UPDATE OF device_liveness SKIP LOCKED
      )
      UPDATE device_liveness SET is_offline = true
      FROM silent WHERE device_liveness.device_id = silent.device_id
      RETURNING silent.*`.execute(transaction);
    await raiseAlerts(transaction, rows.map(toAlertRequest), now);
  });
}

function toAlertRequest(device: OfflineDevice): AlertRequest {
  const { siteId, deviceId, deviceName, lastSeenAt, failSafe } = device;
  return {
    siteId,
    deviceId,
    severity: device.isLifeSupport ? 'critical' : 'warning',
    causeKey: getOfflineCauseKey(deviceId),
    details: { type: 'offline', deviceName, lastSeenAt: lastSeenAt.toISOString(), failSafe },
  };
}

export function getOfflineCauseKey(deviceId: string): string {
  return `offline:${deviceId}`;
}
