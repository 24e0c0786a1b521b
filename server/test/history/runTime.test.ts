import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { addOutputPeriod } from '../support/historyData.js';

const HOUR_SEC = 3600;

async function getRunTime(farm, device, query) {
  return (await farm.viewer.api.get(`/devices/${device.id}/run-time`).query(query).expect(200))
    .body;
}

test("a run is divided at the site's midnights, also on a 23-hour day", async ({
  server,
  farm,
}) => {
  const fan = await farm.claimDevice({ kind: 'fan' });
  await addOutputPeriod(server, fan, '2026-03-28T22:00+01:00', '2026-03-30T01:00+02:00');

  const { days } = await getRunTime(farm, fan, { from: '2026-03-28', to: '2026-03-31' });

  expect(days).toEqual([
    { date: '2026-03-28', durationSec: 2 * HOUR_SEC },
    { date: '2026-03-29', durationSec: 23 * HOUR_SEC },
    { date: '2026-03-30', durationSec: HOUR_SEC },
    { date: '2026-03-31', durationSec: 0 },
  ]);
});

test('the last 24 hours count only their part of a run', async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  await addOutputPeriod(server, pump, '2026-05-31T03:00Z', '2026-05-31T05:00Z');

  expect((await getRunTime(farm, pump, { from: '2026-06-01' })).last24HoursSec).toBe(HOUR_SEC);
});

test('a run in progress counts until now', async ({ server, farm }) => {
  const pump = await farm.addDevice();
  await farm.sendCommand(pump, { action: 'on' });

  await server.advanceClock(120);

  expect((await getRunTime(farm, pump)).last24HoursSec).toBe(120);
});

test('a pump that switches off without its network counts until its last message', async ({
  server,
  farm,
}) => {
  const pump = await farm.addDevice();
  await farm.sendCommand(pump, { action: 'on' });
  await server.advanceClock(60);

  server.clock.advance(600);
  await server.waitUntilIdle();

  expect((await getRunTime(farm, pump)).last24HoursSec).toBe(60);
});
