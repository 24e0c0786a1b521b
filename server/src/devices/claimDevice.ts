import { randomInt } from 'node:crypto';
import type { Transaction } from '../database/database.js';
import { Problem } from '../http/problem.js';
import { lockSite } from '../sites/siteQueries.js';
import { getClaimableItem } from './inventory.js';
import type { ClaimRequest } from './schemas.js';
import { lockZoneOfSite } from './zoneCheck.js';

const MAX_DEVICES_PER_SITE = 500;
const MAX_INITIAL_CONFIG_VERSION = 1_000_000;

/** Returns the new device's id. */
export async function claimDevice(
  transaction: Transaction,
  request: ClaimRequest,
  now: Date,
): Promise<string> {
  const { siteId, zoneId, name } = request;
  await checkDeviceLimit(transaction, siteId);
  await lockZoneOfSite(transaction, { siteId, zoneId });
  const item = await getClaimableItem(transaction, request.serial);
  const isLifeSupport = item.kind === 'fan';

  const device = await transaction
    .insertInto('devices')
    .values({
      ...item,
      siteId,
      zoneId,
      name,
      isLifeSupport,
      failSafe: isLifeSupport ? 'hold' : 'off_on_loss',
      // Random, so that a version the device kept from an earlier claim does not confirm this one.
      configVersion: randomInt(1, MAX_INITIAL_CONFIG_VERSION),
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column('serial').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new Problem('device_already_registered', { path: 'serial' }));
  await transaction.insertInto('deviceLiveness').values({ deviceId: device.id }).execute();
  await transaction.insertInto('deviceOutputs').values({ deviceId: device.id }).execute();
  return device.id;
}

/** The site's row lock serialises concurrent claims, so the count stays true until commit. */
async function checkDeviceLimit(transaction: Transaction, siteId: string): Promise<void> {
  await lockSite(transaction, siteId);
  const { deviceCount } = await transaction
    .selectFrom('devices')
    .select(({ fn }) => fn.countAll<number>().as('deviceCount'))
    .where('siteId', '=', siteId)
    .executeTakeFirstOrThrow();
  if (deviceCount >= MAX_DEVICES_PER_SITE) {
    throw new Problem('device_limit_reached', { params: { limit: MAX_DEVICES_PER_SITE } });
  }
}
