import pg from 'pg';
import { expect, test } from 'vitest';
import { isTransientDatabaseError } from '../../src/database/errors.js';

const createError = (code) => Object.assign(new pg.DatabaseError('Failed', 0, 'error'), { code });

test.each([
  ['a shutdown', '57P01'],
  ['a full disk', '53100'],
  ['a changed password', '28P01'],
  ['a revoked privilege', '42501'],
  ['a renamed database', '3D000'],
  ['a database that accepts no connections', '55000'],
])('%s is not blamed on the data', (_description, code) => {
  expect(isTransientDatabaseError(createError(code))).toBe(true);
});

test.each([
  ['a number out of range', '22003'],
  ['a violated constraint', '23514'],
])('%s is blamed on the data', (_description, code) => {
  expect(isTransientDatabaseError(createError(code))).toBe(false);
});
