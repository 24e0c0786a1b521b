import { sql } from 'kysely';
import type { Database } from '../database/database.js';
import type { MemberRole } from '../database/schema.generated.js';
import { createNotFoundProblem, Problem } from '../http/problem.js';

const ROLE_RANKS: Record<MemberRole, number> = { viewer: 0, operator: 1, owner: 2 };

/** The tables whose rows belong to one site. */
type SiteResource =
  | 'sites'
  | 'zones'
  | 'memberships'
  | 'devices'
  | 'commands'
  | 'thresholds'
  | 'routines'
  | 'routineRuns'
  | 'alerts';

/**
 * Requires `role` or higher on the site that owns the resource named by the path's `:id`.
 * A route without `:id` names the site by `siteId` in its body or query.
 */
export interface SiteAccess {
  role: MemberRole;
  resource: SiteResource;
}

/** The site of a request, with the caller's role on it. */
export interface AuthorizedSite {
  id: string;
  name: string;
  timezone: string;
  lat: number;
  lon: number;
  role: MemberRole;
}

/** A non-member gets the same answer as for a resource that does not exist. */
export async function authorizeSite(
  database: Database,
  { role, resource }: SiteAccess,
  { userId, resourceId }: { userId: string; resourceId: string },
): Promise<AuthorizedSite> {
  const siteId =
    resource === 'sites'
      ? resourceId
      : sql<string>`(SELECT site_id FROM ${sql.table(resource)} WHERE id = ${resourceId})`;
  const site = await database
    .selectFrom('sites')
    .innerJoin('memberships', 'memberships.siteId', 'sites.id')
    .select(['sites.id', 'sites.name', 'timezone', 'lat', 'lon', 'role'])
    .where('sites.id', '=', siteId)
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow(createNotFoundProblem);
  if (ROLE_RANKS[site.role] < ROLE_RANKS[role]) {
    throw new Problem('role_required', {
      detail: `Role ${role} or higher is required; the caller's role is ${site.role}`,
      params: { requiredRole: role },
    });
  }
  return site;
}
