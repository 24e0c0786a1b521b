import { expect } from 'vitest';
import {
  createCommand,
  createTimeTrigger,
  listActions,
  UNLESS_RAIN,
} from '../support/testRoutines.js';
import { setForecast, test } from '../support/testWeather.js';

const FROST_TRIGGER = {
  type: 'forecast_temperature',
  forecastWindowHours: 12,
  operator: '<',
  tempC: 2,
};

test('8 mm of forecast rain skips the irrigation, and the skip is logged', async ({
  server,
  weather,
  routines,
  pump,
}) => {
  await setForecast(server, weather, { precipMm: 8 });
  const routine = await routines.create({
    conditions: [UNLESS_RAIN],
    actions: [createCommand(pump, 'on_for', 20)],
  });

  await server.advanceClock(60);

  expect(listActions(pump)).toEqual([]);
  expect(await routines.get(routine)).toMatchObject({
    lastResult: 'skipped',
    lastRun: {
      skipReason: 'condition',
      conditions: [{ isMet: false, value: 8 }],
      actions: [{ deviceName: 'North Pump', status: 'skipped' }],
    },
  });
});

test('a cache that is 3 h 1 min old lets an "unless rain" routine run', async ({
  server,
  weather,
  routines,
  pump,
}) => {
  await setForecast(server, weather, { precipMm: 8 });
  await routines.create({
    trigger: createTimeTrigger('09:01'),
    conditions: [UNLESS_RAIN],
    actions: [createCommand(pump, 'on_for', 20)],
  });
  weather.respond = () => Promise.reject(new Error('Forecast server is down'));

  await server.advanceClock(3 * 3600, 3 * 3600);
  await server.advanceClock(60);

  expect(listActions(pump)).toEqual(['on_for']);
  expect(await routines.listAlerts()).toMatchObject([{ kind: 'routine_failed', severity: 'info' }]);
});

test('a weather trigger fires once while it stays true', async ({ server, weather, routines }) => {
  const routine = await routines.create({ trigger: FROST_TRIGGER });

  weather.tempC = -1;
  await server.advanceClock(3 * 3600, 3600);

  expect(await routines.listRuns(routine)).toMatchObject([
    { result: 'ok', trigger: { value: -1 } },
  ]);
});

test('a weather trigger fires again after it was false', async ({ server, weather, routines }) => {
  const routine = await routines.create({ trigger: FROST_TRIGGER, cooldownMin: 0 });

  for (const tempC of [-1, 10, -1]) await setForecast(server, weather, { tempC });

  expect(await routines.listRuns(routine)).toHaveLength(2);
});

test('a forecast outage does not re-arm a weather trigger', async ({
  server,
  weather,
  routines,
}) => {
  const routine = await routines.create({ trigger: FROST_TRIGGER });
  await setForecast(server, weather, { tempC: -1 });
  weather.respond = () => Promise.reject(new Error('Forecast server is down'));

  await server.advanceClock(4 * 3600, 4 * 3600);
  expect((await routines.get(routine)).waitingFor).toEqual({ type: 'forecast' });
  await setForecast(server, weather, { respond: null });

  expect(await routines.listRuns(routine)).toHaveLength(1);
});

test('the editor learns that forecasts are set up', async ({ farm }) => {
  expect((await farm.viewer.api.get('/routine-capabilities')).body).toEqual({ hasForecasts: true });
});
