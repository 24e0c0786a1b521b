import { addMinutes } from '../../clock.js';
import { METRIC_CATALOG } from '../../devices/metricCatalog.js';
import type { Forecast } from '../../weather/weatherCache.js';
import type { SensorTrigger, WeatherTest } from '../schemas/definition.js';

/** A crossing compares like `<` or `>`; the trigger state demands the earlier reading. */
export function matchesReading(
  { metric, operator, value: limit }: Pick<SensorTrigger, 'metric' | 'operator' | 'value'>,
  value: number,
): boolean {
  switch (operator) {
    case '<':
    case 'crosses_below':
      return value < limit;
    case '>':
    case 'crosses_above':
      return value > limit;
    case '=': {
      const { precision } = METRIC_CATALOG[metric];
      return Number(value.toFixed(precision)) === Number(limit.toFixed(precision));
    }
  }
}

/** `value` is the total rain or the extreme temperature. Null without a usable forecast. */
export function observeWeather(
  test: WeatherTest,
  forecast: Forecast | undefined,
  now: Date,
): { value: number; isMatching: boolean } | null {
  if (forecast?.status !== 'fresh') return null;
  const windowEnd = addMinutes(now, test.forecastWindowHours * 60);
  const values = forecast.hours
    .filter(({ at }) => at > now && at <= windowEnd)
    .flatMap((hour) => (test.type === 'rain' ? hour.precipMm : hour.tempC) ?? []);
  if (values.length === 0) return null;

  if (test.type === 'rain') {
    // Rounded, since ten hours of 0.1 mm add up to 0.9999999999999999.
    const value = Number(values.reduce((sum, precipMm) => sum + precipMm).toFixed(3));
    return { value, isMatching: value >= test.minPrecipMm };
  }
  const value = test.operator === '<' ? Math.min(...values) : Math.max(...values);
  return { value, isMatching: test.operator === '<' ? value < test.tempC : value > test.tempC };
}
