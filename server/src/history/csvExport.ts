import { setImmediate } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import type { AlertReader } from '../alerts/alertText.js';
import type { Database } from '../database/database.js';
import { CSV_COLUMNS, listCsvRecords, type CsvRecord } from './csvRecords.js';
import { createIsoTimeFormatter } from './isoTimeFormatter.js';
import type { LogFilter } from './logFilter.js';
import type { TimeRange } from './timeRange.js';

/** Formatting yields to the event loop after each slice, so that a stop never waits behind it. */
const ROWS_PER_SLICE = 50;

/** `escape_formulas` applies to strings only, so a negative number stays a number. */
const CSV_OPTIONS = {
  escape_formulas: true,
  record_delimiter: 'windows',
  quote_record_delimiter: true,
} as const;

interface CsvExport {
  filter: LogFilter;
  windows: TimeRange[];
  reader: AlertReader;
  /** PostgreSQL text cannot hold NUL, so that byte can only mean the end. */
  hasNulTerminator: boolean;
}

/**
 * Yields the file one window at a time. No transaction or cursor spans windows: a slow download
 * holds neither a connection nor a lock that partition maintenance would wait for.
 */
export async function* generateCsv(
  database: Database,
  { filter, windows, reader, hasNulTerminator }: CsvExport,
): AsyncGenerator<string> {
  const formatTime = createIsoTimeFormatter(reader.timezone);
  const toRow = (record: CsvRecord): unknown[] =>
    CSV_COLUMNS.map((column) => (column === 'time' ? formatTime(record.atMs) : record[column]));
  // Without a byte order mark, Excel misreads "°C".
  yield stringify([CSV_COLUMNS], { ...CSV_OPTIONS, bom: true });
  for (const window of windows) {
    const records = await listCsvRecords(database, { ...filter, ...window }, reader);
    let text = '';
    for (let index = 0; index < records.length; index += ROWS_PER_SLICE) {
      text += stringify(records.slice(index, index + ROWS_PER_SLICE).map(toRow), CSV_OPTIONS);
      await setImmediate();
    }
    yield text;
  }
  if (hasNulTerminator) yield '\0';
}
