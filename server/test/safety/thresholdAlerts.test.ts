import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import {
  addThreshold,
  createGreenhouse,
  getTimestamp,
  ingestPayloads,
  listOpenAlerts,
  putThreshold,
  reportForMinutes,
} from '../support/telemetry.js';

const reportTemperature = (server, sensor, temperature, minuteCount = 0) =>
  reportForMinutes(server, sensor, { temperature }, minuteCount);
const listFailSafeCommands = async (farm, device) =>
  (await farm.listCommands(device)).filter(({ source }) => source === 'failsafe');

test('a critical reading raises an alert and switches the linked heater off', async ({
  server,
  farm,
}) => {
  const { sensor, heater } = await createGreenhouse(farm);

  await reportTemperature(server, sensor, 38.4);

  expect(await farm.listAlerts()).toMatchObject([
    {
      severity: 'critical',
      title: 'Greenhouse reached 38.4 °C',
      message: 'Temperature is above its 35 °C limit. Heater was told to switch off.',
    },
  ]);
  expect(await listFailSafeCommands(farm, heater)).toMatchObject([
    { action: 'off', status: 'acked' },
  ]);
});

test('102 readings over the limit give one alert, one off and one push per member', async ({
  server,
  farm,
}) => {
  const { sensor, heater } = await createGreenhouse(farm);
  for (const { api, email } of [farm.owner, farm.operator, farm.viewer]) {
    await api.put('/account/push-token').send({ token: email, platform: 'ios' }).expect(204);
  }
  const createPayload = (temperature) => ({ ts: getTimestamp(server), readings: { temperature } });

  await ingestPayloads(server, sensor, [36, 37].map(createPayload));
  for (let index = 0; index < 100; index++) {
    server.clock.advance(0.1);
    await ingestPayloads(server, sensor, [createPayload(37)]);
  }
  await server.waitUntilIdle();

  expect(await farm.listAlerts()).toHaveLength(1);
  expect(await listFailSafeCommands(farm, heater)).toHaveLength(1);
  await expect.poll(() => server.pushMessages).toHaveLength(3);
});

test('a spike between two readings with the same timestamp raises the alert', async ({
  server,
  farm,
}) => {
  const { sensor } = await createGreenhouse(farm);
  const ts = getTimestamp(server);

  await ingestPayloads(
    server,
    sensor,
    [30, 37, 30].map((temperature) => ({ ts, readings: { temperature } })),
  );

  expect(await farm.listAlerts()).toMatchObject([{ title: 'Greenhouse reached 37 °C' }]);
});

test('a reading from a device whose clock is behind raises the alert', async ({ server, farm }) => {
  const { sensor } = await createGreenhouse(farm);

  await ingestPayloads(server, sensor, [
    { ts: getTimestamp(server, -3600), readings: { temperature: 37 } },
  ]);

  expect(await farm.listAlerts()).toHaveLength(1);
});

test('an old message that arrives again does not raise a resolved alert anew', async ({
  server,
  farm,
}) => {
  const { sensor } = await createGreenhouse(farm);
  const payload = { ts: getTimestamp(server), readings: { temperature: 37 } };
  await ingestPayloads(server, sensor, [payload]);
  await reportTemperature(server, sensor, 30, 5);

  await ingestPayloads(server, sensor, [payload]);

  expect(await listOpenAlerts(farm, 'threshold')).toEqual([]);
});

test('a locked-out heater cannot be started, and the refusal names the alert', async ({
  server,
  farm,
}) => {
  const { sensor, heater } = await createGreenhouse(farm);
  await reportTemperature(server, sensor, 37);
  const [alert] = await farm.listAlerts();
  await farm.operator.api.post(`/alerts/${alert.id}/ack`).expect(200);

  const response = await farm.sendCommand(heater, { action: 'on' });

  expect(response.body).toMatchObject({ code: 'device_locked_out', params: { alertId: alert.id } });
});

test('the alert resolves after 5 min inside the limit, also across a restart', async ({
  server,
  farm,
}) => {
  const { sensor } = await createGreenhouse(farm);
  await reportTemperature(server, sensor, 37);

  await reportTemperature(server, sensor, 35, 4);
  expect(await listOpenAlerts(farm, 'threshold')).toHaveLength(1);
  await server.stop();
  await server.start();
  await reportTemperature(server, sensor, 35, 1);
  expect(await listOpenAlerts(farm, 'threshold')).toEqual([]);
});

test('the lockout stays while the sensor is silent', async ({ server, farm }) => {
  const { sensor, heater } = await createGreenhouse(farm);
  await reportTemperature(server, sensor, 37);
  await reportTemperature(server, sensor, 30, 1);

  await server.advanceClock(600);

  expect((await farm.sendCommand(heater, { action: 'on' })).body.code).toBe('device_locked_out');
});

test('a target follows only its own limit', async ({ server, farm }) => {
  const { sensor, heater, threshold } = await createGreenhouse(farm);
  await putThreshold(farm, threshold, { min: 5 });

  await reportTemperature(server, sensor, 2);

  expect(await farm.listAlerts()).toMatchObject([{ title: 'Greenhouse fell to 2 °C' }]);
  expect(heater.simulator.getOutputState()).toBe('on');
});

test('a max of 78 °F survives three saves, and lies between 25.5 and 25.6 °C', async ({
  server,
  farm,
}) => {
  const sensor = await farm.claimDevice({ kind: 'sensor' });
  let threshold = await addThreshold(farm, sensor, { max: (78 - 32) / 1.8 });
  for (let count = 0; count < 3; count++) threshold = (await putThreshold(farm, threshold)).body;
  expect(threshold.max).toBe((78 - 32) / 1.8);

  await reportTemperature(server, sensor, 25.5);
  expect(await farm.listAlerts()).toEqual([]);
  await reportTemperature(server, sensor, 25.6);
  expect(await farm.listAlerts()).toHaveLength(1);
});
