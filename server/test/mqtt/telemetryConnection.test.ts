import { describe, expect, it } from 'vitest';
import { MAX_PENDING_MESSAGE_COUNT } from '../../src/mqtt/manualAcknowledgement.js';
import { getTexts, startBrokerFixture, waitUntil } from './brokerFixture.js';

async function deliverMessages(texts) {
  const fixture = await startBrokerFixture();
  const session = await fixture.openTelemetry();
  const device = await fixture.connectClient('DEVICE01');
  await Promise.all(texts.map((text) => device.publish('telemetry', text)));
  const expectedCount = Math.min(texts.length, MAX_PENDING_MESSAGE_COUNT);
  await waitUntil(() => session.received.length >= expectedCount);
  return { fixture, device, ...session };
}

/** Reopens the session; a final marker message shows that redelivery is complete. */
async function getRedeliveredTexts({ fixture, device, connection }) {
  await connection.close();
  const { received } = await fixture.openTelemetry();
  await device.publish('telemetry', 'marker');
  await waitUntil(() => getTexts(received).includes('marker'));
  return getTexts(received).slice(0, -1);
}

describe('connectTelemetry', () => {
  it('delivers the payload with the serial of its topic', async () => {
    const { received } = await deliverMessages(['a']);

    expect(received).toMatchObject([
      { serial: 'DEVICE01', channel: 'telemetry', text: 'a', isRetained: false },
    ]);
  });

  it('gets only the unacknowledged messages again in the next connection', async () => {
    const context = await deliverMessages(['a', 'b', 'c']);

    context.received[0].acknowledge();

    expect(await getRedeliveredTexts(context)).toEqual(['b', 'c']);
  });

  it('withholds a PUBACK while an earlier message is unacknowledged', async () => {
    const context = await deliverMessages(['a', 'b', 'c']);

    context.received[1].acknowledge();
    context.received[2].acknowledge();

    expect(await getRedeliveredTexts(context)).toEqual(['a', 'b', 'c']);
  });

  it('sends every PUBACK when messages are acknowledged in reverse order', async () => {
    const context = await deliverMessages(['a', 'b', 'c']);

    for (const message of context.received.toReversed()) message.acknowledge();

    expect(await getRedeliveredTexts(context)).toEqual([]);
  });

  it('discards the acknowledgement of a message from a lost connection', async () => {
    const context = await deliverMessages(['a']);
    context.fixture.dropConnections();
    await waitUntil(() => context.received.length === 2 && context.connection.isConnected());

    context.received[0].acknowledge();

    const device = await context.fixture.connectClient('DEVICE01');
    expect(await getRedeliveredTexts({ ...context, device })).toEqual(['a']);
  });

  it('receives what was published while it was closed', async () => {
    const context = await deliverMessages([]);
    await context.connection.close();

    await context.device.publish('telemetry', 'queued');

    expect(await getRedeliveredTexts(context)).toEqual(['queued']);
  });

  it('pauses at the pending limit and resumes in order after acknowledgement', async () => {
    const texts = Array.from({ length: MAX_PENDING_MESSAGE_COUNT + 200 }, (_, index) => `${index}`);
    const { received } = await deliverMessages(texts);
    expect(received).toHaveLength(MAX_PENDING_MESSAGE_COUNT);

    for (const message of [...received]) message.acknowledge();

    await waitUntil(() => received.length === texts.length);
    expect(getTexts(received)).toEqual(texts);
  });

  it('marks a retained message that is replayed on subscribe', async () => {
    const fixture = await startBrokerFixture();
    const device = await fixture.connectClient('DEVICE01');
    await device.publish('telemetry', 'old', { retain: true });

    const { received } = await fixture.openTelemetry();

    await waitUntil(() => received.length > 0);
    expect(received).toMatchObject([{ text: 'old', isRetained: true }]);
  });

  it('resubscribes after the broker lost its sessions', async () => {
    const { fixture, connection, received } = await deliverMessages([]);

    await fixture.restartWithoutSessions();
    await waitUntil(() => !connection.isConnected());
    await waitUntil(() => connection.isConnected());
    await (await fixture.connectClient('DEVICE01')).publish('telemetry', 'after');

    await waitUntil(() => received.length > 0);
    expect(getTexts(received)).toEqual(['after']);
  });
});
