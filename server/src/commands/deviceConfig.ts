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

/** Covers a broker that lost its retained messages before the devices read them. */
export async function publishUnconfirmedConfigs(transaction: Transaction): Promise<void> {
  const devices = await transaction
    .selectFrom('devices')
    .select('id')
    .whereRef('appliedConfigVersion', 'is distinct from', 'configVersion')
    .execute();
  await publishDeviceConfigs(
    transaction,
    devices.map(({ id }) => id),
  );
}
