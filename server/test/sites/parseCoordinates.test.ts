import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCoordinates } from '../../src/sites/parseCoordinates.js';

test.each([
  ['52.52, 13.4', 52.52, 13.4],
  ['52.52,13.4', 52.52, 13.4],
  [' (-33.9, −18.4) ', -33.9, -18.4],
  ['52,52 13,4', 52.52, 13.4],
  ['52,52; -13,4', 52.52, -13.4],
  ['52, 13', 52, 13],
  ['33.9° s, 18.4° w', -33.9, -18.4],
  [`52°30'00"N 13°15'W`, 52.5, -13.25],
])('"%s" is read as %d, %d', (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual({ lat, lon });
});

test.each(['', 'Paris', '52.52', '52,52', '91, 0', '0, 181', '52.5, 13.4, 7', '13.4 E, 52.5 N'])(
  '"%s" is not a pair of coordinates',
  (text) => {
    expect(parseCoordinates(text)).toBeUndefined();
  },
);

test('every position is read back with either decimal separator', () => {
  const createAngle = (limit) =>
    fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
  const separators = fc.tuple(fc.constantFrom('.', ','), fc.constantFrom(' ', ', ', ';', ','));

  fc.assert(
    fc.property(createAngle(90), createAngle(180), separators, (lat, lon, [decimal, delimiter]) => {
      const text = [lat, lon].map((angle) => angle.toFixed(5).replace('.', decimal));
      expect(parseCoordinates(text.join(delimiter))).toEqual({ lat, lon });
    }),
  );
});
