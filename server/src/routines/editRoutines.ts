import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../database/database.js';
import { toJsonb } from '../database/sqlFragments.js';
import { Problem } from '../http/problem.js';
import { lockRoutine, lockSiteRoutines } from './routineQueries.js';
import { saveDeviceUses, saveRoutine } from './saveRoutine.js';
import { stopRuns } from './runs/manualRuns.js';
import type { RoutineChanges, RoutineRequest } from './schemas/routine.js';
import { armTrigger } from './triggers/armTrigger.js';
import { checkDeviceLimits, validateDefinition } from './validateDefinition.js';

const MAX_ROUTINES_PER_SITE = 1000;

/** Returns the routine's id. */
export async function createRoutine(
  transaction: Transaction,
  request: RoutineRequest & { createdBy: string },
  now: Date,
): Promise<string> {
  const { siteId, trigger, conditions, actions } = request;
  await lockSiteRoutines(transaction, siteId);
  await validateDefinition(transaction, siteId, request);
  await checkSiteLimit(transaction, siteId);
  const { id } = await transaction
    .insertInto('routines')
    .values({
      ...request,
      trigger: toJsonb(trigger),
      conditions: toJsonb(conditions),
      actions: toJsonb(actions),
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await checkDeviceLimits(transaction, id, request);
  const routine = await lockRoutine(transaction, id);
  await saveDeviceUses(transaction, routine);
  await armTrigger(transaction, { routine }, now);
  return id;
}

/** A run in progress goes on with the actions that it started with, unless the routine is disabled. */
export async function updateRoutine(
  transaction: Transaction,
  { id, siteId, changes }: { id: string; siteId: string; changes: RoutineChanges },
  now: Date,
): Promise<void> {
  await lockSiteRoutines(transaction, siteId);
  const previous = await lockRoutine(transaction, id);
  const routine = { ...previous, ...changes };
  const isBeingEnabled = routine.enabled && !previous.enabled;
  const isBeingDisabled = previous.enabled && !routine.enabled;
  const isDefinitionGiven = Boolean(changes.trigger ?? changes.conditions ?? changes.actions);
  if (isDefinitionGiven || isBeingEnabled) {
    await validateDefinition(transaction, siteId, routine);
    await checkDeviceLimits(transaction, id, routine);
    await saveDeviceUses(transaction, routine);
    routine.disabledReason = null;
  }
  if (isBeingDisabled) routine.pausedUntil = null;
  await saveRoutine(transaction, routine);

  if (isBeingEnabled || isBeingDisabled) {
    await armTrigger(transaction, { routine }, now);
  } else if (!isDeepStrictEqual(routine.trigger, previous.trigger)) {
    await armTrigger(transaction, { routine, previousTrigger: previous.trigger }, now);
  }
  if (isBeingDisabled) await stopRuns(transaction, { routineId: id }, now);
}

/** A null `pausedUntil` resumes the routine. */
export async function setRoutinePause(
  transaction: Transaction,
  { id, pausedUntil }: { id: string; pausedUntil: Date | null },
  now: Date,
): Promise<void> {
  const previous = await lockRoutine(transaction, id);
  const isPaused = previous.pausedUntil !== null && previous.pausedUntil > now;
  if (!pausedUntil && !isPaused) return;
  const routine = { ...previous, pausedUntil };
  await saveRoutine(transaction, routine);
  await armTrigger(transaction, { routine }, now);
  if (pausedUntil) await stopRuns(transaction, { routineId: id }, now);
}

/** A run that is still stopping stays, without a routine, until its devices are off. */
export async function deleteRoutine(
  transaction: Transaction,
  id: string,
  now: Date,
): Promise<void> {
  await lockRoutine(transaction, id);
  await stopRuns(transaction, { routineId: id }, now);
  await transaction
    .deleteFrom('routineRuns')
    .where('routineId', '=', id)
    .where('result', 'is not', null)
    .execute();
  await transaction.deleteFrom('routines').where('id', '=', id).execute();
}

async function checkSiteLimit(transaction: Transaction, siteId: string): Promise<void> {
  const { routineCount } = await transaction
    .selectFrom('routines')
    .select(({ fn }) => fn.countAll<number>().as('routineCount'))
    .where('siteId', '=', siteId)
    .executeTakeFirstOrThrow();
  if (routineCount >= MAX_ROUTINES_PER_SITE) {
    throw new Problem('site_routine_limit_reached', { params: { limit: MAX_ROUTINES_PER_SITE } });
  }
}
