import { sql } from 'kysely';
import type { Transaction } from '../database/database.js';
import { toJsonb } from '../database/sqlFragments.js';
import { listDeviceUses } from './deviceUses.js';
import type { StoredRoutine } from './routineQueries.js';

export async function saveRoutine(transaction: Transaction, routine: StoredRoutine): Promise<void> {
  const { id, name, enabled, cooldownMin, pausedUntil, disabledReason } = routine;
  await transaction
    .updateTable('routines')
    .set({
      ...{ name, enabled, cooldownMin, pausedUntil },
      trigger: toJsonb(routine.trigger),
      conditions: toJsonb(routine.conditions),
      actions: toJsonb(routine.actions),
      disabledReason: disabledReason && toJsonb(disabledReason),
    })
    .where('id', '=', id)
    .execute();
}

/** Skips a removed device, which the trigger or a condition of a disabled routine may still name. */
export async function saveDeviceUses(
  transaction: Transaction,
  routine: StoredRoutine,
): Promise<void> {
  await transaction.deleteFrom('routineDevices').where('routineId', '=', routine.id).execute();
  await sql`
    INSERT INTO routine_devices (routine_id, device_id, metric, is_driven)
    SELECT ${routine.id}, devices.id, metric, role = 'driven_output'
    FROM json_to_recordset(${JSON.stringify(listDeviceUses(routine))})
      AS device_use("deviceId" uuid, metric text, role text)
    JOIN devices ON devices.id = "deviceId"`.execute(transaction);
}
