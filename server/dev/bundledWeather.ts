import type { Clock } from '../src/clock.js';
import type { ForecastHour, WeatherProvider } from '../src/weather/weatherProvider.js';

const HOUR_MS = 3_600_000;
const FORECAST_HOUR_COUNT = 72;
const OVERRIDE_RAIN_HOUR_INDEX = 2;

/** A mild day with one light shower, indexed by UTC hour. It repeats every day. */
const BUNDLED_TEMP_C = [
  10.4, 9.8, 9.3, 9, 9.2, 9.7, 10.6, 11.7, 12.9, 14.2, 15.5, 16.6, 17.6, 18.4, 18.9, 19, 18.7, 18.1,
  17.2, 16.1, 14.9, 13.6, 12.4, 11.3,
];
const BUNDLED_PRECIP_MM: Partial<Record<number, number>> = { 16: 0.3, 17: 0.5 };

interface ForecastOverride {
  precipMm: number;
  tempC: number;
}

export interface BundledWeather extends WeatherProvider {
  /** Every later forecast has `tempC` throughout, and `precipMm` of rain two hours ahead. */
  setOverride(override: ForecastOverride): void;
}

export function createBundledWeather(clock: Clock): BundledWeather {
  let override: ForecastOverride | undefined;

  function getForecastHour(hourIndex: number): ForecastHour {
    const at = new Date((Math.floor(clock.now().getTime() / HOUR_MS) + hourIndex) * HOUR_MS);
    const { tempC, precipMm } = override
      ? { ...override, precipMm: hourIndex === OVERRIDE_RAIN_HOUR_INDEX ? override.precipMm : 0 }
      : {
          tempC: BUNDLED_TEMP_C[at.getUTCHours()] ?? null,
          precipMm: BUNDLED_PRECIP_MM[at.getUTCHours()] ?? 0,
        };
    return { at, tempC, precipMm, precipProb: precipMm > 0 ? 80 : 5 };
  }

  return {
    fetchForecast: () =>
      Promise.resolve(Array.from({ length: FORECAST_HOUR_COUNT }, (_, i) => getForecastHour(i))),
    setOverride(value): void {
      override = value;
    },
  };
}
