import { sql } from 'kysely';

const PUBLISH_WINDOW_SIZE = 500;

/** Publishes one `current` reading per value, a second apart and ending now. */
export async function publishValues(
  client,
  serial,
  values,
  endSec = Math.floor(Date.now() / 1000),
) {
  for (let startIndex = 0; startIndex < values.length; startIndex += PUBLISH_WINDOW_SIZE) {
    const publishes = values
      .slice(startIndex, startIndex + PUBLISH_WINDOW_SIZE)
      .map((current, index) => {
        const ts = endSec - values.length + startIndex + index;
        return client.publishAsync(
          `devices/${serial}/telemetry`,
          JSON.stringify({ serial, ts, readings: { current } }),
          { qos: 1 },
        );
      });
    await Promise.all(publishes);
  }
}

export function createValues(count) {
  return Array.from({ length: count }, (_, index) => index % 100);
}

/** What `readTotals` gives once exactly `values` are stored. */
export function getExpectedTotals(values) {
  const sum = values.reduce((total, value) => total + value, 0);
  return {
    readingCount: values.length,
    readingSum: sum,
    rollupCount: values.length,
    rollupSum: sum,
  };
}

export async function readTotals(database) {
  const { rows } = await sql`
    SELECT * FROM
      (SELECT count(*) AS reading_count, sum(value) AS reading_sum FROM readings) AS readings,
      (SELECT sum(reading_count) AS rollup_count, sum(value_sum) AS rollup_sum FROM hourly_readings) AS rollups
  `.execute(database);
  return rows[0];
}

export async function countReadings(database) {
  return (await readTotals(database)).readingCount;
}
