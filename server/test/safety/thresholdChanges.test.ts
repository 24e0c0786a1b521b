import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import {
  addThreshold,
  createGreenhouse,
  listOpenAlerts,
  postThreshold,
  putThreshold,
  reportForMinutes,
} from '../support/telemetry.js';
import { createFarm } from '../support/testFarm.js';

async function createOverheatedGreenhouse(server, farm) {
  const greenhouse = await createGreenhouse(farm);
  await reportForMinutes(server, greenhouse.sensor, { temperature: 37 }, 0);
  return greenhouse;
}

const getStartStatus = async (farm, device) =>
  (await farm.sendCommand(device, { action: 'on' })).status;
const listItems = async (farm, path) => (await farm.viewer.api.get(path).expect(200)).body.items;

test('the list shows each threshold with its targets and crossed limits', async ({
  server,
  farm,
}) => {
  const { sensor, heater } = await createOverheatedGreenhouse(server, farm);

  expect(await listItems(farm, `/devices/${sensor.id}/thresholds`)).toMatchObject([
    {
      ...{ metric: 'temperature', min: null, max: 35, breachedLimits: ['max'] },
      failSafeTargets: [{ deviceId: heater.id, deviceName: 'Heater', limitType: 'max' }],
    },
  ]);
});

test('an invalid threshold is refused at its field', async ({ server, farm }) => {
  const sensor = await farm.claimDevice({ kind: 'sensor' });
  const heater = await farm.claimDevice({ kind: 'heater' });
  const otherZonePump = await farm.claimDevice({ zoneId: (await farm.addZone('Field B')).id });
  const otherFarm = await createFarm(server, { emailDomain: 'example.org' });
  const otherSitePump = await otherFarm.claimDevice();
  const withTarget = ({ id }, limitType = 'max') => ({
    max: 35,
    failSafeTargets: [{ deviceId: id, limitType }],
  });
  const cases = [
    [{}, 'threshold_limit_required', 'max'],
    [{ min: 35, max: 35 }, 'threshold_min_not_below_max', 'min'],
    [{ max: 350 }, 'threshold_limit_implausible', 'max'],
    [{ metric: 'co2', max: 35 }, 'threshold_metric_not_reported', 'metric'],
    [
      { ...withTarget(heater), severity: 'warning' },
      'fail_safe_requires_critical',
      'failSafeTargets',
    ],
    [withTarget(heater, 'min'), 'fail_safe_limit_missing', 'failSafeTargets.0.limitType'],
    [withTarget(sensor), 'fail_safe_target_invalid', 'failSafeTargets.0.deviceId'],
    [withTarget(otherZonePump), 'fail_safe_target_invalid', 'failSafeTargets.0.deviceId'],
    [withTarget(otherSitePump), 'fail_safe_target_invalid', 'failSafeTargets.0.deviceId'],
  ];

  for (const [fields, code, path] of cases) {
    const response = await postThreshold(farm, sensor, fields).expect(400);
    expect(response.body.errors).toMatchObject([{ code, path }]);
  }
});

test('a threshold created while the value is outside acts at once', async ({ server, farm }) => {
  const sensor = await farm.claimDevice({ kind: 'sensor' });
  const heater = await farm.claimDevice({ kind: 'heater' });
  await reportForMinutes(server, sensor, { temperature: 37 }, 0);

  await addThreshold(farm, sensor, {
    max: 35,
    failSafeTargets: [{ deviceId: heater.id, limitType: 'max' }],
  });

  expect(await farm.listCommands(heater)).toMatchObject([{ action: 'off', source: 'failsafe' }]);
});

test('raising the limit above the value lifts the lockout at once', async ({ server, farm }) => {
  const { heater, threshold } = await createOverheatedGreenhouse(server, farm);

  await putThreshold(farm, threshold, { max: 40 });

  expect(await getStartStatus(farm, heater)).toBe(202);
});

test('an edit that leaves the value outside keeps the alert', async ({ server, farm }) => {
  const { heater, threshold } = await createOverheatedGreenhouse(server, farm);

  await putThreshold(farm, threshold, { max: 36 });

  expect(await farm.listAlerts()).toMatchObject([{ resolvedAt: null }]);
  expect(await farm.listCommands(heater)).toMatchObject([{ action: 'on' }, { action: 'off' }]);
});

test('saving an unchanged limit does not cut the recovery short', async ({ server, farm }) => {
  const { sensor, heater, threshold } = await createOverheatedGreenhouse(server, farm);
  await reportForMinutes(server, sensor, { temperature: 30 }, 1);

  await putThreshold(farm, threshold);

  expect(await getStartStatus(farm, heater)).toBe(409);
});

test('replacing a target moves the lockout to the new one', async ({ server, farm }) => {
  const { heater, threshold } = await createOverheatedGreenhouse(server, farm);
  const lamp = await farm.addDevice({ kind: 'light' });

  await putThreshold(farm, threshold, {
    failSafeTargets: [{ deviceId: lamp.id, limitType: 'max' }],
  });

  expect(await getStartStatus(farm, heater)).toBe(202);
  expect(await getStartStatus(farm, lamp)).toBe(409);
});

test('a change of severity replaces the alert', async ({ server, farm }) => {
  const { threshold } = await createOverheatedGreenhouse(server, farm);

  await putThreshold(farm, threshold, { severity: 'warning', failSafeTargets: [] });

  expect(await listOpenAlerts(farm, 'threshold')).toMatchObject([{ severity: 'warning' }]);
});

test('deleting the threshold lifts its lockout', async ({ server, farm }) => {
  const { heater, threshold } = await createOverheatedGreenhouse(server, farm);

  await farm.operator.api.delete(`/thresholds/${threshold.id}`).expect(204);

  expect(await getStartStatus(farm, heater)).toBe(202);
});

test('a link is listed for both of its devices', async ({ farm }) => {
  const { sensor, heater } = await createGreenhouse(farm);

  for (const { id } of [sensor, heater]) {
    expect(await listItems(farm, `/devices/${id}/fail-safe-links`)).toMatchObject([
      {
        sourceDeviceName: 'Greenhouse',
        targetDeviceName: 'Heater',
        limit: 35,
        isRemovedByZoneChange: true,
      },
    ]);
  }
});

test.for(['sensor', 'heater'])(
  'moving the %s to another zone removes the link and its lockout',
  async (movedName, { server, farm }) => {
    const greenhouse = await createOverheatedGreenhouse(server, farm);
    const { id: zoneId } = await farm.addZone('Field B');

    await farm.operator.api
      .patch(`/devices/${greenhouse[movedName].id}`)
      .send({ zoneId })
      .expect(200);

    expect(await listItems(farm, `/devices/${greenhouse.heater.id}/fail-safe-links`)).toEqual([]);
    expect(await getStartStatus(farm, greenhouse.heater)).toBe(202);
  },
);

test('a device that moves keeps following its own threshold', async ({ farm }) => {
  const pump = await farm.claimDevice();
  const failSafeTargets = [{ deviceId: pump.id, limitType: 'max' }];
  await addThreshold(farm, pump, { metric: 'current', max: 9, failSafeTargets });
  const { id: zoneId } = await farm.addZone('Field B');

  await farm.operator.api.patch(`/devices/${pump.id}`).send({ zoneId }).expect(200);

  expect(await listItems(farm, `/devices/${pump.id}/fail-safe-links`)).toMatchObject([
    { isRemovedByZoneChange: false },
  ]);
});
