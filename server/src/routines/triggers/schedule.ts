import { getTimes } from 'suncalc';
import { Temporal } from 'temporal-polyfill';
import { addMinutes } from '../../clock.js';
import type { ClockTrigger } from '../schemas/definition.js';

/** A sun event can fall after midnight, and its offset can add half a day. */
const LOOKBACK_DAY_COUNT = 2;

export interface SitePosition {
  lat: number;
  lon: number;
  timezone: string;
}

interface Occurrence {
  /** The ISO local date of the time or of the sun event. */
  date: string;
  at: Date;
  /** True in polar day or night; `at` is then local noon, when the skip is logged. */
  isSunEventMissing: boolean;
}

export function getOccurrence(trigger: ClockTrigger, site: SitePosition, date: string): Occurrence {
  if (trigger.type === 'time') {
    const at = resolveLocalTime(date, trigger.localTime, site.timezone);
    return { date, at, isSunEventMissing: false };
  }
  const noon = resolveLocalTime(date, '12:00', site.timezone);
  const eventAt = getTimes(noon, site.lat, site.lon)[trigger.event];
  if (!eventAt) return { date, at: noon, isSunEventMissing: true };
  const eventMinute = new Date(Math.round(eventAt.getTime() / 60_000) * 60_000);
  return { date, at: addMinutes(eventMinute, trigger.offsetMin), isSunEventMissing: false };
}

/** The occurrences later than `after`, in order and without end. */
export function* iterateOccurrences(
  trigger: ClockTrigger,
  site: SitePosition,
  after: Date,
): Generator<Occurrence, never> {
  if (trigger.weekdays.length === 0) throw new Error('trigger.weekdays must not be empty');
  const today = toZonedDateTime(after, site.timezone).toPlainDate();
  for (let date = today.subtract({ days: LOOKBACK_DAY_COUNT }); ; date = date.add({ days: 1 })) {
    if (!trigger.weekdays.includes(date.dayOfWeek)) continue;
    const occurrence = getOccurrence(trigger, site, date.toString());
    if (occurrence.at > after) yield occurrence;
  }
}

export function findNextOccurrence(
  trigger: ClockTrigger,
  site: SitePosition,
  after: Date,
): Occurrence {
  return iterateOccurrences(trigger, site, after).next().value;
}

/** Holds no instant, so that a change of time zone or location cannot repeat a day's run. */
export function getOccurrenceKey(trigger: ClockTrigger, date: string): string {
  return trigger.type === 'time'
    ? `${date} ${trigger.localTime}`
    : `${date} ${trigger.event} ${trigger.offsetMin}`;
}

/** HH:MM. */
export function getLocalTime(instant: Date, timezone: string): string {
  return toZonedDateTime(instant, timezone).toPlainTime().toString({ smallestUnit: 'minute' });
}

function toZonedDateTime(instant: Date, timezone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime()).toZonedDateTimeISO(timezone);
}

/** A repeated time is its first occurrence; a skipped time is the first minute after the gap. */
function resolveLocalTime(date: string, localTime: string, timezone: string): Date {
  const wallTime = Temporal.PlainDateTime.from(`${date}T${localTime}`);
  const earlier = wallTime.toZonedDateTime(timezone, { disambiguation: 'earlier' });
  const isSkipped = !earlier.toPlainDateTime().equals(wallTime);
  const resolved = isSkipped ? earlier.getTimeZoneTransition('next')! : earlier;
  return new Date(resolved.epochMilliseconds);
}
