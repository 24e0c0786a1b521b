import type { Database, Transaction } from '../database/database.js';
import { enqueueJobs } from '../database/jobQueue.js';

/**
 * Ends the user's sessions, memberships and invites, and enqueues the erasure. Everything that is
 * keyed by the address goes here and not in the job, which must not touch a newer account with it.
 */
export async function closeAccount(
  transaction: Transaction,
  { userId, email }: { userId: string; email: string },
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ deletionRequestedAt: now })
    .where('id', '=', userId)
    .execute();
  await transaction.deleteFrom('sessions').where('userId', '=', userId).execute();
  await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
  await transaction.deleteFrom('memberships').where('inviteEmail', '=', email).execute();
  await enqueueJobs(transaction, [{ taskName: 'erase_account', payload: { userId } }]);
}

/** The foreign keys detach the user's commands, alerts and routines on other sites. */
export async function eraseAccount(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}
