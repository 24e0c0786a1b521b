import { sql } from 'kysely';
import type { Database, Transaction } from '../database/database.js';
import { isConstraintViolation } from '../database/errors.js';
import { createNotFoundProblem, Problem } from '../http/problem.js';
import type { Zone, ZoneRequest } from './schemas.js';
import { lockSite } from './siteQueries.js';

const MAX_ZONES_PER_SITE = 200;

const ZONE_COLUMNS = [
  'id',
  'siteId',
  'name',
  'kind',
  sql<number>`(
    SELECT count(*) FROM devices WHERE site_id = zones.site_id AND zone_id = zones.id
  )`.as('deviceCount'),
] as const;

export function listZones(database: Database, siteId: string): Promise<Zone[]> {
  return database
    .selectFrom('zones')
    .select(ZONE_COLUMNS)
    .where('siteId', '=', siteId)
    .orderBy('sequenceNumber')
    .execute();
}

export async function createZone(
  transaction: Transaction,
  siteId: string,
  request: ZoneRequest,
): Promise<Zone> {
  await lockSite(transaction, siteId);
  if ((await listZones(transaction, siteId)).length >= MAX_ZONES_PER_SITE) {
    throw new Problem('zone_limit_reached', { params: { limit: MAX_ZONES_PER_SITE } });
  }
  return transaction
    .insertInto('zones')
    .values({ ...request, siteId })
    .returning(ZONE_COLUMNS)
    .executeTakeFirstOrThrow()
    .catch(rethrowAsProblem);
}

export function updateZone(
  database: Database,
  zoneId: string,
  { name, kind }: Partial<ZoneRequest>,
): Promise<Zone> {
  return database
    .updateTable('zones')
    .set({ name: name ?? sql.ref('name'), kind: kind ?? sql.ref('kind') })
    .where('id', '=', zoneId)
    .returning(ZONE_COLUMNS)
    .executeTakeFirstOrThrow(createNotFoundProblem)
    .catch(rethrowAsProblem);
}

export async function deleteZone(database: Database, zoneId: string): Promise<void> {
  await database.deleteFrom('zones').where('id', '=', zoneId).execute().catch(rethrowAsProblem);
}

function rethrowAsProblem(error: unknown): never {
  if (isConstraintViolation(error, 'zones_unique_name')) {
    throw new Problem('zone_name_taken', { path: 'name' });
  }
  if (isConstraintViolation(error, 'devices_zone_fkey')) throw new Problem('zone_not_empty');
  throw error;
}
