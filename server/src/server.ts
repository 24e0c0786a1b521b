import { EventEmitter, once } from 'node:events';
import type { Express } from 'express';
import type pg from 'pg';
import { startActiveServer, type ActiveServer } from './activeServer.js';
import { createDatabase, createPool } from './database/database.js';
import { competeForLeadership } from './database/leadership.js';
import { createSocketRegistry } from './database/socketRegistry.js';
import type { Dependencies, Services } from './dependencies.js';
import { createApplication } from './http/application.js';
import { createMetrics } from './metrics.js';
import type { MqttSettings } from './mqtt/connection.js';
import { createRouter } from './routes/router.js';
import { routes } from './routes/routeTable.js';

const API_POOL_SIZE = 10;
const REPORT_POOL_SIZE = 8;

export interface ServerSettings {
  databaseUrl: string;
  mqtt: MqttSettings;
  trustedProxies: string[];
}

export interface Server {
  /** Answers 503 while this process is a standby or has no database connection. */
  application: Express;
  dependencies: Dependencies;
  waitUntilActive(): Promise<void>;
  /** Handles everything that is due, without waiting for the next second's pass. */
  runSchedulerPass(): Promise<void>;
  stop(): Promise<void>;
}

/** The composition root. The entry point supplies the outside services and does the listening. */
export function startServer(services: Services, settings: ServerSettings): Server {
  const { clock, logger } = services;
  const { databaseUrl, mqtt, trustedProxies } = settings;
  const sockets = createSocketRegistry();
  const openPool = (size: number): pg.Pool =>
    createPool(databaseUrl, size, logger, sockets.createSocket);
  const pool = openPool(API_POOL_SIZE);
  const reportPool = openPool(REPORT_POOL_SIZE);
  const metrics = createMetrics();
  const events = new EventEmitter();
  const shutdown = new AbortController();
  let activeServer: ActiveServer | null = null;

  const dependencies: Dependencies = {
    ...services,
    pool,
    database: createDatabase(pool),
    reportDatabase: createDatabase(reportPool),
    metrics,
    isBrokerConnected: () => activeServer?.isBrokerConnected() ?? false,
  };

  const leadership = competeForLeadership({
    databaseUrl,
    logger,
    signal: shutdown.signal,
    async startLeading(leaderClient) {
      const startedServer = await startActiveServer({ openPool, mqtt, leaderClient }, dependencies);
      activeServer = startedServer;
      logger.info('This server is active');
      events.emit('active');
      return () => {
        activeServer = null;
        const stopping = startedServer.stop();
        // Without the lock, another server may take over: no write in progress may still commit.
        if (!shutdown.signal.aborted) sockets.destroySockets();
        return stopping;
      };
    },
  });

  const router = createRouter(routes, dependencies);
  const isActive = (): boolean => activeServer !== null;
  return {
    application: createApplication({ router, clock, logger, metrics, trustedProxies, isActive }),
    dependencies,
    async waitUntilActive(): Promise<void> {
      if (!isActive()) await once(events, 'active');
    },
    runSchedulerPass: async () => activeServer?.runSchedulerPass(),
    async stop(): Promise<void> {
      shutdown.abort();
      await leadership;
      await Promise.all([pool.end(), reportPool.end()]);
    },
  };
}
