import { sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../database/database.js';
import { collectFailures, type RoutineFailure } from '../failures.js';
import {
  findRoutines,
  matchActiveRoutines,
  saveTriggerProgress,
  type StoredRoutine,
} from '../routineQueries.js';
import { fireTrigger } from './dueTriggers.js';
import { applyReading, isTriggerDue, type Reading } from './triggerState.js';

interface SensorReading extends Reading {
  deviceId: string;
  metric: string;
  heartbeatSec: number;
}

/**
 * Called once per telemetry batch with the readings that are not backfill, in arrival order.
 * Takes two statements when nothing fires, and locks no device: a firing only stores its run.
 */
export async function evaluateSensorTriggers(
  transaction: Transaction,
  readings: SensorReading[],
  now: Date,
): Promise<RoutineFailure[]> {
  if (readings.length === 0) return [];
  const deviceIds = [...new Set(readings.map(({ deviceId }) => deviceId))];
  const routines = await findRoutines(
    transaction,
    sql<SqlBool>`trigger_device_id = ANY(${deviceIds}) AND ${matchActiveRoutines(now)}`,
    { lock: true },
  );
  const readingsByDeviceId = new Map<string | null, SensorReading[]>(
    routines.map(({ triggerDeviceId }) => [triggerDeviceId, []]),
  );
  for (const reading of readings) readingsByDeviceId.get(reading.deviceId)?.push(reading);

  const updatedRoutines: StoredRoutine[] = [];
  const failures = await collectFailures(
    routines,
    ({ id }) => id,
    async (routine) => {
      const deviceReadings = readingsByDeviceId.get(routine.triggerDeviceId) ?? [];
      const updated = await applyReadings(transaction, routine, deviceReadings, now);
      if (updated !== routine) updatedRoutines.push(updated);
    },
  );
  await saveTriggerProgress(transaction, updatedRoutines);
  return failures;
}

async function applyReadings(
  transaction: Transaction,
  storedRoutine: StoredRoutine,
  readings: SensorReading[],
  now: Date,
): Promise<StoredRoutine> {
  const { trigger } = storedRoutine;
  if (trigger.type !== 'sensor') return storedRoutine;
  let routine = storedRoutine;
  for (const reading of readings.filter(({ metric }) => metric === trigger.metric)) {
    const rule = { trigger, heartbeatSec: reading.heartbeatSec };
    routine = { ...routine, ...applyReading(routine, rule, reading) };
    // The scheduler watches the conditions of a trigger that they have skipped.
    if (!routine.isSkipLogged && isTriggerDue(routine, routine, now)) {
      routine = await fireInSavepoint(transaction, routine, now);
    }
  }
  return routine;
}

/** A failed statement would otherwise abort the telemetry batch. */
async function fireInSavepoint(
  transaction: Transaction,
  routine: StoredRoutine,
  now: Date,
): Promise<StoredRoutine> {
  await sql`SAVEPOINT fire_trigger`.execute(transaction);
  try {
    return await fireTrigger(transaction, routine, now);
  } catch (error) {
    await sql`ROLLBACK TO SAVEPOINT fire_trigger`.execute(transaction);
    throw error;
  } finally {
    await sql`RELEASE SAVEPOINT fire_trigger`.execute(transaction);
  }
}
