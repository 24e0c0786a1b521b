import { setLockouts } from '../commands/lockouts.js';
import type { Transaction } from '../database/database.js';
import { interruptSequences } from '../routines/routineHooks.js';
import type { Lockout } from '../safety/thresholdBreaches.js';

/** Switches fail-safe targets off and locks them out. A sequence's pump stops before its valve. */
export async function enforceLockouts(
  transaction: Transaction,
  lockouts: Lockout[],
  now: Date,
): Promise<void> {
  const targetIds = lockouts.flatMap(({ deviceIds }) => deviceIds);
  if (targetIds.length > 0) await interruptSequences(transaction, targetIds, now);
  await setLockouts(transaction, lockouts, now);
}
