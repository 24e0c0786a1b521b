import { sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../database/database.js';
import { findRoutines, lockSiteRoutines } from '../routineQueries.js';
import { scheduleEvaluation } from './armTrigger.js';

/** Called after the site's time zone or location changed. The forecast follows by itself. */
export async function rescheduleSiteRoutines(
  transaction: Transaction,
  siteId: string,
  now: Date,
): Promise<void> {
  await lockSiteRoutines(transaction, siteId);
  // An occurrence that is already due still runs, and then schedules the next one.
  const filter = sql<SqlBool>`routines.site_id = ${siteId} AND next_evaluation_at > ${now}`;
  for (const routine of await findRoutines(transaction, filter, { lock: true })) {
    const { pausedUntil } = routine;
    await scheduleEvaluation(
      transaction,
      routine,
      pausedUntil && pausedUntil > now ? pausedUntil : now,
    );
  }
}
