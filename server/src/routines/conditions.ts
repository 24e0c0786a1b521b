import type { DeviceOutput } from '../commands/outputQueries.js';
import { isDeviceReachable } from '../devices/deviceStatus.js';
import { isReadingFresh } from '../devices/freshness.js';
import type { Forecast } from '../weather/weatherCache.js';
import { isWeatherTest, type Condition, type RoutineDefinition } from './schemas/definition.js';
import type { ConditionCheck } from './schemas/run.js';
import { matchesReading, observeWeather } from './triggers/comparisons.js';
import { getLocalTime } from './triggers/schedule.js';

/** The stored state that conditions are evaluated against. */
export interface ConditionContext {
  /** Keyed by device id. */
  devices: Map<string, DeviceOutput>;
  /** Keyed by `getReadingKey`. */
  readings: Map<string, { value: number; at: Date; heartbeatSec: number }>;
  /** Keyed by site id. */
  forecasts: Map<string, Forecast>;
}

export interface ConditionSubject extends Partial<RoutineDefinition> {
  siteId: string;
  timezone: string;
  conditions: Condition[];
}

type Findings = Pick<ConditionCheck, 'isMet'> & Partial<ConditionCheck>;

export function getReadingKey({ deviceId, metric }: { deviceId: string; metric: string }): string {
  return `${deviceId}:${metric}`;
}

/** `dueAt` is the instant that a time window is compared with. */
export function checkConditions(
  { siteId, timezone, conditions }: ConditionSubject,
  context: ConditionContext,
  { now, dueAt = now }: { now: Date; dueAt?: Date },
): ConditionCheck[] {
  function evaluateCondition(condition: Condition): Findings {
    if (condition.type === 'time_window') {
      return checkTimeWindow(condition, getLocalTime(dueAt, timezone));
    }
    if (!isWeatherTest(condition)) return checkDevice(condition, context, now);
    const observation = observeWeather(condition, context.forecasts.get(siteId), now);
    const isNegated = 'isNegated' in condition && condition.isNegated === true;
    return observation
      ? { isMet: observation.isMatching !== isNegated, value: observation.value }
      : { isMet: isNegated, unknownReason: 'no_forecast' };
  }

  return conditions.map((definition) => ({
    definition,
    deviceName: null,
    value: null,
    outputState: null,
    localTime: null,
    unknownReason: null,
    ...evaluateCondition(definition),
  }));
}

/** Whether evaluation should wait for a forecast refresh, as after a long server outage. */
export function isForecastPending(subject: ConditionSubject, context: ConditionContext): boolean {
  return (
    subject.conditions.some(isWeatherTest) &&
    context.forecasts.get(subject.siteId)?.status === 'pending'
  );
}

function checkTimeWindow(
  { startTime, endTime }: Extract<Condition, { type: 'time_window' }>,
  localTime: string,
): Findings {
  const isAfterStart = localTime >= startTime;
  const isBeforeEnd = localTime < endTime;
  const spansMidnight = endTime < startTime;
  return {
    localTime,
    isMet: spansMidnight ? isAfterStart || isBeforeEnd : isAfterStart && isBeforeEnd,
  };
}

function checkDevice(
  condition: Extract<Condition, { deviceId: string }>,
  { devices, readings }: ConditionContext,
  now: Date,
): Findings {
  const device = devices.get(condition.deviceId);
  if (!device) return { isMet: false, unknownReason: 'device_removed' };
  const deviceName = device.name;
  if (device.status === 'offline') return { deviceName, isMet: false, unknownReason: 'offline' };

  if (condition.type === 'sensor') {
    const reading = readings.get(getReadingKey(condition));
    return reading && isReadingFresh(reading.at, reading.heartbeatSec, now)
      ? { deviceName, value: reading.value, isMet: matchesReading(condition, reading.value) }
      : { deviceName, isMet: false, unknownReason: 'stale_sensor' };
  }
  const outputState = device.state.isOn ? 'on' : 'off';
  return isDeviceReachable(device.status)
    ? { deviceName, outputState, isMet: outputState === condition.state }
    : { deviceName, isMet: false, unknownReason: 'offline' };
}
