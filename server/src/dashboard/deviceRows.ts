import { sql, type InferResult } from 'kysely';
import { lockoutAlertIdExpression } from '../commands/outputQueries.js';
import type { Database } from '../database/database.js';
import type { AlertSeverity } from '../database/schema.generated.js';
import type { Metric } from '../devices/metricCatalog.js';

type ReadingTuple = [metric: Metric, value: number, atEpochMs: number];

const readingsExpression = sql<ReadingTuple[] | null>`(
  SELECT json_agg(json_build_array(metric, value, date_part('epoch', at) * 1000))
  FROM latest_readings WHERE device_id = devices.id
)`;

/** Whole seconds usually equal the readings' timestamp, which makes the response compress better. */
const lastSeenExpression = sql<number | null>`floor(date_part('epoch', last_seen_at))`;

const isConfigConfirmedExpression = sql<boolean>`
  applied_config_version IS NOT DISTINCT FROM config_version`;

const alertSeverityExpression = sql<AlertSeverity | null>`(
  SELECT max(severity) FROM alerts WHERE device_id = devices.id AND resolved_at IS NULL
)`;

/** Devices in display order, with everything that a tile shows. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers it.
export function selectDeviceRows(database: Database) {
  return database
    .selectFrom('devices')
    .innerJoin('deviceLiveness as liveness', 'liveness.deviceId', 'devices.id')
    .innerJoin('deviceOutputs as output', 'output.deviceId', 'devices.id')
    .leftJoin('commands as run', 'run.id', 'output.runCommandId')
    .leftJoin('users', 'users.id', 'run.userId')
    .leftJoin('routines', 'routines.id', 'run.routineId')
    .leftJoin('commands as unacked', (join) =>
      join.onRef('unacked.id', '=', 'output.newestCommandId').on('unacked.ackAt', 'is', null),
    )
    .select(['devices.id', 'devices.siteId', 'zoneId', 'serial', 'devices.name', 'kind', 'fault'])
    .select(['hasOutput', 'isLifeSupport', 'failSafe', 'heartbeatSec', 'maxRunDurationMin'])
    .select(['isOffline', 'isOn', 'changedAt', 'runEndsAt', 'latchedAt', 'isLatchConfirmed'])
    .select([
      'run.source as runSource',
      'run.sentAt as runSentAt',
      'unacked.id as unackedCommandId',
    ])
    .select(({ fn }) => [
      fn.coalesce('users.displayName', 'routines.name').as('startedByName'),
      sql<Metric[]>`to_json(metrics)`.as('metrics'),
      isConfigConfirmedExpression.as('isConfigConfirmed'),
      lastSeenExpression.as('lastSeenEpochSec'),
      readingsExpression.as('readings'),
      alertSeverityExpression.as('alertSeverity'),
      lockoutAlertIdExpression.as('lockoutAlertId'),
    ])
    .orderBy('devices.sequenceNumber');
}

export type DeviceRow = InferResult<ReturnType<typeof selectDeviceRows>>[number];
