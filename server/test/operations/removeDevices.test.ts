import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { createFarm } from '../support/testFarm.js';

async function removeDevice(server, farm, { id }) {
  await farm.owner.api.delete(`/devices/${id}`).expect(204);
  await server.waitUntilIdle();
}

test('a running device is switched off', async ({ server, farm }) => {
  const pump = await farm.addDevice();
  await farm.sendCommand(pump, { action: 'on' });

  await removeDevice(server, farm, pump);

  expect(pump.simulator.getOutputState()).toBe('off');
});

test('the next site to claim the serial sees none of the old data', async ({ server, farm }) => {
  const pump = await farm.addDevice();
  await farm.publishReadings(pump, { current: 3.2 });
  await removeDevice(server, farm, pump);
  const { owner, site, zone } = await createFarm(server, { emailDomain: 'example.org' });

  const response = await owner.api
    .post('/devices/claim')
    .send({ siteId: site.id, zoneId: zone.id, serial: pump.serial, name: 'Pump' });

  expect(response.body).toMatchObject({ status: 'pending', latestReadings: [] });
  expect(response.body.id).not.toBe(pump.id);
});

test('removing the last latched device resolves the site stop alert', async ({ server, farm }) => {
  const pump = await farm.addDevice();
  await farm.viewer.api.post(`/sites/${farm.site.id}/estop`).expect(202);

  await removeDevice(server, farm, pump);

  expect(await farm.listAlerts()).toMatchObject([
    { kind: 'estop', resolvedAt: expect.any(String) },
  ]);
});

test('a running device is not removed while its stop cannot be sent', async ({ server, farm }) => {
  const pump = await farm.addDevice();
  await farm.sendCommand(pump, { action: 'on' });
  await server.stopBroker();
  await expect.poll(() => server.getDependencies().isBrokerConnected()).toBe(false);

  const response = await farm.owner.api.delete(`/devices/${pump.id}`);

  expect(response.body.code).toBe('broker_unavailable');
  await server.startBroker();
});
