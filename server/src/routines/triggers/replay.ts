import type { SensorTrigger } from '../schemas/definition.js';
import {
  applyReading,
  consumeTrigger,
  createTriggerState,
  getDueAt,
  isTriggerDue,
  type Reading,
} from './triggerState.js';

/** When the engine would have fired on `readings`, which are in time order, up to `end`. */
export function replayReadings(
  rule: { trigger: SensorTrigger; cooldownMin: number; heartbeatSec: number },
  readings: Reading[],
  end: Date,
): Reading[] {
  const firings: Reading[] = [];
  let state = createTriggerState(rule.trigger);
  for (const [index, reading] of readings.entries()) {
    state = applyReading(state, rule, reading);
    const dueAt = getDueAt(state, rule);
    if (dueAt === null) continue;
    // A hold or a cooldown can also end between two readings.
    const at = dueAt > reading.at ? dueAt : reading.at;
    const nextReadingAt = readings[index + 1]?.at;
    const isBeforeNextReading =
      at === reading.at || (nextReadingAt ? at < nextReadingAt : at <= end);
    if (isBeforeNextReading && isTriggerDue(state, rule, at)) {
      firings.push({ at, value: reading.value });
      state = consumeTrigger(state, at);
    }
  }
  return firings;
}
