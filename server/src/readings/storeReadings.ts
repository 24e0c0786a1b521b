import { sql } from 'kysely';
import type { Database } from '../database/database.js';
import type { Reading } from './reading.js';
import { selectReadingRows } from './readingRows.js';

/** Inserts the readings that are not stored yet, and adds exactly those to the hourly rollups. */
export async function storeReadings(database: Database, readings: Reading[]): Promise<void> {
  if (readings.length === 0) return;
  await sql`
    WITH inserted AS (
      INSERT INTO readings (device_id, at, metric, value) ${selectReadingRows(readings)}
      ON CONFLICT DO NOTHING
      RETURNING *
    )
    INSERT INTO hourly_readings AS stored
      (device_id, metric, hour_start, min_value, max_value, value_sum, reading_count)
    SELECT device_id, metric, date_bin('1 hour', at, 'epoch') AS hour_start,
      min(value), max(value), sum(value), count(*)
    FROM inserted GROUP BY device_id, metric, hour_start
    ON CONFLICT (device_id, metric, hour_start) DO UPDATE SET
      min_value = least(stored.min_value, excluded.min_value),
      max_value = greatest(stored.max_value, excluded.max_value),
      value_sum = stored.value_sum + excluded.value_sum,
      reading_count = stored.reading_count + excluded.reading_count`.execute(database);
}

/** Returns the members of `readings` that are stored already. */
export async function findStoredReadings<Item extends Reading>(
  database: Database,
  readings: Item[],
): Promise<Set<Item>> {
  if (readings.length === 0) return new Set();
  const { rows } = await sql<Reading>`
    SELECT * FROM (${selectReadingRows(readings)}) AS candidate
    JOIN readings USING (device_id, at, metric, value)`.execute(database);
  const storedKeys = new Set(rows.map(getReadingKey));
  return new Set(readings.filter((reading) => storedKeys.has(getReadingKey(reading))));
}

function getReadingKey({ deviceId, at, metric, value }: Reading): string {
  return [deviceId, at.getTime(), metric, value].join();
}
