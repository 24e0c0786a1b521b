import { once } from 'node:events';
import { describe, expect, it, vi } from 'vitest';
import { createAuthority } from '../../src/certificates/authority.js';
import { issueClientCertificate } from '../../src/certificates/issuance.js';
import { getTexts, startBrokerFixture, waitUntil } from '../mqtt/brokerFixture.js';

describe('startBroker', () => {
  it("drops what a device publishes on another device's topic", async () => {
    const fixture = await startBrokerFixture();
    const { received } = await fixture.openTelemetry();
    const { client } = await fixture.connectClient('DEVICE02');

    client.publish('devices/DEVICE01/telemetry', 'foreign');
    await once(client, 'close');
    await (await fixture.connectClient('DEVICE01')).publish('telemetry', 'own');

    await waitUntil(() => received.length > 0);
    expect(getTexts(received)).toEqual(['own']);
  });

  it('drops a command that a device publishes to itself', async () => {
    const fixture = await startBrokerFixture();
    const { client, received } = await fixture.connectClient('DEVICE01');
    await client.subscribeAsync('devices/DEVICE01/cmd');

    client.publish('devices/DEVICE01/cmd', '{}');

    await once(client, 'close');
    expect(received).toEqual([]);
  });

  it("delivers none of another device's messages, retained ones included", async () => {
    const fixture = await startBrokerFixture();
    const { connection } = await fixture.openControl();
    const owner = await fixture.connectClient('DEVICE01');
    await owner.publish('status', 'retained', { retain: true });
    const other = await fixture.connectClient('DEVICE02');
    await other.client.subscribeAsync('#');

    await owner.publish('telemetry', 'live');
    connection.publishCommand('DEVICE01', { id: 'foreign' });
    connection.publishCommand('DEVICE02', { id: 'own' });

    await waitUntil(() => other.received.length > 0);
    expect(getTexts(other.received)).toEqual(['{"id":"own"}']);
  });

  it("keeps a session when another client connects with that session's client id", async () => {
    const fixture = await startBrokerFixture();
    const { received, onConnect } = await fixture.openControl();

    const device = await fixture.connectClient('DEVICE01', { clientId: 'steading-control' });
    await device.publish('status', '{}');

    await waitUntil(() => received.length > 0);
    expect(onConnect).toHaveBeenCalledTimes(1);
  });

  it('waits until the server has acknowledged an accepted message', async () => {
    const fixture = await startBrokerFixture();
    const { received } = await fixture.openTelemetry();
    const device = await fixture.connectClient('DEVICE01');
    await device.publish('telemetry', 'first');
    const onResolved = vi.fn();

    void fixture.waitUntilAcknowledged().then(onResolved);
    await device.publish('telemetry', 'second');
    await waitUntil(() => received.length === 2);
    expect(onResolved).not.toHaveBeenCalled();

    for (const message of received) message.acknowledge();
    await waitUntil(() => onResolved.mock.calls.length === 1);
  });

  it('refuses a client without a certificate', async () => {
    const fixture = await startBrokerFixture();

    const connecting = fixture.connectClient('DEVICE01', { cert: undefined, key: undefined });

    await expect(connecting).rejects.toThrow();
  });

  it('refuses a certificate from another authority', async () => {
    const fixture = await startBrokerFixture();
    const foreign = await issueClientCertificate(await createAuthority(), 'DEVICE01');

    const connecting = fixture.connectClient('DEVICE01', {
      cert: foreign.certificatePem,
      key: foreign.privateKeyPem,
    });

    await expect(connecting).rejects.toThrow();
  });
});
