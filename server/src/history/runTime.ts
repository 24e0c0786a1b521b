import { sql } from 'kysely';
import { addDays } from '../clock.js';
import { estimateRunEnd } from '../commands/outputPeriods.js';
import { getOutputs } from '../commands/outputQueries.js';
import type { Database } from '../database/database.js';
import type { RunTime } from './schemas.js';
import { getDayStart, getLocalDate, type TimeRange } from './timeRange.js';

interface Period {
  startMs: number;
  endMs: number;
}

/** How long the output was on in each local day of `range`, and in the 24 hours before `now`. */
export async function getRunTime(
  database: Database,
  { deviceId, range, timezone }: { deviceId: string; range: TimeRange; timezone: string },
  now: Date,
): Promise<RunTime> {
  const output = (await getOutputs(database, [deviceId])).get(deviceId);
  const openPeriodEnd = output ? estimateRunEnd(output, now) : now;
  const listPeriods = ({ start, end }: TimeRange): Promise<Period[]> =>
    database
      .selectFrom('outputPeriods')
      .select([
        sql<number>`date_part('epoch', started_at) * 1000`.as('startMs'),
        sql<number>`date_part('epoch', coalesce(ended_at, ${openPeriodEnd})) * 1000`.as('endMs'),
      ])
      .where('deviceId', '=', deviceId)
      .where('startedAt', '<', end)
      .where((eb) => eb('endedAt', '>', start).or('endedAt', 'is', null))
      .execute();

  const last24Hours = { start: addDays(now, -1), end: now };
  const periods = await listPeriods(range);
  return {
    last24HoursSec: sumOverlapSec(await listPeriods(last24Hours), last24Hours),
    days: listLocalDays(range, timezone).map((day) => ({
      date: day.date,
      durationSec: sumOverlapSec(periods, day),
    })),
  };
}

function listLocalDays(range: TimeRange, timezone: string): (TimeRange & { date: string })[] {
  const days = [];
  let { start } = range;
  let date = getLocalDate(start, timezone);
  while (start < range.end) {
    const nextDate = date.add({ days: 1 });
    const end = getDayStart(nextDate, timezone);
    days.push({ date: date.toString(), start, end });
    [date, start] = [nextDate, end];
  }
  return days;
}

function sumOverlapSec(periods: Period[], { start, end }: TimeRange): number {
  const [rangeStartMs, rangeEndMs] = [start.getTime(), end.getTime()];
  let totalMs = 0;
  for (const { startMs, endMs } of periods) {
    totalMs += Math.max(0, Math.min(endMs, rangeEndMs) - Math.max(startMs, rangeStartMs));
  }
  return Math.round(totalMs / 1000);
}
