import fc from 'fast-check';
import { createDecimalSchema, formatFixedNumber, parseDecimal } from '../../src/format/numbers';

test.each([
  ['21,5', 21.5],
  ['-2,5', -2.5],
  [' 21.5 ', 21.5],
  ['−3', -3],
  [',5', 0.5],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['2,1,5', '1.2,3', '', '-', '1e3', '0x10', '12 a', 'Infinity'])('rejects %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test('parses a decimal comma and a decimal point to the same number', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e6, max: 1e6 }), (hundredths) => {
      const text = (hundredths / 100).toFixed(2);
      expect(parseDecimal(text.replace('.', ','))).toBe(Number(text));
    }),
    { seed: 1 },
  );
});

test('formats a small negative value without a minus sign on zero', () => {
  expect(formatFixedNumber(-0.04, 1)).toBe('0.0');
});

test('the schema casts a decimal comma', () => {
  expect(createDecimalSchema().validateSync('-2,5')).toBe(-2.5);
});

test('the schema explains malformed text', () => {
  expect(() => createDecimalSchema().validateSync('2,1,5')).toThrow('Enter a number');
});
