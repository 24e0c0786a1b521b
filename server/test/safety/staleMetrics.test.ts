import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { addThreshold, listOpenAlerts, reportForMinutes } from '../support/telemetry.js';

const BROKEN_PROBE = { temperature: null, soil_moisture: 30 };
const WORKING_PROBE = { temperature: 20, soil_moisture: 30 };

async function addWatchedSensor(farm) {
  const sensor = await farm.claimDevice({ kind: 'sensor', name: 'Greenhouse' });
  return { sensor, threshold: await addThreshold(farm, sensor, { max: 35 }) };
}

test('a metric with a threshold raises a warning once stale for 10 min', async ({
  server,
  farm,
}) => {
  const { sensor } = await addWatchedSensor(farm);
  await reportForMinutes(server, sensor, WORKING_PROBE, 1);

  await reportForMinutes(server, sensor, BROKEN_PROBE, 12);
  expect(await farm.listAlerts()).toEqual([]);
  await reportForMinutes(server, sensor, BROKEN_PROBE, 1);
  expect(await farm.listAlerts()).toMatchObject([
    { kind: 'fault', severity: 'warning', title: 'Greenhouse is not reporting temperature' },
  ]);
});

test('a valid reading resolves the warning', async ({ server, farm }) => {
  const { sensor } = await addWatchedSensor(farm);
  await reportForMinutes(server, sensor, BROKEN_PROBE, 13);

  await reportForMinutes(server, sensor, WORKING_PROBE, 0);

  expect(await farm.listAlerts()).toMatchObject([{ resolvedAt: expect.any(String) }]);
});

test('deleting the threshold resolves the warning', async ({ server, farm }) => {
  const { sensor, threshold } = await addWatchedSensor(farm);
  await reportForMinutes(server, sensor, BROKEN_PROBE, 13);

  await farm.operator.api.delete(`/thresholds/${threshold.id}`).expect(204);
  await server.waitUntilIdle();

  expect(await farm.listAlerts()).toMatchObject([{ resolvedAt: expect.any(String) }]);
});

test('time offline does not count towards the warning', async ({ server, farm }) => {
  const { sensor } = await addWatchedSensor(farm);
  await reportForMinutes(server, sensor, WORKING_PROBE, 0);
  await server.advanceClock(3600, 3600);

  await reportForMinutes(server, sensor, BROKEN_PROBE, 1);

  expect(await listOpenAlerts(farm, 'fault')).toEqual([]);
});

test.for([
  { enabled: true, alertCount: 1 },
  { enabled: false, alertCount: 0 },
])(
  'a routine with enabled $enabled gives $alertCount warnings',
  async ({ enabled, alertCount }, { server, farm }) => {
    const sensor = await farm.claimDevice({ kind: 'sensor' });
    const trigger = {
      type: 'sensor',
      deviceId: sensor.id,
      metric: 'temperature',
      operator: '<',
      value: 2,
      holdMin: 0,
    };
    const actions = [{ type: 'notify', message: 'Frost' }];
    await farm.operator.api
      .post('/routines')
      .send({
        siteId: farm.site.id,
        name: 'Frost watch',
        enabled,
        trigger,
        conditions: [],
        actions,
      })
      .expect(201);

    await reportForMinutes(server, sensor, BROKEN_PROBE, 13);

    expect(await listOpenAlerts(farm, 'fault')).toHaveLength(alertCount);
  },
);
