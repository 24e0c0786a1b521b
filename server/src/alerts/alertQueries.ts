import { sql, type InferResult, type SqlBool } from 'kysely';
import { addDays } from '../clock.js';
import type { Database } from '../database/database.js';
import type { AlertSeverity } from '../database/schema.generated.js';
import { createPage, type Page, type PageQuery } from '../http/pagination.js';
import { createNotFoundProblem } from '../http/problem.js';
import type { AlertDetails } from './alertDetails.js';
import { formatAlertText, type AlertReader } from './alertText.js';
import type { Alert, AlertSummary } from './schemas.js';

const RECENT_ALERT_COUNT = 10;

/** Alerts, newest first, with the names that `toAlert` needs. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers it.
export function selectAlerts(database: Database) {
  return database
    .selectFrom('alerts')
    .leftJoin('users as raiser', 'raiser.id', 'alerts.raisedBy')
    .leftJoin('users as acknowledger', 'acknowledger.id', 'alerts.acknowledgedBy')
    .selectAll('alerts')
    .select([
      'raiser.displayName as raisedByName',
      'acknowledger.displayName as acknowledgedByName',
    ])
    .$narrowType<{ details: AlertDetails }>()
    .orderBy('alerts.at', 'desc')
    .orderBy('alerts.sequenceNumber', 'desc');
}

export type AlertRow = InferResult<ReturnType<typeof selectAlerts>>[number];

export function toAlert(row: AlertRow, reader: AlertReader): Alert {
  return { ...row, ...formatAlertText(row, reader) };
}

export async function getAlert(
  database: Database,
  alertId: string,
  reader: AlertReader,
): Promise<Alert> {
  const row = await selectAlerts(database)
    .where('alerts.id', '=', alertId)
    .executeTakeFirstOrThrow(createNotFoundProblem);
  return toAlert(row, reader);
}

export async function listAlerts(
  database: Database,
  { siteId, severity, cursor, limit }: PageQuery & { siteId: string; severity?: AlertSeverity },
  reader: AlertReader,
): Promise<Page<Alert>> {
  let query = selectAlerts(database)
    .where('siteId', '=', siteId)
    .limit(limit + 1);
  if (severity) query = query.where('severity', '=', severity);
  if (cursor)
    query = query.where(
      sql<SqlBool>`(at, sequence_number) < (${cursor.at}, ${cursor.sequenceNumber})`,
    );
  const { items, nextCursor } = createPage(await query.execute(), limit);
  return { items: items.map((row) => toAlert(row, reader)), nextCursor };
}

export async function getAlertSummary(
  database: Database,
  { siteId, now }: { siteId: string; now: Date },
  reader: AlertReader,
): Promise<AlertSummary> {
  const unacknowledged = selectAlerts(database)
    .where('siteId', '=', siteId)
    .where('acknowledgedAt', 'is', null);
  const newestCritical = unacknowledged.where('severity', '=', 'critical').limit(1);
  const criticalRow =
    (await newestCritical.where('resolvedAt', 'is', null).executeTakeFirst()) ??
    (await newestCritical.executeTakeFirst());
  const recentRows = await unacknowledged
    .where('at', '>', addDays(now, -1))
    .limit(RECENT_ALERT_COUNT)
    .execute();
  const counts = await database
    .selectFrom('alerts')
    .select(({ fn }) => [
      fn.countAll<number>().as('unacknowledgedCount'),
      fn.count<number>('resolvedAt').as('resolvedCount'),
    ])
    .where('siteId', '=', siteId)
    .where('acknowledgedAt', 'is', null)
    .where('severity', '>', 'info')
    .executeTakeFirstOrThrow();
  return {
    ...counts,
    criticalAlert: criticalRow ? toAlert(criticalRow, reader) : null,
    recentAlerts: recentRows.map((row) => toAlert(row, reader)),
  };
}

/** The first acknowledgement stands. */
export async function acknowledgeAlert(
  database: Database,
  alertId: string,
  userId: string,
  now: Date,
): Promise<void> {
  await database
    .updateTable('alerts')
    .set({ acknowledgedBy: userId, acknowledgedAt: now })
    .where('id', '=', alertId)
    .where('acknowledgedAt', 'is', null)
    .execute();
}

/** An unresolved alert is left alone, so that this can never silence a live problem. */
export async function acknowledgeResolvedAlerts(
  database: Database,
  siteId: string,
  userId: string,
  now: Date,
): Promise<void> {
  await database
    .updateTable('alerts')
    .set({ acknowledgedBy: userId, acknowledgedAt: now })
    .where('siteId', '=', siteId)
    .where('acknowledgedAt', 'is', null)
    .where('severity', '>', 'info')
    .where('resolvedAt', 'is not', null)
    .execute();
}
