import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { listenOnLoopback } from '../../dev/listen.js';
import { createOpenMeteoProvider } from '../../src/weather/openMeteo.js';

const BERLIN = { lat: 52.52, lon: 13.4 };
const HOURLY = {
  time: [1780286400, 1780290000],
  temperature_2m: [12.5, null],
  precipitation: [0.4, null],
  precipitation_probability: [80, null],
};

async function startForecastServer(respond) {
  const server = createServer(respond);
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${await listenOnLoopback(server, 0)}`;
}

const startJsonServer = (status, body) =>
  startForecastServer((_request, response) => response.writeHead(status).end(JSON.stringify(body)));

test('the request names the location and the series under the base path', async () => {
  let requestUrl;
  const baseUrl = await startForecastServer((request, response) => {
    requestUrl = new URL(request.url, baseUrl);
    response.end(JSON.stringify({ hourly: HOURLY }));
  });

  await createOpenMeteoProvider(`${baseUrl}/weather/?apikey=key`).fetchForecast(BERLIN);

  expect(requestUrl.pathname).toBe('/weather/v1/forecast');
  expect(Object.fromEntries(requestUrl.searchParams)).toEqual({
    apikey: 'key',
    latitude: '52.52',
    longitude: '13.4',
    hourly: 'temperature_2m,precipitation,precipitation_probability',
    timeformat: 'unixtime',
    forecast_hours: '72',
  });
});

test('hours are read as UTC seconds, and nulls stay null', async () => {
  const provider = createOpenMeteoProvider(await startJsonServer(200, { hourly: HOURLY }));

  expect(await provider.fetchForecast(BERLIN)).toEqual([
    { at: new Date('2026-06-01T04:00:00Z'), tempC: 12.5, precipMm: 0.4, precipProb: 80 },
    { at: new Date('2026-06-01T05:00:00Z'), tempC: null, precipMm: null, precipProb: null },
  ]);
});

test.each([400, 429])('status %i rejects with the reason of the server', async (status) => {
  const baseUrl = await startJsonServer(status, { error: true, reason: 'Not now' });

  await expect(createOpenMeteoProvider(baseUrl).fetchForecast(BERLIN)).rejects.toThrow(
    new RegExp(`status ${status}.*Not now`),
  );
});

test('an answer without hourly data rejects', async () => {
  const provider = createOpenMeteoProvider(await startJsonServer(200, { latitude: 52.52 }));

  await expect(provider.fetchForecast(BERLIN)).rejects.toThrow(/hourly/);
});

test.each([
  ['headers', () => {}],
  ['body', (_request, response) => response.write('{')],
])('a server that withholds its %s times out', async (_part, respond) => {
  const provider = createOpenMeteoProvider(await startForecastServer(respond), 50);

  await expect(provider.fetchForecast(BERLIN)).rejects.toMatchObject({ name: 'TimeoutError' });
});
