import { expect } from 'vitest';
import { issueCommand } from '../../src/commands/issueCommands.js';
import { runTransaction } from '../../src/database/database.js';
import { test } from '../support/fixtures.js';

/** Commits a command without the API, as a server does just before it crashes. */
function commitCommand(server, device, action) {
  const request = { deviceId: device.id, action, source: 'manual' };
  return runTransaction(server.database, (transaction) =>
    issueCommand(transaction, request, server.clock.now()),
  );
}

const getReceivedActions = ({ simulator }) =>
  simulator.getReceivedCommands().map(({ action }) => action);
const getHealthStatus = async (server) => (await server.createClient().get('/health')).status;

test('commands committed before a crash are published in commit order', async ({
  server,
  farm,
}) => {
  const pump = await farm.addDevice();
  await server.stop();
  await commitCommand(server, pump, 'off');
  await commitCommand(server, pump, 'on');

  await server.start();

  expect(getReceivedActions(pump)).toEqual(['off', 'on']);
});

test('a stop cancels an unpublished start', async ({ server, farm }) => {
  const pump = await farm.addDevice();
  await server.stop();
  await commitCommand(server, pump, 'on');
  await commitCommand(server, pump, 'off');

  await server.start();

  expect(getReceivedActions(pump)).toEqual(['off']);
  expect((await farm.listCommands(pump))[0].failure).toBe('cancelled_by_stop');
});

test('a command that missed its deadline is never published', async ({ server, farm }) => {
  const pump = await farm.addDevice();
  await server.stop();
  await commitCommand(server, pump, 'on');
  server.clock.advance(15);

  await server.start();

  expect(getReceivedActions(pump)).toEqual([]);
});

test('a start fails at once while the broker is down', async ({ server, farm }) => {
  const pump = await farm.addDevice();
  await server.stopBroker();
  await expect.poll(() => getHealthStatus(server)).toBe(503);

  await farm.sendCommand(pump, { action: 'on' });

  expect(await farm.listCommands(pump)).toMatchObject([
    { status: 'failed', failure: 'broker_unavailable' },
  ]);
  await server.startBroker();
});

test('after a broker restart without sessions, telemetry is stored and a command is acked', async ({
  server,
  farm,
}) => {
  const pump = await farm.addDevice();
  await pump.simulator.close();
  await server.stopBroker();
  await expect.poll(() => getHealthStatus(server)).toBe(503);
  await server.startBroker();
  await expect.poll(() => getHealthStatus(server)).toBe(200);
  await pump.simulator.reconnect();

  await farm.publishReadings(pump, { current: 3.2 });
  await farm.sendCommand(pump, { action: 'on' });

  expect(await farm.getDevice(pump)).toMatchObject({
    outputState: 'on',
    latestReadings: [{ value: 3.2 }],
  });
});

test('a status that the broker dropped during an outage is requested again', async ({
  server,
  farm,
}) => {
  const pump = await farm.addDevice();
  await farm.sendCommand(pump, { action: 'on' });
  await server.stop();
  await pump.simulator.close();
  await server.stopBroker();
  await server.startBroker();
  await pump.simulator.reconnect();

  await server.start();

  await expect.poll(async () => (await farm.getDevice(pump)).outputState).toBe('off');
});
