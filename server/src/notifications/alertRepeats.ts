import { createDispatchJobs, REPEAT_INTERVAL_MIN } from '../alerts/enqueueAlertDelivery.js';
import { addMinutes } from '../clock.js';
import { runTransaction, type Database } from '../database/database.js';
import { enqueueJobs } from '../database/jobQueue.js';
import { matchAny } from '../database/sqlFragments.js';

const MAX_REPEAT_COUNT = 12;

/** The next repeat is timed from `now`, so an outage is followed by one repeat and not a burst. */
export async function enqueueDueRepeats(database: Database, now: Date): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const dueAlerts = await transaction
      .updateTable('alertRepeats')
      .from('alerts')
      .set((expression) => ({
        repeatCount: expression('repeatCount', '+', 1),
        dueAt: addMinutes(now, REPEAT_INTERVAL_MIN),
      }))
      .whereRef('alerts.id', '=', 'alertId')
      .where('dueAt', '<=', now)
      .returning(['id', 'siteId', 'kind', 'acknowledgedAt', 'resolvedAt', 'repeatCount'])
      .execute();
    if (dueAlerts.length === 0) return;

    const openAlerts = dueAlerts.filter(isAlertOpen);
    await enqueueJobs(transaction, createDispatchJobs('dispatch_alert_repeats', openAlerts));
    const finishedIds = dueAlerts
      .filter((alert) => !isAlertOpen(alert) || alert.repeatCount >= MAX_REPEAT_COUNT)
      .map(({ id }) => id);
    await transaction.deleteFrom('alertRepeats').where(matchAny('alertId', finishedIds)).execute();
  });
}

export function isAlertOpen(alert: {
  acknowledgedAt: Date | null;
  resolvedAt: Date | null;
}): boolean {
  return alert.acknowledgedAt === null && alert.resolvedAt === null;
}
