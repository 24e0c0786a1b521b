import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/database.js';
import type { DB, LimitType } from '../database/schema.generated.js';
import type { Metric } from '../devices/metricCatalog.js';
import { createNotFoundProblem } from '../http/problem.js';
import type { FailSafeLink, Threshold } from './thresholdSchemas.js';

export function listThresholds(database: Database, deviceId: string): Promise<Threshold[]> {
  return selectThresholds(database)
    .where('deviceId', '=', deviceId)
    .orderBy('sequenceNumber')
    .execute();
}

export function getThreshold(database: Database, thresholdId: string): Promise<Threshold> {
  return selectThresholds(database)
    .where('id', '=', thresholdId)
    .executeTakeFirstOrThrow(createNotFoundProblem);
}

function selectThresholds(database: Database): SelectQueryBuilder<DB, 'thresholds', Threshold> {
  return database
    .selectFrom('thresholds')
    .select(['id', 'deviceId', 'metric', 'min', 'max', 'severity'])
    .select([
      sql<Threshold['failSafeTargets']>`ARRAY(
        SELECT json_build_object('deviceId', devices.id, 'deviceName', name, 'limitType', limit_type)
        FROM fail_safe_targets JOIN devices ON devices.id = fail_safe_targets.device_id
        WHERE threshold_id = thresholds.id ORDER BY limit_type, devices.sequence_number
      )`.as('failSafeTargets'),
      sql<LimitType[]>`ARRAY(
        SELECT limit_type::text FROM threshold_breaches
        WHERE threshold_id = thresholds.id ORDER BY threshold_breaches.limit_type
      )`.as('breachedLimits'),
    ])
    .$narrowType<{ metric: Metric }>();
}

/** The links in which the device has the threshold, follows it, or both. */
export async function listFailSafeLinks(
  database: Database,
  deviceId: string,
): Promise<FailSafeLink[]> {
  const { rows } = await sql<FailSafeLink>`
    SELECT threshold_id, metric, limit_type,
      CASE limit_type WHEN 'min' THEN min ELSE max END AS limit,
      source.id AS source_device_id, source.name AS source_device_name,
      target.id AS target_device_id, target.name AS target_device_name,
      source.id <> target.id AS is_removed_by_zone_change
    FROM (
      SELECT * FROM fail_safe_targets WHERE device_id = ${deviceId}
      UNION
      SELECT * FROM fail_safe_targets
      WHERE threshold_id IN (SELECT id FROM thresholds WHERE device_id = ${deviceId})
    ) AS link
    JOIN thresholds ON thresholds.id = threshold_id
    JOIN devices AS source ON source.id = thresholds.device_id
    JOIN devices AS target ON target.id = link.device_id
    ORDER BY thresholds.sequence_number, limit_type, target.sequence_number`.execute(database);
  return rows;
}
