import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';

const LEADER_LOCK_KEY = 0x53746561;
const POLL_INTERVAL_MS = 1000;
const QUERY_TIMEOUT_MS = 8000;
/** Longer than a poll plus its timeout: a cut-off leader stops before PostgreSQL frees its lock. */
const IDLE_SESSION_TIMEOUT_MS = 20_000;

interface LeadershipOptions {
  databaseUrl: string;
  logger: Logger;
  signal: AbortSignal;
  /** Starts the leader's work and returns the function that stops it. `client` holds the lock. */
  startLeading(client: pg.Client): Promise<() => Promise<void>>;
}

/**
 * Competes for the advisory lock that elects the one active server, until `signal` aborts.
 * Losing the database connection ends the leadership, and the process competes again.
 */
export async function competeForLeadership(options: LeadershipOptions): Promise<void> {
  const { logger, signal } = options;
  while (!signal.aborted) {
    try {
      await runElectionSession(options);
    } catch (error) {
      logger.error({ err: error }, 'Leader session failed; retrying');
      await waitForNextPoll(signal);
    }
  }
}

async function runElectionSession(options: LeadershipOptions): Promise<void> {
  const { databaseUrl, logger, signal } = options;
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: QUERY_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    options: `-c idle_session_timeout=${IDLE_SESSION_TIMEOUT_MS}`,
  });
  client.on('error', (error) => logger.warn({ err: error }, 'Leader connection lost'));
  try {
    await client.connect();
    if (!(await tryAcquireLock(client))) {
      logger.info('Another server is active; waiting as standby');
      do await waitForNextPoll(signal);
      while (!signal.aborted && !(await tryAcquireLock(client)));
    }
    if (!signal.aborted) await leadWhileConnected(client, options);
  } finally {
    await client.end();
  }
}

async function leadWhileConnected(client: pg.Client, options: LeadershipOptions): Promise<void> {
  const starting = options.startLeading(client);
  try {
    // Polling overlaps the start, so that a slow start cannot run into the idle session timeout.
    await Promise.all([starting, pollConnection(client, options.signal)]);
  } finally {
    const stopLeading = await starting;
    await stopLeading();
  }
}

async function pollConnection(client: pg.Client, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await client.query('SELECT 1');
    await waitForNextPoll(signal);
  }
}

async function tryAcquireLock(client: pg.Client): Promise<boolean> {
  const { rows } = await client.query<{ isAcquired: boolean }>(
    'SELECT pg_try_advisory_lock($1) AS "isAcquired"',
    [LEADER_LOCK_KEY],
  );
  return rows[0]?.isAcquired === true;
}

async function waitForNextPoll(signal: AbortSignal): Promise<void> {
  // The timer rejects only when the signal aborts, which each caller's loop checks.
  await sleep(POLL_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
}
