/* eslint-disable */
import type { Transaction } from '../database/database.js';
import { matchAny } from '../database/sqlFragments.js';

/** Records that the devices sent a message at `now`, and resolves their offline alerts. */
export async function recordHeartbeats(
  transaction: Transaction,
  deviceIds: string[],
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('deviceLiveness')
    .set({ lastSeenAt: now, isOffline: false })
    .where(matchAny('deviceId', deviceIds))
    .execute();
}
