import { z } from 'zod';
import type { ForecastHour, WeatherProvider } from './weatherProvider.js';

const REQUEST_TIMEOUT_MS = 10_000;
/** Covers the longest forecast window from a cache of the greatest usable age. */
const FORECAST_HOUR_COUNT = 72;

const seriesSchema = z.array(z.number().nullable());

const forecastSchema = z.object({
  hourly: z.object({
    time: z.array(z.number()).min(1),
    temperature_2m: seriesSchema,
    precipitation: seriesSchema,
    precipitation_probability: seriesSchema,
  }),
});

/** `baseUrl` is the address of a server that speaks the Open-Meteo format, without `/v1/forecast`. */
export function createOpenMeteoProvider(
  baseUrl: string,
  timeoutMs = REQUEST_TIMEOUT_MS,
): WeatherProvider {
  return {
    async fetchForecast({ lat, lon }): Promise<ForecastHour[]> {
      const url = new URL(baseUrl);
      url.pathname = `${url.pathname.replace(/\/$/, '')}/v1/forecast`;
      const parameters = {
        latitude: lat,
        longitude: lon,
        hourly: 'temperature_2m,precipitation,precipitation_probability',
        timeformat: 'unixtime',
        forecast_hours: FORECAST_HOUR_COUNT,
      };
      for (const [name, value] of Object.entries(parameters)) {
        url.searchParams.set(name, String(value));
      }

      const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
      if (!response.ok) {
        const body = (await response.text()).slice(0, 200);
        throw new Error(`Forecast request failed with status ${response.status}: ${body}`);
      }
      const { hourly } = forecastSchema.parse(await response.json());
      return hourly.time.map((unixTime, index) => ({
        at: new Date(unixTime * 1000),
        tempC: hourly.temperature_2m[index] ?? null,
        precipMm: hourly.precipitation[index] ?? null,
        precipProb: hourly.precipitation_probability[index] ?? null,
      }));
    },
  };
}
