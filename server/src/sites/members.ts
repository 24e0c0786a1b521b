import { sql } from 'kysely';
import type { Database, Transaction } from '../database/database.js';
import type { MembershipStatus } from '../database/schema.generated.js';
import { createNotFoundProblem, Problem } from '../http/problem.js';
import type { AssignableRole, Membership } from './memberSchemas.js';
import { lockSite } from './siteQueries.js';

export interface MembershipKey {
  siteId: string;
  membershipId: string;
}

/** Active members by role, then invites. Expiry is derived from `now`, so it is never late. */
export function listMemberships(
  database: Database,
  siteId: string,
  now: Date,
): Promise<Membership[]> {
  return database
    .selectFrom('memberships')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .select(['memberships.id', 'siteId', 'userId', 'displayName', 'inviteEmail', 'role'])
    .select([
      'invitedAt',
      'expiresAt',
      sql<MembershipStatus>`
        CASE WHEN status = 'pending' AND expires_at <= ${now} THEN 'expired' ELSE status END
      `.as('status'),
    ])
    .where('siteId', '=', siteId)
    .where('status', '!=', 'removed')
    .orderBy((expression) => expression('status', '!=', 'active'))
    .orderBy('role')
    .orderBy('inviteEmail')
    .execute();
}

/** Locks the membership's site, so the result stays true until commit. */
export async function lockMembership(
  transaction: Transaction,
  { siteId, membershipId }: MembershipKey,
  now: Date,
): Promise<Membership> {
  await lockSite(transaction, siteId);
  const memberships = await listMemberships(transaction, siteId, now);
  const membership = memberships.find(({ id }) => id === membershipId);
  if (!membership) throw createNotFoundProblem();
  return membership;
}

export async function changeRole(
  transaction: Transaction,
  key: MembershipKey,
  role: AssignableRole,
  now: Date,
): Promise<Membership> {
  const membership = await lockMembership(transaction, key, now);
  if (membership.role === 'owner') throw new Problem('owner_must_hand_over');
  await transaction
    .updateTable('memberships')
    .set({ role })
    .where('id', '=', membership.id)
    .execute();
  return { ...membership, role };
}

/** Removes a member, or revokes an invite. */
export async function removeMembership(
  transaction: Transaction,
  key: MembershipKey,
  now: Date,
): Promise<void> {
  const { id, role } = await lockMembership(transaction, key, now);
  if (role === 'owner') throw new Problem('owner_must_hand_over');
  await transaction
    .updateTable('memberships')
    .set({ status: 'removed' })
    .where('id', '=', id)
    .execute();
}

export async function leaveSite(
  transaction: Transaction,
  { siteId, userId }: { siteId: string; userId: string },
  now: Date,
): Promise<void> {
  const { id: membershipId } = await transaction
    .selectFrom('memberships')
    .select('id')
    .where('siteId', '=', siteId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundProblem);
  await removeMembership(transaction, { siteId, membershipId }, now);
}
