import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createCertificateStore,
  type CertificateStore,
} from '../../src/certificates/certificateStore.js';
import { issueClientCertificate } from '../../src/certificates/issuance.js';
import { createDatabase, createPool, type Database } from '../../src/database/database.js';
import { runMigrations } from '../../src/database/migrations.js';
import { createLogger } from '../../src/logger.js';
import { getDatabaseUrl, runMaintenanceQuery } from '../databaseUrl.js';
import type { DeviceIdentity } from '../deviceLink.js';
import { LOOPBACK_ADDRESS } from '../listen.js';
import { startMailServer, type MailServer } from '../mailServer.js';
import { startBuiltServer, type BuiltServer } from './builtServer.js';
import { startMosquitto, type Mosquitto } from './mosquitto.js';

const POOL_SIZE = 4;

/** What an operator would deploy, on loopback. Run `npm run build` first. */
export interface ProductionStack {
  /** A temporary directory, which `close` deletes. */
  directory: string;
  certificateStore: CertificateStore;
  databaseUrl: string;
  database: Database;
  broker: Mosquitto;
  mailServer: MailServer;
  /** Starts one more server process. `overrides` replaces its environment variables. */
  startServer(overrides?: NodeJS.ProcessEnv): Promise<BuiltServer>;
  /** Issues a client certificate, in memory, whose common name is `serial`. */
  createIdentity(serial: string): Promise<DeviceIdentity>;
  close(): Promise<void>;
}

/** Creates certificates and a migrated database, and starts Mosquitto and a mail server. */
export async function startProductionStack({ additionalAcl = '' } = {}): Promise<ProductionStack> {
  const databaseName = `steading_stack_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  await runMaintenanceQuery(`CREATE DATABASE ${databaseName}`);
  await runMigrations(databaseUrl, createLogger('warn'));
  const database = createDatabase(createPool(databaseUrl, POOL_SIZE, createLogger('silent')));
  const directory = await mkdtemp(join(tmpdir(), 'steading-'));
  const certificateStore = await createCertificateStore(directory, [LOOPBACK_ADDRESS]);
  const broker = await startMosquitto(join(directory, 'broker'), additionalAcl);
  const mailServer = await startMailServer();
  const servers: BuiltServer[] = [];

  return {
    ...{ directory, certificateStore, databaseUrl, database, broker, mailServer },
    async startServer(overrides): Promise<BuiltServer> {
      const server = await startBuiltServer({
        NODE_ENV: 'production',
        DATABASE_URL: databaseUrl,
        MQTT_URL: broker.url,
        MQTT_CA_FILE: join(directory, 'server', 'ca.crt'),
        MQTT_CONTROL_CERTIFICATE_FILE: join(directory, 'server', 'control.crt'),
        MQTT_CONTROL_KEY_FILE: join(directory, 'server', 'control.key'),
        MQTT_TELEMETRY_CERTIFICATE_FILE: join(directory, 'server', 'telemetry.crt'),
        MQTT_TELEMETRY_KEY_FILE: join(directory, 'server', 'telemetry.key'),
        SMTP_URL: mailServer.url,
        MAIL_FROM: 'steading@example.com',
        ...overrides,
      });
      servers.push(server);
      return server;
    },
    async createIdentity(serial): Promise<DeviceIdentity> {
      const { authority } = certificateStore;
      const credentials = await issueClientCertificate(authority, serial);
      return { brokerUrl: broker.url, caPem: authority.certificatePem, serial, ...credentials };
    },
    async close(): Promise<void> {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await Promise.all([broker.stop('SIGKILL'), mailServer.close(), database.destroy()]);
      await runMaintenanceQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`);
      await rm(directory, { recursive: true });
    },
  };
}
