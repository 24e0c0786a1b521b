import { runTransaction } from '../database/database.js';
import type { Dependencies } from '../dependencies.js';
import { getRetentionCutoff } from '../history/timeRange.js';
import type { RoutineFailure } from '../routines/failures.js';
import { raiseForecastAlerts, resolveForecastAlert } from '../routines/forecastAlerts.js';
import { advanceRuns } from '../routines/runs/advanceRuns.js';
import { deleteExpiredRuns } from '../routines/runs/runQueries.js';
import { fireClockTriggers } from '../routines/triggers/clockTriggers.js';
import { fireDueTriggers } from '../routines/triggers/dueTriggers.js';
import {
  evaluateWeatherTriggers,
  requestWeatherEvaluation,
} from '../routines/triggers/weatherTriggers.js';
import { listSitesToRefresh, saveRefresh, type SiteLocation } from '../weather/weatherCache.js';
import type { ScheduledTask, SchedulerPass } from './tasks.js';

/** The sites of one pass are fetched together, so a pass takes one request timeout at most. */
const MAX_REFRESHES_PER_PASS = 50;
const RETENTION_INTERVAL_SEC = 24 * 3600;

/** A schedule of its own, so that a slow forecast server delays no routine. */
export const weatherSchedule: ScheduledTask[] = [
  {
    name: 'refresh_forecasts',
    async run(dependencies, { now }): Promise<void> {
      const sites = await listSitesToRefresh(dependencies.database, MAX_REFRESHES_PER_PASS, now);
      await refreshForecasts(dependencies, sites, now);
    },
  },
  {
    name: 'raise_forecast_alerts',
    run: ({ database }, { now }) => raiseForecastAlerts(database, now),
  },
  {
    name: 'delete_expired_runs',
    intervalSec: RETENTION_INTERVAL_SEC,
    run: ({ reportDatabase }, { now }) =>
      deleteExpiredRuns(reportDatabase, getRetentionCutoff(now)),
  },
];

/** Stores the runs that are due. */
export const routineSchedule: ScheduledTask[] = [
  defineRoutineTask('fire_clock_triggers', async ({ database }, { now, isCatchingUp }) =>
    // After an outage, a sensor condition would otherwise fail on a reading that is about to be replaced.
    isCatchingUp ? [] : fireClockTriggers(database, now),
  ),
  defineRoutineTask('evaluate_weather_triggers', ({ database }, { now }) =>
    evaluateWeatherTriggers(database, now),
  ),
  defineRoutineTask('fire_due_triggers', ({ database }, { now }) => fireDueTriggers(database, now)),
];

/** Executes the stored runs. */
export const runSchedule: ScheduledTask[] = [
  defineRoutineTask('advance_runs', ({ database, clock }, { isControlCurrent }) =>
    advanceRuns(database, clock, isControlCurrent),
  ),
];

/** Refreshes the forecast of every site, whether or not that is due. */
export async function refreshAllForecasts(dependencies: Dependencies, now: Date): Promise<void> {
  const sites = await dependencies.database
    .selectFrom('sites')
    .select(['id', 'lat', 'lon'])
    .execute();
  await refreshForecasts(dependencies, sites, now);
}

async function refreshForecasts(
  { database, weatherProvider, logger }: Dependencies,
  sites: SiteLocation[],
  now: Date,
): Promise<void> {
  const forecasts = await Promise.all(
    sites.map(async (site) => {
      try {
        return (await weatherProvider?.fetchForecast(site)) ?? null;
      } catch (error) {
        logger.warn({ err: error, siteId: site.id }, 'Forecast refresh failed');
        return null;
      }
    }),
  );
  for (const [index, site] of sites.entries()) {
    const hours = forecasts[index] ?? null;
    await runTransaction(database, async (transaction) => {
      await saveRefresh(transaction, site, hours, now);
      await requestWeatherEvaluation(transaction, site.id, now);
      if (hours) await resolveForecastAlert(transaction, site.id, now);
    });
  }
}

/** A routine that fails is logged, and tried again in the next pass. */
function defineRoutineTask(
  name: string,
  execute: (dependencies: Dependencies, pass: SchedulerPass) => Promise<RoutineFailure[]>,
): ScheduledTask {
  return {
    name,
    async run(dependencies, pass): Promise<void> {
      for (const { routineId, error } of await execute(dependencies, pass)) {
        dependencies.metrics.failedTasks.inc({ task: name });
        dependencies.logger.error({ err: error, task: name, routineId }, 'Routine failed');
      }
    },
  };
}
