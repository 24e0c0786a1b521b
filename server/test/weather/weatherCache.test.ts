import { expect } from 'vitest';
import { createTimeTrigger, UNLESS_RAIN } from '../support/testRoutines.js';
import { setForecast, test } from '../support/testWeather.js';

const failRequest = () => Promise.reject(new Error('Forecast server is down'));

test('a forecast is fetched for a new site, and then once an hour', async ({
  server,
  weather,
  farm,
}) => {
  await server.waitUntilIdle();
  await server.advanceClock(3599, 1800);
  expect(weather.locations).toEqual([{ lat: farm.site.lat, lon: farm.site.lon }]);

  await server.advanceClock(1);
  expect(weather.locations).toHaveLength(2);
});

test('a site that moves gets a forecast at once', async ({ server, weather, farm }) => {
  await server.waitUntilIdle();

  await farm.owner.api.patch(`/sites/${farm.site.id}`).send({ lat: 48.1, lon: 11.6 }).expect(200);
  await server.waitUntilIdle();

  expect(weather.locations.at(-1)).toEqual({ lat: 48.1, lon: 11.6 });
});

test('a site that moves does not keep its old forecast when the refresh fails', async ({
  server,
  weather,
  farm,
  routines,
}) => {
  const routine = await routines.create({ conditions: [UNLESS_RAIN] });
  await setForecast(server, weather, { precipMm: 8 });
  weather.respond = failRequest;

  await farm.owner.api.patch(`/sites/${farm.site.id}`).send({ lat: 48.1, lon: 11.6 }).expect(200);
  await server.advanceClock(60);

  expect(await routines.listRuns(routine)).toMatchObject([
    { conditions: [{ unknownReason: 'no_forecast' }] },
  ]);
});

test('a failed refresh is retried after 5 min', async ({ server, weather, farm }) => {
  await setForecast(server, weather, { respond: failRequest });
  weather.locations.length = 0;

  await server.advanceClock(300, 100);

  expect(weather.locations).toEqual([{ lat: farm.site.lat, lon: farm.site.lon }]);
});

test('a forecast server that hangs does not delay a time trigger', async ({
  server,
  weather,
  routines,
}) => {
  const routine = await routines.create({
    trigger: createTimeTrigger('07:00'),
    conditions: [UNLESS_RAIN],
  });
  let endRequest;
  weather.respond = () => new Promise((resolve) => (endRequest = () => resolve([])));

  server.clock.advance(3600);

  await expect
    .poll(() => routines.listRuns(routine), { timeout: 15_000 })
    .toMatchObject([{ result: 'ok' }]);
  await expect.poll(() => endRequest).toBeDefined();
  endRequest();
});

test('an overdue run waits for the refresh after a long outage', async ({
  server,
  weather,
  routines,
}) => {
  const routine = await routines.create({
    trigger: createTimeTrigger('10:00'),
    conditions: [UNLESS_RAIN],
  });
  await server.stop();
  weather.precipMm = 8;
  server.clock.advance(4 * 3600 + 60);

  await server.start();

  expect(await routines.listRuns(routine)).toMatchObject([{ result: 'skipped' }]);
  expect(await routines.listAlerts()).toEqual([]);
});

test('an outage raises one info alert, which the next forecast resolves', async ({
  server,
  weather,
  routines,
}) => {
  await routines.create({ trigger: createTimeTrigger('23:00'), conditions: [UNLESS_RAIN] });
  weather.respond = failRequest;

  await server.advanceClock(3 * 3600, 3600);
  expect(await routines.listAlerts()).toEqual([]);
  await server.advanceClock(3 * 3600, 3600);
  await setForecast(server, weather, { respond: null });

  expect(await routines.listAlerts()).toMatchObject([
    { kind: 'routine_failed', severity: 'info', resolvedAt: expect.any(String) },
  ]);
});

test('an outage raises no alert on a site whose routines ignore the weather', async ({
  server,
  weather,
  routines,
}) => {
  await routines.create({ trigger: createTimeTrigger('23:00') });
  weather.respond = failRequest;

  await server.advanceClock(4 * 3600, 4 * 3600);

  expect(await routines.listAlerts()).toEqual([]);
});
