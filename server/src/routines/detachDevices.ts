import type { Transaction } from '../database/database.js';
import { matchAny } from '../database/sqlFragments.js';
import { listDeviceUses } from './deviceUses.js';
import {
  findRoutines,
  lockSiteRoutines,
  matchRoutinesUsing,
  type StoredRoutine,
} from './routineQueries.js';
import { saveDeviceUses, saveRoutine } from './saveRoutine.js';
import type { Action } from './schemas/definition.js';
import type { DisabledReason } from './schemas/routine.js';
import { armTrigger } from './triggers/armTrigger.js';

/** Called before the devices' rows are deleted. A run in progress notices the removal by itself. */
export async function detachDevicesFromRoutines(
  transaction: Transaction,
  deviceIds: string[],
  now: Date,
): Promise<void> {
  const devices = await transaction
    .selectFrom('devices')
    .select(['id', 'siteId', 'name'])
    .where(matchAny('id', deviceIds))
    .orderBy('siteId')
    .execute();
  for (const siteId of new Set(devices.map((device) => device.siteId))) {
    await lockSiteRoutines(transaction, siteId);
  }
  const removedNames = new Map(devices.map(({ id, name }) => [id, name]));
  const routines = await findRoutines(transaction, matchRoutinesUsing(deviceIds), { lock: true });
  for (const previous of routines) {
    const actions = previous.actions.flatMap((action) => omitDevices(action, removedNames) ?? []);
    const disabledReason = findDisabledReason(previous, actions, removedNames);
    const routine = disabledReason
      ? { ...previous, actions, disabledReason, enabled: false, pausedUntil: null }
      : { ...previous, actions };
    await saveRoutine(transaction, routine);
    await saveDeviceUses(transaction, routine);
    if (disabledReason) await armTrigger(transaction, { routine }, now);
  }
}

/** Null when nothing of the action is left. */
function omitDevices(action: Action, removedNames: Map<string, string>): Action | null {
  if (action.type === 'notify') return action;
  if (action.type === 'command') return removedNames.has(action.deviceId) ? null : action;
  const steps = action.steps.filter(({ deviceId }) => !removedNames.has(deviceId));
  const pumpDeviceId = removedNames.has(action.pumpDeviceId ?? '')
    ? undefined
    : action.pumpDeviceId;
  return steps.length > 0 ? { ...action, pumpDeviceId, steps } : null;
}

function findDisabledReason(
  routine: StoredRoutine,
  remainingActions: Action[],
  removedNames: Map<string, string>,
): DisabledReason | null {
  for (const { deviceId, path, idField } of listDeviceUses(routine)) {
    const deviceName = removedNames.get(deviceId);
    if (deviceName === undefined) continue;
    if (path === 'trigger') return { type: 'trigger_device_removed', deviceName };
    if (path.startsWith('conditions')) return { type: 'condition_device_removed', deviceName };
    if (remainingActions.length === 0) return { type: 'last_action_removed', deviceName };
    // Without its pump, a sequence would report success and deliver no water.
    if (idField === 'pumpDeviceId') return { type: 'sequence_pump_removed', deviceName };
  }
  return null;
}
