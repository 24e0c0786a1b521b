import { expect } from 'vitest';
import { test } from '../support/fixtures.js';

/** A running pump without a simulator, whose emergency stop is not answered yet. */
async function stopRunningPump(server, farm) {
  const pump = await farm.claimDevice();
  await server.publishAsDevice(pump.serial, 'status', { state: 'on' });
  const { body: stop } = await farm.viewer.api.post(`/devices/${pump.id}/estop`).expect(202);
  return { pump, stop };
}

test('a latched device that briefly reported on is stopped again', async ({ server, farm }) => {
  const { pump, stop } = await stopRunningPump(server, farm);
  await server.publishAsDevice(pump.serial, 'ack', { id: stop.id, ok: true });
  await server.publishAsDevice(pump.serial, 'status', { state: 'on' });
  await server.publishAsDevice(pump.serial, 'status', { state: 'off' });

  await server.advanceClock(15);

  expect(await farm.listCommands(pump)).toMatchObject([
    { action: 'estop', source: 'manual' },
    { action: 'estop', source: 'failsafe' },
  ]);
});

test('clearing a stop that a running device never confirmed switches it off', async ({
  server,
  farm,
}) => {
  const { pump } = await stopRunningPump(server, farm);
  const { body: clear } = await farm.sendCommand(pump, { action: 'clear_estop' });

  await server.publishAsDevice(pump.serial, 'ack', { id: clear.id, ok: true });

  expect((await farm.listCommands(pump)).at(-1)).toMatchObject({
    action: 'off',
    source: 'failsafe',
  });
});
