import { sql } from 'kysely';
import type { Transaction } from '../database/database.js';
import type { DeviceOutput } from './outputQueries.js';
import type { OutputState } from './outputState.js';

export interface OutputChange {
  before: DeviceOutput;
  after: OutputState;
}

/** Opens and closes the periods from which run time is summed. */
export async function recordOutputPeriods(
  transaction: Transaction,
  changes: OutputChange[],
  now: Date,
): Promise<void> {
  const switched = changes.filter(({ before, after }) => before.state.isOn !== after.isOn);
  const ended = switched
    .filter(({ after }) => !after.isOn)
    .map(({ before }) => ({ deviceId: before.deviceId, endedAt: estimateRunEnd(before, now) }));
  const started = switched
    .filter(({ after }) => after.isOn)
    .map(({ after }) => ({ deviceId: after.deviceId, startedAt: now }));

  if (ended.length > 0) {
    await sql`
      UPDATE output_periods SET ended_at = greatest(started_at, "endedAt")
      FROM json_to_recordset(${JSON.stringify(ended)}) AS run("deviceId" uuid, "endedAt" timestamptz)
      WHERE device_id = "deviceId" AND ended_at IS NULL`.execute(transaction);
  }
  if (started.length > 0) await transaction.insertInto('outputPeriods').values(started).execute();
}

/** The report of `off` arrives late after an outage of the device or of the server. */
export function estimateRunEnd(
  { status, failSafe, lastSeenAt, state }: DeviceOutput,
  now: Date,
): Date {
  if (status === 'offline' && failSafe === 'off_on_loss' && lastSeenAt) return lastSeenAt;
  const hasTimerEnded = state.runEndsAt !== null && state.runEndsAt < now;
  const hasOutlastedTimer = state.isOverrun && status !== 'offline';
  return hasTimerEnded && !hasOutlastedTimer ? (state.runEndsAt ?? now) : now;
}
