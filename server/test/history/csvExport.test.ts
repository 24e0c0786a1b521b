import { sql } from 'kysely';
import { expect } from 'vitest';
import { generateCsv } from '../../src/history/csvExport.js';
import { test } from '../support/fixtures.js';
import {
  addAlert,
  addCommand,
  addReadings,
  createSeries,
  getCsvRecords,
} from '../support/historyData.js';

const AT = '2026-05-31T10:00:00Z';

test('readings, alerts and commands are exported oldest first', async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  const commandFields = { action: 'on_for', durationMin: 20, userId: farm.operator.id };
  await addCommand(server, pump, '2026-05-31T09:00:00Z', commandFields);
  await addAlert(server, pump, '2026-05-31T11:00:00Z');
  await addReadings(server, pump, [{ at: AT, value: 3.2 }]);

  const response = await farm.viewer.api.get(`/sites/${farm.site.id}/history.csv`).expect(200);

  expect(response.headers['x-estimated-row-count']).toBe('3');
  expect(response.text.split('\r\n')).toEqual([
    '\uFEFFtime,device,type,name,value,unit,source,sender,status,message',
    '2026-05-31T11:00:00+02:00,North Pump,command,on_for,20,min,manual,operator,acked,',
    '2026-05-31T12:00:00+02:00,North Pump,reading,current,3.2,A,,,,',
    '2026-05-31T13:00:00+02:00,North Pump,alert,fault,,,,,warning,North Pump reports a fault. It says “jammed”.',
    '',
  ]);
});

test("values are in the user's units, and a negative one stays a number", async ({
  server,
  farm,
}) => {
  const sensor = await farm.claimDevice({ kind: 'sensor' });
  await addReadings(server, sensor, [{ at: AT, value: -20.1 }]);
  await farm.viewer.api.patch('/account').send({ units: 'imperial' }).expect(200);

  expect(await getCsvRecords(farm.viewer, `/devices/${sensor.id}/history.csv`)).toMatchObject([
    { value: '-4.18', unit: '°F' },
  ]);
});

test('names stay text', async ({ server, farm }) => {
  const names = ['=SUM(A1)', '-1+1', 'Pump "A", north', 'two\nlines', '<b>pump</b>'];
  for (const name of names) {
    const pump = await farm.claimDevice();
    await server.database.updateTable('devices').set({ name }).where('id', '=', pump.id).execute();
    await addCommand(server, pump, AT);
  }

  const records = await getCsvRecords(farm.viewer, `/sites/${farm.site.id}/history.csv`);

  expect(records.map(({ device }) => device)).toEqual(["'=SUM(A1)", "'-1+1", ...names.slice(2)]);
});

test('a command of a deleted account is attributed to "Former member"', async ({
  server,
  farm,
}) => {
  const pump = await farm.claimDevice();
  await addCommand(server, pump, AT, { userId: null });

  expect(await getCsvRecords(farm.viewer, `/devices/${pump.id}/history.csv`)).toMatchObject([
    { sender: 'Former member' },
  ]);
});

test('an export of many windows holds each reading of its days once', async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  await addReadings(server, pump, createSeries('2026-03-31T00:00:00Z', 4 * 24 * 60, 60, 3));

  const query = { from: '2026-03-28', to: '2026-03-29' };
  const records = await getCsvRecords(farm.viewer, `/devices/${pump.id}/history.csv`, query);

  // 29 March has 23 hours in Berlin.
  const expected = createSeries('2026-03-29T23:59:00+02:00', 47 * 60, 60, 3);
  expect(records.map(({ time }) => Date.parse(time))).toEqual(expected.map(({ at }) => at));
});

test('a complete export ends with the requested terminator', async ({ farm }) => {
  const path = `/sites/${farm.site.id}/history.csv`;

  const { text } = await farm.viewer.api.get(path).query({ terminator: 'nul' });

  expect(text.endsWith('message\r\n\0')).toBe(true);
});

test('an export of over ten million rows is refused', async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  await addReadings(server, pump, [{ at: AT, value: 3 }]);
  await server.database.updateTable('hourlyReadings').set({ readingCount: 10_000_001 }).execute();

  const response = await farm.viewer.api.get(`/devices/${pump.id}/history.csv`);

  expect(response.body).toMatchObject({ status: 422, code: 'export_too_large' });
});

test('a paused export holds no lock on the readings', async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  await addReadings(server, pump, [{ at: AT, value: 3 }]);
  await server.stop();
  const range = { start: new Date(AT), end: server.clock.now() };
  const chunks = generateCsv(server.database, {
    filter: { siteId: farm.site.id, types: ['reading'], ...range },
    windows: [range, range],
    reader: { units: 'metric', timezone: 'UTC' },
  });

  await chunks.next();
  expect((await chunks.next()).value).toContain('current');

  const lockReadings = (transaction) => sql`LOCK TABLE readings NOWAIT`.execute(transaction);
  await expect(server.database.transaction().execute(lockReadings)).resolves.toBeDefined();
});
