import { serialSchema } from '../../src/app/serialSchema';

test.each(['AB12CD34', 'ab12cd34', ' AB12 CD34\n', 'ab12-cd34', 'AB12–CD34'])(
  'reads %j as AB12CD34',
  (text) => expect(serialSchema.validateSync(text)).toBe('AB12CD34'),
);

test.each(['', 'AB12CD3', 'A'.repeat(25), 'AB12_CD34', 'https://example.com'])(
  'refuses %j',
  (text) => expect(() => serialSchema.validateSync(text)).toThrow('8 to 24 letters or digits'),
);
