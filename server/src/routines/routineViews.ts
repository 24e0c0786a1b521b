import { sql, type SqlBool } from 'kysely';
import type { Database } from '../database/database.js';
import { createNotFoundProblem } from '../http/problem.js';
import { getForecasts } from '../weather/weatherCache.js';
import { getLatestReadings } from './conditionContext.js';
import { findRoutines, matchRoutinesUsing, type StoredRoutine } from './routineQueries.js';
import { getLastRuns, listRunningSequences, type RunningSequence } from './runs/runQueries.js';
import { isClockTrigger, isWeatherTest } from './schemas/definition.js';
import type { Routine, SequenceProgress } from './schemas/routine.js';
import { getOccurrence } from './triggers/schedule.js';
import { findWait } from './triggers/waits.js';

export async function listRoutines(
  database: Database,
  { siteId, deviceId }: { siteId: string; deviceId?: string },
  now: Date,
): Promise<Routine[]> {
  const deviceFilter = deviceId ? matchRoutinesUsing([deviceId]) : true;
  const filter = sql<SqlBool>`routines.site_id = ${siteId} AND ${deviceFilter}`;
  return describeRoutines(database, await findRoutines(database, filter), now);
}

export async function getRoutine(database: Database, id: string, now: Date): Promise<Routine> {
  const routines = await findRoutines(database, sql`routines.id = ${id}`);
  const [routine] = await describeRoutines(database, routines, now);
  if (!routine) throw createNotFoundProblem();
  return routine;
}

async function describeRoutines(
  database: Database,
  routines: StoredRoutine[],
  now: Date,
): Promise<Routine[]> {
  const siteIds = [...new Set(routines.map(({ siteId }) => siteId))];
  const sensorIds = routines.flatMap(({ triggerDeviceId }) => triggerDeviceId ?? []);
  const hasWeatherTrigger = routines.some(({ trigger }) => isWeatherTest(trigger));
  const readings = await getLatestReadings(database, sensorIds);
  const forecasts = await getForecasts(database, hasWeatherTrigger ? siteIds : [], now);
  const sequences = await listRunningSequences(database, siteIds);
  const lastRuns = await getLastRuns(
    database,
    routines.map(({ id }) => id),
  );

  return routines.map((routine) => {
    const lastRun = lastRuns.get(routine.id) ?? null;
    const sequence = sequences.find(({ routineId }) => routineId === routine.id);
    const pausedUntil =
      routine.pausedUntil && routine.pausedUntil > now ? routine.pausedUntil : null;
    const isActive = routine.enabled && !pausedUntil;
    return {
      ...routine,
      pausedUntil,
      lastRun,
      lastRunAt: lastRun?.at ?? null,
      lastResult: lastRun?.result ?? null,
      nextRunAt: getNextRunAt(routine),
      waitingFor: isActive ? findWait(routine, { readings, forecasts }, now) : null,
      sequenceProgress: sequence ? toSequenceProgress(sequence) : null,
    };
  });
}

function getNextRunAt(routine: StoredRoutine): Date | null {
  const { trigger, nextOccurrenceDate: date } = routine;
  if (!isClockTrigger(trigger) || date === null) return null;
  const isSkipDue =
    trigger.type === 'sun' && getOccurrence(trigger, routine, date).isSunEventMissing;
  return isSkipDue ? null : routine.nextEvaluationAt;
}

function toSequenceProgress({ runId, sequence }: RunningSequence): SequenceProgress {
  const stepIndex = Math.max(sequence.stepIndex, 0);
  const step = sequence.steps[stepIndex]!;
  return {
    runId,
    phase: sequence.phase,
    stepIndex,
    stepCount: sequence.steps.length,
    deviceName: step.deviceName,
    stepStartedAt: step.startedAt,
    stepEndsAt: step.endsAt,
    isStopping: sequence.reason !== null,
  };
}
