import { run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import { createJobLogger } from '../database/jobLogger.js';
import type { Dependencies } from '../dependencies.js';
import { accountJobs } from './accountTasks.js';
import { historyJobs } from './historyTasks.js';
import { notificationJobs } from './notificationTasks.js';

const JOB_CONCURRENCY = 10;
const POLL_INTERVAL_MS = 500;

/** Only the active server runs jobs. */
export async function startJobRunner(
  queuePool: pg.Pool,
  dependencies: Dependencies,
): Promise<Runner> {
  // Any lock now is a dead server's, and would otherwise hold its job back for four hours.
  await queuePool.query(`
    SELECT graphile_worker.force_unlock_workers(
      array(SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE locked_by IS NOT NULL)
    )`);
  const handlers = Object.entries({ ...accountJobs, ...historyJobs, ...notificationJobs });
  const taskList: TaskList = Object.fromEntries(
    handlers.map(([name, handle]) => [name, (payload: unknown) => handle(payload, dependencies)]),
  );
  return run({
    pgPool: queuePool,
    taskList,
    concurrency: JOB_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    parsedCronItems: [],
    logger: createJobLogger(dependencies.logger),
  });
}
