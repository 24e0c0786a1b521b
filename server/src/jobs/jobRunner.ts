import { setTimeout as sleep } from 'node:timers/promises';
import { run, type Runner } from 'graphile-worker';
import type pg from 'pg';
import { createJobLogger } from '../database/jobLogger.js';
import type { Dependencies } from '../dependencies.js';
import { accountJobs } from './accountTasks.js';
import { historyJobs } from './historyTasks.js';
import { dispatchJobs, mailJobs, pushJobs } from './notificationTasks.js';
import type { BackgroundTasks } from './tasks.js';

const POLL_INTERVAL_MS = 500;
/** Longer than a delivery takes. A job that outlasts it runs again after the next start. */
const STOP_TIMEOUT_MS = 10_000;

interface WorkerGroup {
  jobs: BackgroundTasks;
  concurrency: number;
}

/** Each group has its own workers, so a hanging mail server or a long erasure delays no push. */
const WORKER_GROUPS: WorkerGroup[] = [
  { jobs: pushJobs, concurrency: 4 },
  { jobs: mailJobs, concurrency: 3 },
  { jobs: dispatchJobs, concurrency: 1 },
  { jobs: { ...accountJobs, ...historyJobs }, concurrency: 2 },
];

interface JobRunner {
  /** Settles when the first worker group ends, by `stop` or by a failure. */
  promise: Promise<unknown>;
  stop(): Promise<void>;
}

/** Only the active server runs jobs. */
export async function startJobRunner(
  queuePool: pg.Pool,
  dependencies: Dependencies,
): Promise<JobRunner> {
  // Any lock now is a dead server's, and would otherwise hold its job back for four hours.
  await queuePool.query(`
    SELECT graphile_worker.force_unlock_workers(
      array(SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE locked_by IS NOT NULL)
    )`);
  const runners: Runner[] = [];
  async function stop(): Promise<void> {
    // After a database failure, graphile-worker's own shutdown may never finish.
    await Promise.race([
      Promise.allSettled(runners.flatMap((runner) => [runner.stop(), runner.promise])),
      sleep(STOP_TIMEOUT_MS, undefined, { ref: false }),
    ]);
  }

  try {
    for (const group of WORKER_GROUPS) {
      runners.push(await startWorkerGroup(group, queuePool, dependencies));
    }
  } catch (error) {
    await stop();
    throw error;
  }
  return { promise: Promise.race(runners.map(waitUntilEnded)), stop };
}

function startWorkerGroup(
  { jobs, concurrency }: WorkerGroup,
  queuePool: pg.Pool,
  dependencies: Dependencies,
): Promise<Runner> {
  const tasks = Object.entries(jobs).map(
    ([name, handle]) => [name, (payload: unknown) => handle(payload, dependencies)] as const,
  );
  return run({
    pgPool: queuePool,
    taskList: Object.fromEntries(tasks),
    concurrency,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    parsedCronItems: [],
    logger: createJobLogger(dependencies.logger),
    // Without batching, `stop` does not wait for a job's result to be stored, and a failure to store
    // it is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

function waitUntilEnded(runner: Runner): Promise<unknown> {
  const failure = new Promise((resolve) => runner.events.once('pool:fatalError', resolve));
  return Promise.race([runner.promise, failure]);
}
