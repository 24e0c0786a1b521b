import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { systemClock } from '../src/clock.js';
import { createLogger } from '../src/logger.js';
import { createMailer } from '../src/mail/mailer.js';
import { startServer } from '../src/server.js';
import { startBroker } from './broker.js';
import { createBundledWeather } from './bundledWeather.js';
import { createDevCertificates } from './certificates.js';
import { createConsoleApplication } from './console/application.js';
import { flushDeviceReports } from './console/context.js';
import { startDemoDevices } from './demo/startDemoDevices.js';
import { createDevApi } from './devApi.js';
import { createFleet } from './fleet.js';
import { LOOPBACK_ADDRESS, listenOnLoopback } from './listen.js';
import { startMailServer } from './mailServer.js';
import { createManualClock } from './manualClock.js';
import { prepareDatabase } from './prepareDatabase.js';
import { createPushRecorder } from './pushRecorder.js';
import type { DevSettings } from './settings.js';
import { loadDevAuthority } from './storedAuthority.js';

const FROM_ADDRESS = 'Steading <steading@example.com>';
const STANDBY_WARNING_DELAY_MS = 10_000;

export interface DevServer {
  apiUrl: string;
  consoleUrl: string;
  brokerUrl: string;
  close(): Promise<void>;
}

/** The production server with a local stand-in for each outside service but PostgreSQL. */
export async function startDevServer(settings: DevSettings): Promise<DevServer> {
  const logger = createLogger(settings.LOG_LEVEL);
  const manualClock = settings.DEV_CLOCK ? createManualClock(new Date(settings.DEV_CLOCK)) : null;
  const clock = manualClock ?? systemClock;
  const authority = await loadDevAuthority();
  const certificates = await createDevCertificates(authority);
  const broker = await startBroker({ port: settings.MQTT_PORT, certificates });
  await prepareDatabase(settings, clock.now(), logger);

  const mailServer = await startMailServer();
  const mailer = createMailer({ smtpUrl: mailServer.url, fromAddress: FROM_ADDRESS });
  const pushRecorder = createPushRecorder();
  const weather = createBundledWeather(clock);
  const server = startServer(
    { clock, logger, mailer, pushSender: pushRecorder, weatherProvider: weather },
    {
      databaseUrl: settings.DATABASE_URL,
      mqtt: { url: broker.url, ...certificates.mqttCredentials },
      trustedProxies: ['loopback'],
    },
  );
  const standbyTimer = setTimeout(
    () => logger.warn('Still waiting: is another server using the same DATABASE_URL?'),
    STANDBY_WARNING_DELAY_MS,
  );
  await server.waitUntilActive();
  clearTimeout(standbyTimer);

  const fleet = createFleet({ brokerUrl: broker.url, authority, clock });
  const context = {
    server,
    broker,
    fleet,
    authority,
    mailServer,
    pushRecorder,
    weather,
    manualClock,
  };
  await startDemoDevices(fleet, server.dependencies);
  await flushDeviceReports(context);

  const consoleServer = createServer(createConsoleApplication(context));
  const consolePort = await listenOnLoopback(consoleServer, settings.DEV_CONSOLE_PORT);
  // On every interface, so that a phone on the same network can reach it.
  const apiServer = createServer(createDevApi(server)).listen(settings.PORT);
  await once(apiServer, 'listening');

  return {
    apiUrl: `http://${LOOPBACK_ADDRESS}:${(apiServer.address() as AddressInfo).port}`,
    consoleUrl: `http://${LOOPBACK_ADDRESS}:${consolePort}`,
    brokerUrl: broker.url,
    async close(): Promise<void> {
      for (const httpServer of [apiServer, consoleServer]) httpServer.close().closeAllConnections();
      await fleet.close();
      await server.stop();
      mailer.close();
      await Promise.all([broker.close(), mailServer.close()]);
    },
  };
}
