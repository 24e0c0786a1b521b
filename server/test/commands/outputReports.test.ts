import { expect } from 'vitest';
import { test } from '../support/fixtures.js';

async function addRawDevice(server, farm) {
  const device = await farm.claimDevice();
  await server.publishAsDevice(device.serial, 'status', { state: 'off', fault: null });
  return device;
}

test('a device that speaks only ack and status can be switched', async ({ server, farm }) => {
  const pump = await addRawDevice(server, farm);
  const { body: command } = await farm.sendCommand(pump, { action: 'on' });

  await server.publishAsDevice(pump.serial, 'ack', { id: command.id, ok: true });

  expect((await farm.getDevice(pump)).outputState).toBe('on');
});

test('a negative ack fails the command and leaves the output off', async ({ server, farm }) => {
  const pump = await addRawDevice(server, farm);
  const { body: command } = await farm.sendCommand(pump, { action: 'on' });

  await server.publishAsDevice(pump.serial, 'ack', { id: command.id, ok: false });

  expect(await farm.getDevice(pump)).toMatchObject({
    outputState: 'off',
    unconfirmedCommand: { status: 'failed', failure: 'rejected_by_device' },
  });
});

test('a late ack switches the output but leaves the command as timeout', async ({
  server,
  farm,
}) => {
  const pump = await addRawDevice(server, farm);
  const { body: command } = await farm.sendCommand(pump, { action: 'on' });
  await server.advanceClock(20);

  await server.publishAsDevice(pump.serial, 'ack', { id: command.id, ok: true });

  expect(await farm.listCommands(pump)).toMatchObject([{ status: 'timeout' }]);
  expect((await farm.getDevice(pump)).outputState).toBe('on');
});

test('a repeated ack does not undo a later status', async ({ server, farm }) => {
  const pump = await addRawDevice(server, farm);
  const { body: command } = await farm.sendCommand(pump, { action: 'on' });
  await server.publishAsDevice(pump.serial, 'ack', { id: command.id, ok: true });
  await server.publishAsDevice(pump.serial, 'status', { state: 'off' });

  await server.publishAsDevice(pump.serial, 'ack', { id: command.id, ok: true });

  expect((await farm.getDevice(pump)).outputState).toBe('off');
});

test('the ack of an older command does not switch the output', async ({ server, farm }) => {
  const pump = await addRawDevice(server, farm);
  const { body: start } = await farm.sendCommand(pump, { action: 'on' });
  await farm.sendCommand(pump, { action: 'off' });

  await server.publishAsDevice(pump.serial, 'ack', { id: start.id, ok: true });

  expect((await farm.getDevice(pump)).outputState).toBe('off');
});

test('an ack from another device is ignored', async ({ server, farm }) => {
  const pump = await addRawDevice(server, farm);
  const otherPump = await addRawDevice(server, farm);
  const { body: command } = await farm.sendCommand(pump, { action: 'on' });

  await server.publishAsDevice(otherPump.serial, 'ack', { id: command.id, ok: true });

  expect(await farm.listCommands(pump)).toMatchObject([{ status: 'sent' }]);
});

test('an invalid status message does not block the next one', async ({ server, farm }) => {
  const pump = await addRawDevice(server, farm);

  await server.publishAsDevice(pump.serial, 'status', '{"state":');
  await server.publishAsDevice(pump.serial, 'status', { state: ' ON ' });

  expect((await farm.getDevice(pump)).outputState).toBe('on');
});

test('a retained status replayed on subscribe is not a heartbeat', async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  await server.publishAsDevice(pump.serial, 'status', { state: 'off' }, { retain: true });
  const { lastSeenAt } = await farm.getDevice(pump);

  await server.stop();
  server.clock.advance(60);
  await server.start();

  expect((await farm.getDevice(pump)).lastSeenAt).toBe(lastSeenAt);
});

test('each run is recorded as one output period', async ({ server, farm }) => {
  const pump = await farm.addDevice();
  await farm.sendCommand(pump, { action: 'on_for', durationMin: 2 });

  await server.advanceClock(180);

  expect(await server.database.selectFrom('outputPeriods').selectAll().execute()).toMatchObject([
    { startedAt: new Date('2026-06-01T04:00:00Z'), endedAt: new Date('2026-06-01T04:02:00Z') },
  ]);
});

test('an unanswered stop is not shown on a run that began later', async ({ server, farm }) => {
  const pump = await addRawDevice(server, farm);
  await farm.sendCommand(pump, { action: 'off' });
  await server.advanceClock(60);

  await server.publishAsDevice(pump.serial, 'status', { state: 'on' });

  expect((await farm.getDevice(pump)).unconfirmedCommand).toBeNull();
});
