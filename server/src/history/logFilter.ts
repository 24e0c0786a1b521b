import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { EntryType } from './schemas.js';
import type { TimeRange } from './timeRange.js';

/** The entries of one device, or of the whole site when `deviceId` is undefined. */
export interface LogFilter extends TimeRange {
  siteId: string;
  deviceId?: string;
  types: EntryType[];
}

const TIME_COLUMNS = { commands: 'commands.sentAt', alerts: 'alerts.at' };

export function matchEvents(
  table: keyof typeof TIME_COLUMNS,
  { siteId, deviceId, start, end }: LogFilter,
): RawBuilder<SqlBool> {
  const ownerColumn = sql.ref(deviceId ? `${table}.deviceId` : `${table}.siteId`);
  const timeColumn = sql.ref(TIME_COLUMNS[table]);
  return sql`${ownerColumn} = ${deviceId ?? siteId} AND ${timeColumn} >= ${start} AND ${timeColumn} < ${end}`;
}

/** One row per device and stored metric. */
export function selectSeries({ siteId, deviceId }: LogFilter): RawBuilder<unknown> {
  return sql`
    SELECT device_id, metric, sequence_number, name AS device_name, heartbeat_sec, at AS latest_at
    FROM devices JOIN latest_readings ON device_id = id
    WHERE ${sql.ref(deviceId ? 'id' : 'siteId')} = ${deviceId ?? siteId}`;
}

/** For a subquery on `hourly_readings` that is correlated with `series`. */
export function matchSeriesRollups({ start, end }: TimeRange): RawBuilder<SqlBool> {
  return sql`
    device_id = series.device_id AND metric = series.metric
    AND hour_start >= date_trunc('hour', ${start}::timestamptz) AND hour_start < ${end}`;
}

/** For a subquery on `readings` that is correlated with `series`. */
export function matchSeriesReadings({ start, end }: TimeRange): RawBuilder<SqlBool> {
  return sql`device_id = series.device_id AND metric = series.metric AND at >= ${start} AND at < ${end}`;
}
