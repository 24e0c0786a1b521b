import { sql } from 'kysely';
import type { Database, Transaction } from '../database/database.js';
import { matchAny } from '../database/sqlFragments.js';
import type { Metric } from '../devices/metricCatalog.js';
import { getSeriesKey, listDeviceIds, type Reading, type Series } from './reading.js';
import { selectReadingRows } from './readingRows.js';

export function getLatestReading(
  database: Database,
  { deviceId, metric }: Series,
): Promise<Reading | undefined> {
  return database
    .selectFrom('latestReadings')
    .selectAll()
    .where('deviceId', '=', deviceId)
    .where('metric', '=', metric)
    .$narrowType<{ metric: Metric }>()
    .executeTakeFirst();
}

/**
 * Applies `readings`, in arrival order, to the latest values, and returns those that are not
 * backfill. The caller holds the devices' liveness locks.
 */
export async function advanceLatestReadings<Item extends Reading>(
  transaction: Transaction,
  readings: Item[],
): Promise<Item[]> {
  if (readings.length === 0) return [];
  const newerReadings = await findNewerLatestReadings(transaction, readings);
  const storedTimes = new Map(newerReadings.map((stored) => [getSeriesKey(stored), stored.at]));
  const latestReadings = new Map<string, Reading>();
  const currentReadings: Item[] = [];
  for (const reading of readings) {
    const key = getSeriesKey(reading);
    const latestAt = latestReadings.get(key)?.at ?? storedTimes.get(key);
    if (latestAt && isBackfill(reading.at, latestAt)) continue;
    const currentReading =
      latestAt && latestAt > reading.at ? { ...reading, at: latestAt } : reading;
    latestReadings.set(key, currentReading);
    currentReadings.push(currentReading);
  }

  await sql`
    INSERT INTO latest_readings (device_id, at, metric, value)
    ${selectReadingRows([...latestReadings.values()])}
    ON CONFLICT (device_id, metric) DO UPDATE SET at = excluded.at, value = excluded.value
  `.execute(transaction);
  return currentReadings;
}

/** A timestamp in whole seconds stands for that entire second. */
function isBackfill(at: Date, latestAt: Date): boolean {
  const resolutionMs = at.getTime() % 1000 === 0 ? 1000 : 1;
  return at.getTime() + resolutionMs <= latestAt.getTime();
}

/** The latest values that can make one of `readings` backfill. Usually there are none. */
function findNewerLatestReadings(
  transaction: Transaction,
  readings: Reading[],
): Promise<Reading[]> {
  const oldestMs = readings.reduce((timeMs, { at }) => Math.min(timeMs, at.getTime()), Infinity);
  return transaction
    .selectFrom('latestReadings')
    .selectAll()
    .where(matchAny('deviceId', listDeviceIds(readings)))
    .where('at', '>', new Date(oldestMs))
    .$narrowType<{ metric: Metric }>()
    .execute();
}
