import { sql } from 'kysely';
import { setLockouts } from '../commands/lockouts.js';
import type { Transaction } from '../database/database.js';
import { getLockouts } from './thresholdBreaches.js';

/** Called after the device moved to another zone. The lockouts of the removed links go too. */
export async function removeCrossZoneTargets(
  transaction: Transaction,
  deviceId: string,
  now: Date,
): Promise<void> {
  const { rows } = await sql<{ thresholdId: string }>`
    DELETE FROM fail_safe_targets AS link
    USING thresholds, devices AS source, devices AS target
    WHERE thresholds.id = threshold_id
      AND source.id = thresholds.device_id AND target.id = link.device_id
      AND ${deviceId} IN (source.id, target.id) AND source.zone_id <> target.zone_id
    RETURNING threshold_id`.execute(transaction);
  const thresholdIds = rows.map(({ thresholdId }) => thresholdId);
  await setLockouts(transaction, await getLockouts(transaction, thresholdIds), now);
}
