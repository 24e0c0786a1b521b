import { sql } from 'kysely';
import { addDays } from '../clock.js';
import type { Database } from '../database/database.js';
import { isClockTrigger, type SensorTrigger, type Trigger } from './schemas/definition.js';
import type { Preview } from './schemas/routine.js';
import { replayReadings } from './triggers/replay.js';
import { iterateOccurrences, type SitePosition } from './triggers/schedule.js';
import type { Reading } from './triggers/triggerState.js';
import { validateDefinition } from './validateDefinition.js';

const REPLAY_DAY_COUNT = 7;
const NEXT_RUN_COUNT = 3;
const MAX_FIRING_COUNT = 300;
/** Polar night lasts up to half a year. */
const LOOKAHEAD_DAY_COUNT = 200;

export async function previewTrigger(
  database: Database,
  {
    site,
    trigger,
    cooldownMin,
  }: { site: SitePosition & { id: string }; trigger: Trigger; cooldownMin: number },
  now: Date,
): Promise<Preview> {
  await validateDefinition(database, site.id, { trigger });
  return {
    nextRuns: listNextRuns(trigger, site, now),
    replay:
      trigger.type === 'sensor' ? await replayWeek(database, trigger, cooldownMin, now) : null,
  };
}

function listNextRuns(trigger: Trigger, site: SitePosition, now: Date): Date[] {
  if (!isClockTrigger(trigger)) return [];
  const nextRuns: Date[] = [];
  for (const { at, isSunEventMissing } of iterateOccurrences(trigger, site, now)) {
    if (!isSunEventMissing) nextRuns.push(at);
    if (nextRuns.length === NEXT_RUN_COUNT || at > addDays(now, LOOKAHEAD_DAY_COUNT)) break;
  }
  return nextRuns;
}

async function replayWeek(
  database: Database,
  trigger: SensorTrigger,
  cooldownMin: number,
  now: Date,
): Promise<Preview['replay']> {
  const from = addDays(now, -REPLAY_DAY_COUNT);
  const { heartbeatSec } = await database
    .selectFrom('devices')
    .select('heartbeatSec')
    .where('id', '=', trigger.deviceId)
    .executeTakeFirstOrThrow();
  const readings = await listReadings(database, trigger, { from, to: now });
  const points = await database
    .selectFrom('hourlyReadings')
    .select(['hourStart as at', 'minValue as min', 'maxValue as max'])
    .select(sql<number>`value_sum / reading_count`.as('avg'))
    .where('deviceId', '=', trigger.deviceId)
    .where('metric', '=', trigger.metric)
    .where('hourStart', '>=', from)
    .orderBy('hourStart')
    .execute();
  const firings = replayReadings({ trigger, cooldownMin, heartbeatSec }, readings, now);
  return {
    from,
    to: now,
    points,
    firingCount: firings.length,
    firings: firings.slice(-MAX_FIRING_COUNT),
  };
}

/** Fetched as one JSON value, which the driver parses several times faster than as many rows. */
async function listReadings(
  database: Database,
  { deviceId, metric }: SensorTrigger,
  { from, to }: { from: Date; to: Date },
): Promise<Reading[]> {
  const { rows } = await sql<{ pairs: [unixTime: number, value: number][] | null }>`
    SELECT to_json(array_agg(ARRAY[date_part('epoch', at), value] ORDER BY at)) AS pairs
    FROM readings
    WHERE device_id = ${deviceId} AND metric = ${metric} AND at BETWEEN ${from} AND ${to}
  `.execute(database);
  return (rows[0]?.pairs ?? []).map(([unixTime, value]) => ({
    at: new Date(Math.round(unixTime * 1000)),
    value,
  }));
}
