import { createServer } from 'node:http';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import mqtt from 'mqtt';
import supertest from 'supertest';
import { startBroker } from '../../dev/broker.js';
import { createDevCertificates } from '../../dev/certificates.js';
import { listenOnLoopback } from '../../dev/listen.js';
import { startMailServer } from '../../dev/mailServer.js';
import { createManualClock } from '../../dev/manualClock.js';
import { startSimulatedDevice } from '../../dev/simulatedDevice.js';
import { issueClientCertificate } from '../../src/certificates/issuance.js';
import { createDatabase, createPool } from '../../src/database/database.js';
import { createLogger } from '../../src/logger.js';
import { createMailer } from '../../src/mail/mailer.js';
import { startServer } from '../../src/server.js';
import { createTestDatabase } from './testDatabase.js';

const MAX_ROUND_COUNT = 20;
const ROUND_TRIP_TURNS = 50;

/**
 * The production server on its own database, with a TLS broker, an SMTP server and a manual clock.
 * `serviceOverrides` replaces any of the server's services, such as `pushSender`.
 */
export async function startTestServer({ startTime, serviceOverrides }) {
  const testDatabase = await createTestDatabase();
  const certificates = await createDevCertificates();
  const mailServer = await startMailServer();
  const clock = createManualClock(new Date(startTime));
  const logger = createLogger(process.env.LOG_LEVEL ?? 'error');
  const database = createDatabase(createPool(testDatabase.url, 3, createLogger('silent')));
  const pushMessages = [];
  const simulatedDevices = [];
  const services = {
    clock,
    logger,
    mailer: createMailer({ smtpUrl: mailServer.url, fromAddress: 'steading@example.com' }),
    pushSender: {
      async sendPush(message) {
        pushMessages.push(message);
        return 'delivered';
      },
    },
    weatherProvider: null,
    ...serviceOverrides,
  };
  let broker = await startBroker({ port: 0, certificates });
  let server = null;
  const httpServer = createServer((request, response) => server.application(request, response));
  const url = `http://127.0.0.1:${await listenOnLoopback(httpServer, 0)}`;

  async function start() {
    server = startServer(services, {
      databaseUrl: testDatabase.url,
      mqtt: { url: broker.url, ...certificates.mqttCredentials },
      trustedProxies: [],
    });
    await server.waitUntilActive();
    await waitUntilIdle();
  }

  async function stop() {
    await server?.stop();
    server = null;
  }

  const getCommandStatuses = () =>
    database.selectFrom('commands').select('status').orderBy('sequenceNumber').execute();

  /** Alternates ingestion and scheduler passes until a round changes no command. */
  async function waitUntilIdle() {
    for (let round = 0; server && round < MAX_ROUND_COUNT; round++) {
      const statusesBefore = await getCommandStatuses();
      await waitForMessages();
      await server.runSchedulerPass();
      await waitForMessages();
      if (isDeepStrictEqual(statusesBefore, await getCommandStatuses())) return;
    }
  }

  async function waitForMessages() {
    // Server, broker and devices share this event loop: each hop of a message takes a few turns.
    for (let turn = 0; turn < ROUND_TRIP_TURNS; turn++) await yieldToEventLoop();
    if (server.dependencies.isBrokerConnected()) await broker.waitUntilAcknowledged();
  }

  await start();
  return {
    url,
    clock,
    database,
    databaseUrl: testDatabase.url,
    certificates,
    mailServer,
    pushMessages,
    getBroker: () => broker,
    getDependencies: () => server.dependencies,
    start,
    stop,
    waitUntilIdle,

    /** A supertest agent; without `token` it sends no Authorization header. */
    createClient(token) {
      const agent = supertest.agent(url);
      return token ? agent.auth(token, { type: 'bearer' }) : agent;
    },

    /** Connects a simulated device. It reports on each `advanceClock` until it is silenced. */
    async connectDevice(serial, options = {}) {
      const credentials = await issueClientCertificate(certificates.authority, serial);
      const caPem = certificates.authority.certificatePem;
      const device = await startSimulatedDevice({
        brokerUrl: broker.url,
        caPem,
        ...credentials,
        serial,
        clock,
        ...options,
      });
      simulatedDevices.push(device);
      return device;
    },

    /** Publishes one raw message with the certificate of `serial`, which has no simulated device. */
    async publishAsDevice(serial, channel, payload, options = {}) {
      const { certificatePem: cert, privateKeyPem: key } = await issueClientCertificate(
        certificates.authority,
        serial,
      );
      const client = await mqtt.connectAsync(broker.url, {
        ca: certificates.authority.certificatePem,
        cert,
        key,
      });
      const body = typeof payload === 'string' ? payload : JSON.stringify(payload);
      await client.publishAsync(`devices/${serial}/${channel}`, body, { qos: 1, ...options });
      await client.endAsync();
      await waitUntilIdle();
    },

    /** Moves the clock in steps of `stepSec`; after each, devices report and the server catches up. */
    async advanceClock(seconds, stepSec = 60) {
      for (let remainingSec = seconds; remainingSec > 0; remainingSec -= stepSec) {
        clock.advance(Math.min(stepSec, remainingSec));
        await Promise.all(simulatedDevices.map((device) => device.tick()));
        await waitUntilIdle();
      }
    },

    stopBroker: () => broker.close(),

    /** Starts a broker on the same port, without the previous one's sessions. */
    async startBroker() {
      broker = await startBroker({ port: broker.port, certificates });
    },

    async close() {
      await Promise.all(simulatedDevices.map((device) => device.close()));
      httpServer.close().closeAllConnections();
      await stop();
      services.mailer.close();
      await Promise.all([broker.close(), mailServer.close(), database.destroy()]);
      await testDatabase.drop();
    },
  };
}
