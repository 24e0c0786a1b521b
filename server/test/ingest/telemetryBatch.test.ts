import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import {
  createMessage,
  getDropCounts,
  getTimestamp,
  ingestPayloads,
  listStoredReadings,
  processBatch,
} from '../support/telemetry.js';

const listValues = async (server) => (await listStoredReadings(server)).map(({ value }) => value);
const getLatestValue = async (farm, device) =>
  (await farm.getDevice(device)).latestReadings[0].value;
const createPayload = (current, ts?) => ({ ts, readings: { current } });

test('a message over MQTT shows as the latest reading', async ({ server, farm }) => {
  const pump = await farm.addDevice();

  await farm.publishReadings(pump, { current: 3.2 });

  expect((await farm.getDevice(pump)).latestReadings).toMatchObject([
    { metric: 'current', value: 3.2, unit: 'A', at: server.clock.now().toISOString() },
  ]);
});

test('bad values and messages are counted and block nothing', async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  const payloads = ['1', 'nan', '"NaN"', '1e999', '3'].map(
    (json) => `{"ts":${getTimestamp(server)},"readings":{"current":${json}}}`,
  );

  await ingestPayloads(server, pump, payloads);

  expect(await listValues(server)).toEqual([1, 3]);
  expect(await getDropCounts(server, 'droppedMessages')).toEqual({ invalid: 1 });
  expect(await getDropCounts(server, 'droppedReadings')).toEqual({ not_a_number: 2 });
});

test('a value of a metric that the device lacks is dropped and counted', async ({
  server,
  farm,
}) => {
  const pump = await farm.claimDevice();

  await ingestPayloads(server, pump, [{ readings: { current: 3, humidity: 50 } }]);

  expect(await listValues(server)).toEqual([3]);
  expect(await getDropCounts(server, 'droppedReadings')).toEqual({ unknown_metric: 1 });
});

test('a null keeps the previous value with its own timestamp', async ({ server, farm }) => {
  const sensor = await farm.claimDevice({ kind: 'sensor' });
  await ingestPayloads(server, sensor, [{ readings: { soil_moisture: 30, temperature: 18 } }]);
  server.clock.advance(60);

  await ingestPayloads(server, sensor, [{ readings: { soil_moisture: null, temperature: 19 } }]);

  expect((await farm.getDevice(sensor)).latestReadings).toMatchObject([
    { metric: 'temperature', value: 19, at: '2026-06-01T04:01:00.000Z' },
    { metric: 'soil_moisture', value: 30, at: '2026-06-01T04:00:00.000Z' },
  ]);
});

test('unclaimed and revoked serials are ignored', async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  await server.database.updateTable('inventory').set({ revokedAt: new Date() }).execute();

  await processBatch(
    server,
    [pump, { serial: 'AB12CD34' }].map((device) => createMessage(server, device, createPayload(3))),
  );

  expect(await listValues(server)).toEqual([]);
  expect((await farm.getDevice(pump)).status).toBe('pending');
});

test('after a ts a year ahead, a reading in the same second still counts', async ({
  server,
  farm,
}) => {
  const pump = await farm.claimDevice();
  const ts = getTimestamp(server);
  server.clock.advance(0.5);
  await ingestPayloads(server, pump, [createPayload(1, ts + 365 * 86_400)]);

  await ingestPayloads(server, pump, [createPayload(2, ts)]);

  expect(await getLatestValue(farm, pump)).toBe(2);
});

test('messages without a usable ts in one millisecond are all stored', async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  const payloads = [createPayload(3), createPayload(1, getTimestamp(server, 2)), createPayload(2)];

  await ingestPayloads(server, pump, payloads);

  expect(await listValues(server)).toEqual([1, 2, 3]);
});

test('readings with one timestamp update the latest value in arrival order', async ({
  server,
  farm,
}) => {
  const pump = await farm.claimDevice();

  for (const value of [3, 7, 3]) {
    await ingestPayloads(server, pump, [createPayload(value, getTimestamp(server))]);
  }

  expect(await getLatestValue(farm, pump)).toBe(3);
});

test('backfill is stored, and never replaces the latest value', async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  const createAgedPayload = (value, ageSec) => createPayload(value, getTimestamp(server, -ageSec));

  await ingestPayloads(server, pump, [createAgedPayload(3, 0), createAgedPayload(2, 1)]);
  await ingestPayloads(server, pump, [createAgedPayload(1, 29 * 86_400)]);

  expect(await listValues(server)).toEqual([1, 2, 3]);
  expect(await getLatestValue(farm, pump)).toBe(3);
});

test('a repeated reading is counted once in its hourly rollup', async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  const [first, second, third] = [2, 8, 5].map((value, index) =>
    createPayload(value, getTimestamp(server, index - 10)),
  );

  await ingestPayloads(server, pump, [first, first, second]);
  await ingestPayloads(server, pump, [second, third]);

  expect(await server.database.selectFrom('hourlyReadings').selectAll().execute()).toMatchObject([
    {
      hourStart: new Date('2026-06-01T03:00:00Z'),
      ...{ minValue: 2, maxValue: 8, valueSum: 15, readingCount: 3 },
    },
  ]);
});

test('a redelivered reading is not applied again', async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  const payloads = [7, 3].map((value) => createPayload(value, getTimestamp(server)));
  await ingestPayloads(server, pump, payloads);

  await ingestPayloads(server, pump, payloads.slice(0, 1), { isRedelivered: true });

  expect(await getLatestValue(farm, pump)).toBe(3);
});

test('a redelivered reading that was never stored is applied', async ({ server, farm }) => {
  const pump = await farm.claimDevice();

  await ingestPayloads(server, pump, [createPayload(7)], { isRedelivered: true });

  expect(await getLatestValue(farm, pump)).toBe(7);
});

test('an SQL error in the routines does not cost the batch', async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  await server.database.schema
    .alterTable('routines')
    .renameColumn('triggerDeviceId', 'renamedColumn')
    .execute();

  await ingestPayloads(server, pump, [createPayload(3)]);

  expect(await listValues(server)).toEqual([3]);
  const { values } = await server.getDependencies().metrics.failedTasks.get();
  expect(values).toContainEqual({ labels: { task: 'evaluate_sensor_triggers' }, value: 1 });
});
