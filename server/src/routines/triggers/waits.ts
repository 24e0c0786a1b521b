import { isReadingFresh } from '../../devices/freshness.js';
import { getReadingKey, type ConditionContext } from '../conditions.js';
import type { StoredRoutine } from '../routineQueries.js';
import { isClockTrigger } from '../schemas/definition.js';
import type { Wait } from '../schemas/routine.js';
import { getCooldownEnd, getHoldEnd } from './triggerState.js';

/** Why an active routine does not fire now. Null when it only waits for its trigger to match. */
export function findWait(
  routine: StoredRoutine,
  { readings, forecasts }: Omit<ConditionContext, 'devices'>,
  now: Date,
): Wait | null {
  const { trigger, holdingSince } = routine;
  if (isClockTrigger(trigger)) return null;
  if (trigger.type === 'sensor') {
    const reading = readings.get(getReadingKey(trigger));
    if (!reading || !isReadingFresh(reading.at, reading.heartbeatSec, now)) {
      return { type: 'stale_sensor', lastReadingAt: reading?.at ?? null };
    }
  } else if (forecasts.get(routine.siteId)?.status !== 'fresh') {
    return { type: 'forecast' };
  }

  if (routine.isConsumed) return { type: 'clear' };
  const holdEnd = holdingSince && getHoldEnd(holdingSince, trigger);
  const cooldownEnd = getCooldownEnd(routine, routine.cooldownMin);
  if (cooldownEnd && cooldownEnd > now && cooldownEnd > (holdEnd ?? now)) {
    return { type: 'cooldown', until: cooldownEnd };
  }
  if (holdEnd && holdEnd > now) return { type: 'hold', since: holdingSince, until: holdEnd };
  return holdEnd && routine.isSkipLogged ? { type: 'conditions' } : null;
}
