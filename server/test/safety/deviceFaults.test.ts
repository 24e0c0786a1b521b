import { expect } from 'vitest';
import { processControlBatch } from '../../src/ingest/controlBatch.js';
import { test } from '../support/fixtures.js';
import { createMessage } from '../support/telemetry.js';

async function reportFault(server, device, fault) {
  await device.simulator.setFault(fault);
  await server.waitUntilIdle();
}

test('a fault sets the status and raises a critical alert', async ({ server, farm }) => {
  const pump = await farm.addDevice();

  await reportFault(server, pump, 'overload');

  expect(await farm.getDevice(pump)).toMatchObject({ status: 'fault', fault: 'overload' });
  expect(await farm.listAlerts()).toMatchObject([{ kind: 'fault', severity: 'critical' }]);
});

test('a faulty device gets one failsafe off', async ({ server, farm }) => {
  const pump = await farm.addDevice();
  await farm.sendCommand(pump, { action: 'on' });

  await reportFault(server, pump, 'overload');

  expect(await farm.listCommands(pump)).toMatchObject([
    { action: 'on' },
    { action: 'off', source: 'failsafe' },
  ]);
});

test('faulty life support is not switched off', async ({ server, farm }) => {
  const fan = await farm.addDevice({ kind: 'fan' });

  await reportFault(server, fan, 'bearing');

  expect(await farm.listCommands(fan)).toEqual([]);
});

test('the alert resolves when the fault clears', async ({ server, farm }) => {
  const pump = await farm.addDevice();
  await reportFault(server, pump, 'overload');

  await reportFault(server, pump, null);

  expect((await farm.getDevice(pump)).status).toBe('online');
  expect(await farm.listAlerts()).toMatchObject([{ resolvedAt: expect.any(String) }]);
});

test('a fault that comes with an unknown state still raises its alert', async ({
  server,
  farm,
}) => {
  const pump = await farm.claimDevice();

  await server.publishAsDevice(pump.serial, 'status', { state: 'tripped', fault: 'overload' });

  expect(await farm.listAlerts()).toMatchObject([{ kind: 'fault', severity: 'critical' }]);
});

test('a fault that flaps within one batch raises one alert', async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  const messages = Array.from({ length: 40 }, (_, index) =>
    createMessage(server, pump, { fault: index % 2 ? null : 'overload' }, { channel: 'status' }),
  );

  await processControlBatch(server.getDependencies(), messages);

  expect(await farm.listAlerts()).toMatchObject([{ resolvedAt: expect.any(String) }]);
});

test('an unanswered failsafe off is sent again while the faulty device runs', async ({
  server,
  farm,
}) => {
  const pump = await farm.claimDevice();
  await server.publishAsDevice(pump.serial, 'status', { state: 'on', fault: 'overload' });
  await server.advanceClock(60);

  await server.publishAsDevice(pump.serial, 'telemetry', { readings: { current: 30 } });

  expect(await farm.listCommands(pump)).toMatchObject([
    { action: 'off', status: 'timeout' },
    { action: 'off', status: 'sent', source: 'failsafe' },
  ]);
});
