import { sql } from 'kysely';
import { raiseAlerts, type AlertRequest } from '../alerts/raiseAlerts.js';
import { addMinutes, addSeconds } from '../clock.js';
import { issueFailSafeStops } from '../commands/issueCommands.js';
import { lockOutputs } from '../commands/outputQueries.js';
import { getOverrunCauseKey } from '../commands/outputReports.js';
import { runTransaction, type Database } from '../database/database.js';
import { matchAny } from '../database/sqlFragments.js';

const TIMER_GRACE_MIN = 2;
/** Lets the report of a device that enforces its own maximum arrive first. */
const MAX_RUN_GRACE_SEC = 5;

interface Overrun {
  deviceId: string;
  siteId: string;
  deviceName: string;
  limitType: 'timer' | 'max_run';
  dueAt: Date;
}

/** Sends a failsafe `off`, with an alert, to each output that outlasts its timer or its maximum run. */
export async function stopOverruns(database: Database, now: Date): Promise<void> {
  const candidates = await findOverruns(database, now);
  if (candidates.length === 0) return;
  await runTransaction(database, async (transaction) => {
    const outputs = await lockOutputs(
      transaction,
      candidates.map(({ deviceId }) => deviceId),
    );
    // A report of `off` may have arrived before the locks were granted.
    const overruns = (await findOverruns(transaction, now)).filter(({ deviceId }) =>
      outputs.has(deviceId),
    );
    const deviceIds = overruns.map(({ deviceId }) => deviceId);
    await transaction
      .updateTable('deviceOutputs')
      .set({ isOverrun: true })
      .where(matchAny('deviceId', deviceIds))
      .execute();
    await issueFailSafeStops(transaction, deviceIds, now);
    await raiseAlerts(transaction, overruns.map(toAlertRequest), now);
  });
}

async function findOverruns(database: Database, now: Date): Promise<Overrun[]> {
  const { rows } = await sql<Overrun>`
    SELECT device_id, site_id, name AS device_name,
      CASE WHEN is_past_timer THEN 'timer' ELSE 'max_run' END AS limit_type,
      CASE WHEN is_past_timer THEN run_ends_at ELSE max_run_ends_at END AS due_at
    FROM device_outputs JOIN devices ON devices.id = device_id,
    LATERAL (
      SELECT run_ends_at <= ${addMinutes(now, -TIMER_GRACE_MIN)} AS is_past_timer,
        changed_at + make_interval(mins => max_run_duration_min) AS max_run_ends_at
    ) AS run
    WHERE is_on AND NOT is_overrun
      AND (is_past_timer OR max_run_ends_at <= ${addSeconds(now, -MAX_RUN_GRACE_SEC)})
    ORDER BY kind = 'valve'`.execute(database);
  return rows;
}

function toAlertRequest({ deviceId, siteId, deviceName, limitType, dueAt }: Overrun): AlertRequest {
  return {
    siteId,
    deviceId,
    severity: 'critical',
    causeKey: getOverrunCauseKey(deviceId),
    details: { type: 'overrun', deviceName, limitType, dueAt: dueAt.toISOString() },
  };
}
