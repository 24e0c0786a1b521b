import { stringify } from 'csv-stringify/sync';
import type { AlertReader } from '../alerts/alertText.js';
import type { Database } from '../database/database.js';
import { CSV_COLUMNS, listCsvRecords } from './csvRecords.js';
import { createIsoTimeFormatter } from './isoTimeFormatter.js';
import type { LogFilter } from './logFilter.js';
import type { TimeRange } from './timeRange.js';

/** `escape_formulas` applies to strings only, so a negative number stays a number. */
const CSV_OPTIONS = {
  escape_formulas: true,
  record_delimiter: 'windows',
  quote_record_delimiter: true,
} as const;

export interface CsvExport {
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
  // Without a byte order mark, Excel misreads "°C".
  yield stringify([CSV_COLUMNS], { ...CSV_OPTIONS, bom: true });
  for (const window of windows) {
    const records = await listCsvRecords(database, { ...filter, ...window }, reader);
    const rows = records.map((record) =>
      CSV_COLUMNS.map((column) => (column === 'time' ? formatTime(record.atMs) : record[column])),
    );
    yield stringify(rows, CSV_OPTIONS);
  }
  if (hasNulTerminator) yield '\0';
}
