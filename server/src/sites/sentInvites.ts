import { addDays } from '../clock.js';
import type { Database, Transaction } from '../database/database.js';
import { Problem } from '../http/problem.js';
import { listMemberships, lockMembership, type MembershipKey } from './members.js';
import type { InviteRequest, Membership } from './memberSchemas.js';
import { lockSite } from './siteQueries.js';

export const INVITE_LIFETIME_DAYS = 7;
const INACTIVE_RETENTION_DAYS = 90;
/** Invites count too, expired ones included, so that accepting or resending never exceeds it. */
const MAX_MEMBERS_PER_SITE = 50;

/** An address whose invite expired, or whose member was removed, can be invited again. */
export async function createInvite(
  transaction: Transaction,
  { siteId, email, role }: InviteRequest,
  invitedBy: string,
  now: Date,
): Promise<Membership> {
  await lockSite(transaction, siteId);
  const memberships = await listMemberships(transaction, siteId, now);
  const existing = memberships.find(({ inviteEmail }) => inviteEmail === email);
  const path = 'email';
  if (existing?.userId === invitedBy) throw new Problem('cannot_invite_self', { path });
  if (existing?.status === 'active') throw new Problem('already_member', { path });
  if (existing?.status === 'pending') throw new Problem('already_invited', { path });
  if (!existing && memberships.length >= MAX_MEMBERS_PER_SITE) {
    throw new Problem('member_limit_reached', { params: { limit: MAX_MEMBERS_PER_SITE } });
  }
  return saveInvite(transaction, { siteId, inviteEmail: email, role }, invitedBy, now);
}

/** Gives a pending or expired invite a new lifetime. */
export async function renewInvite(
  transaction: Transaction,
  key: MembershipKey,
  invitedBy: string,
  now: Date,
): Promise<Membership> {
  const membership = await lockMembership(transaction, key, now);
  if (membership.status === 'active') throw new Problem('already_member');
  return saveInvite(transaction, membership, invitedBy, now);
}

/** Keeps the addresses of people who never joined, or who left, from being stored for good. */
export async function deleteOldInactiveMemberships(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom('memberships')
    .where('status', '!=', 'active')
    .where('invitedAt', '<', addDays(now, -INACTIVE_RETENTION_DAYS))
    .execute();
}

async function saveInvite(
  transaction: Transaction,
  { siteId, inviteEmail, role }: Pick<Membership, 'siteId' | 'inviteEmail' | 'role'>,
  invitedBy: string,
  now: Date,
): Promise<Membership> {
  const fields = {
    role,
    status: 'pending',
    userId: null,
    invitedBy,
    invitedAt: now,
    expiresAt: addDays(now, INVITE_LIFETIME_DAYS),
  } as const;
  const membership = await transaction
    .insertInto('memberships')
    .values({ siteId, inviteEmail, ...fields })
    .onConflict((conflict) => conflict.columns(['inviteEmail', 'siteId']).doUpdateSet(fields))
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...membership, displayName: null };
}
