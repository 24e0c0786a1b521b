import mqtt from 'mqtt';
import { pino } from 'pino';
import { onTestFinished, vi } from 'vitest';
import { startBroker } from '../../dev/broker.js';
import { createDevCertificates } from '../../dev/certificates.js';
import { issueClientCertificate } from '../../src/certificates/issuance.js';
import { connectControl } from '../../src/mqtt/controlConnection.js';
import { connectTelemetry } from '../../src/mqtt/telemetryConnection.js';

export const waitUntil = (predicate) => vi.waitUntil(predicate, { timeout: 15_000, interval: 10 });

/** Starts a broker for one test. Everything opened through the fixture closes with the test. */
export async function startBrokerFixture() {
  const certificates = await createDevCertificates();
  let broker = await startBroker({ port: 0, certificates });
  onTestFinished(() => broker.close());
  const settings = { url: broker.url, ...certificates.mqttCredentials };

  async function openServerSession(connect) {
    const received = [];
    const onConnect = vi.fn();
    const connection = connect({
      settings,
      logger: pino({ level: 'silent' }),
      onMessage: (message, acknowledge) =>
        received.push({ ...message, text: message.payload.toString(), acknowledge }),
      onConnect,
    });
    onTestFinished(() => connection.close());
    await waitUntil(() => connection.isConnected());
    return { connection, received, onConnect };
  }

  async function createIdentity(serial) {
    const credentials = await issueClientCertificate(certificates.authority, serial);
    return { brokerUrl: settings.url, caPem: settings.caPem, serial, ...credentials };
  }

  /** Connects a plain MQTT client that holds the certificate of `serial`. */
  async function connectClient(serial, options = {}) {
    const { caPem: ca, certificatePem: cert, privateKeyPem: key } = await createIdentity(serial);
    const clientOptions = { ca, cert, key, clientId: serial, reconnectPeriod: 0, ...options };
    const client = await mqtt.connectAsync(settings.url, clientOptions, false);
    onTestFinished(() => client.endAsync(true));
    const received = [];
    client.on('message', (topic, payload) => received.push({ topic, text: payload.toString() }));
    const publish = (channel, text, publishOptions = {}) =>
      client.publishAsync(`devices/${serial}/${channel}`, text, { qos: 1, ...publishOptions });
    return { client, received, publish };
  }

  return {
    createIdentity,
    connectClient,
    openTelemetry: () => openServerSession(connectTelemetry),
    openControl: () => openServerSession(connectControl),
    dropConnections: () => broker.dropConnections(),
    waitUntilAcknowledged: () => broker.waitUntilAcknowledged(),
    async restartWithoutSessions() {
      await broker.close();
      broker = await startBroker({ port: broker.port, certificates });
    },
  };
}

export const getTexts = (received) => received.map((message) => message.text);
