import { expect } from 'vitest';
import { startHealthyServer, test } from './fixtures.js';
import { countReadings, createValues, publishValues } from './telemetryLoad.js';

async function stopBroker(stack, farm) {
  await stack.broker.stop();
  await expect.poll(async () => (await farm.owner.api.get('/health')).status).toBe(503);
}

async function startBroker(stack, server, device) {
  await device.simulator.close();
  await stack.broker.start();
  await server.waitUntilHealthy();
  await device.simulator.reconnect();
}

test.for([
  ['with', false],
  ['without', true],
])(
  'after a broker restart %s its sessions, telemetry is stored and a command is acked',
  async ([, isStateLost], { stack, server, farm }) => {
    const pump = await farm.addDevice();
    await stopBroker(stack, farm);
    if (isStateLost) await stack.broker.deleteStoredSessions();
    await startBroker(stack, server, pump);

    await pump.simulator.publishTelemetry({ current: 3.2 });
    await farm.sendCommand(pump, { action: 'on' });

    await expect
      .poll(() => farm.getDevice(pump))
      .toMatchObject({ outputState: 'on', latestReadings: [{ value: 3.2 }] });
  },
);

test('telemetry queued for a stopped server survives a broker restart', async ({
  stack,
  server,
  farm,
  connectAs,
}) => {
  const { serial } = await farm.claimDevice();
  await server.stop();
  await publishValues(await connectAs(serial), serial, createValues(5000));

  await stack.broker.stop();
  await stack.broker.start();
  await startHealthyServer(stack);

  await expect.poll(() => countReadings(stack.database)).toBe(5000);
});

test('commands issued while the broker is down are never delivered later', async ({
  stack,
  server,
  farm,
}) => {
  const pump = await farm.addDevice();
  await stopBroker(stack, farm);
  await farm.sendCommand(pump, { action: 'off' });
  await farm.sendCommand(pump, { action: 'on' });
  await expect
    .poll(() => farm.listCommands(pump))
    .toMatchObject([{ status: 'timeout' }, { status: 'failed' }]);

  await startBroker(stack, server, pump);
  const { body: laterCommand } = await farm.sendCommand(pump, { action: 'off' });

  await expect
    .poll(() => pump.simulator.getReceivedCommands())
    .toMatchObject([{ id: laterCommand.id }]);
});
