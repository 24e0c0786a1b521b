import { afterAll, beforeAll, expect, test } from 'vitest';
import { loadPlaces } from '../../src/sites/loadPlaces.js';
import { startTestServer } from '../support/testServer.js';
import { createUser } from '../support/testFarm.js';

// The tests only read, so they share one server and one load of the gazetteer.
let server;
let api;

beforeAll(async () => {
  server = await startTestServer({ startTime: '2026-06-01T04:00:00Z' });
  await loadPlaces(server.database);
  ({ api } = await createUser(server, { email: 'anna@example.com' }));
}, 180_000);

afterAll(() => server.close());

const searchPlaces = async (query) =>
  (await api.get('/places').query({ query }).expect(200)).body.items;

test.each([
  ['paris', { name: 'Paris', country: 'France', timezone: 'Europe/Paris' }],
  ['Paris, Texas', { name: 'Paris', region: 'Texas', timezone: 'America/Chicago' }],
  [' PARIS  tx ', { name: 'Paris', region: 'Texas' }],
  ['New York, NY', { name: 'New York City', country: 'United States' }],
  ['Perth, UK', { name: 'Perth', region: 'Scotland' }],
  ['zurich', { name: 'Zürich' }],
  ['TROMSO', { name: 'Tromsø' }],
  ['lodz', { name: 'Łódź' }],
  ['giessen', { name: 'Gießen' }],
  ['Saint Louis', { name: 'St. Louis', region: 'Missouri' }],
  ['sao pau', { name: 'São Paulo' }],
  ['Hexham, Northumberland', { name: 'Hexham', region: 'England' }],
  ['12 Quarry Lane, Hexham, Northumberland, UK', { name: 'Hexham', region: 'England' }],
  ['29221 Celle', { name: 'Celle', country: 'Germany' }],
  ['52,62 10,08', { name: 'Celle', lat: 52.62, lon: 10.08, timezone: 'Europe/Berlin' }],
])('the first place for "%s"', async (query, expected) => {
  expect((await searchPlaces(query))[0]).toMatchObject(expected);
});

test.each(['', 'a', '%', '__', '\0', 'qqqzzz', '95, 200'])('no place matches %j', async (query) => {
  expect(await searchPlaces(query)).toEqual([]);
});

test('a position gets its time zone and nearest town', async () => {
  const { body } = await api.get('/places/nearest').query({ lat: 54.97, lon: -2.11 });

  expect(body).toMatchObject({ name: 'Hexham', lat: 54.97, lon: -2.11, timezone: 'Europe/London' });
});

test('a position far from any town still gets its time zone', async () => {
  const { body } = await api.get('/places/nearest').query({ lat: -25, lon: 124 });

  expect(body).toMatchObject({ name: null, timezone: 'Australia/Perth' });
});

test('loading the gazetteer again adds no duplicates', async () => {
  await loadPlaces(server.database);

  expect(await searchPlaces('Hexham, England')).toHaveLength(1);
});
