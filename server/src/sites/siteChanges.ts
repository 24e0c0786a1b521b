import { lockUser } from '../accounts/users.js';
import type { Transaction } from '../database/database.js';
import { Problem } from '../http/problem.js';
import type { Site, SiteRequest } from './schemas.js';
import { listSites } from './siteQueries.js';

const MAX_OWNED_SITES = 20;

/** Returns the id of the new site, whose Owner is `userId`. */
export async function createSite(
  transaction: Transaction,
  { userId, email }: { userId: string; email: string },
  request: SiteRequest,
  now: Date,
): Promise<string> {
  if ((await lockOwnedSites(transaction, userId)).length >= MAX_OWNED_SITES) {
    throw new Problem('site_limit_reached', { params: { limit: MAX_OWNED_SITES } });
  }
  const { id: siteId } = await transaction
    .insertInto('sites')
    .values({ ...request, ownerId: userId, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('memberships')
    .values({ siteId, userId, inviteEmail: email, role: 'owner', status: 'active', invitedAt: now })
    .execute();
  return siteId;
}

/** Until commit, the user gains no site and the returned sites gain no member. */
export async function lockOwnedSites(transaction: Transaction, userId: string): Promise<Site[]> {
  await lockUser(transaction, userId);
  await transaction
    .selectFrom('sites')
    .select('id')
    .where('ownerId', '=', userId)
    .forNoKeyUpdate()
    .execute();
  return (await listSites(transaction, userId)).filter(({ role }) => role === 'owner');
}

export async function updateSite(
  transaction: Transaction,
  siteId: string,
  changes: Partial<SiteRequest>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await transaction.updateTable('sites').set(changes).where('id', '=', siteId).execute();
}
