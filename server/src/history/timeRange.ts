import { Temporal } from 'temporal-polyfill';
import { addDays } from '../clock.js';
import { Problem } from '../http/problem.js';
import type { DateRange } from './schemas.js';

const RETENTION_DAYS = 365;

/** Includes `start` and excludes `end`. */
export interface TimeRange {
  start: Date;
  end: Date;
}

export function getRetentionCutoff(now: Date): Date {
  return addDays(now, -RETENTION_DAYS);
}

export function getLocalDate(instant: Date, timezone: string): Temporal.PlainDate {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime())
    .toZonedDateTimeISO(timezone)
    .toPlainDate();
}

/** The first instant of the day, which is not midnight where daylight saving skips it. */
export function getDayStart(date: Temporal.PlainDate, timezone: string): Date {
  return new Date(date.toZonedDateTime(timezone).epochMilliseconds);
}

/** The part of the inclusive local dates that lies between the retention cutoff and today's end. */
export function resolveDateRange({ from, to }: DateRange, timezone: string, now: Date): TimeRange {
  if (from && to && from > to) {
    throw new Problem('date_range_reversed', {
      path: 'to',
      detail: `to (${to}) is before from (${from})`,
    });
  }
  const cutoff = getRetentionCutoff(now);
  const today = getLocalDate(now, timezone);
  const lastDate = to && to < today.toString() ? Temporal.PlainDate.from(to) : today;
  const start = from ? getDayStart(Temporal.PlainDate.from(from), timezone) : cutoff;
  return {
    start: start > cutoff ? start : cutoff,
    end: getDayStart(lastDate.add({ days: 1 }), timezone),
  };
}
