import { t } from 'i18next';
import type { Instant } from '../time';
import type { RoutineContext } from './context';

/** The two lines of a row in the editor or the run log. */
export interface RowText {
  title: string;
  subtitle?: string;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "today at 06:46" or "3 Sep at 06:46", for the middle of a sentence. */
export function formatDayAndTime({ time }: RoutineContext, at: Instant): string {
  const day = time.formatDay(at);
  return t('routines.dayAndTime', {
    day: day.charAt(0).toLowerCase() + day.slice(1),
    time: time.formatTime(at),
  });
}

/** Keeps a line from breaking between a number and its unit. */
export function attachUnits(text: string): string {
  return text.replace(/(\d) (?=%|°|(?:min|h|mm|in)\b)/g, '$1\u00a0');
}
