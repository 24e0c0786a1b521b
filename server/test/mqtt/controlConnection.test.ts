import { describe, expect, it } from 'vitest';
import { getTexts, startBrokerFixture, waitUntil } from './brokerFixture.js';

const SERIAL = 'DEVICE01';
const MARKER = { id: 'marker' };

async function startControl() {
  const fixture = await startBrokerFixture();
  return { fixture, ...(await fixture.openControl()) };
}

async function subscribeDevice(fixture, options = {}) {
  const device = await fixture.connectClient(SERIAL, options);
  await device.client.subscribeAsync(`devices/${SERIAL}/#`, { qos: 1 });
  return device;
}

/** Returns the payloads that reached the device before a final marker command. */
async function getPayloads(connection, device) {
  connection.publishCommand(SERIAL, MARKER);
  await waitUntil(() => getTexts(device.received).includes(JSON.stringify(MARKER)));
  return getTexts(device.received)
    .slice(0, -1)
    .map((text) => JSON.parse(text));
}

/** Resolves once the broker has processed everything that the connection published so far. */
async function waitForBroker(fixture, connection) {
  const witness = await fixture.connectClient('WITNESS1');
  await witness.client.subscribeAsync('devices/WITNESS1/cmd');
  connection.publishCommand('WITNESS1', MARKER);
  await waitUntil(() => witness.received.length > 0);
}

describe('connectControl', () => {
  it('receives status and ack messages, and no telemetry', async () => {
    const { fixture, received } = await startControl();
    const device = await fixture.connectClient(SERIAL);

    for (const channel of ['telemetry', 'ack', 'status']) await device.publish(channel, '{}');

    await waitUntil(() => received.length >= 2);
    expect(received.map((message) => message.channel)).toEqual(['ack', 'status']);
  });

  it('delivers a configuration and commands in publish order', async () => {
    const { fixture, connection } = await startControl();
    const device = await subscribeDevice(fixture);

    connection.publishConfig(SERIAL, { version: 1 });
    connection.publishCommand(SERIAL, { id: 'a' });
    connection.publishCommand(SERIAL, { id: 'b' });

    expect(await getPayloads(connection, device)).toEqual([
      { version: 1 },
      { id: 'a' },
      { id: 'b' },
    ]);
  });

  it.each([true, false])('keeps no command for an offline device (clean: %s)', async (clean) => {
    const { fixture, connection } = await startControl();
    await (await subscribeDevice(fixture, { clean })).client.endAsync();

    connection.publishCommand(SERIAL, { id: 'late' });
    await waitForBroker(fixture, connection);

    expect(await getPayloads(connection, await subscribeDevice(fixture, { clean }))).toEqual([]);
  });

  it('refuses to publish while disconnected and sends nothing after reconnecting', async () => {
    const { fixture, connection } = await startControl();
    fixture.dropConnections();
    await waitUntil(() => !connection.isConnected());

    expect(connection.publishCommand(SERIAL, { id: 'late' })).toBe(false);
    expect(connection.publishConfig(SERIAL, { version: 1 })).toBe(false);

    const device = await subscribeDevice(fixture);
    await waitUntil(() => connection.isConnected());
    expect(await getPayloads(connection, device)).toEqual([]);
  });

  it('does not resend a command that was written to a failing connection', async () => {
    const { fixture, connection, onConnect } = await startControl();
    fixture.dropConnections();

    connection.publishCommand(SERIAL, { id: 'lost' });

    const device = await subscribeDevice(fixture);
    await waitUntil(() => onConnect.mock.calls.length === 2);
    expect(await getPayloads(connection, device)).toEqual([]);
  });

  it('retains the configuration for a device that connects later', async () => {
    const { fixture, connection } = await startControl();

    connection.publishConfig(SERIAL, { version: 3 });
    await waitForBroker(fixture, connection);

    const device = await subscribeDevice(fixture);
    await waitUntil(() => device.received.length > 0);
    expect(device.received).toEqual([{ topic: `devices/${SERIAL}/config`, text: '{"version":3}' }]);
  });

  it('deletes the retained configuration for a payload of null', async () => {
    const { fixture, connection } = await startControl();
    connection.publishConfig(SERIAL, { version: 3 });

    connection.publishConfig(SERIAL, null);
    await waitForBroker(fixture, connection);

    expect(await getPayloads(connection, await subscribeDevice(fixture))).toEqual([]);
  });

  it('resubscribes and calls onConnect after the broker lost its sessions', async () => {
    const { fixture, received, onConnect } = await startControl();

    await fixture.restartWithoutSessions();
    await waitUntil(() => onConnect.mock.calls.length === 2);
    await (await fixture.connectClient(SERIAL)).publish('ack', 'after');

    await waitUntil(() => received.length > 0);
    expect(getTexts(received)).toEqual(['after']);
  });
});
