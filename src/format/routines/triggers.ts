import { t } from 'i18next';
import type { Trigger, TriggerOf } from '../../protocol/routineTypes';
import { joinDetails } from '../details';
import { formatDuration, formatWeekday } from '../time';
import { getDeviceName, type RoutineContext } from './context';
import { describeCurrentReading, describeSensorTest } from './sensors';
import { capitalize, type RowText } from './text';
import { describeRainAmount, formatRainLimit, summarizeForecastTemperature } from './weather';

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function isClockTrigger(trigger: Trigger): trigger is TriggerOf<'time' | 'sun'> {
  return trigger.type === 'time' || trigger.type === 'sun';
}

/** "every day", "weekdays", "weekends" or "Mon, Wed, Fri". */
function describeWeekdays(weekdays: number[]): string {
  const sortedWeekdays = ALL_WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  switch (sortedWeekdays.join('')) {
    case '1234567':
      return t('routines.trigger.everyDay');
    case '12345':
      return t('routines.trigger.weekdays');
    case '67':
      return t('routines.trigger.weekends');
    default:
      return sortedWeekdays.map(formatWeekday).join(', ');
  }
}

/** "at 07:00", "at sunset" or "30 min before sunrise". */
function describeTimeOfDay(trigger: TriggerOf<'time' | 'sun'>): string {
  if (trigger.type === 'time') return t('routines.trigger.at', { time: trigger.localTime });
  const event = t(`routines.trigger.${trigger.event}`);
  if (trigger.offsetMin === 0) return t('routines.trigger.at', { time: event });
  return t(trigger.offsetMin < 0 ? 'routines.trigger.before' : 'routines.trigger.after', {
    event,
    duration: formatDuration(Math.abs(trigger.offsetMin)),
  });
}

function describeHold({ holdMin }: TriggerOf<'sensor'>): string {
  return holdMin > 0 ? t('routines.trigger.hold', { duration: formatDuration(holdMin) }) : '';
}

/** The opening of a routine's sentence. */
export function describeTrigger(context: RoutineContext, trigger: Trigger): string {
  switch (trigger.type) {
    case 'time':
    case 'sun': {
      const timeOfDay = describeTimeOfDay(trigger);
      const isDaily = trigger.weekdays.length === ALL_WEEKDAYS.length;
      if (trigger.type === 'sun' && isDaily) return capitalize(timeOfDay);
      return capitalize(`${describeWeekdays(trigger.weekdays)} ${timeOfDay}`);
    }
    case 'sensor':
      return `${describeSensorTest(context, trigger)} ${describeHold(trigger)}`.trim();
    case 'rain':
      return t('routines.trigger.rain', {
        amount: formatRainLimit(context, trigger.minPrecipMm),
        hours: trigger.forecastWindowHours,
      });
    case 'forecast_temperature':
      return summarizeForecastTemperature(context, trigger).title;
  }
}

export function summarizeTrigger(context: RoutineContext, trigger: Trigger): RowText {
  switch (trigger.type) {
    case 'time':
    case 'sun':
      return {
        title: capitalize(describeTimeOfDay(trigger)),
        subtitle: capitalize(describeWeekdays(trigger.weekdays)),
      };
    case 'sensor':
      return {
        title: describeSensorTest(context, trigger),
        subtitle: joinDetails(
          getDeviceName(context, trigger.deviceId),
          describeHold(trigger),
          describeCurrentReading(context, trigger),
        ),
      };
    case 'rain':
      return {
        title: t('routines.trigger.rainDue'),
        subtitle: describeRainAmount(context, trigger),
      };
    case 'forecast_temperature':
      return summarizeForecastTemperature(context, trigger);
  }
}
