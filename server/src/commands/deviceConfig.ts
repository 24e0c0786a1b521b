import type { Transaction } from '../database/database.js';
import { matchAny } from '../database/sqlFragments.js';
import { enqueueConfigs } from './outbox.js';

/** Publishes the devices' current settings on `/config` once the transaction commits. */
export async function publishDeviceConfigs(
  transaction: Transaction,
  deviceIds: string[],
): Promise<void> {
  const devices = await transaction
    .selectFrom('devices')
    .select(['serial', 'configVersion as version', 'failSafe', 'heartbeatSec', 'maxRunDurationMin'])
    .where(matchAny('id', deviceIds))
    .orderBy('id')
    // Keeps an older version from being enqueued after a concurrent, newer one.
    .forShare()
    .execute();
  await enqueueConfigs(
    transaction,
    devices.map(({ serial, ...config }) => ({ serial, config })),
  );
}

/**
 * A restarted broker may have lost its retained settings and the status messages that it had
 * queued. A device answers its settings with its status, so this restores both.
 */
export async function publishAllDeviceConfigs(transaction: Transaction): Promise<void> {
  const devices = await transaction.selectFrom('devices').select('id').execute();
  await publishDeviceConfigs(
    transaction,
    devices.map(({ id }) => id),
  );
}
