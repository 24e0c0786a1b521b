import { sql } from 'kysely';
import { addDays } from '../clock.js';
import type { Database } from '../database/database.js';
import { METRICS } from '../devices/metricCatalog.js';
import type { PageQuery } from '../http/pagination.js';
import { matchBeforeCursor, type EntryOf } from './eventEntries.js';
import {
  matchSeriesReadings,
  matchSeriesRollups,
  selectSeries,
  type LogFilter,
} from './logFilter.js';

const RECENT_DAYS = 2;

/**
 * One entry per device and timestamp, newest first; its sequence number is the device's.
 *
 * Readings have no index on time alone, which would slow ingestion. So the query probes each
 * series for its newest reading, keeps the `limit` devices with the newest, and reads only those.
 * A probe tries the last two heartbeats first, and all partitions only if the rollups show readings.
 */
export async function listReadingEntries(
  database: Database,
  filter: LogFilter,
  { cursor, limit }: PageQuery,
): Promise<EntryOf<'reading'>[]> {
  const cursorEnd = cursor && new Date(cursor.at.getTime() + 1);
  const range = { ...filter, end: cursorEnd && cursorEnd < filter.end ? cursorEnd : filter.end };
  const isBeforeCursor = matchBeforeCursor('at', 'series.sequenceNumber', cursor);
  // The bound on latest_at skips the index entries of other metrics when this one has stopped.
  const isCandidate = sql`${matchSeriesReadings(range)} AND at <= latest_at AND ${isBeforeCursor}`;
  // The constant bound prunes partitions; the other ends the scan of an index page early.
  const isRecent = sql`
    at >= ${addDays(range.end, -RECENT_DAYS)}
    AND at >= least(latest_at, ${range.end}) - heartbeat_sec * interval '2 seconds'`;

  const { rows } = await sql<Omit<EntryOf<'reading'>, 'id' | 'type'>>`
    WITH series AS (${selectSeries(filter)}),
    newest_devices AS (
      SELECT device_id, max(at) AS newest_at
      FROM series, LATERAL (SELECT coalesce(
        (SELECT at FROM readings WHERE ${isCandidate} AND ${isRecent}
          ORDER BY at DESC LIMIT 1),
        (SELECT at FROM readings
          WHERE ${isCandidate} AND EXISTS (SELECT FROM hourly_readings WHERE ${matchSeriesRollups(range)})
          ORDER BY at DESC LIMIT 1)
      ) AS at OFFSET 0) AS newest
      WHERE at IS NOT NULL
      GROUP BY device_id, sequence_number
      ORDER BY newest_at DESC, sequence_number DESC LIMIT ${limit}
    ),
    lower_bound AS (
      SELECT CASE WHEN count(*) = ${limit} THEN min(newest_at) ELSE '-infinity' END AS oldest_at
      FROM newest_devices
    )
    SELECT device_id, device_name, sequence_number, at,
      json_agg(
        json_build_object('metric', metric, 'value', value)
        ORDER BY array_position(${METRICS}::text[], metric), value
      ) AS readings
    FROM series JOIN newest_devices USING (device_id), LATERAL (
      SELECT at, array_agg(value) AS stored_values FROM readings
      WHERE ${isCandidate} AND at >= (SELECT oldest_at FROM lower_bound)
      GROUP BY at ORDER BY at DESC LIMIT ${limit}
    ) AS candidates, unnest(stored_values) AS value
    GROUP BY at, sequence_number, device_id, device_name
    ORDER BY at DESC, sequence_number DESC LIMIT ${limit}`.execute(database);
  return rows.map((row) => ({
    ...row,
    type: 'reading',
    id: `${row.deviceId}_${row.at.getTime()}`,
  }));
}
