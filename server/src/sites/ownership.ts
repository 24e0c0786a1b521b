import type { Transaction } from '../database/database.js';
import { Problem } from '../http/problem.js';
import { lockMembership, type MembershipKey } from './members.js';
import { lockSite } from './siteQueries.js';

/** Repeats the access check under the site's lock, since a concurrent request can hand the site over. */
export async function lockSiteAsOwner(
  transaction: Transaction,
  { siteId, userId }: { siteId: string; userId: string },
): Promise<void> {
  const { ownerId } = await lockSite(transaction, siteId);
  if (ownerId !== userId) throw new Problem('role_required', { params: { requiredRole: 'owner' } });
}

/** Makes the member the Owner, and `userId`, the current Owner, an Operator. */
export async function handOverSite(
  transaction: Transaction,
  { siteId, membershipId, userId }: MembershipKey & { userId: string },
  now: Date,
): Promise<void> {
  await lockSiteAsOwner(transaction, { siteId, userId });
  const successor = await lockMembership(transaction, { siteId, membershipId }, now);
  if (successor.status !== 'active' || !successor.userId) throw new Problem('member_not_active');

  const memberships = transaction.updateTable('memberships').where('siteId', '=', siteId);
  await memberships.set({ role: 'operator' }).where('role', '=', 'owner').execute();
  await memberships.set({ role: 'owner' }).where('id', '=', membershipId).execute();
  await transaction
    .updateTable('sites')
    .set({ ownerId: successor.userId })
    .where('id', '=', siteId)
    .execute();
}
