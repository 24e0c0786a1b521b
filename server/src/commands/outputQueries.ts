import { sql } from 'kysely';
import type { Database, Transaction } from '../database/database.js';
import type { DeviceKind, FailSafeMode } from '../database/schema.generated.js';
import { matchAny } from '../database/sqlFragments.js';
import { getDeviceStatus, type DeviceStatus } from '../devices/deviceStatus.js';
import type { OutputState, StoredCommand } from './outputState.js';

/** A device with everything that decides whether it may be commanded. */
export interface DeviceOutput {
  deviceId: string;
  siteId: string;
  serial: string;
  name: string;
  kind: DeviceKind;
  hasOutput: boolean;
  isLifeSupport: boolean;
  failSafe: FailSafeMode;
  fault: string | null;
  status: DeviceStatus;
  lastSeenAt: Date | null;
  /** The oldest unresolved alert that locks the device out. */
  lockoutAlertId: string | null;
  state: OutputState;
  newestCommand: StoredCommand | null;
}

/** The oldest unresolved alert that locks out `devices.id` of the enclosing query. */
export const lockoutAlertIdExpression = sql<string | null>`(
  SELECT alerts.id FROM lockouts JOIN alerts ON alerts.id = lockouts.alert_id
  WHERE lockouts.device_id = devices.id AND alerts.resolved_at IS NULL
  ORDER BY alerts.sequence_number LIMIT 1
)`;

/** Locks the devices' rows in id order, which prevents deadlocks, and then reads their outputs. */
export async function lockOutputs(
  transaction: Transaction,
  deviceIds: string[],
): Promise<Map<string, DeviceOutput>> {
  if (deviceIds.length === 0) return new Map();
  // A separate statement: one that waited for a lock would still join rows from before the wait.
  await transaction
    .selectFrom('devices')
    .select('id')
    .where(matchAny('id', deviceIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return getOutputs(transaction, deviceIds);
}

/** Keyed by device id. Removed devices are absent. */
export async function getOutputs(
  database: Database,
  deviceIds: string[],
): Promise<Map<string, DeviceOutput>> {
  const rows = await database
    .selectFrom('devices')
    .innerJoin('deviceLiveness', 'deviceLiveness.deviceId', 'devices.id')
    .innerJoin('deviceOutputs', 'deviceOutputs.deviceId', 'devices.id')
    .selectAll('deviceOutputs')
    .select(['siteId', 'serial', 'name', 'kind', 'hasOutput', 'isLifeSupport', 'failSafe', 'fault'])
    .select(['lastSeenAt', 'isOffline', lockoutAlertIdExpression.as('lockoutAlertId')])
    .where(matchAny('devices.id', deviceIds))
    .execute();
  const commands = await getCommands(
    database,
    rows.flatMap((row) => row.newestCommandId ?? []),
  );

  return new Map(
    rows.map((row) => {
      const {
        siteId,
        serial,
        name,
        kind,
        hasOutput,
        isLifeSupport,
        failSafe,
        fault,
        lastSeenAt,
        isOffline,
        lockoutAlertId,
        ...state
      } = row;
      const output: DeviceOutput = {
        deviceId: state.deviceId,
        siteId,
        serial,
        name,
        kind,
        hasOutput,
        isLifeSupport,
        failSafe,
        fault,
        lastSeenAt,
        status: getDeviceStatus({ lastSeenAt, isOffline, fault }),
        lockoutAlertId,
        state,
        newestCommand: commands.get(state.newestCommandId ?? '') ?? null,
      };
      return [output.deviceId, output];
    }),
  );
}

/** Keyed by command id. */
export async function getCommands(
  database: Database,
  commandIds: string[],
): Promise<Map<string, StoredCommand>> {
  if (commandIds.length === 0) return new Map();
  const commands = await database
    .selectFrom('commands')
    .selectAll()
    .where(matchAny('id', commandIds))
    .execute();
  return new Map(commands.map((command) => [command.id, command]));
}

/** The caller holds the devices' row locks. */
export async function saveOutputStates(
  transaction: Transaction,
  states: OutputState[],
): Promise<void> {
  if (states.length === 0) return;
  await sql`
    UPDATE device_outputs SET
      is_on = "isOn", changed_at = "changedAt", run_command_id = "runCommandId",
      run_ends_at = "runEndsAt", is_overrun = "isOverrun", newest_command_id = "newestCommandId",
      newest_stop_command_id = "newestStopCommandId",
      has_reported_on_since_stop = "hasReportedOnSinceStop", latched_at = "latchedAt",
      latch_alert_id = "latchAlertId", latch_sequence_number = "latchSequenceNumber",
      is_latch_confirmed = "isLatchConfirmed"
    FROM json_to_recordset(${JSON.stringify(states)}) AS state(
      "deviceId" uuid, "isOn" boolean, "changedAt" timestamptz, "runCommandId" uuid,
      "runEndsAt" timestamptz, "isOverrun" boolean, "newestCommandId" uuid,
      "newestStopCommandId" uuid, "hasReportedOnSinceStop" boolean, "latchedAt" timestamptz,
      "latchAlertId" uuid, "latchSequenceNumber" bigint, "isLatchConfirmed" boolean
    )
    WHERE device_id = "deviceId"`.execute(transaction);
}
