import { t } from 'i18next';
import type { TriggerOf } from '../../protocol/routineTypes';
import type { RoutineContext } from './context';
import { operatorKeys } from './sensors';
import type { RowText } from './text';

type ForecastTemperatureTest = TriggerOf<'forecast_temperature'>;

/** A limit that was set in the other unit system is rounded: 5 mm is "0.2 in", not "0.1969 in". */
export function formatRainLimit({ metrics }: RoutineContext, precipMm: number): string {
  const text = metrics.formatInput('precipitation', precipMm);
  const amount = /\.\d{4}/.test(text) ? Number(text).toFixed(2) : text;
  return `${Number(amount)} ${metrics.getUnit('precipitation')}`;
}

/** "5 mm or more in the next 12 h" */
export function describeRainAmount(context: RoutineContext, test: TriggerOf<'rain'>): string {
  return t('routines.weather.rainAmount', {
    amount: formatRainLimit(context, test.minPrecipMm),
    hours: test.forecastWindowHours,
  });
}

/** "below 2 °C" */
export function describeForecastLimit(
  { metrics }: RoutineContext,
  test: ForecastTemperatureTest,
): string {
  return t(`routines.weather.${operatorKeys[test.operator]}`, {
    limit: metrics.formatLimit('temperature', test.tempC),
  });
}

export function summarizeForecastTemperature(
  context: RoutineContext,
  test: ForecastTemperatureTest,
): RowText {
  return {
    title: t('routines.weather.forecast', { limit: describeForecastLimit(context, test) }),
    subtitle: t('routines.weather.window', { hours: test.forecastWindowHours }),
  };
}

/** What the forecast said: "8 mm of rain due" or "a low of 1.0 °C forecast". */
export function describeForecastValue(
  { metrics }: RoutineContext,
  test: TriggerOf<'rain'> | ForecastTemperatureTest,
  value: number,
): string {
  if (test.type === 'forecast_temperature') {
    const temperature = metrics.formatReading('temperature', value);
    return t(test.operator === '<' ? 'routines.weather.low' : 'routines.weather.high', {
      temperature,
    });
  }
  if (value === 0) return t('routines.weather.noRainDue');
  const amount = Number(metrics.formatNumber('precipitation', value));
  return t('routines.weather.rainDue', { amount, unit: metrics.getUnit('precipitation') });
}
