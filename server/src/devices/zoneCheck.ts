import type { Transaction } from '../database/database.js';
import { Problem } from '../http/problem.js';

/** Refuses a zone of another site, and keeps the zone from being deleted until commit. */
export async function lockZoneOfSite(
  transaction: Transaction,
  { siteId, zoneId }: { siteId: string; zoneId: string },
): Promise<void> {
  await transaction
    .selectFrom('zones')
    .select('id')
    .where('id', '=', zoneId)
    .where('siteId', '=', siteId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new Problem('zone_not_found', { path: 'zoneId' }));
}
