import fc from 'fast-check';
import { expect, test } from 'vitest';
import { divideIntoWindows } from '../../src/history/exportWindows.js';

const HOUR_MS = 3_600_000;

function divideHours(rowCounts, startMs = 0) {
  const range = { start: new Date(startMs), end: new Date(rowCounts.length * HOUR_MS) };
  const hours = rowCounts.map((rowCount, index) => ({
    hourStart: new Date(index * HOUR_MS),
    rowCount,
  }));
  return divideIntoWindows(range, hours, 100).map(({ start, end }) => [
    start / HOUR_MS,
    end / HOUR_MS,
  ]);
}

test('quiet hours share a window', () => {
  expect(divideHours([40, 40, 40])).toEqual([
    [0, 2],
    [2, 3],
  ]);
});

test('a busy hour is split evenly', () => {
  expect(divideHours([200])).toEqual([
    [0, 0.5],
    [0.5, 1],
  ]);
});

test('the windows cover the range without overlap', () => {
  const rowCountsArbitrary = fc.array(fc.nat(2000), { minLength: 1 });
  fc.assert(
    fc.property(rowCountsArbitrary, fc.nat(HOUR_MS - 1), (rowCounts, startMs) => {
      const windows = divideHours(rowCounts, startMs);
      const starts = windows.map(([start]) => start);
      const ends = windows.map(([, end]) => end);
      expect([...starts, rowCounts.length]).toEqual([startMs / HOUR_MS, ...ends]);
      expect(windows.every(([start, end]) => start < end)).toBe(true);
    }),
  );
});
