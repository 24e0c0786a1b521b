import { describe, expect } from 'vitest';
import { lockOutputs } from '../../src/commands/outputQueries.js';
import { runTransaction } from '../../src/database/database.js';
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
  await server.waitUntilIdle();

  expect(await listOpenAlerts(farm, 'threshold')).toEqual([]);
});

test('a current min on a device without an output always applies', async ({ farm }) => {
  const meter = await farm.addDevice({ kind: 'sensor', metrics: ['current'] });
  await addThreshold(farm, meter, { metric: 'current', min: 2 });

  await farm.publishReadings(meter, { current: 0 });

  expect(await listOpenAlerts(farm, 'threshold')).toHaveLength(1);
});

describe('the normal end of a run', () => {
  /** A pump with a critical min of 2 A that has been drawing 3 A for two minutes. */
  async function startWetPump(server, farm, request) {
    const pump = await farm.addDevice({
      simulatorOptions: { readSensors: () => ({ current: 3 }) },
    });
    await addThreshold(farm, pump, { metric: 'current', min: 2 });
    await farm.sendCommand(pump, request);
    await server.advanceClock(120);
    return pump;
  }

  test('raises nothing when 0 A arrives before the ack of a stop', async ({ server, farm }) => {
    const pump = await startWetPump(server, farm, { action: 'on' });
    pump.simulator.setSwitches({ isIgnoringCommands: true });
    await farm.sendCommand(pump, { action: 'off' });

    await farm.publishReadings(pump, { current: 0 });

    expect(await farm.listAlerts()).toEqual([]);
  });

  test('raises nothing when 0 A arrives before the status of an ended timer', async ({
    server,
    farm,
  }) => {
    const pump = await startWetPump(server, farm, { action: 'on_for', durationMin: 3 });
    server.clock.advance(60);

    await farm.publishReadings(pump, { current: 0 });

    expect(await farm.listAlerts()).toEqual([]);
  });

  test('raises nothing when 0 A arrives while the status is being stored', async ({
    server,
    farm,
  }) => {
    const pump = await startWetPump(server, farm, { action: 'on' });

    await runTransaction(server.database, async (transaction) => {
      await lockOutputs(transaction, [pump.id]);
      await pump.simulator.switchLocally('off');
      await pump.simulator.publishTelemetry({ current: 0 });
      // A few round trips, in which an unhindered reading would be stored.
      for (let count = 0; count < 10; count++) await farm.getDevice(pump);
    });
    await server.waitUntilIdle();

    expect(await farm.listAlerts()).toEqual([]);
  });
});
