import type { Transaction } from '../database/database.js';
import { removeDevices } from './removeDevices.js';

/** The site must be locked, so that no device is claimed between listing and deleting them. */
export async function removeSite(
  transaction: Transaction,
  siteId: string,
  now: Date,
): Promise<void> {
  const devices = await transaction
    .selectFrom('devices')
    .select('id')
    .where('siteId', '=', siteId)
    .execute();
  const deviceIds = devices.map(({ id }) => id);
  await removeDevices(transaction, deviceIds, now);
  await transaction.deleteFrom('sites').where('id', '=', siteId).execute();
}
