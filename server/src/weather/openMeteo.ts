import type { WeatherProvider } from './weatherProvider.js';

export function createOpenMeteoProvider(baseUrl: string): WeatherProvider {
  throw new Error(`Not implemented: ${baseUrl}`);
}
