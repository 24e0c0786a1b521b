/** What happened on the demo farm in the 30 days before it was seeded. */
import { getTimes } from 'suncalc';
import { Temporal } from 'temporal-polyfill';
import { addDays, addMinutes } from '../../src/clock.js';
import type { MemberRole } from '../../src/database/schema.generated.js';
import { DEMO_SITE, DEVICES, type DemoDevice } from './layout.js';

const DAY_COUNT = 30;
const WATERING_INTERVAL_MIN = 20 * 60;
const MINUTES_SINCE_WATERING = 3 * 60;
/** Counted back from the latest dawn. */
const RAINY_DAWN_INDEXES = [0, 6, 7, 15, 22];

/** How long each routine runs an output; for Dawn irrigation, each valve. */
export const RUN_DURATIONS_MIN = {
  waterWhenDry: 20,
  dawnIrrigation: 15,
  feedHens: 2,
  frostWatch: 240,
  sunsetLights: 300,
};
export const ORCHARD_VALVES = [DEVICES.appleValve, DEVICES.pearValve, DEVICES.plumValve];

export type RoutineKey = keyof typeof RUN_DURATIONS_MIN;

export interface OutputRun {
  device: DemoDevice;
  startedAt: Date;
  /** Null while the output is still on. */
  endedAt: Date | null;
  /** Set when a member switched it by hand. */
  role?: MemberRole;
  isEndedByFailSafe?: boolean;
}

export interface RoutineOccurrence {
  routineKey: RoutineKey;
  at: Date;
  outputRuns: OutputRun[];
  exception?: 'rain_due' | 'feeder_offline';
}

export interface Outage {
  device: DemoDevice;
  startedAt: Date;
  endedAt: Date | null;
}

export interface Timeline {
  /** Coincides with a run of "Water when dry", so the soil starts at that routine's limit. */
  startedAt: Date;
  endedAt: Date;
  occurrences: RoutineOccurrence[];
  manualRuns: OutputRun[];
  outages: Outage[];
  /** The heater run that took the greenhouse past its critical limit. */
  overheatRun: OutputRun & { endedAt: Date };
}

function createRun(
  device: DemoDevice,
  startedAt: Date,
  durationMin: number,
): OutputRun & { endedAt: Date } {
  return { device, startedAt, endedAt: addMinutes(startedAt, durationMin) };
}

function getLocalInstant(day: Date, plainTime: string): Date {
  const instant = Temporal.Instant.fromEpochMilliseconds(day.getTime());
  const localTime = instant.toZonedDateTimeISO(DEMO_SITE.timezone).withPlainTime(plainTime);
  return new Date(localTime.epochMilliseconds);
}

function getSunInstant(day: Date, event: 'sunrise' | 'sunset', offsetMin: number): Date {
  const eventTime = getTimes(getLocalInstant(day, '12:00'), DEMO_SITE.lat, DEMO_SITE.lon)[event];
  if (!eventTime) throw new Error(`No ${event} at the demo site on ${day.toISOString()}`);
  return addMinutes(roundDownToMinute(eventTime), offsetMin);
}

function roundDownToMinute(instant: Date): Date {
  return new Date(instant.getTime() - (instant.getTime() % 60_000));
}

/** One instant per day, newest first, of those that are at least `ageMin` old. */
function listDailyInstants(now: Date, ageMin: number, getInstant: (day: Date) => Date): Date[] {
  const instants = Array.from({ length: DAY_COUNT }, (_, index) =>
    getInstant(addDays(now, -index)),
  );
  return instants.filter((instant) => addMinutes(instant, ageMin) < now);
}

function planDawnIrrigation(at: Date, index: number): RoutineOccurrence {
  const occurrence = { routineKey: 'dawnIrrigation', at } as const;
  if (RAINY_DAWN_INDEXES.includes(index))
    return { ...occurrence, outputRuns: [], exception: 'rain_due' };
  const valveDurationMin = RUN_DURATIONS_MIN.dawnIrrigation;
  const valveRuns = ORCHARD_VALVES.map((valve, step) =>
    createRun(valve, addMinutes(at, step * valveDurationMin), valveDurationMin),
  );
  const pumpRun = createRun(DEVICES.orchardPump, at, valveRuns.length * valveDurationMin);
  return { ...occurrence, outputRuns: [...valveRuns, pumpRun] };
}

function planFeeding(at: Date, index: number): RoutineOccurrence {
  const occurrence = { routineKey: 'feedHens', at } as const;
  const firstRun = createRun(DEVICES.firstFeeder, at, RUN_DURATIONS_MIN.feedHens);
  if (index === 0) return { ...occurrence, outputRuns: [firstRun], exception: 'feeder_offline' };
  return {
    ...occurrence,
    outputRuns: [firstRun, createRun(DEVICES.secondFeeder, at, RUN_DURATIONS_MIN.feedHens)],
  };
}

function planOccurrences(now: Date, wateringTimes: Date[]): RoutineOccurrence[] {
  const planSingleRun =
    (routineKey: RoutineKey, device: DemoDevice) =>
    (at: Date): RoutineOccurrence => ({
      routineKey,
      at,
      outputRuns: [createRun(device, at, RUN_DURATIONS_MIN[routineKey])],
    });

  return [
    ...wateringTimes.map(planSingleRun('waterWhenDry', DEVICES.northPump)),
    ...listDailyInstants(now, 1, (day) => getSunInstant(day, 'sunrise', -30)).map(
      planDawnIrrigation,
    ),
    ...listDailyInstants(now, 30, (day) => getLocalInstant(day, '07:00')).map(planFeeding),
    ...listDailyInstants(now, RUN_DURATIONS_MIN.sunsetLights, (day) =>
      getSunInstant(day, 'sunset', 0),
    ).map(planSingleRun('sunsetLights', DEVICES.porchLight)),
    planSingleRun('frostWatch', DEVICES.heater)(getLocalInstant(addDays(now, -12), '01:00')),
  ];
}

function planManualRuns(now: Date): OutputRun[] {
  const ventilationTimes = listDailyInstants(now, 8 * 60, (day) => getLocalInstant(day, '11:10'));
  const southPumpTimes = [2, 5, 9, 16, 23].map((age) =>
    getLocalInstant(addDays(now, -age), '17:25'),
  );
  return [
    ...ventilationTimes.map((at) => ({
      ...createRun(DEVICES.roofFan, at, 320),
      role: 'operator' as const,
    })),
    ...southPumpTimes.map((at) => ({
      ...createRun(DEVICES.southPump, at, 45),
      role: 'owner' as const,
    })),
    { device: DEVICES.roofFan, startedAt: addMinutes(now, -134), endedAt: null, role: 'operator' },
  ];
}

export function planTimeline(seededAt: Date): Timeline {
  const now = roundDownToMinute(seededAt);
  const startedAt = addMinutes(addDays(now, -DAY_COUNT), -MINUTES_SINCE_WATERING);
  const wateringCount = (DAY_COUNT * 24 * 60) / WATERING_INTERVAL_MIN + 1;
  const wateringTimes = Array.from({ length: wateringCount }, (_, index) =>
    addMinutes(startedAt, index * WATERING_INTERVAL_MIN),
  );
  const occurrences = planOccurrences(now, wateringTimes);
  const feederOutages = occurrences
    .filter(({ exception }) => exception === 'feeder_offline')
    .map(({ at }) => createRun(DEVICES.secondFeeder, addMinutes(at, -24), 41));
  const overheatRun = {
    ...createRun(DEVICES.heater, getLocalInstant(addDays(now, -3), '13:12'), 19),
    role: 'operator' as const,
    isEndedByFailSafe: true,
  };

  return {
    startedAt,
    endedAt: now,
    occurrences,
    manualRuns: [...planManualRuns(now), overheatRun],
    outages: [
      ...feederOutages,
      { device: DEVICES.southPump, startedAt: addMinutes(now, -100), endedAt: null },
    ],
    overheatRun,
  };
}

export function listOutputRuns(timeline: Timeline): OutputRun[] {
  return [...timeline.occurrences.flatMap(({ outputRuns }) => outputRuns), ...timeline.manualRuns];
}
