import { sql } from 'kysely';
import type { Transaction } from '../database/database.js';
import { enqueueJobs, type JobRequest } from '../database/jobQueue.js';
import type { AlertKind, AlertSeverity } from '../database/schema.generated.js';

export const REPEAT_INTERVAL_MIN = 10;
const OFFLINE_GROUPING_SEC = 5;

interface DeliverableAlert {
  id: string;
  siteId: string;
  kind: AlertKind;
}

/** Enqueues the first delivery of new alerts, and schedules the repeats of the critical ones. */
export async function enqueueAlertDelivery(
  transaction: Transaction,
  alerts: (DeliverableAlert & { severity: AlertSeverity })[],
): Promise<void> {
  await enqueueJobs(transaction, createDispatchJobs('dispatch_alerts', alerts));
  const criticalIds = alerts.filter(({ severity }) => severity === 'critical').map(({ id }) => id);
  if (criticalIds.length === 0) return;
  await sql`
    INSERT INTO alert_repeats (alert_id, due_at)
    SELECT id, at + make_interval(mins => ${REPEAT_INTERVAL_MIN}) FROM alerts
    WHERE id = ANY(${criticalIds})
      AND (kind <> 'estop' OR (details->>'isLifeSupportStopped')::boolean)`.execute(transaction);
}

/**
 * Each payload is an array of alert ids that share one notification. The offline alerts of a site
 * share a job key, and the queue concatenates the arrays of such jobs while the first one waits.
 */
export function createDispatchJobs(
  taskName: 'dispatch_alerts' | 'dispatch_alert_repeats',
  alerts: DeliverableAlert[],
): JobRequest[] {
  const jobs: JobRequest[] = [];
  const offlineIdsBySite = new Map<string, string[]>();
  for (const { id, siteId, kind } of alerts) {
    if (kind !== 'offline') jobs.push({ taskName, payload: [id] });
    else offlineIdsBySite.set(siteId, [...(offlineIdsBySite.get(siteId) ?? []), id]);
  }
  for (const [siteId, payload] of offlineIdsBySite) {
    const jobKey = `${taskName}:offline:${siteId}`;
    jobs.push({ taskName, payload, jobKey, delaySec: OFFLINE_GROUPING_SEC });
  }
  return jobs;
}
