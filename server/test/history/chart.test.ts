import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { addReadings, createSeries } from '../support/historyData.js';

async function getPoints(farm, device, query) {
  const response = await farm.viewer.api.get(`/devices/${device.id}/readings`).query(query);
  return response.body.points;
}

test('every range has at most 300 points and keeps one 18 A spike in 30 days of 3 A', async ({
  server,
  farm,
}) => {
  const pump = await farm.claimDevice();
  const readings = createSeries(server.clock.now(), 30 * 24 * 60, 60, 3);
  readings.at(-20).value = 18;
  await addReadings(server, pump, readings);

  for (const range of ['1h', '24h', '7d', '30d']) {
    const points = await getPoints(farm, pump, { range, metric: 'current' });
    expect(points.length).toBeGreaterThan(60);
    expect(points.length).toBeLessThanOrEqual(300);
    expect(Math.max(...points.map(({ max }) => max))).toBe(18);
    expect(points.filter(({ isAfterGap }) => isAfterGap)).toEqual([]);
  }
});

test('a point carries the min, average and max of its readings', async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  await addReadings(server, pump, [
    { at: '2026-06-01T03:00:00Z', value: 1 },
    { at: '2026-06-01T03:01:00Z', value: 2 },
    { at: '2026-06-01T03:02:00Z', value: 9 },
  ]);

  for (const range of ['24h', '30d']) {
    expect(await getPoints(farm, pump, { range })).toEqual([
      { at: '2026-06-01T03:00:00.000Z', min: 1, avg: 4, max: 9, isAfterGap: false },
    ]);
  }
});

test('the first point after an outage is marked, in readings and rollups', async ({
  server,
  farm,
}) => {
  const pump = await farm.claimDevice();
  await addReadings(server, pump, [
    ...createSeries('2026-05-31T12:00:00Z', 300, 60, 3),
    ...createSeries('2026-06-01T04:00:00Z', 181, 60, 3),
  ]);

  for (const range of ['24h', '7d', '30d']) {
    const points = await getPoints(farm, pump, { range });
    expect(points.filter(({ isAfterGap }) => isAfterGap)).toMatchObject([
      { at: '2026-06-01T01:00:00.000Z' },
    ]);
  }
});

test('a chart holds the requested metric only', async ({ server, farm }) => {
  const sensor = await farm.claimDevice({ kind: 'sensor' });
  const at = server.clock.now();
  await addReadings(server, sensor, [
    { at, metric: 'temperature', value: 18 },
    { at, metric: 'soil_moisture', value: 30 },
  ]);

  expect(await getPoints(farm, sensor, { metric: 'soil_moisture' })).toMatchObject([{ avg: 30 }]);
});

test('a device without metrics has no chart', async ({ farm }) => {
  const light = await farm.claimDevice({ kind: 'light', metrics: [] });

  const response = await farm.viewer.api.get(`/devices/${light.id}/readings`);

  expect(response.body.code).toBe('device_has_no_metrics');
});
