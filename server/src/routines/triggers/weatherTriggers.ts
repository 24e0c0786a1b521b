import { sql, type SqlBool } from 'kysely';
import { runTransaction, type Database, type Transaction } from '../../database/database.js';
import { getForecasts } from '../../weather/weatherCache.js';
import { collectFailures, type RoutineFailure } from '../failures.js';
import {
  findRoutines,
  lockActiveRoutine,
  matchActiveRoutines,
  saveTriggerProgress,
} from '../routineQueries.js';
import { isWeatherTest } from '../schemas/definition.js';
import { observeWeather } from './comparisons.js';
import { applyGap, applyObservation } from './triggerState.js';

export const hasWeatherTrigger = sql<SqlBool>`trigger ->> 'type' IN ('rain', 'forecast_temperature')`;

/** Called after each forecast refresh, failed or not, so at least once an hour. */
export async function requestWeatherEvaluation(
  database: Database,
  siteId: string,
  now: Date,
): Promise<void> {
  await database
    .updateTable('routines')
    .set({ nextEvaluationAt: now })
    .where('siteId', '=', siteId)
    .where(hasWeatherTrigger)
    .where(matchActiveRoutines(now))
    .execute();
}

/** Brings the state of weather triggers up to date; `fireDueTriggers` then acts on it. */
export async function evaluateWeatherTriggers(
  database: Database,
  now: Date,
): Promise<RoutineFailure[]> {
  const filter = sql<SqlBool>`next_evaluation_at <= ${now} AND ${hasWeatherTrigger}`;
  return collectFailures(
    await findRoutines(database, filter),
    ({ id }) => id,
    ({ id }) => runTransaction(database, (transaction) => applyForecast(transaction, id, now)),
  );
}

async function applyForecast(transaction: Transaction, id: string, now: Date): Promise<void> {
  const routine = await lockActiveRoutine(transaction, id, now);
  if (!routine || !isWeatherTest(routine.trigger)) return;
  const forecasts = await getForecasts(transaction, [routine.siteId], now);
  const observation = observeWeather(routine.trigger, forecasts.get(routine.siteId), now);
  const state = observation
    ? applyObservation(routine, { ...observation, at: now })
    : applyGap(routine);
  await saveTriggerProgress(transaction, [{ ...routine, ...state }]);
  await transaction
    .updateTable('routines')
    .set({ nextEvaluationAt: null })
    .where('id', '=', id)
    .execute();
}
