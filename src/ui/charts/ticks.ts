import { t } from 'i18next';
import type { ChartRange } from '../../app/charts';
import { DAY_MS, formatTime, formatWeekday, getLocalDate, MINUTE_MS } from '../../format/time';

/** Keeps the labels of a large, nearly constant value round. */
const MIN_RELATIVE_STEP = 0.002;
const MAX_VALUE_STEP_COUNT = 4;

const TIME_STEPS_MS: Record<ChartRange, number> = {
  '1h': 15 * MINUTE_MS,
  '24h': DAY_MS / 4,
  '7d': DAY_MS,
  '30d': 7 * DAY_MS,
};

export type Domain = [number, number];

export interface Tick {
  value: number;
  label: string;
}

/** Round values, 1, 2 or 5 times a power of ten apart, that enclose `min` and `max`. */
export function getValueTicks(min: number, max: number, minStep: number): number[] {
  const roughStep = Math.max(
    (max - min) / MAX_VALUE_STEP_COUNT,
    minStep,
    Math.abs(max) * MIN_RELATIVE_STEP,
  );
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  const lastIndex = Math.max(Math.ceil(max / step), firstIndex + 1);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(12)),
  );
}

/** Ticks at round times of day in `timeZone`. */
export function getTimeTicks(
  [startMs, endMs]: Domain,
  range: ChartRange,
  timeZone: string,
): Tick[] {
  const stepMs = TIME_STEPS_MS[range];
  const startOffsetMs = getUtcOffsetMs(startMs, timeZone);
  const ticks: Tick[] = [];
  // A wall time is held as the UTC instant with the same date and time.
  let wallMs = Math.ceil((startMs + startOffsetMs) / stepMs) * stepMs;
  for (; ; wallMs += stepMs) {
    const value = wallMs - getUtcOffsetMs(wallMs - startOffsetMs, timeZone);
    if (value > endMs) return ticks;
    if (value >= startMs) ticks.push({ value, label: formatTick(new Date(wallMs), range) });
  }
}

function getUtcOffsetMs(atMs: number, timeZone: string): number {
  const wallMs = Date.parse(`${getLocalDate(atMs, timeZone)}T${formatTime(atMs, timeZone)}:00Z`);
  return wallMs - Math.floor(atMs / MINUTE_MS) * MINUTE_MS;
}

function formatTick(wallTime: Date, range: ChartRange): string {
  if (range === '7d') return formatWeekday(wallTime.getUTCDay() || 7);
  if (range === '30d') return formatDateTick(wallTime);
  return formatTime(wallTime.getTime(), 'UTC');
}

/** "3 Sep": an axis has no room for the year. */
export function formatDateTick(utcDate: Date): string {
  const month = t('time.months', { returnObjects: true })[utcDate.getUTCMonth()];
  return t('time.date', { day: utcDate.getUTCDate(), month });
}
