import { sql } from 'kysely';
import { addSeconds } from '../clock.js';
import { runTransaction, type Database } from '../database/database.js';
import type { CommandRequest } from './commandRules.js';
import { COMMAND_TIMEOUT_SEC, issueCommands } from './issueCommands.js';
import { lockOutputs } from './outputQueries.js';

const lockedOutDeviceIdsQuery = sql`
  SELECT lockouts.device_id FROM lockouts JOIN alerts ON alerts.id = lockouts.alert_id
  WHERE alerts.resolved_at IS NULL`;

/** A faulty device may be started again, so it counts only until it answers its failsafe off. */
const unstoppedFaultyDeviceIdsQuery = sql`
  SELECT devices.id FROM devices
  JOIN device_outputs ON device_outputs.device_id = devices.id
  JOIN commands ON commands.id = newest_command_id
  WHERE fault IS NOT NULL AND is_on AND source = 'failsafe' AND ack_at IS NULL`;

/**
 * Sends a new, logged stop to each device that must be off (latched, locked out, overrun or faulty)
 * and that has reported `on`, or has sent any message since its stop went unanswered.
 */
export async function reissueStops(database: Database, now: Date): Promise<void> {
  const candidates = await findDueStops(database, now);
  if (candidates.length === 0) return;
  await runTransaction(database, async (transaction) => {
    const outputs = await lockOutputs(
      transaction,
      candidates.map(({ deviceId }) => deviceId),
    );
    // An ack or a clear may have arrived before the locks were granted.
    const requests = await findDueStops(transaction, now);
    await issueCommands(
      transaction,
      requests.filter(({ deviceId }) => outputs.has(deviceId)),
      now,
    );
  });
}

async function findDueStops(database: Database, now: Date): Promise<CommandRequest[]> {
  const { rows } = await sql<CommandRequest>`
    SELECT output.device_id, 'failsafe' AS source,
      CASE WHEN output.latched_at IS NULL THEN 'off' ELSE 'estop' END AS action
    FROM device_outputs AS output
    JOIN device_liveness AS liveness USING (device_id)
    LEFT JOIN commands AS stop ON stop.id = output.newest_stop_command_id
    WHERE (
      output.latched_at IS NOT NULL OR output.is_overrun
      OR output.device_id IN (${lockedOutDeviceIdsQuery} UNION ALL ${unstoppedFaultyDeviceIdsQuery})
    )
    AND (stop.id IS NULL OR stop.sent_at <= ${addSeconds(now, -COMMAND_TIMEOUT_SEC)})
    AND (
      output.has_reported_on_since_stop
      -- A report of on voids the confirmation of a latch, even if the output is off again.
      OR (output.latched_at IS NOT NULL AND NOT output.is_latch_confirmed AND stop.ack_at IS NOT NULL)
      OR (stop.status <> 'acked' AND stop.ack_at IS NULL AND liveness.last_seen_at >= stop.deadline_at)
    )`.execute(database);
  return rows;
}
