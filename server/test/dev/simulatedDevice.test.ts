import { describe, expect, it, onTestFinished } from 'vitest';
import { startSimulatedDevice } from '../../dev/simulatedDevice.js';
import { startBrokerFixture, waitUntil } from '../mqtt/brokerFixture.js';

const SERIAL = 'DEVICE01';

async function startDevice(options = {}) {
  const fixture = await startBrokerFixture();
  const control = await fixture.openControl();
  const telemetry = await fixture.openTelemetry();
  const clock = { nowMs: 1_767_000_000_000, now: () => new Date(clock.nowMs) };
  const identity = await fixture.createIdentity(SERIAL);
  const device = await startSimulatedDevice({ ...identity, clock, ...options });
  onTestFinished(() => device.close());
  await waitUntil(() => control.received.length === 1);
  control.received.length = 0;
  return { device, clock, control, telemetry };
}

async function getPayloads({ received }, expectedCount) {
  await waitUntil(() => received.length >= expectedCount);
  return received.map((message) => JSON.parse(message.text));
}

describe('startSimulatedDevice', () => {
  it('acks a command and then reports its status', async () => {
    const { control } = await startDevice();

    control.connection.publishCommand(SERIAL, { id: 'a', action: 'on' });

    expect(await getPayloads(control, 2)).toEqual([
      { id: 'a', ok: true },
      { state: 'on', fault: null },
    ]);
  });

  it('echoes the configuration version', async () => {
    const { control } = await startDevice();
    const config = { version: 4, failSafe: 'hold', heartbeatSec: 30, maxRunDurationMin: null };

    control.connection.publishConfig(SERIAL, config);

    expect(await getPayloads(control, 1)).toEqual([
      { state: 'off', fault: null, configVersion: 4 },
    ]);
  });

  it('reports once per heartbeat, with forced readings in place of measured ones', async () => {
    const { device, clock, telemetry } = await startDevice({
      readSensors: () => ({ current: 1, voltage: 230 }),
    });
    device.forceReading('current', 9);

    for (let tickCount = 0; tickCount < 3; tickCount += 1) {
      await device.tick();
      clock.nowMs += 30_000;
    }

    expect(await getPayloads(telemetry, 2)).toEqual([
      { serial: SERIAL, ts: 1_767_000_000, readings: { current: 9, voltage: 230 } },
      { serial: SERIAL, ts: 1_767_000_060, readings: { current: 9, voltage: 230 } },
    ]);
  });

  it('reports off after reconnecting from a connection loss', async () => {
    const { device, control } = await startDevice();
    await device.switchLocally('on');

    await device.close();
    await device.reconnect();

    expect(await getPayloads(control, 2)).toMatchObject([{ state: 'on' }, { state: 'off' }]);
  });

  it('executes a command without an ack while dropping acks', async () => {
    const { control } = await startDevice({ switches: { isDroppingAcks: true } });

    control.connection.publishCommand(SERIAL, { id: 'a', action: 'on' });

    expect(await getPayloads(control, 1)).toEqual([{ state: 'on', fault: null }]);
  });

  it('records a command without executing it while ignoring commands', async () => {
    const { device, control } = await startDevice({ switches: { isIgnoringCommands: true } });

    control.connection.publishCommand(SERIAL, { id: 'a', action: 'on' });

    await waitUntil(() => device.getReceivedCommands().length === 1);
    expect(device.getOutputState()).toBe('off');
  });
});
