import type { Transaction } from '../database/database.js';
import { createNotFoundProblem } from '../http/problem.js';
import type { DeviceChanges } from './schemas.js';
import { lockZoneOfSite } from './zoneCheck.js';

/** The settings that the device itself applies. */
const CONFIG_FIELDS = ['failSafe', 'heartbeatSec', 'maxRunDurationMin'] as const;

export async function updateDevice(
  transaction: Transaction,
  deviceId: string,
  changes: DeviceChanges,
  now: Date,
): Promise<{ isConfigChanged: boolean; isZoneChanged: boolean }> {
  const device = await transaction
    .selectFrom('devices')
    .selectAll()
    .where('id', '=', deviceId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundProblem);
  const { zoneId = device.zoneId, heartbeatSec = device.heartbeatSec } = changes;
  await lockZoneOfSite(transaction, { siteId: device.siteId, zoneId });
  const isConfigChanged = CONFIG_FIELDS.some(
    (field) => changes[field] !== undefined && changes[field] !== device[field],
  );
  await transaction
    .updateTable('devices')
    .set({
      ...changes,
      configVersion: device.configVersion + (isConfigChanged ? 1 : 0),
      heartbeatChangedAt: heartbeatSec === device.heartbeatSec ? device.heartbeatChangedAt : now,
    })
    .where('id', '=', deviceId)
    .execute();
  return { isConfigChanged, isZoneChanged: zoneId !== device.zoneId };
}
