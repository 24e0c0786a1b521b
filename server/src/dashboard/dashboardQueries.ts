import { selectAlerts, toAlert } from '../alerts/alertQueries.js';
import type { AlertReader } from '../alerts/alertText.js';
import { getCommands } from '../commands/outputQueries.js';
import type { Database } from '../database/database.js';
import { matchAny } from '../database/sqlFragments.js';
import { createNotFoundProblem } from '../http/problem.js';
import { selectDeviceRows, type DeviceRow } from './deviceRows.js';
import type { Dashboard, Device } from './schemas.js';
import { toDevice } from './toDevice.js';

export async function getDashboard(
  database: Database,
  siteId: string,
  reader: AlertReader,
  now: Date,
): Promise<Dashboard> {
  const rows = await selectDeviceRows(database).where('devices.siteId', '=', siteId).execute();
  const devices = await toDevices(database, rows, reader, now);
  const zones = await database
    .selectFrom('zones')
    .selectAll()
    .where('siteId', '=', siteId)
    .orderBy('sequenceNumber')
    .execute();
  return {
    zones: zones.map((zone) => ({
      ...zone,
      devices: devices.filter(({ zoneId }) => zoneId === zone.id),
    })),
  };
}

export async function getDevice(
  database: Database,
  deviceId: string,
  reader: AlertReader,
  now: Date,
): Promise<Device> {
  const rows = await selectDeviceRows(database).where('devices.id', '=', deviceId).execute();
  const [device] = await toDevices(database, rows, reader, now);
  if (!device) throw createNotFoundProblem();
  return device;
}

async function toDevices(
  database: Database,
  rows: DeviceRow[],
  reader: AlertReader,
  now: Date,
): Promise<Device[]> {
  const commands = await getCommands(
    database,
    rows.flatMap((row) => row.unackedCommandId ?? []),
  );
  const lockouts = await getLockouts(
    database,
    rows.flatMap((row) => row.lockoutAlertId ?? []),
    reader,
  );
  return rows.map((row) => {
    const unackedCommand = commands.get(row.unackedCommandId ?? '');
    return toDevice(
      row,
      { unackedCommand, lockout: lockouts.get(row.lockoutAlertId ?? '') ?? null },
      now,
    );
  });
}

/** Keyed by alert id. */
async function getLockouts(
  database: Database,
  alertIds: string[],
  reader: AlertReader,
): Promise<Map<string, Device['lockout']>> {
  if (alertIds.length === 0) return new Map();
  const rows = await selectAlerts(database).where(matchAny('alerts.id', alertIds)).execute();
  return new Map(
    rows.map((row) => [row.id, { alertId: row.id, alertTitle: toAlert(row, reader).title }]),
  );
}
