import { t } from 'i18next';
import type { DateRange } from '../../../app/charts';
import { addDays, formatLocalDate } from '../../../format/time';

export const RETENTION_DAYS = 365;

export const DATE_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
  'lastMonth',
  'lastYear',
] as const;

/** A preset is kept by name, so that it moves on at midnight. */
export type DateSelection = (typeof DATE_PRESETS)[number] | DateRange;

export function resolveDates(selection: DateSelection, today: string): DateRange {
  if (typeof selection === 'object') return selection;
  const getMonthStart = (date: string): string => `${date.slice(0, 7)}-01`;
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  return {
    today: { from: today, to: today },
    yesterday: { from: addDays(today, -1), to: addDays(today, -1) },
    last7Days: { from: addDays(today, -6), to: today },
    last30Days: { from: addDays(today, -29), to: today },
    lastMonth: { from: getMonthStart(lastMonthEnd), to: lastMonthEnd },
    lastYear: { from: addDays(today, -RETENTION_DAYS), to: today },
  }[selection];
}

/** "Last 7 days", "3 Sep" or "1 Sep to 3 Sep". */
export function formatDates(selection: DateSelection): string {
  if (typeof selection === 'string') return t(`history.dates.presets.${selection}`);
  const from = formatLocalDate(selection.from);
  const to = formatLocalDate(selection.to);
  return from === to ? from : t('history.dates.range', { from, to });
}
