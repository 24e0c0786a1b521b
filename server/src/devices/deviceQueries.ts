import { sql } from 'kysely';
import type { Database, Transaction } from '../database/database.js';
import { matchAny } from '../database/sqlFragments.js';

/** Unclaimed and revoked serials are absent. */
export async function findDeviceIdsBySerial(
  database: Database,
  serials: string[],
): Promise<Map<string, string>> {
  const devices = await database
    .selectFrom('devices')
    .innerJoin('inventory', 'inventory.serial', 'devices.serial')
    .select(['devices.serial', 'devices.id'])
    .where(matchAny('devices.serial', serials))
    .where('revokedAt', 'is', null)
    .execute();
  return new Map(devices.map(({ serial, id }) => [serial, id]));
}

export async function saveAppliedConfigVersions(
  transaction: Transaction,
  versionsByDeviceId: Map<string, number>,
): Promise<void> {
  if (versionsByDeviceId.size === 0) return;
  await sql`
    UPDATE devices SET applied_config_version = version
    FROM unnest(${[...versionsByDeviceId.keys()]}::uuid[], ${[...versionsByDeviceId.values()]}::integer[])
      AS echo(device_id, version)
    WHERE id = device_id AND applied_config_version IS DISTINCT FROM version`.execute(transaction);
}
