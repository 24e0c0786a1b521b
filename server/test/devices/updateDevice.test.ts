import { expect } from 'vitest';
import { test } from '../support/fixtures.js';

const updateDevice = (farm, { id }, changes) =>
  farm.operator.api.patch(`/devices/${id}`).send(changes);

test('a device is renamed and moved', async ({ farm }) => {
  const pump = await farm.claimDevice();
  const zone = await farm.addZone('Orchard');

  const response = await updateDevice(farm, pump, { name: '  Well pump ', zoneId: zone.id });

  expect(response.body).toMatchObject({ name: 'Well pump', zoneId: zone.id });
});

test('a changed setting is unconfirmed until the device echoes it', async ({ server, farm }) => {
  const pump = await farm.addDevice();

  const response = await updateDevice(farm, pump, { failSafe: 'hold' });
  expect(response.body.isConfigConfirmed).toBe(false);

  await server.waitUntilIdle();
  expect((await farm.getDevice(pump)).isConfigConfirmed).toBe(true);
});

test('a device that connects later receives the retained settings', async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  await updateDevice(farm, pump, { failSafe: 'hold', heartbeatSec: 30, maxRunDurationMin: 90 });
  await server.waitUntilIdle();

  const simulator = await server.connectDevice(pump.serial);

  await expect
    .poll(() => simulator.getState().config)
    .toMatchObject({ failSafe: 'hold', heartbeatSec: 30, maxRunDurationMin: 90 });
});

test('a rename leaves the settings confirmed', async ({ farm }) => {
  const pump = await farm.addDevice();

  expect((await updateDevice(farm, pump, { name: 'Well pump' })).body.isConfigConfirmed).toBe(true);
});

test.for([{ name: '   ' }, { name: 'a\0b' }, { name: 'x'.repeat(61) }, { heartbeatSec: 0 }])(
  'refuses %j at the field',
  async (changes, { farm }) => {
    const response = await updateDevice(farm, await farm.claimDevice(), changes);

    expect(response.body.errors).toMatchObject([{ path: Object.keys(changes)[0] }]);
  },
);
