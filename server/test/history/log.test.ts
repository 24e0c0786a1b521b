import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { addAlert, addCommand, addReadings, createSeries } from '../support/historyData.js';

const AT = '2026-05-31T10:00:00.000Z';

async function listEntries(farm, path, query = {}) {
  const entries = [];
  let cursor;
  do {
    const { body } = await farm.viewer.api
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    entries.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return entries;
}

test('a command that timed out is listed with its sender', async ({ server, farm }) => {
  const pump = await farm.addDevice({
    simulatorOptions: { switches: { isIgnoringCommands: true } },
  });
  await farm.sendCommand(pump, { action: 'on' });
  await server.advanceClock(15);

  expect(
    await listEntries(farm, `/devices/${pump.id}/history`, { types: 'command' }),
  ).toMatchObject([
    {
      deviceName: 'North Pump',
      senderName: 'operator',
      command: { action: 'on', source: 'manual', status: 'timeout' },
    },
  ]);
});

test('a command has no sender name once its sender has deleted the account', async ({
  server,
  farm,
}) => {
  const pump = await farm.claimDevice();
  await addCommand(server, pump, AT, { userId: farm.operator.id });

  await farm.operator.api.post('/account/delete').expect(202);

  expect(await listEntries(farm, `/devices/${pump.id}/history`)).toMatchObject([
    { senderName: null },
  ]);
});

test('the readings of one message form one entry', async ({ server, farm }) => {
  const sensor = await farm.claimDevice({ kind: 'sensor' });
  const readings = [
    { metric: 'temperature', value: 18 },
    { metric: 'soil_moisture', value: 30 },
  ];
  await addReadings(
    server,
    sensor,
    readings.map((reading) => ({ ...reading, at: AT })),
  );

  expect(await listEntries(farm, `/devices/${sensor.id}/history`)).toMatchObject([
    { at: AT, readings },
  ]);
});

test('of one instant, the command is listed above its alert and its reading', async ({
  server,
  farm,
}) => {
  const pump = await farm.claimDevice();
  await addCommand(server, pump, AT);
  await addReadings(server, pump, [{ at: AT, value: 9 }]);
  await addAlert(server, pump, AT);

  const entries = await listEntries(farm, `/sites/${farm.site.id}/history`);

  expect(entries.map(({ type }) => type)).toEqual(['command', 'alert', 'reading']);
});

test("a device's log leaves out the other devices", async ({ server, farm }) => {
  const [pump, otherPump] = [await farm.claimDevice(), await farm.claimDevice()];
  await addCommand(server, otherPump, AT);
  await addAlert(server, otherPump, AT);
  await addReadings(server, otherPump, [{ at: AT, value: 1 }]);

  expect(await listEntries(farm, `/devices/${pump.id}/history`)).toEqual([]);
});

test('any page size gives each entry once, also where timestamps are shared', async ({
  server,
  farm,
}) => {
  const deviceCount = 5;
  for (let index = 0; index < deviceCount; index++) {
    const pump = await farm.claimDevice({ metrics: ['current', 'voltage'] });
    const series = createSeries(AT, 4, 60 * (1 + (index % 2)), 3);
    await addReadings(server, pump, [
      ...series,
      ...series.map((reading) => ({ ...reading, value: 4 })),
      { ...series[0], metric: 'voltage' },
    ]);
    await addCommand(server, pump, AT);
    await addAlert(server, pump, AT);
  }
  const path = `/sites/${farm.site.id}/history`;
  const expected = await listEntries(farm, path, { limit: 200 });

  expect(expected).toHaveLength(deviceCount * 6);
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 12 }), async (limit) => {
      expect(await listEntries(farm, path, { limit })).toEqual(expected);
    }),
    { numRuns: 6, examples: [[1], [3]] },
  );
});

test("a date range includes both days, in the site's time zone", async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  const times = ['05-27T21:59:59', '05-27T22:00:00', '05-29T21:59:59', '05-29T22:00:00'];
  await addReadings(
    server,
    pump,
    times.map((time, value) => ({ at: `2026-${time}Z`, value })),
  );

  const query = { from: '2026-05-28', to: '2026-05-29' };
  const entries = await listEntries(farm, `/devices/${pump.id}/history`, query);

  expect(entries.map(({ readings }) => readings[0].value)).toEqual([2, 1]);
});

test('a bad filter is refused at its field', async ({ farm }) => {
  const getErrors = async (query) =>
    (await farm.viewer.api.get(`/sites/${farm.site.id}/history`).query(query).expect(400)).body
      .errors;

  expect(await getErrors({ from: '2026-05-29', to: '2026-05-28' })).toMatchObject([
    { path: 'to', code: 'date_range_reversed' },
  ]);
  expect(await getErrors({ from: '2026-02-30' })).toMatchObject([{ path: 'from' }]);
  expect(await getErrors({ types: 'command,run' })).toMatchObject([{ path: 'types.1' }]);
});

test('a range far outside the kept history is empty', async ({ farm }) => {
  for (const date of ['0000-01-01', '9999-12-31']) {
    const query = { from: date, to: date };
    expect(await listEntries(farm, `/sites/${farm.site.id}/history`, query)).toEqual([]);
  }
});
