import lookUpTimeZone from '@photostructure/tz-lookup';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findTimeZone, listTimeZones } from '../../src/sites/timeZones.js';

test.each([
  ['europe/berlin', 'Europe/Berlin'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Europe/Kyiv', 'Europe/Kyiv'],
  ['Europe/Atlantis', undefined],
  ['+02:00', undefined],
  ['', undefined],
])('the time zone for "%s" is %s', (name, expected) => {
  expect(findTimeZone(name)).toBe(expected);
});

test('every listed time zone is accepted unchanged', () => {
  expect(listTimeZones().map(findTimeZone)).toEqual(listTimeZones());
});

test('the time zone proposed for any position is accepted', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -90, max: 90 }),
      fc.integer({ min: -180, max: 180 }),
      (lat, lon) => {
        expect(findTimeZone(lookUpTimeZone(lat, lon))).toBeDefined();
      },
    ),
  );
});
