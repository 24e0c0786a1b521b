import { sql, type SqlBool } from 'kysely';
import { runTransaction, type Database, type Transaction } from '../../database/database.js';
import { loadConditionContext } from '../conditionContext.js';
import { checkConditions, isForecastPending, type ConditionContext } from '../conditions.js';
import { collectFailures, type RoutineFailure } from '../failures.js';
import {
  findRoutines,
  lockActiveRoutine,
  matchActiveRoutines,
  saveTriggerProgress,
  type StoredRoutine,
} from '../routineQueries.js';
import { isWeatherTest } from '../schemas/definition.js';
import type { ConditionCheck } from '../schemas/run.js';
import { observeWeather } from './comparisons.js';
import { storeOccurrence } from './storeOccurrence.js';
import { consumeTrigger, isTriggerDue } from './triggerState.js';

/** Fires the sensor and weather triggers whose hold or cooldown ended, or whose conditions now pass. */
export async function fireDueTriggers(database: Database, now: Date): Promise<RoutineFailure[]> {
  const holdingRoutines = await findRoutines(
    database,
    sql<SqlBool>`holding_since IS NOT NULL AND NOT is_consumed AND ${matchActiveRoutines(now)}`,
  );
  const dueRoutines = holdingRoutines.filter((routine) => isTriggerDue(routine, routine, now));
  // Skipped routines stay due for hours, so they are checked together and without locks.
  let sharedContext: ConditionContext | undefined;
  const skippedRoutines = dueRoutines.filter(({ isSkipLogged }) => isSkipLogged);
  return collectFailures(
    dueRoutines,
    ({ id }) => id,
    async (candidate) => {
      if (candidate.isSkipLogged) {
        sharedContext ??= await loadConditionContext(database, skippedRoutines, now);
        if (!findChecksToLog(candidate, sharedContext, now)) return;
      }
      await runTransaction(database, async (transaction) => {
        const routine = await lockActiveRoutine(transaction, candidate.id, now);
        if (!routine || !isTriggerDue(routine, routine, now)) return;
        await saveTriggerProgress(transaction, [await fireTrigger(transaction, routine, now)]);
      });
    },
  );
}

/** Stores the run of a due trigger, or its skip. Returns the routine with the state to save. */
export async function fireTrigger(
  transaction: Transaction,
  routine: StoredRoutine,
  now: Date,
): Promise<StoredRoutine> {
  const context = await loadConditionContext(transaction, [routine], now);
  const conditions = findChecksToLog(routine, context, now);
  if (!conditions) return routine;
  const isSkipped = conditions.some(({ isMet }) => !isMet);
  const occurrenceCount = routine.occurrenceCount + 1;
  await storeOccurrence(transaction, routine, context, {
    occurrenceKey: String(occurrenceCount),
    at: now,
    conditions,
    skipReason: isSkipped ? 'condition' : undefined,
  });
  const state = isSkipped ? { isSkipLogged: true } : consumeTrigger(routine, now);
  return { ...routine, ...state, occurrenceCount };
}

/** Null when the trigger has to go on waiting, and there is nothing new to log. */
function findChecksToLog(
  routine: StoredRoutine,
  context: ConditionContext,
  now: Date,
): ConditionCheck[] | null {
  const { trigger, siteId } = routine;
  const isForecastOutdated =
    isWeatherTest(trigger) &&
    !observeWeather(trigger, context.forecasts.get(siteId), now)?.isMatching;
  if (isForecastOutdated || isForecastPending(routine, context)) return null;
  const checks = checkConditions(routine, context, { now });
  return routine.isSkipLogged && checks.some(({ isMet }) => !isMet) ? null : checks;
}
