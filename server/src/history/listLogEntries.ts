import type { AlertReader } from '../alerts/alertText.js';
import type { Database } from '../database/database.js';
import { createPage, type Cursor, type Page, type PageQuery } from '../http/pagination.js';
import { listAlertEntries, listCommandEntries } from './eventEntries.js';
import type { LogFilter } from './logFilter.js';
import { listReadingEntries } from './readingEntries.js';
import type { EntryType, LogEntry } from './schemas.js';

/**
 * Each type has its own sequence. Adding these offsets gives one total order of the entries that
 * share a timestamp, with cause before effect: a reading, its alert, the fail-safe command.
 */
const SEQUENCE_OFFSETS: Record<EntryType, number> = { reading: 0, alert: 1e14, command: 2e14 };

/** Readings, commands and alerts in one list, newest first. */
export async function listLogEntries(
  database: Database,
  filter: LogFilter,
  { cursor, limit }: PageQuery,
  reader: AlertReader,
): Promise<Page<LogEntry>> {
  const sources: Record<EntryType, (page: PageQuery) => Promise<(LogEntry & Cursor)[]>> = {
    reading: (page) => listReadingEntries(database, filter, page),
    command: (page) => listCommandEntries(database, filter, page),
    alert: (page) => listAlertEntries(database, filter, reader, page),
  };
  const entryLists = await Promise.all(
    [...new Set(filter.types)].map(async (type) => {
      const offset = SEQUENCE_OFFSETS[type];
      const entries = await sources[type]({
        cursor: cursor && shiftSequenceNumber(cursor, -offset),
        limit: limit + 1,
      });
      return entries.map((entry) => shiftSequenceNumber(entry, offset));
    }),
  );
  return createPage(entryLists.flat().sort(compareNewestFirst), limit);
}

function shiftSequenceNumber<Item extends Cursor>(item: Item, offset: number): Item {
  return { ...item, sequenceNumber: item.sequenceNumber + offset };
}

function compareNewestFirst(first: Cursor, second: Cursor): number {
  return second.at.getTime() - first.at.getTime() || second.sequenceNumber - first.sequenceNumber;
}
