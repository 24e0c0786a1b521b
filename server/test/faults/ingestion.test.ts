import { sql } from 'kysely';
import { expect } from 'vitest';
import { startHealthyServer, test } from './fixtures.js';
import {
  countReadings,
  createValues,
  getExpectedTotals,
  publishValues,
  readTotals,
} from './telemetryLoad.js';

test('three SIGKILLs during 30,000 messages lose none and double none', async ({
  stack,
  server,
  farm,
  connectAs,
}) => {
  const { serial } = await farm.claimDevice();
  const client = await connectAs(serial);
  const values = createValues(30_000);
  const endSec = Math.floor(Date.now() / 1000);
  let runningServer = server;

  for (const startIndex of [0, 10_000, 20_000]) {
    const part = values.slice(startIndex, startIndex + 10_000);
    const publishing = publishValues(client, serial, part, endSec - 20_000 + startIndex);
    await expect
      .poll(() => countReadings(stack.database), { interval: 5 })
      .toBeGreaterThan(startIndex + 1000);
    await runningServer.stop('SIGKILL');
    await publishing;
    runningServer = await startHealthyServer(stack);
  }

  await expect.poll(() => readTotals(stack.database)).toEqual(getExpectedTotals(values));
});

test('a message that makes its batch fail is dropped alone', async ({
  stack,
  server,
  farm,
  connectAs,
}) => {
  const { serial } = await farm.claimDevice();
  await sql`ALTER TABLE hourly_readings ADD CHECK (max_value <> 666)`.execute(stack.database);
  const values = createValues(200);
  // The broker queues the messages, and then delivers them as one batch.
  await server.stop();
  await publishValues(await connectAs(serial), serial, values.toSpliced(100, 0, 666));

  const restartedServer = await startHealthyServer(stack);

  await expect.poll(() => readTotals(stack.database)).toEqual(getExpectedTotals(values));
  expect(
    await restartedServer.readMetric('steading_messages_dropped_total{reason="storage_error"}'),
  ).toBe(1);
});

test('a stop is acked while the flood of another device is still queued', async ({
  stack,
  farm,
  connectAs,
}) => {
  const pump = await farm.addDevice();
  const { serial } = await farm.claimDevice();
  const client = await connectAs(serial);

  await stack.database.transaction().execute(async (transaction) => {
    // Holds ingestion back, so that the stop cannot merely be faster than the flood.
    await sql`LOCK TABLE latest_readings IN SHARE MODE`.execute(transaction);
    await publishValues(client, serial, createValues(20_000));

    await farm.viewer.api.post(`/devices/${pump.id}/estop`).expect(202);

    await expect.poll(() => farm.listCommands(pump)).toMatchObject([{ status: 'acked' }]);
  });
});

test('a flood is stored up to the burst of 50,000 messages, and dropped beyond', async ({
  stack,
  server,
  farm,
  connectAs,
}) => {
  const { serial } = await farm.claimDevice();
  const countDropped = () =>
    server.readMetric('steading_messages_dropped_total{reason="rate_limited"}');

  await publishValues(await connectAs(serial), serial, createValues(60_000));

  await expect
    .poll(async () => (await countReadings(stack.database)) + (await countDropped()))
    .toBe(60_000);
  expect(await countReadings(stack.database)).toBeGreaterThanOrEqual(50_000);
  expect(await countDropped()).toBeGreaterThan(0);
});
