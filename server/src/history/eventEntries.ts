import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { selectAlerts, toAlert } from '../alerts/alertQueries.js';
import type { AlertReader } from '../alerts/alertText.js';
import type { Database } from '../database/database.js';
import type { Cursor, PageQuery } from '../http/pagination.js';
import { matchEvents, type LogFilter } from './logFilter.js';
import type { EntryType, LogEntry } from './schemas.js';

export type EntryOf<Type extends EntryType> = Extract<LogEntry, { type: Type }> & Cursor;

export function matchBeforeCursor(
  timeColumn: string,
  sequenceColumn: string,
  cursor: Cursor | undefined,
): RawBuilder<SqlBool> {
  if (!cursor) return sql`true`;
  return sql`(${sql.ref(timeColumn)}, ${sql.ref(sequenceColumn)}) < (${cursor.at}, ${cursor.sequenceNumber}::bigint)`;
}

/** Newest first; all of them without `page`. */
export async function listCommandEntries(
  database: Database,
  filter: LogFilter,
  page?: PageQuery,
): Promise<EntryOf<'command'>[]> {
  const commands = await database
    .selectFrom('commands')
    .innerJoin('devices', 'devices.id', 'commands.deviceId')
    .leftJoin('routines', 'routines.id', 'commands.routineId')
    .leftJoin('users', (join) =>
      join.onRef('users.id', '=', 'commands.userId').on('users.deletionRequestedAt', 'is', null),
    )
    .selectAll('commands')
    .select(['devices.name as deviceName', 'routines.name as routineName', 'users.displayName'])
    .where(matchEvents('commands', filter))
    .where(matchBeforeCursor('sentAt', 'commands.sequenceNumber', page?.cursor))
    .orderBy('sentAt', 'desc')
    .orderBy('commands.sequenceNumber', 'desc')
    .limit(page?.limit ?? null)
    .execute();
  return commands.map(({ deviceName, routineName, displayName, ...command }) => ({
    type: 'command',
    id: command.id,
    at: command.sentAt,
    sequenceNumber: command.sequenceNumber,
    deviceId: command.deviceId,
    deviceName,
    command,
    senderName: { manual: displayName, routine: routineName, failsafe: null }[command.source],
  }));
}

/** Newest first; all of them without `page`. */
export async function listAlertEntries(
  database: Database,
  filter: LogFilter,
  reader: AlertReader,
  page?: PageQuery,
): Promise<EntryOf<'alert'>[]> {
  const alerts = await selectAlerts(database)
    .leftJoin('devices', 'devices.id', 'alerts.deviceId')
    .select('devices.name as deviceName')
    .where(matchEvents('alerts', filter))
    .where(matchBeforeCursor('alerts.at', 'alerts.sequenceNumber', page?.cursor))
    .limit(page?.limit ?? null)
    .execute();
  return alerts.map((row) => ({
    type: 'alert',
    id: row.id,
    at: row.at,
    sequenceNumber: row.sequenceNumber,
    deviceName: row.deviceName,
    alert: toAlert(row, reader),
  }));
}
