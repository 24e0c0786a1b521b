import type { Database, Transaction } from '../database/database.js';
import { Problem } from '../http/problem.js';
import type { AssignableRole, Invite } from './memberSchemas.js';
import { lockSite } from './siteQueries.js';

interface InviteAnswer {
  membershipId: string;
  userId: string;
  email: string;
}

/** The pending, unexpired invites with one address or one id, oldest first. */
export function listOpenInvites(
  database: Database,
  filter: { inviteEmail: string } | { 'memberships.id': string },
  now: Date,
): Promise<Invite[]> {
  return database
    .selectFrom('memberships')
    .innerJoin('sites', 'sites.id', 'memberships.siteId')
    .leftJoin('users', 'users.id', 'memberships.invitedBy')
    .select(['memberships.id', 'siteId', 'inviteEmail', 'role', 'invitedAt', 'expiresAt'])
    .select(['sites.name as siteName', 'users.displayName as invitedByName'])
    .where((expression) => expression.and(filter))
    .where('status', '=', 'pending')
    .where('expiresAt', '>', now)
    .orderBy('invitedAt')
    .$narrowType<{ role: AssignableRole; expiresAt: Date }>()
    .execute();
}

/** Returns the id of the site. Accepting twice has no further effect. */
export async function acceptInvite(
  transaction: Transaction,
  { membershipId, userId, email }: InviteAnswer,
  now: Date,
): Promise<string> {
  const invite = transaction
    .selectFrom('memberships')
    .select(['siteId', 'expiresAt'])
    .where('id', '=', membershipId)
    .where('inviteEmail', '=', email)
    .where('status', '!=', 'removed');
  const { siteId } = await invite.executeTakeFirstOrThrow(createInviteNotFoundProblem);
  await lockSite(transaction, siteId);
  // Read again: the invite may have been revoked before the lock was granted.
  const { expiresAt } = await invite.executeTakeFirstOrThrow(createInviteNotFoundProblem);
  if (expiresAt && expiresAt <= now) throw new Problem('invite_expired');
  await transaction
    .updateTable('memberships')
    .set({ status: 'active', userId, expiresAt: null })
    .where('id', '=', membershipId)
    .execute();
  return siteId;
}

export async function declineInvite(
  database: Database,
  { membershipId, email }: InviteAnswer,
): Promise<void> {
  await database
    .updateTable('memberships')
    .set({ status: 'removed' })
    .where('id', '=', membershipId)
    .where('inviteEmail', '=', email)
    .where('status', '=', 'pending')
    .returning('id')
    .executeTakeFirstOrThrow(createInviteNotFoundProblem);
}

function createInviteNotFoundProblem(): Problem {
  return new Problem('invite_not_found');
}
