import { t } from 'i18next';
import { getServerNow } from '../protocol/serverClock';

/** An ISO 8601 string or epoch milliseconds. */
export type Instant = string | number;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Creating a formatter costs milliseconds on Hermes, so each time zone's is kept. */
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Reads the digit groups of `format`, because Hermes's `formatToParts` differs by platform. */
function getWallTime(at: Instant, timeZone: string): { localDate: string; localTime: string } {
  const text = getFormatter(timeZone).format(new Date(at));
  const [month, day, year, hour, minute] = text.match(/\d+/g) ?? [];
  // With hour12 off, en-US writes the first hour of the day as 24.
  const paddedHour = String(Number(hour) % 24).padStart(2, '0');
  return { localDate: `${year}-${month}-${day}`, localTime: `${paddedHour}:${minute}` };
}

/** "2026-09-03" */
export function getLocalDate(at: Instant, timeZone: string): string {
  return getWallTime(at, timeZone).localDate;
}

export function addDays(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** "06:52" */
export function formatTime(at: Instant, timeZone: string): string {
  return getWallTime(at, timeZone).localTime;
}

/** "Mon" for ISO weekday 1. */
export function formatWeekday(isoWeekday: number): string {
  return t('time.weekdays', { returnObjects: true })[isoWeekday - 1] ?? '';
}

/** "3 Sep", with the year when it is not the current one. */
export function formatLocalDate(localDate: string): string {
  const date = new Date(localDate);
  const parts = {
    day: date.getUTCDate(),
    month: t('time.months', { returnObjects: true })[date.getUTCMonth()],
    year: date.getUTCFullYear(),
  };
  return t(
    parts.year === new Date(getServerNow()).getUTCFullYear() ? 'time.date' : 'time.dateWithYear',
    parts,
  );
}

/** "Today", "Yesterday", "Tomorrow" or "3 Sep". */
export function formatDay(at: Instant, timeZone: string): string {
  const localDate = getLocalDate(at, timeZone);
  const today = getLocalDate(getServerNow(), timeZone);
  if (localDate === today) return t('time.today');
  if (localDate === addDays(today, -1)) return t('time.yesterday');
  if (localDate === addDays(today, 1)) return t('time.tomorrow');
  return formatLocalDate(localDate);
}

/** "06:52" for today, otherwise "3 Sep, 06:52". */
export function formatMoment(at: Instant, timeZone: string): string {
  const { localDate, localTime } = getWallTime(at, timeZone);
  if (localDate === getLocalDate(getServerNow(), timeZone)) return localTime;
  return t('time.dateAndTime', { date: formatLocalDate(localDate), time: localTime });
}

/** For use in a sentence: "at 06:52" for today, otherwise "on 3 Sep at 06:52". */
export function formatMomentPhrase(at: Instant, timeZone: string): string {
  const { localDate, localTime } = getWallTime(at, timeZone);
  return localDate === getLocalDate(getServerNow(), timeZone)
    ? t('time.atTime', { time: localTime })
    : t('time.onDateAtTime', { date: formatLocalDate(localDate), time: localTime });
}

/** "20 min", "1 h" or "4 h 05 min". */
export function formatDuration(durationMin: number): string {
  const roundedMin = Math.round(durationMin);
  const hours = Math.floor(roundedMin / 60);
  const minutes = roundedMin % 60;
  if (hours === 0) return t('time.minutes', { minutes });
  if (minutes === 0) return t('time.hours', { hours });
  return t('time.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
}

/** "just now", "4 s ago", "12 min ago", "3 h ago" or "2 days ago". */
export function formatElapsed(at: Instant, nowMs: number): string {
  const seconds = Math.floor((nowMs - new Date(at).getTime()) / 1000);
  if (seconds <= 0) return t('time.justNow');
  if (seconds < 60) return t('time.secondsAgo', { count: seconds });
  if (seconds < 3_600) return t('time.minutesAgo', { count: Math.floor(seconds / 60) });
  if (seconds < 86_400) return t('time.hoursAgo', { count: Math.floor(seconds / 3_600) });
  return t('time.daysAgo', { count: Math.floor(seconds / 86_400) });
}

/** "New York" for America/New_York. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
