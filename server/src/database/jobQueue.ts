import { sql } from 'kysely';
import type { Database } from './database.js';

export interface JobRequest {
  /** A task of one of the worker groups in `jobs/jobRunner.ts`. */
  taskName: string;
  payload: object;
  /** Real time, not clock time. */
  delaySec?: number;
  /** Requests with the same key share one waiting job, which keeps its first run time. */
  jobKey?: string;
  /** Jobs with a lower number run first. */
  priority?: number;
}

/** Enqueues graphile-worker jobs. Given a transaction, they exist only if it commits. */
export async function enqueueJobs(database: Database, requests: JobRequest[]): Promise<void> {
  if (requests.length === 0) return;
  await sql`
    SELECT graphile_worker.add_job(
      job."taskName", job.payload,
      run_at => now() + make_interval(secs => coalesce(job."delaySec", 0)),
      job_key => job."jobKey", priority => job.priority, job_key_mode => 'preserve_run_at'
    )
    FROM json_to_recordset(${JSON.stringify(requests)}) AS job(
      "taskName" text, payload json, "delaySec" double precision, "jobKey" text, priority integer
    )`.execute(database);
}
