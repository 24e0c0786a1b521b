import { runTransaction, type Database, type Transaction } from '../../database/database.js';
import { matchAny } from '../../database/sqlFragments.js';
import { loadConditionContext } from '../conditionContext.js';
import { checkConditions, isForecastPending } from '../conditions.js';
import { collectFailures, type RoutineFailure } from '../failures.js';
import { lockActiveRoutine } from '../routineQueries.js';
import { isTooLate } from '../runs/runState.js';
import { isClockTrigger } from '../schemas/definition.js';
import { scheduleEvaluation } from './armTrigger.js';
import { getOccurrence, getOccurrenceKey } from './schedule.js';
import { storeOccurrence } from './storeOccurrence.js';

/** Stores a run for each due occurrence of a time or sun trigger, in chronological order. */
export async function fireClockTriggers(database: Database, now: Date): Promise<RoutineFailure[]> {
  const failures: RoutineFailure[] = [];
  const excludedIds: string[] = [];
  // A site that waits for its forecast waits as a whole, so that its runs stay in order.
  const waitingSiteIds: string[] = [];
  for (;;) {
    const due = await database
      .selectFrom('routines')
      .select(['id', 'siteId'])
      .where('nextEvaluationAt', '<=', now)
      .where('nextOccurrenceDate', 'is not', null)
      .where((expression) => expression.not(matchAny('id', excludedIds)))
      .where((expression) => expression.not(matchAny('siteId', waitingSiteIds)))
      .orderBy('nextEvaluationAt')
      .orderBy('sequenceNumber')
      .limit(1)
      .execute();
    if (due.length === 0) return failures;
    const newFailures = await collectFailures(
      due,
      ({ id }) => id,
      async ({ id, siteId }) => {
        const outcome = await runTransaction(database, (transaction) =>
          fireOccurrence(transaction, id, now),
        );
        if (outcome === 'forecast_pending') waitingSiteIds.push(siteId);
        if (outcome === 'not_due') excludedIds.push(id);
      },
    );
    failures.push(...newFailures);
    excludedIds.push(...newFailures.flatMap(({ routineId }) => routineId ?? []));
  }
}

async function fireOccurrence(
  transaction: Transaction,
  routineId: string,
  now: Date,
): Promise<'stored' | 'not_due' | 'forecast_pending'> {
  const routine = await lockActiveRoutine(transaction, routineId, now);
  if (!routine) return 'not_due';
  const { trigger, nextEvaluationAt: at, nextOccurrenceDate: date } = routine;
  if (!isClockTrigger(trigger) || !date || !at || at > now) return 'not_due';
  const context = await loadConditionContext(transaction, [routine], now);
  if (isForecastPending(routine, context)) return 'forecast_pending';

  const occurrence = { occurrenceKey: getOccurrenceKey(trigger, date), at };
  if (getOccurrence(trigger, routine, date).isSunEventMissing) {
    await storeOccurrence(transaction, routine, context, {
      ...occurrence,
      skipReason: 'no_sun_event',
    });
  } else {
    const conditions = checkConditions(routine, context, { now, dueAt: at });
    const isMissed = isTooLate(at, now);
    // A missed run sends only its stops, and a value that is unknown must not hold those back.
    const isSkipped = conditions.some(
      ({ isMet, unknownReason }) => !isMet && !(isMissed && unknownReason),
    );
    await storeOccurrence(transaction, routine, context, {
      ...occurrence,
      conditions,
      skipReason: isSkipped ? 'condition' : undefined,
      cancellation: isMissed ? 'missed' : undefined,
    });
  }
  await scheduleEvaluation(transaction, routine, at);
  return 'stored';
}
