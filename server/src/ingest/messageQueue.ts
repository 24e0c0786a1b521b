import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';
import { isTransientDatabaseError } from '../database/errors.js';
import type { Dependencies } from '../dependencies.js';
import type { DeviceMessage } from '../mqtt/connection.js';
import { MAX_PENDING_MESSAGE_COUNT } from '../mqtt/manualAcknowledgement.js';
import { createTokenBuckets, type TokenBucketLimit } from './tokenBuckets.js';

const MAX_MESSAGE_BYTES = 16 * 1024;
/** Leaves room for the next batch to be received while this one commits. */
const MAX_BATCH_SIZE = MAX_PENDING_MESSAGE_COUNT / 2;
const RETRY_DELAY_MS = 500;
const BACKLOG_MESSAGE_COUNT = 1000;
const BACKLOG_BATCH_DURATION_MS = 2000;

export interface ReceivedMessage extends DeviceMessage {
  receivedAt: Date;
}

/** Stores a batch atomically. After a rejection it is called again with the same messages, or part of them. */
export type BatchProcessor = (messages: ReceivedMessage[]) => Promise<void>;

export interface MessageQueue {
  addMessage: (message: DeviceMessage, acknowledge: () => void) => void;
  isIdle(): boolean;
  /** Resolves once the messages added so far are stored, whatever arrives meanwhile. */
  waitForQueuedMessages(): Promise<void>;
  /** For how long messages have been waiting behind a backlog; null when there is none. */
  getBacklogDurationMs(): number | null;
  /** Finishes the batch in progress. The broker delivers the remaining messages again. */
  stop(): Promise<void>;
}

interface QueueEntry {
  message: ReceivedMessage;
  acknowledge: () => void;
}

interface QueueOptions {
  connectionName: 'telemetry' | 'control';
  deviceRateLimit: TokenBucketLimit;
  processBatch: BatchProcessor;
}

/** A batch is whatever arrived during the previous commit. Messages are acknowledged after theirs. */
export function createMessageQueue(
  { connectionName, deviceRateLimit, processBatch }: QueueOptions,
  { clock, logger, metrics }: Pick<Dependencies, 'clock' | 'logger' | 'metrics'>,
): MessageQueue {
  const rateLimiter = createTokenBuckets(deviceRateLimit);
  const entries: QueueEntry[] = [];
  let draining: Promise<void> | null = null;
  const waiters: (() => void)[] = [];
  let batchStartedMs: number | null = null;
  let backlogStartedMs: number | null = null;
  let isStopped = false;

  function findDropReason(message: DeviceMessage): string | null {
    if (message.isRetained) return 'retained';
    if (message.payload.length > MAX_MESSAGE_BYTES) return 'oversized';
    return rateLimiter.tryTakeToken(message.serial, performance.now()) ? null : 'rate_limited';
  }

  async function drainQueue(): Promise<void> {
    // Lets the rest of the socket's current chunk join the first batch.
    await yieldToEventLoop();
    while (entries.length > 0 && !isStopped) {
      const batch = entries.splice(0, MAX_BATCH_SIZE);
      const batchWaiters = entries.length === 0 ? waiters.splice(0) : [];
      batchStartedMs = performance.now();
      await storeBatch(batch);
      for (const resolve of batchWaiters) resolve();
      const hasBacklog = batch.length + entries.length >= BACKLOG_MESSAGE_COUNT;
      backlogStartedMs = hasBacklog ? (backlogStartedMs ?? batchStartedMs) : null;
    }
    batchStartedMs = null;
    backlogStartedMs = null;
    draining = null;
    for (const resolve of waiters.splice(0)) resolve();
  }

  async function storeBatch(batch: QueueEntry[]): Promise<void> {
    while (!isStopped) {
      try {
        await processBatch(batch.map(({ message }) => message));
      } catch (error) {
        if (!isTransientDatabaseError(error)) return isolateFailure(batch, error);
        logger.warn({ err: error, connectionName }, 'Batch failed; retrying');
        await sleep(RETRY_DELAY_MS);
        continue;
      }
      metrics.processedMessages.inc({ connection: connectionName }, batch.length);
      for (const { acknowledge } of batch) acknowledge();
      return;
    }
  }

  /** Bisects the batch, in order, until the message that fails is alone. */
  async function isolateFailure(batch: QueueEntry[], error: unknown): Promise<void> {
    const [entry] = batch;
    if (entry && batch.length === 1) {
      logger.error(
        { err: error, serial: entry.message.serial },
        'Message cannot be stored; dropped',
      );
      metrics.droppedMessages.inc({ reason: 'storage_error' });
      entry.acknowledge();
      return;
    }
    const middleIndex = Math.floor(batch.length / 2);
    await storeBatch(batch.slice(0, middleIndex));
    await storeBatch(batch.slice(middleIndex));
  }

  return {
    addMessage(message, acknowledge): void {
      const dropReason = findDropReason(message);
      if (dropReason) {
        metrics.droppedMessages.inc({ reason: dropReason });
        acknowledge();
        return;
      }
      entries.push({ message: { ...message, receivedAt: clock.now() }, acknowledge });
      draining ??= drainQueue();
    },
    isIdle: () => draining === null,
    async waitForQueuedMessages(): Promise<void> {
      if (draining) await new Promise<void>((resolve) => waiters.push(resolve));
    },
    getBacklogDurationMs(): number | null {
      if (backlogStartedMs !== null) return performance.now() - backlogStartedMs;
      const batchDurationMs = batchStartedMs === null ? 0 : performance.now() - batchStartedMs;
      return batchDurationMs > BACKLOG_BATCH_DURATION_MS ? batchDurationMs : null;
    },
    async stop(): Promise<void> {
      isStopped = true;
      await draining;
    },
  };
}
