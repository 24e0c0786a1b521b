import { sql } from 'kysely';
import type { AlertReader } from '../alerts/alertText.js';
import type { Database } from '../database/database.js';
import type { UnitSystem } from '../database/schema.generated.js';
import { convertMetricValue, type Metric } from '../devices/metricCatalog.js';
import { listAlertEntries, listCommandEntries, type EntryOf } from './eventEntries.js';
import { matchSeriesReadings, selectSeries, type LogFilter } from './logFilter.js';

/** Drops the binary rounding error of a unit conversion. */
const VALUE_SCALE = 1e6;

const UNNAMED_SENDERS = { manual: 'Former member', routine: '', failsafe: '' };

/** The columns of the CSV file, in order. */
export const CSV_COLUMNS = [
  'time',
  'device',
  'type',
  'name',
  'value',
  'unit',
  'source',
  'sender',
  'status',
  'message',
] as const;

export type CsvRecord = Partial<Record<(typeof CSV_COLUMNS)[number], string | number | null>> & {
  atMs: number;
};

interface ReadingRow {
  atMs: number;
  deviceName: string;
  metric: Metric;
  value: number;
}

/** Oldest first. The queries run in turn, so that an export uses one connection at most. */
export async function listCsvRecords(
  database: Database,
  filter: LogFilter,
  reader: AlertReader,
): Promise<CsvRecord[]> {
  const { types } = filter;
  const readings = types.includes('reading') ? await listReadings(database, filter) : [];
  const alerts = types.includes('alert') ? await listAlertEntries(database, filter, reader) : [];
  const commands = types.includes('command') ? await listCommandEntries(database, filter) : [];
  return [
    ...readings.map((reading) => toReadingRecord(reading, reader.units)),
    ...alerts.reverse().map(toAlertRecord),
    ...commands.reverse().map(toCommandRecord),
  ].sort((first, second) => first.atMs - second.atMs);
}

async function listReadings(database: Database, filter: LogFilter): Promise<ReadingRow[]> {
  // OFFSET 0 keeps the subquery correlated, so each series is one index range scan.
  const { rows } = await sql<ReadingRow>`
    SELECT round(date_part('epoch', at) * 1000) AS at_ms, device_name, metric, value
    FROM (${selectSeries(filter)}) AS series,
    LATERAL (SELECT at, value FROM readings WHERE ${matchSeriesReadings(filter)} OFFSET 0) AS stored
    ORDER BY at, sequence_number, metric`.execute(database);
  return rows;
}

function toReadingRecord(reading: ReadingRow, units: UnitSystem): CsvRecord {
  const { value, unit } = convertMetricValue(reading.metric, reading.value, units);
  return {
    atMs: reading.atMs,
    device: reading.deviceName,
    type: 'reading',
    name: reading.metric,
    value: Math.round(value * VALUE_SCALE) / VALUE_SCALE,
    unit,
  };
}

function toCommandRecord({ at, deviceName, command, senderName }: EntryOf<'command'>): CsvRecord {
  return {
    atMs: at.getTime(),
    device: deviceName,
    type: 'command',
    name: command.action,
    value: command.durationMin,
    unit: command.durationMin === null ? null : 'min',
    source: command.source,
    sender: senderName ?? UNNAMED_SENDERS[command.source],
    status: command.status,
    message: command.failure,
  };
}

function toAlertRecord({ at, deviceName, alert }: EntryOf<'alert'>): CsvRecord {
  return {
    atMs: at.getTime(),
    device: deviceName,
    type: 'alert',
    name: alert.kind,
    status: alert.severity,
    message: `${alert.title}. ${alert.message}`,
  };
}
