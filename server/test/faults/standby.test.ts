import { expect } from 'vitest';
import { createApi, test } from './fixtures.js';

/** The first whole minute that is at least 10 s away, as HH:MM in the farm's time zone. */
function getUpcomingLocalTime() {
  const instant = Math.ceil((Date.now() + 10_000) / 60_000) * 60_000;
  return new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone: 'Europe/Berlin' }).format(
    instant,
  );
}

test('a standby answers 503 while the active server lives', async ({ stack, farm }) => {
  const standby = await stack.startServer();

  expect((await createApi(standby, farm.owner.token).get('/sites')).status).toBe(503);
});

test('the standby takes over from a killed server, and a due routine runs once', async ({
  stack,
  server,
  farm,
}) => {
  const pump = await farm.addDevice();
  const standby = await stack.startServer();
  const { body: routine } = await farm.operator.api
    .post('/routines')
    .send({
      siteId: farm.site.id,
      name: 'Water daily',
      enabled: true,
      trigger: { type: 'time', weekdays: [1, 2, 3, 4, 5, 6, 7], localTime: getUpcomingLocalTime() },
      conditions: [],
      actions: [{ type: 'command', deviceId: pump.id, action: 'on_for', durationMin: 20 }],
    })
    .expect(201);

  await server.stop('SIGKILL');
  await standby.waitUntilHealthy();

  const listRuns = async () =>
    (await createApi(standby, farm.owner.token).get(`/routines/${routine.id}/runs`)).body.items;
  await expect.poll(listRuns).toMatchObject([{ result: 'ok' }]);
  expect(pump.simulator.getReceivedCommands()).toMatchObject([{ action: 'on_for' }]);
});

test('SIGTERM ends the server after a graceful shutdown', async ({ server }) => {
  await server.stop('SIGTERM');

  expect(server.getOutput()).toContain('Shutdown complete');
});
