import { sql } from 'kysely';
import type { Database, Transaction } from '../database/database.js';
import { createNotFoundProblem } from '../http/problem.js';
import type { Site } from './schemas.js';

/** The sites of which the user is an active member, oldest first. */
export function listSites(database: Database, userId: string, siteId?: string): Promise<Site[]> {
  return database
    .selectFrom('sites')
    .innerJoin('memberships', 'memberships.siteId', 'sites.id')
    .selectAll('sites')
    .select([
      'role',
      sql<number>`(SELECT count(*) FROM devices WHERE site_id = sites.id)`.as('deviceCount'),
      sql<number>`(
        SELECT count(*) FROM memberships WHERE site_id = sites.id AND status = 'active'
      )`.as('memberCount'),
    ])
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .$if(siteId !== undefined, (query) => query.where('sites.id', '=', siteId!))
    .orderBy('sites.createdAt')
    .orderBy('sites.name')
    .execute();
}

export async function getSite(database: Database, userId: string, siteId: string): Promise<Site> {
  const [site] = await listSites(database, userId, siteId);
  if (!site) throw createNotFoundProblem();
  return site;
}

/** Serialises changes to a site's members, zones and set of devices until commit. */
export function lockSite(transaction: Transaction, siteId: string): Promise<{ ownerId: string }> {
  return transaction
    .selectFrom('sites')
    .select('ownerId')
    .where('id', '=', siteId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundProblem);
}
