import type pg from 'pg';
import { OUTBOX_CHANNEL } from './commands/outbox.js';
import { createDatabase } from './database/database.js';
import type { Dependencies } from './dependencies.js';
import { startDeviceLink } from './ingest/deviceLink.js';
import { MAX_SHARD_COUNT } from './ingest/telemetryShards.js';
import { startJobRunner } from './jobs/jobRunner.js';
import { startScheduler, type Scheduler } from './jobs/scheduler.js';
import type { MqttSettings } from './mqtt/connection.js';

/** The telemetry shards, and one each for the control queue, two publishers and eight schedules. */
const DEVICE_POOL_SIZE = MAX_SHARD_COUNT + 11;
const QUEUE_POOL_SIZE = 10;

/** The work that only the elected server does. */
export interface ActiveServer {
  isBrokerConnected(): boolean;
  runSchedulerPass(): Promise<void>;
  stop(): Promise<void>;
}

interface ActiveServerOptions {
  openPool: (size: number) => pg.Pool;
  mqtt: MqttSettings;
  /** The connection that holds the leader lock. */
  leaderClient: pg.Client;
}

export async function startActiveServer(
  { openPool, mqtt, leaderClient }: ActiveServerOptions,
  apiDependencies: Dependencies,
): Promise<ActiveServer> {
  // Pools of their own, so that a busy API cannot keep a stop from being published.
  const devicePool = openPool(DEVICE_POOL_SIZE);
  const queuePool = openPool(QUEUE_POOL_SIZE);
  const dependencies = {
    ...apiDependencies,
    pool: devicePool,
    database: createDatabase(devicePool),
  };

  await leaderClient.query(`LISTEN ${OUTBOX_CHANNEL}`);
  const jobRunner = await startJobRunner(queuePool, apiDependencies);
  // A job runner that dies ends the leadership, and the next election starts everything afresh.
  let isStopping = false;
  const resignUnlessStopping = (): void => {
    if (!isStopping) void leaderClient.end();
  };
  jobRunner.promise.then(resignUnlessStopping, resignUnlessStopping);

  let scheduler: Scheduler | null = null;
  const link = await startDeviceLink(
    { settings: mqtt, onControlBatch: () => scheduler?.handleControlChange() },
    dependencies,
  );
  leaderClient.on('notification', () => void link.publishOutbox());
  scheduler = startScheduler(dependencies, link.beginPass);
  // Monitoring starts now, not at the first pass.
  link.beginPass();
  void link.publishOutbox();

  return {
    isBrokerConnected: () => link.isConnected(),
    async runSchedulerPass(): Promise<void> {
      await scheduler.runPass();
      await link.publishOutbox();
    },
    async stop(): Promise<void> {
      isStopping = true;
      await Promise.allSettled([scheduler.stop(), link.stop(), jobRunner.stop()]);
      await Promise.all([devicePool.end(), queuePool.end()]);
    },
  };
}
