import { addMinutes } from '../../clock.js';
import { isReadingFresh } from '../../devices/freshness.js';
import type { SensorTrigger, Trigger } from '../schemas/definition.js';
import { matchesReading } from './comparisons.js';

/** What a sensor or weather trigger remembers between observations. */
export interface TriggerState {
  /** Since when the observations have matched without a gap. */
  holdingSince: Date | null;
  lastObservedAt: Date | null;
  lastValue: number | null;
  lastFiredAt: Date | null;
  /** Whether an observation that does not match must come before the trigger can fire. */
  isConsumed: boolean;
  /** Whether a skip by a condition was logged since the observations began to match. */
  isSkipLogged: boolean;
}

export interface Reading {
  value: number;
  at: Date;
}

/** A crossing starts as consumed, unless `previousValue` is already on the other side. */
export function createTriggerState(trigger: Trigger, previousValue?: number): TriggerState {
  const isCrossing = trigger.type === 'sensor' && trigger.operator.startsWith('crosses_');
  return {
    holdingSince: null,
    lastObservedAt: null,
    lastValue: null,
    lastFiredAt: null,
    isConsumed:
      isCrossing && (previousValue === undefined || matchesReading(trigger, previousValue)),
    isSkipLogged: false,
  };
}

export function applyObservation(
  state: TriggerState,
  { value, at, isMatching }: Reading & { isMatching: boolean },
): TriggerState {
  return {
    holdingSince: isMatching ? (state.holdingSince ?? at) : null,
    lastObservedAt: at,
    lastValue: value,
    lastFiredAt: state.lastFiredAt,
    isConsumed: isMatching && state.isConsumed,
    isSkipLogged: isMatching && state.isSkipLogged,
  };
}

/** A time without data restarts the hold. It does not re-arm the trigger. */
export function applyGap(state: TriggerState): TriggerState {
  return { ...state, holdingSince: null };
}

export function applyReading(
  state: TriggerState,
  { trigger, heartbeatSec }: { trigger: SensorTrigger; heartbeatSec: number },
  { value, at }: Reading,
): TriggerState {
  const isContinuous = isObservationFresh(state, heartbeatSec, at);
  const observation = { value, at, isMatching: matchesReading(trigger, value) };
  return applyObservation(isContinuous ? state : applyGap(state), observation);
}

export function consumeTrigger(state: TriggerState, now: Date): TriggerState {
  return { ...state, isConsumed: true, lastFiredAt: now };
}

function isObservationFresh(state: TriggerState, heartbeatSec: number, now: Date): boolean {
  return state.lastObservedAt !== null && isReadingFresh(state.lastObservedAt, heartbeatSec, now);
}

export function getHoldEnd(holdingSince: Date, trigger: Trigger): Date {
  return addMinutes(holdingSince, trigger.type === 'sensor' ? trigger.holdMin : 0);
}

export function getCooldownEnd({ lastFiredAt }: TriggerState, cooldownMin: number): Date | null {
  return lastFiredAt && addMinutes(lastFiredAt, cooldownMin);
}

/** When the trigger fires if the observations go on matching; null when it is not armed and holding. */
export function getDueAt(
  state: TriggerState,
  { trigger, cooldownMin }: { trigger: Trigger; cooldownMin: number },
): Date | null {
  if (state.holdingSince === null || state.isConsumed) return null;
  const holdEnd = getHoldEnd(state.holdingSince, trigger);
  const cooldownEnd = getCooldownEnd(state, cooldownMin);
  return cooldownEnd && cooldownEnd > holdEnd ? cooldownEnd : holdEnd;
}

/** `heartbeatSec` is that of the trigger's sensor, and null for a weather trigger. */
export function isTriggerDue(
  state: TriggerState,
  rule: { trigger: Trigger; cooldownMin: number; heartbeatSec: number | null },
  now: Date,
): boolean {
  const dueAt = getDueAt(state, rule);
  if (dueAt === null || dueAt > now) return false;
  return rule.heartbeatSec === null || isObservationFresh(state, rule.heartbeatSec, now);
}
