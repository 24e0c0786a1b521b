import { setTimeout as sleep } from 'node:timers/promises';
import { publishAllDeviceConfigs } from '../commands/deviceConfig.js';
import { publishOutbox } from '../commands/publishOutbox.js';
import { runTransaction } from '../database/database.js';
import type { Dependencies } from '../dependencies.js';
import { createSerialRunner } from '../jobs/serialRunner.js';
import type { SchedulerPass } from '../jobs/tasks.js';
import type { MqttSettings } from '../mqtt/connection.js';
import { connectControl } from '../mqtt/controlConnection.js';
import { connectTelemetry } from '../mqtt/telemetryConnection.js';
import { processControlBatch } from './controlBatch.js';
import { createMessageQueue } from './messageQueue.js';
import { createReceptionMonitor } from './receptionMonitor.js';
import { createTelemetryProcessor } from './telemetryBatch.js';

/** The burst holds a backfill of 30 days at one message a minute. */
const TELEMETRY_RATE_LIMIT = { burstCount: 50_000, refillPerSec: 20 };
const CONTROL_RATE_LIMIT = { burstCount: 10_000, refillPerSec: 20 };
const OUTBOX_RETRY_INTERVAL_MS = 1000;
const STARTUP_TIMEOUT_MS = 5000;
const STARTUP_POLL_INTERVAL_MS = 20;

/** Both MQTT sessions, with the ingestion of their messages and the publishing of the outbox. */
interface DeviceLink {
  isConnected(): boolean;
  publishOutbox: () => Promise<void>;
  beginPass: () => SchedulerPass;
  stop(): Promise<void>;
}

interface DeviceLinkOptions {
  settings: MqttSettings;
  /** Called after each committed batch of acks and status messages. */
  onControlBatch: () => void;
}

/** Resolves once the broker's queued status messages are applied, or after 5 s without that. */
export async function startDeviceLink(
  { settings, onControlBatch }: DeviceLinkOptions,
  dependencies: Dependencies,
): Promise<DeviceLink> {
  const { database, clock, logger } = dependencies;
  const logError = (error: unknown): void => logger.error({ err: error }, 'Publishing failed');

  const processTelemetryBatch = createTelemetryProcessor(dependencies);
  const telemetryQueue = createMessageQueue(
    {
      connectionName: 'telemetry',
      deviceRateLimit: TELEMETRY_RATE_LIMIT,
      async processBatch(messages): Promise<void> {
        // A reading of 0 A that overtook the status `off` would look like a dry pump.
        await controlQueue.waitForQueuedMessages();
        await processTelemetryBatch(messages);
      },
    },
    dependencies,
  );
  const controlQueue = createMessageQueue(
    {
      connectionName: 'control',
      deviceRateLimit: CONTROL_RATE_LIMIT,
      processBatch: (messages) => processControlBatch(dependencies, messages).then(onControlBatch),
    },
    dependencies,
  );
  const configPublisher = createSerialRunner(
    () => runTransaction(database, publishAllDeviceConfigs),
    logError,
  );
  const telemetry = connectTelemetry({ settings, logger, onMessage: telemetryQueue.addMessage });
  const control = connectControl({
    settings,
    logger,
    onMessage: controlQueue.addMessage,
    onConnect: () => void configPublisher.requestRun(),
  });
  const isConnected = (): boolean => control.isConnected() && telemetry.isConnected();

  // Overdue work must not act on output states from before the outage.
  const startupDeadlineMs = performance.now() + STARTUP_TIMEOUT_MS;
  do await sleep(STARTUP_POLL_INTERVAL_MS);
  while (!(isConnected() && controlQueue.isIdle()) && performance.now() < startupDeadlineMs);

  const outboxPublisher = createSerialRunner(
    () => publishOutbox(database, control, clock),
    logError,
  );
  const retryTimer = setInterval(() => void outboxPublisher.requestRun(), OUTBOX_RETRY_INTERVAL_MS);

  return {
    isConnected,
    publishOutbox: outboxPublisher.requestRun,
    beginPass: createReceptionMonitor(clock, {
      control: { connection: control, queue: controlQueue },
      telemetry: { connection: telemetry, queue: telemetryQueue },
    }),
    async stop(): Promise<void> {
      clearInterval(retryTimer);
      await Promise.all([telemetryQueue.stop(), controlQueue.stop(), configPublisher.stop()]);
      await outboxPublisher.stop();
      await Promise.all([telemetry.close(), control.close()]);
    },
  };
}
