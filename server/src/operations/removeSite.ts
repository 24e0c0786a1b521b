import type { Transaction } from '../database/database.js';
import { removeDevices, type RemovalContext } from './removeDevices.js';

/** The site must be locked, so that no device is claimed between listing and deleting them. */
export async function removeSite(
  transaction: Transaction,
  siteId: string,
  context: RemovalContext,
): Promise<void> {
  const devices = await transaction
    .selectFrom('devices')
    .select('id')
    .where('siteId', '=', siteId)
    .execute();
  const deviceIds = devices.map(({ id }) => id);
  await removeDevices(transaction, deviceIds, context);
  await transaction.deleteFrom('sites').where('id', '=', siteId).execute();
}
