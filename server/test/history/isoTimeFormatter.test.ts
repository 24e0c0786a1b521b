import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { createIsoTimeFormatter } from '../../src/history/isoTimeFormatter.js';

const TIME_ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
];

test('the repeated hour in autumn has two offsets', () => {
  const times = ['2026-10-25T00:59:59Z', '2026-10-25T01:00:00Z'].map(Date.parse);

  expect(times.map(createIsoTimeFormatter('Europe/Berlin'))).toEqual([
    '2026-10-25T02:59:59+02:00',
    '2026-10-25T02:00:00+01:00',
  ]);
});

test('instants in any order are written as Temporal writes them', () => {
  const timeArbitrary = fc.integer({
    min: Date.parse('2026-01-01'),
    max: Date.parse('2028-01-01'),
  });
  fc.assert(
    fc.property(fc.constantFrom(...TIME_ZONES), fc.array(timeArbitrary), (timezone, times) => {
      const expected = times.map((epochMs) =>
        Temporal.Instant.fromEpochMilliseconds(epochMs).toString({
          timeZone: timezone,
          fractionalSecondDigits: epochMs % 1000 === 0 ? 0 : 3,
        }),
      );
      expect(times.map(createIsoTimeFormatter(timezone))).toEqual(expected);
    }),
  );
});
