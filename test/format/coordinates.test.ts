import { formatCoordinates, parseCoordinates } from '../../src/format/coordinates';

test.each([
  '52.06, -2.72',
  '52.06,-2.72',
  ' 52.06  -2.72 ',
  '52,06 -2,72',
  '52,06, -2,72',
  '52,06;-2,72',
  '52.06° N, 2.72° W',
  '52.06n 2.72w',
])('parses %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 52.06, lon: -2.72 });
});

test.each(['Hereford', '52.06', '52,06', '1, 2, 3'])('does not read %j as coordinates', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('formats southern and western coordinates without signs', () => {
  expect(formatCoordinates({ lat: -33.456, lon: -70.65 })).toBe('33.46° S, 70.65° W');
});
