import { describe, expect, it, onTestFinished } from 'vitest';
import {
  MAX_PENDING_MESSAGE_COUNT,
  enableManualAcknowledgement,
} from '../../src/mqtt/manualAcknowledgement.js';
import { startBrokerFixture, waitUntil } from './brokerFixture.js';

const KEEP_ALIVE_SEC = 3;
/** At three pings per keep-alive interval, this outlasts the timeout of 1.5 intervals. */
const EXPECTED_PING_COUNT = 6;

describe('enableManualAcknowledgement', () => {
  it('keeps the connection alive while back-pressure pauses the parser', async () => {
    const fixture = await startBrokerFixture();
    const { client } = await fixture.connectClient('steading-telemetry', {
      keepalive: KEEP_ALIVE_SEC,
    });
    let receivedCount = 0;
    const acknowledgement = enableManualAcknowledgement(client, () => (receivedCount += 1));
    onTestFinished(() => acknowledgement.stop());
    await client.subscribeAsync('devices/+/telemetry', { qos: 1 });
    const device = await fixture.connectClient('DEVICE01');

    for (let index = 0; index < MAX_PENDING_MESSAGE_COUNT; index += 1) {
      device.client.publish('devices/DEVICE01/telemetry', '{}', { qos: 1 });
    }
    await waitUntil(() => receivedCount === MAX_PENDING_MESSAGE_COUNT);
    let pingCount = 0;
    client.on('packetsend', ({ cmd }) => (pingCount += cmd === 'pingreq' ? 1 : 0));
    await waitUntil(() => pingCount >= EXPECTED_PING_COUNT || !client.connected);

    expect(client.connected).toBe(true);
  });
});
