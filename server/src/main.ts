import { once } from 'node:events';
import { systemClock } from './clock.js';
import { parseConfiguration, type Configuration } from './configuration.js';
import { findPendingMigrations } from './database/migrations.js';
import type { Services } from './dependencies.js';
import { startMetricsServer } from './http/metricsServer.js';
import { createLogger } from './logger.js';
import { createMailer } from './mail/mailer.js';
import { createPushRelay } from './notifications/pushRelay.js';
import { startServer, type ServerSettings } from './server.js';
import { createOpenMeteoProvider } from './weather/openMeteo.js';

const REQUEST_DRAIN_TIMEOUT_MS = 5000;
const SHUTDOWN_TIMEOUT_MS = 20_000;

function createServices(configuration: Configuration): Services {
  const { PUSH_RELAY_URL: url, PUSH_RELAY_SECRET: secret, WEATHER_URL: weatherUrl } = configuration;
  return {
    clock: systemClock,
    logger: createLogger(configuration.LOG_LEVEL),
    mailer: createMailer({ smtpUrl: configuration.SMTP_URL, fromAddress: configuration.MAIL_FROM }),
    pushSender: url && secret ? createPushRelay({ url, secret }) : null,
    weatherProvider: weatherUrl ? createOpenMeteoProvider(weatherUrl) : null,
  };
}

function getServerSettings(configuration: Configuration): ServerSettings {
  return {
    databaseUrl: configuration.DATABASE_URL,
    trustedProxies: configuration.TRUSTED_PROXIES,
    mqtt: {
      url: configuration.MQTT_URL,
      caPem: configuration.MQTT_CA_FILE,
      control: {
        certificatePem: configuration.MQTT_CONTROL_CERTIFICATE_FILE,
        privateKeyPem: configuration.MQTT_CONTROL_KEY_FILE,
      },
      telemetry: {
        certificatePem: configuration.MQTT_TELEMETRY_CERTIFICATE_FILE,
        privateKeyPem: configuration.MQTT_TELEMETRY_KEY_FILE,
      },
    },
  };
}

async function runUntilSignal(): Promise<void> {
  const configuration = parseConfiguration(process.env);
  const { HOST: host, PORT: port, METRICS_PORT: metricsPort } = configuration;
  const pendingMigrations = await findPendingMigrations(configuration.DATABASE_URL);
  if (pendingMigrations.length > 0) {
    throw new Error(
      `Migrations ${pendingMigrations.join(', ')} are pending; run "npm run migrate"`,
    );
  }

  const services = createServices(configuration);
  const server = startServer(services, getServerSettings(configuration));
  if (metricsPort) startMetricsServer(server.dependencies.metrics.registry, metricsPort);
  const httpServer = server.application.listen(port, host);
  await once(httpServer, 'listening');
  services.logger.info({ host, port }, 'API listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  services.logger.info('Shutting down');
  setTimeout(() => httpServer.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS);
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  await server.stop();
  services.mailer.close();
  services.logger.info('Shutdown complete');
}

try {
  await runUntilSignal();
  process.exit(0);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
