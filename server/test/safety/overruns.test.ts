import { expect } from 'vitest';
import { test } from '../support/fixtures.js';

/** A device that acks its start, and then never switches itself off. */
async function startStuckPump(server, farm, request) {
  const pump = await farm.claimDevice();
  await farm.owner.api.patch(`/devices/${pump.id}`).send({ heartbeatSec: 3600 }).expect(200);
  await server.publishAsDevice(pump.serial, 'status', { state: 'off' });
  const { body: command } = await farm.sendCommand(pump, request);
  await server.publishAsDevice(pump.serial, 'ack', { id: command.id, ok: true });
  return pump;
}

const jumpMinutes = (server, minutes) => server.advanceClock(minutes * 60, minutes * 60);
const FAILSAFE_OFF = { action: 'off', source: 'failsafe' };

test('a timed run that outlasts a restart and its end by 2 min gets a failsafe off and an alert', async ({
  server,
  farm,
}) => {
  const pump = await startStuckPump(server, farm, { action: 'on_for', durationMin: 20 });
  await jumpMinutes(server, 5);
  await server.stop();
  await server.start();

  await jumpMinutes(server, 16);
  expect(await farm.listCommands(pump)).toHaveLength(1);

  await jumpMinutes(server, 1);
  expect(await farm.listCommands(pump)).toMatchObject([{ action: 'on_for' }, FAILSAFE_OFF]);
  expect(await farm.listAlerts()).toMatchObject([
    { kind: 'fault', title: 'North Pump ran too long' },
  ]);
});

test('a run that ended while the server was down raises nothing', async ({ server, farm }) => {
  const pump = await farm.addDevice();
  await farm.sendCommand(pump, { action: 'on_for', durationMin: 20 });
  await server.stop();
  await jumpMinutes(server, 30);

  await server.start();

  expect(await farm.listAlerts()).toEqual([]);
});

test('a run past maxRunDurationMin gets a failsafe off', async ({ server, farm }) => {
  const pump = await startStuckPump(server, farm, { action: 'on' });
  await farm.owner.api.patch(`/devices/${pump.id}`).send({ maxRunDurationMin: 30 }).expect(200);

  await jumpMinutes(server, 31);

  expect(await farm.listCommands(pump)).toMatchObject([{ action: 'on' }, FAILSAFE_OFF]);
});

test('the alert resolves when the output reports off', async ({ server, farm }) => {
  const pump = await startStuckPump(server, farm, { action: 'on_for', durationMin: 1 });
  await jumpMinutes(server, 3);

  await server.publishAsDevice(pump.serial, 'status', { state: 'off' });

  expect(await farm.listAlerts()).toMatchObject([{ resolvedAt: expect.any(String) }]);
});

test('a timed run whose ack was lost is still supervised', async ({ farm }) => {
  const pump = await farm.addDevice({ simulatorOptions: { switches: { isDroppingAcks: true } } });

  await farm.sendCommand(pump, { action: 'on_for', durationMin: 20 });

  expect((await farm.getDevice(pump)).run.endsAt).toBe('2026-06-01T04:20:00.000Z');
});
