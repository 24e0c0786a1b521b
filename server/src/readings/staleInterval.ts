import { sql } from 'kysely';
import { MISSED_HEARTBEAT_LIMIT } from '../devices/freshness.js';

/** The silence after which `devices` of the enclosing query is offline, or a metric of it stale. */
export const staleIntervalExpression = sql`
  make_interval(secs => ${sql.lit(MISSED_HEARTBEAT_LIMIT)} * devices.heartbeat_sec)`;
