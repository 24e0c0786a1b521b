import { refreshAllForecasts } from '../../src/jobs/routineTasks.js';
import { test as routineTest } from './testRoutines.js';

const HOUR_MS = 3_600_000;

/** A forecast server whose answer the test sets. All of `precipMm` falls 6 h after the request. */
function createWeatherStandIn() {
  const weather = {
    getNow: null,
    precipMm: 0,
    tempC: 15,
    /** Replaces the forecast when set: a function that rejects or never settles. */
    respond: null,
    locations: [],
    async fetchForecast({ lat, lon }) {
      weather.locations.push({ lat, lon });
      if (weather.respond) return weather.respond();
      const hourStartMs = Math.floor(weather.getNow().getTime() / HOUR_MS) * HOUR_MS;
      return Array.from({ length: 72 }, (_, index) => ({
        at: new Date(hourStartMs + index * HOUR_MS),
        tempC: weather.tempC,
        precipMm: index === 6 ? weather.precipMm : 0,
        precipProb: 50,
      }));
    },
  };
  return weather;
}

export async function setForecast(server, weather, changes) {
  Object.assign(weather, changes);
  await server.waitUntilIdle();
  await refreshAllForecasts(server.getDependencies(), server.clock.now());
  await server.waitUntilIdle();
}

/** Adds `weather`, the server's forecast source. Name it before `farm` and `routines`. */
export const test = routineTest.extend({
  async serviceOverrides({}, use) {
    await use({ weatherProvider: createWeatherStandIn() });
  },
  async weather({ server, serviceOverrides }, use) {
    const { weatherProvider } = serviceOverrides;
    weatherProvider.getNow = () => server.clock.now();
    await use(weatherProvider);
  },
});
