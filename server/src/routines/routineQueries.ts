import { sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import type { Database, Transaction } from '../database/database.js';
import type { Routines } from '../database/schema.generated.js';
import { createNotFoundProblem } from '../http/problem.js';
import type { RoutineDefinition } from './schemas/definition.js';
import type { DisabledReason } from './schemas/routine.js';
import type { SitePosition } from './triggers/schedule.js';
import type { TriggerState } from './triggers/triggerState.js';

/** A routine's row, with what its trigger needs to know of the site and the sensor. */
export interface StoredRoutine
  extends Omit<Selectable<Routines>, keyof RoutineDefinition>, RoutineDefinition, SitePosition {
  disabledReason: DisabledReason | null;
  /** That of the trigger's sensor; null for other triggers. */
  heartbeatSec: number | null;
}

type TriggerProgress = TriggerState & Pick<StoredRoutine, 'id' | 'occurrenceCount'>;

const PROGRESS_FIELDS: (keyof TriggerProgress)[] = [
  'id',
  'holdingSince',
  'lastObservedAt',
  'lastValue',
  'lastFiredAt',
  'isConsumed',
  'isSkipLogged',
  'occurrenceCount',
];

/** Matches the routines that are enabled and not paused. */
export function matchActiveRoutines(now: Date): Expression<SqlBool> {
  return sql<SqlBool>`(enabled AND (paused_until IS NULL OR paused_until <= ${now}))`;
}

export function matchRoutinesUsing(deviceIds: string[]): Expression<SqlBool> {
  return sql<SqlBool>`routines.id IN (
    SELECT routine_id FROM routine_devices WHERE device_id = ANY(${deviceIds})
  )`;
}

/** Oldest first. With `lock`, the rows are locked in that order, which prevents deadlocks. */
export function findRoutines(
  database: Database,
  filter: Expression<SqlBool>,
  { lock = false } = {},
): Promise<StoredRoutine[]> {
  return database
    .selectFrom('routines')
    .innerJoin('sites', 'sites.id', 'routines.siteId')
    .leftJoin('devices', 'devices.id', 'routines.triggerDeviceId')
    .selectAll('routines')
    .select(['sites.lat', 'sites.lon', 'sites.timezone', 'devices.heartbeatSec'])
    .where(filter)
    .orderBy('routines.sequenceNumber')
    .$if(lock, (query) => query.forNoKeyUpdate('routines'))
    .$castTo<StoredRoutine>()
    .execute();
}

export async function lockRoutine(transaction: Transaction, id: string): Promise<StoredRoutine> {
  const [routine] = await findRoutines(transaction, sql`routines.id = ${id}`, { lock: true });
  if (!routine) throw createNotFoundProblem();
  return routine;
}

/** Undefined when the routine was deleted, disabled or paused in the meantime. */
export async function lockActiveRoutine(
  transaction: Transaction,
  id: string,
  now: Date,
): Promise<StoredRoutine | undefined> {
  const filter = sql<SqlBool>`routines.id = ${id} AND ${matchActiveRoutines(now)}`;
  const [routine] = await findRoutines(transaction, filter, { lock: true });
  return routine;
}

/** Serialises the edits of a site's routines, so that limits hold and no removed device is saved. */
export async function lockSiteRoutines(transaction: Transaction, siteId: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${`routines:${siteId}`}, 0))`.execute(
    transaction,
  );
}

/** The caller holds the routines' row locks. */
export async function saveTriggerProgress(
  transaction: Transaction,
  progresses: TriggerProgress[],
): Promise<void> {
  if (progresses.length === 0) return;
  await sql`
    UPDATE routines SET
      holding_since = "holdingSince", last_observed_at = "lastObservedAt", last_value = "lastValue",
      last_fired_at = "lastFiredAt", is_consumed = "isConsumed", is_skip_logged = "isSkipLogged",
      occurrence_count = "occurrenceCount"
    FROM json_to_recordset(${JSON.stringify(progresses, PROGRESS_FIELDS)}) AS progress(
      id uuid, "holdingSince" timestamptz, "lastObservedAt" timestamptz,
      "lastValue" double precision, "lastFiredAt" timestamptz, "isConsumed" boolean,
      "isSkipLogged" boolean, "occurrenceCount" integer
    )
    WHERE routines.id = progress.id`.execute(transaction);
}
