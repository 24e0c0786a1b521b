import type { Transaction } from '../../database/database.js';
import { getLatestReadings } from '../conditionContext.js';
import { getReadingKey } from '../conditions.js';
import { saveTriggerProgress, type StoredRoutine } from '../routineQueries.js';
import { isClockTrigger, isWeatherTest, type Trigger } from '../schemas/definition.js';
import { findNextOccurrence } from './schedule.js';
import { createTriggerState } from './triggerState.js';

/**
 * Starts the routine's trigger afresh, from now or from the end of its pause. The cooldown goes on.
 * `previousTrigger` is what an active routine had before an edit.
 */
export async function armTrigger(
  transaction: Transaction,
  { routine, previousTrigger }: { routine: StoredRoutine; previousTrigger?: Trigger },
  now: Date,
): Promise<void> {
  const { trigger } = routine;
  const startAt = routine.pausedUntil && routine.pausedUntil > now ? routine.pausedUntil : now;
  const previousValue = startAt > now ? undefined : await findLatestValue(transaction, trigger);
  const state = createTriggerState(trigger, previousValue);
  // Adjusting a limit while the trigger waits to clear must not make it fire again.
  const staysConsumed =
    routine.isConsumed && previousTrigger !== undefined && hasSameSubject(previousTrigger, trigger);
  await saveTriggerProgress(transaction, [
    {
      ...routine,
      ...state,
      lastFiredAt: routine.lastFiredAt,
      isConsumed: state.isConsumed || staysConsumed,
    },
  ]);
  await scheduleEvaluation(transaction, routine, startAt);
}

/** Sets when the scheduler next looks at the routine: at or after `startAt`, or never. */
export async function scheduleEvaluation(
  transaction: Transaction,
  routine: StoredRoutine,
  startAt: Date,
): Promise<void> {
  const { id, enabled, trigger } = routine;
  const occurrence =
    enabled && isClockTrigger(trigger) ? findNextOccurrence(trigger, routine, startAt) : null;
  await transaction
    .updateTable('routines')
    .set({
      nextEvaluationAt: enabled && isWeatherTest(trigger) ? startAt : (occurrence?.at ?? null),
      nextOccurrenceDate: occurrence?.date ?? null,
    })
    .where('id', '=', id)
    .execute();
}

async function findLatestValue(
  transaction: Transaction,
  trigger: Trigger,
): Promise<number | undefined> {
  if (trigger.type !== 'sensor') return undefined;
  const readings = await getLatestReadings(transaction, [trigger.deviceId]);
  return readings.get(getReadingKey(trigger))?.value;
}

/** Whether both triggers watch the same quantity in the same direction. */
function hasSameSubject(first: Trigger, second: Trigger): boolean {
  const describeSubject = (trigger: Trigger): string =>
    JSON.stringify(trigger, ['type', 'deviceId', 'metric', 'operator']);
  return describeSubject(first) === describeSubject(second);
}
