import type { Transaction } from '../../database/database.js';
import { toJsonb } from '../../database/sqlFragments.js';
import type { Action } from '../schemas/definition.js';
import type { ActionRecord, Outcome } from '../schemas/run.js';
import type { StoredRun } from './runState.js';

type RequiredField = 'siteId' | 'routineName' | 'source' | 'at';
type OptionalField =
  | 'routineId'
  | 'userId'
  | 'occurrenceKey'
  | 'trigger'
  | 'conditions'
  | 'skipReason'
  | 'cancellation';

export type NewRun = Pick<StoredRun, RequiredField> &
  Partial<Pick<StoredRun, OptionalField>> & { actions: Action[] };

/** A run with a `skipReason` is stored finished. Returns undefined for a repeated occurrence. */
export async function insertRun(
  transaction: Transaction,
  run: NewRun,
  devices: Map<string, { name: string }>,
): Promise<string | undefined> {
  const status = run.skipReason ? 'skipped' : 'pending';
  const getDeviceName = (deviceId: string): string => devices.get(deviceId)?.name ?? '';
  const actions = run.actions.map((action) =>
    createActionRecord(action, { status, reason: null }, getDeviceName),
  );
  const row = await transaction
    .insertInto('routineRuns')
    .values({
      ...run,
      trigger: run.trigger && toJsonb(run.trigger),
      conditions: toJsonb(run.conditions ?? []),
      actions: toJsonb(actions),
      ...(run.skipReason && { result: 'skipped', finishedAt: run.at }),
    })
    .onConflict((conflict) => conflict.columns(['routineId', 'occurrenceKey']).doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

export function createActionRecord(
  action: Action,
  outcome: Outcome,
  getDeviceName: (deviceId: string) => string,
): ActionRecord {
  switch (action.type) {
    case 'notify':
      return { ...action, ...outcome };
    case 'command':
      return {
        ...action,
        ...outcome,
        deviceName: getDeviceName(action.deviceId),
        durationMin: action.durationMin ?? null,
        commandId: null,
      };
    case 'sequence':
      return {
        type: 'sequence',
        ...outcome,
        reasonDeviceName: null,
        pumpDeviceId: action.pumpDeviceId ?? null,
        pumpName: action.pumpDeviceId ? getDeviceName(action.pumpDeviceId) : null,
        pumpStartCommandId: null,
        pumpLastCommandId: null,
        phase: 'closing',
        stepIndex: -1,
        steps: action.steps.map((step) => ({
          ...step,
          ...outcome,
          deviceName: getDeviceName(step.deviceId),
          startedAt: null,
          endsAt: null,
          isOpen: false,
          startCommandId: null,
          stopCommandId: null,
        })),
      };
  }
}
