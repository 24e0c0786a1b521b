import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { addThreshold, listOpenAlerts } from '../support/telemetry.js';

/** A running pump that reads 0 A and follows its own critical min of 2 A. */
async function startDryPump(farm) {
  const pump = await farm.addDevice({ simulatorOptions: { readSensors: () => ({ current: 0 }) } });
  const failSafeTargets = [{ deviceId: pump.id, limitType: 'min' }];
  await addThreshold(farm, pump, { metric: 'current', min: 2, failSafeTargets });
  await farm.sendCommand(pump, { action: 'on' });
  return pump;
}

async function acknowledgeNewestAlert(farm) {
  const [alert] = await farm.listAlerts();
  return (await farm.operator.api.post(`/alerts/${alert.id}/ack`).expect(200)).body;
}

test('a dry pump is stopped once it has been on for a heartbeat', async ({ server, farm }) => {
  const pump = await startDryPump(farm);

  await server.advanceClock(59);
  expect(pump.simulator.getOutputState()).toBe('on');
  await server.advanceClock(60);
  expect(pump.simulator.getOutputState()).toBe('off');
});

test('a stopped pump stays locked out until the alert is acknowledged', async ({
  server,
  farm,
}) => {
  const pump = await startDryPump(farm);
  await server.advanceClock(480);
  expect((await farm.sendCommand(pump, { action: 'on' })).body.code).toBe('device_locked_out');

  await acknowledgeNewestAlert(farm);
  await server.advanceClock(60);

  expect((await farm.sendCommand(pump, { action: 'on' })).status).toBe(202);
  expect(await listOpenAlerts(farm, 'threshold')).toEqual([]);
});

test('the acknowledgement itself answers with the resolved alert', async ({ server, farm }) => {
  await startDryPump(farm);
  await server.advanceClock(60);

  expect((await acknowledgeNewestAlert(farm)).resolvedAt).not.toBeNull();
});

test('an alert acknowledged while the pump runs resolves once it is off', async ({
  server,
  farm,
}) => {
  const pump = await startDryPump(farm);
  pump.simulator.setSwitches({ isIgnoringCommands: true });
  await server.advanceClock(60);
  expect((await acknowledgeNewestAlert(farm)).resolvedAt).toBeNull();

  await pump.simulator.switchLocally('off');
  await server.settle();

  expect(await listOpenAlerts(farm, 'threshold')).toEqual([]);
});

test('a current min on a device without an output always applies', async ({ farm }) => {
  const meter = await farm.addDevice({ kind: 'sensor', metrics: ['current'] });
  await addThreshold(farm, meter, { metric: 'current', min: 2 });

  await farm.publishReadings(meter, { current: 0 });

  expect(await listOpenAlerts(farm, 'threshold')).toHaveLength(1);
});
