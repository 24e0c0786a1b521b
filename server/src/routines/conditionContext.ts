import { getOutputs } from '../commands/outputQueries.js';
import type { Database } from '../database/database.js';
import { matchAny } from '../database/sqlFragments.js';
import { getForecasts } from '../weather/weatherCache.js';
import {
  checkConditions,
  getReadingKey,
  type ConditionContext,
  type ConditionSubject,
} from './conditions.js';
import { listDeviceIds } from './deviceUses.js';
import { isWeatherTest } from './schemas/definition.js';
import type { ConditionCheck } from './schemas/run.js';
import { validateDefinition } from './validateDefinition.js';

/** Loads what the subjects refer to, in a number of queries that does not depend on their count. */
export async function loadConditionContext(
  database: Database,
  subjects: ConditionSubject[],
  now: Date,
): Promise<ConditionContext> {
  const deviceIds = subjects.flatMap(listDeviceIds);
  const weatherSiteIds = subjects
    .filter(
      ({ trigger, conditions }) =>
        conditions.some(isWeatherTest) || (trigger && isWeatherTest(trigger)),
    )
    .map(({ siteId }) => siteId);
  return {
    devices: await getOutputs(database, deviceIds),
    readings: await getLatestReadings(database, deviceIds),
    forecasts: await getForecasts(database, weatherSiteIds, now),
  };
}

export async function checkDraftConditions(
  database: Database,
  draft: ConditionSubject,
  now: Date,
): Promise<ConditionCheck[]> {
  await validateDefinition(database, draft.siteId, draft);
  return checkConditions(draft, await loadConditionContext(database, [draft], now), { now });
}

export async function getLatestReadings(
  database: Database,
  deviceIds: string[],
): Promise<ConditionContext['readings']> {
  if (deviceIds.length === 0) return new Map();
  const readings = await database
    .selectFrom('latestReadings')
    .innerJoin('devices', 'devices.id', 'latestReadings.deviceId')
    .select(['deviceId', 'metric', 'value', 'at', 'heartbeatSec'])
    .where(matchAny('deviceId', deviceIds))
    .execute();
  return new Map(readings.map((reading) => [getReadingKey(reading), reading]));
}
