import type { Transaction } from '../../database/database.js';
import type { ConditionContext } from '../conditions.js';
import type { StoredRoutine } from '../routineQueries.js';
import { insertRun, type NewRun } from '../runs/insertRun.js';

/** Stores a triggered run, unless its occurrence has one. The run engine executes its actions. */
export async function storeOccurrence(
  transaction: Transaction,
  routine: StoredRoutine,
  { devices }: ConditionContext,
  occurrence: Pick<NewRun, 'occurrenceKey' | 'at' | 'conditions' | 'skipReason' | 'cancellation'>,
): Promise<void> {
  const { id: routineId, siteId, name: routineName, trigger: definition, actions } = routine;
  const deviceName = devices.get(routine.triggerDeviceId ?? '')?.name ?? null;
  const trigger = { definition, deviceName, value: routine.lastValue };
  await insertRun(
    transaction,
    { siteId, routineId, routineName, source: 'trigger', trigger, actions, ...occurrence },
    devices,
  );
}
