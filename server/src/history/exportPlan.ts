import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database.js';
import { Problem } from '../http/problem.js';
import { divideIntoWindows, type HourCount } from './exportWindows.js';
import { matchEvents, matchSeriesRollups, selectSeries, type LogFilter } from './logFilter.js';
import type { EntryType } from './schemas.js';
import type { TimeRange } from './timeRange.js';

const MAX_ROW_COUNT = 10_000_000;
/** Bounds the work of counting: each rollup, command and alert is one counted item. */
const MAX_COUNTED_ITEMS = 500_000;
/** An export holds one window in memory at a time. */
const WINDOW_ROW_COUNT = 2000;

interface ExportPlan {
  /** From hourly rollups, so it can include readings just outside the range. */
  estimatedRowCount: number;
  windows: TimeRange[];
}

/** Counts the rows of an export, and refuses one that is too large before anything is sent. */
export async function planExport(database: Database, filter: LogFilter): Promise<ExportPlan> {
  const itemQueries: Record<EntryType, RawBuilder<unknown>> = {
    reading: sql`
      SELECT hour_start AS at, reading_count AS row_count FROM (${selectSeries(filter)}) AS series,
      LATERAL (SELECT * FROM hourly_readings WHERE ${matchSeriesRollups(filter)} OFFSET 0) AS rollups`,
    command: sql`SELECT sent_at AS at, 1 AS row_count FROM commands WHERE ${matchEvents('commands', filter)}`,
    alert: sql`SELECT at, 1 AS row_count FROM alerts WHERE ${matchEvents('alerts', filter)}`,
  };
  const selectedQueries = [...new Set(filter.types)].map((type) => itemQueries[type]);
  const { rows: hours } = await sql<HourCount & { itemCount: number }>`
    SELECT date_trunc('hour', at) AS hour_start, sum(row_count) AS row_count, count(*) AS item_count
    FROM (${sql.join(selectedQueries, sql` UNION ALL `)} LIMIT ${MAX_COUNTED_ITEMS + 1}) AS items
    GROUP BY 1 ORDER BY 1`.execute(database);

  const estimatedRowCount = hours.reduce((total, { rowCount }) => total + rowCount, 0);
  const itemCount = hours.reduce((total, hour) => total + hour.itemCount, 0);
  if (estimatedRowCount > MAX_ROW_COUNT || itemCount > MAX_COUNTED_ITEMS) {
    throw new Problem('export_too_large', {
      detail: `An export holds at most ${MAX_ROW_COUNT} rows, and ${MAX_COUNTED_ITEMS} commands, alerts and hours of one metric`,
    });
  }
  return { estimatedRowCount, windows: divideIntoWindows(filter, hours, WINDOW_ROW_COUNT) };
}
