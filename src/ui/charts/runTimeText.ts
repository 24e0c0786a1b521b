import { t } from 'i18next';
import { formatDuration } from '../../format/time';

/** A feeder can run for seconds, which must not read as "0 min". */
export function formatRunTime(durationSec: number): string {
  const isUnderOneMinute = durationSec > 0 && durationSec < 60;
  return isUnderOneMinute ? t('history.runTime.underOneMinute') : formatDuration(durationSec / 60);
}

export function formatRecentRunTime(last24HoursSec: number): string {
  return last24HoursSec > 0
    ? t('history.runTime.ranRecently', { duration: formatRunTime(last24HoursSec) })
    : t('history.runTime.idleRecently');
}
