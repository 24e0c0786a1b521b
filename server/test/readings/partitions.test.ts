import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { test as baseTest, expect } from 'vitest';
import { createDatabase, createPool } from '../../src/database/database.js';
import { createLogger } from '../../src/logger.js';
import { createReadingPartitions, removeReadingsBefore } from '../../src/readings/partitions.js';
import { storeReadings } from '../../src/readings/storeReadings.js';
import { listStoredReadings } from '../support/telemetry.js';
import { createTestDatabase } from '../support/testDatabase.js';

const getJuneDate = (day) => new Date(Date.UTC(2026, 5, day));
const deviceId = randomUUID();

const test = baseTest.extend({
  /** Holds the partitions that start on 28 May, 4 June and 11 June. */
  async database({}, use) {
    const testDatabase = await createTestDatabase();
    const database = createDatabase(createPool(testDatabase.url, 4, createLogger('silent')));
    await createReadingPartitions(database, getJuneDate(1), getJuneDate(11));
    await use(database);
    await database.destroy();
    await testDatabase.drop();
  },
});

function storeOnDays(database, days) {
  const readings = days.map((day) => ({
    deviceId,
    metric: 'current',
    value: day,
    at: getJuneDate(day),
  }));
  return storeReadings(database, readings);
}

async function listDays(database) {
  return (await listStoredReadings({ database })).map(({ value }) => value);
}

async function listPartitionNames(database) {
  const query = sql`SELECT tablename FROM pg_tables WHERE tablename ~ '^readings_' ORDER BY 1`;
  return (await query.execute(database)).rows.map(({ tablename }) => tablename);
}

/** Holds the locks of a running query on every partition while `execute` runs. */
function runDuringLongQuery(database, execute) {
  return database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('readings').selectAll().execute();
    return execute();
  });
}

test('concurrent callers create a partition once', async ({ database }) => {
  const createPartition = () => createReadingPartitions(database, getJuneDate(20), getJuneDate(20));

  await Promise.all([createPartition(), createPartition(), createPartition()]);

  expect((await listPartitionNames(database)).slice(3)).toEqual(['readings_20260618']);
});

test('a partition is created and written during a long query', async ({ database }) => {
  await runDuringLongQuery(database, async () => {
    await createReadingPartitions(database, getJuneDate(20), getJuneDate(20));
    await storeOnDays(database, [20]);
  });

  expect(await listDays(database)).toEqual([20]);
});

test('removal drops whole partitions and deletes the remainder', async ({ database }) => {
  await storeOnDays(database, [1, 5, 6, 12]);

  await removeReadingsBefore(database, getJuneDate(6));

  expect(await listDays(database)).toEqual([6, 12]);
  expect(await listPartitionNames(database)).toEqual(['readings_20260604', 'readings_20260611']);
});

test('a removal that waits for a long query does not block ingestion', async ({ database }) => {
  const countPendingDetaches = async () =>
    (await sql`SELECT FROM pg_inherits WHERE inhdetachpending`.execute(database)).rows.length;
  let removal;

  await runDuringLongQuery(database, async () => {
    removal = removeReadingsBefore(database, getJuneDate(6));
    await expect.poll(countPendingDetaches).toBe(1);
    await createReadingPartitions(database, getJuneDate(20), getJuneDate(20));
    await storeOnDays(database, [20]);
  });
  await removal;

  expect(await listDays(database)).toEqual([20]);
});

test('an interrupted removal is finished by the next one', async ({ database }) => {
  const cancelWaitingQuery = sql`
    SELECT pg_cancel_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event = 'virtualxid'`;
  await runDuringLongQuery(database, async () => {
    const removal = removeReadingsBefore(database, getJuneDate(12)).catch((error) => error);
    await expect
      .poll(async () => (await cancelWaitingQuery.execute(database)).rows)
      .toHaveLength(1);
    await removal;
  });

  await removeReadingsBefore(database, getJuneDate(12));

  expect(await listPartitionNames(database)).toEqual(['readings_20260611']);
});
