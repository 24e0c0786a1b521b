import * as fc from 'fast-check';
import { splitIntoSegments } from '../../../src/ui/charts/series';
import { getTimeTicks, getValueTicks } from '../../../src/ui/charts/ticks';
import { createChartPoints } from '../../support/api/historyFixtures';

test('value ticks are round numbers', () => {
  expect(getValueTicks(0, 18, 0.5)).toEqual([0, 5, 10, 15, 20]);
});

test('a constant value still gets an axis', () => {
  expect(getValueTicks(0, 0, 0.5)).toEqual([0, 0.5]);
});

test('a large constant value gets round ticks', () => {
  expect(getValueTicks(104_500, 104_500, 0.5)).toEqual([104_500, 105_000]);
});

test('two to six value ticks enclose any values', () => {
  const valueArbitrary = fc.integer({ min: -1e7, max: 1e7 }).map((value) => value / 100);
  fc.assert(
    fc.property(valueArbitrary, valueArbitrary, (first, second) => {
      const ticks = getValueTicks(Math.min(first, second), Math.max(first, second), 0.5);
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(first, second));
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(first, second));
      expect([2, 3, 4, 5, 6]).toContain(ticks.length);
    }),
    { seed: 1 },
  );
});

test("time ticks follow the site's clock through a daylight-saving change", () => {
  const domain = [Date.parse('2026-03-28T16:00Z'), Date.parse('2026-03-29T15:00Z')];

  expect(getTimeTicks(domain, '24h', 'Europe/Berlin')).toEqual([
    { value: Date.parse('2026-03-28T18:00+01:00'), label: '18:00' },
    { value: Date.parse('2026-03-29T00:00+01:00'), label: '00:00' },
    { value: Date.parse('2026-03-29T06:00+02:00'), label: '06:00' },
    { value: Date.parse('2026-03-29T12:00+02:00'), label: '12:00' },
  ]);
});

test('a gap starts a new segment', () => {
  const points = createChartPoints([1, 2, 3]);
  points[2].isAfterGap = true;

  expect(splitIntoSegments(points, (value) => value * 10)).toMatchObject([
    [{ y: 10 }, { y: 20 }],
    [{ y: 30 }],
  ]);
});
