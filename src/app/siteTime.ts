import { getCalendars } from 'expo-localization';
import { t } from 'i18next';
import { useMemo } from 'react';
import * as time from '../format/time';
import { useSite } from './currentSite';

/** The formatters of `format/time`, bound to the current site's time zone. */
export interface SiteTime {
  formatTime: (at: time.Instant) => string;
  formatDay: (at: time.Instant) => string;
  formatMoment: (at: time.Instant) => string;
  getLocalDate: (at: time.Instant) => string;
  /** "Times are in Berlin time", or undefined when the phone's clock shows the same time. */
  timeZoneNote: string | undefined;
}

function createSiteTime(timeZone: string): SiteTime {
  const phoneTimeZone = getCalendars()[0].timeZone ?? timeZone;
  const nowMs = Date.now();
  const isPhoneTime =
    time.formatMoment(nowMs, phoneTimeZone) === time.formatMoment(nowMs, timeZone);
  return {
    formatTime: (at) => time.formatTime(at, timeZone),
    formatDay: (at) => time.formatDay(at, timeZone),
    formatMoment: (at) => time.formatMoment(at, timeZone),
    getLocalDate: (at) => time.getLocalDate(at, timeZone),
    timeZoneNote: isPhoneTime
      ? undefined
      : t('time.timeZoneNote', { timeZone: time.formatTimeZone(timeZone) }),
  };
}

export function useSiteTime(): SiteTime {
  const { timezone } = useSite();
  return useMemo(() => createSiteTime(timezone), [timezone]);
}
