import { expect } from 'vitest';
import { addDays } from '../../src/clock.js';
import { test } from '../support/fixtures.js';
import { addAlert, addCommand, addOutputPeriod, addReadings } from '../support/historyData.js';

const HISTORY_TABLES = ['readings', 'hourlyReadings', 'commands', 'outputPeriods', 'alerts'];

async function countRows({ database }, tables, device) {
  const countIn = async (table) =>
    (await database.selectFrom(table).selectAll().where('deviceId', '=', device.id).execute())
      .length;
  return Promise.all(tables.map(countIn));
}

async function addHistory(server, device, ageDays) {
  const at = addDays(server.clock.now(), -ageDays);
  await addReadings(server, device, [{ at, value: 3 }]);
  await addCommand(server, device, at);
  await addOutputPeriod(server, device, at, at);
  await addAlert(server, device, at);
}

test('history is removed after 365 days, and no sooner', async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  for (const ageDays of [400, 366, 364]) await addHistory(server, pump, ageDays);

  await server.advanceClock(3600, 3600);

  expect(await countRows(server, HISTORY_TABLES, pump)).toEqual([1, 1, 1, 1, 1]);
});

test('an emergency stop keeps its command and its alert for as long as it lasts', async ({
  server,
  farm,
}) => {
  const pump = await farm.claimDevice();
  await farm.viewer.api.post(`/devices/${pump.id}/estop`).expect(202);

  await server.advanceClock(400 * 86_400, 400 * 86_400);

  expect(await countRows(server, ['commands', 'alerts'], pump)).toEqual([1, 1]);
});

test("removing a device erases its readings and no other device's", async ({ server, farm }) => {
  const tables = ['readings', 'hourlyReadings', 'latestReadings'];
  const [pump, otherPump] = [await farm.claimDevice(), await farm.claimDevice()];
  for (const ageDays of [1, 70]) await addHistory(server, pump, ageDays);
  await addHistory(server, otherPump, 70);

  await farm.owner.api.delete(`/devices/${pump.id}`).expect(204);

  await expect.poll(() => countRows(server, tables, pump)).toEqual([0, 0, 0]);
  expect(await countRows(server, tables, otherPump)).toEqual([1, 1, 1]);
});
