import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { IGNORING_COMMANDS } from '../support/testFarm.js';

test('a command is answered as sent, then acked, and the output shows on', async ({ farm }) => {
  const pump = await farm.addDevice();

  const response = await farm.sendCommand(pump, { action: 'on' });

  expect(response).toMatchObject({ status: 202, body: { status: 'sent', source: 'manual' } });
  expect((await farm.viewer.api.get(`/commands/${response.body.id}`)).body.status).toBe('acked');
  expect(await farm.getDevice(pump)).toMatchObject({ outputState: 'on', unconfirmedCommand: null });
});

test('the output stays off while the command has no ack', async ({ farm }) => {
  const pump = await farm.addDevice(IGNORING_COMMANDS);

  await farm.sendCommand(pump, { action: 'on' });

  expect(await farm.getDevice(pump)).toMatchObject({
    outputState: 'off',
    unconfirmedCommand: { status: 'sent' },
  });
});

test('a command without an ack times out after 15 s', async ({ server, farm }) => {
  const pump = await farm.addDevice(IGNORING_COMMANDS);
  await farm.sendCommand(pump, { action: 'on' });

  await server.advanceClock(14);
  expect(await farm.listCommands(pump)).toMatchObject([{ status: 'sent' }]);
  await server.advanceClock(1);
  expect(await farm.listCommands(pump)).toMatchObject([{ status: 'timeout' }]);
});

test('a command that timed out is not retried', async ({ server, farm }) => {
  const pump = await farm.addDevice(IGNORING_COMMANDS);
  await farm.sendCommand(pump, { action: 'on' });

  await server.advanceClock(120);

  expect(pump.simulator.getReceivedCommands()).toHaveLength(1);
});

test('an acked start is not sent again when the device reconnects', async ({ server, farm }) => {
  const pump = await farm.addDevice();
  await farm.sendCommand(pump, { action: 'on' });
  await pump.simulator.switchLocally('off');

  await pump.simulator.close();
  await pump.simulator.reconnect();
  await server.advanceClock(60);

  expect(pump.simulator.getReceivedCommands()).toHaveLength(1);
  expect((await farm.getDevice(pump)).outputState).toBe('off');
});

test('a timed run shows its end and who started it', async ({ farm }) => {
  const pump = await farm.addDevice();

  await farm.sendCommand(pump, { action: 'on_for', durationMin: 20 });

  expect((await farm.getDevice(pump)).run).toEqual({
    startedAt: '2026-06-01T04:00:00.000Z',
    endsAt: '2026-06-01T04:20:00.000Z',
    source: 'manual',
    startedByName: 'operator',
  });
});

test('starts carry an expiry and stops do not', async ({ server, farm }) => {
  const pump = await farm.addDevice();

  await farm.sendCommand(pump, { action: 'on' });
  await farm.sendCommand(pump, { action: 'off' });

  const expiries = pump.simulator.getReceivedCommands().map((command) => command.expiresAt);
  expect(expiries).toEqual([server.clock.now().getTime() / 1000 + 15, undefined]);
});

test('concurrent requests with one Idempotency-Key store one command', async ({ farm }) => {
  const pump = await farm.addDevice();
  const sendRequest = () =>
    farm.operator.api
      .post(`/devices/${pump.id}/commands`)
      .set('Idempotency-Key', 'tap-1')
      .send({ action: 'on' });

  const responses = await Promise.all([sendRequest(), sendRequest(), sendRequest()]);

  const [command, ...otherCommands] = await farm.listCommands(pump);
  expect(otherCommands).toEqual([]);
  expect(responses.map(({ body }) => body.id)).toEqual([command.id, command.id, command.id]);
});

test('an Idempotency-Key cannot be reused for another action', async ({ farm }) => {
  const pump = await farm.addDevice();
  const sendRequest = (action) =>
    farm.operator.api
      .post(`/devices/${pump.id}/commands`)
      .set('Idempotency-Key', 'tap-1')
      .send({ action });
  await sendRequest('on');

  expect((await sendRequest('off')).body.code).toBe('idempotency_key_reused');
});

test('a device that is not online cannot be started', async ({ farm }) => {
  const response = await farm.sendCommand(await farm.claimDevice(), { action: 'on' });

  expect(response).toMatchObject({ status: 409, body: { code: 'device_offline' } });
});

test('a device that is not online is still sent a stop', async ({ farm }) => {
  const response = await farm.sendCommand(await farm.claimDevice(), { action: 'off' });

  expect(response.status).toBe(202);
});

test('a sensor cannot be commanded', async ({ farm }) => {
  const response = await farm.sendCommand(await farm.addDevice({ kind: 'sensor' }), {
    action: 'on',
  });

  expect(response.body.code).toBe('device_has_no_output');
});

test.for([undefined, 0, 721, 1.5, '20'])(
  'on_for refuses durationMin %s at the field',
  async (durationMin, { farm }) => {
    const response = await farm.sendCommand(await farm.claimDevice(), {
      action: 'on_for',
      durationMin,
    });

    expect(response).toMatchObject({ status: 400, body: { errors: [{ path: 'durationMin' }] } });
  },
);
