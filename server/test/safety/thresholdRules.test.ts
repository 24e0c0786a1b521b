import { expect, test } from 'vitest';
import { applyObservation, isOutsideLimit } from '../../src/safety/thresholdRules.js';

const OUTSIDE = { insideSince: null, lastInsideAt: null };
const MAX_LIMIT = { limitType: 'max', limit: 35, heartbeatSec: 60, isDryRunLimit: false };
const DRY_RUN_LIMIT = { limitType: 'min', limit: 2, heartbeatSec: 60, isDryRunLimit: true };

const getInstant = (seconds) => new Date(seconds * 1000);

/** `samples` lists [seconds, value] pairs. */
function applySamples(limit, samples) {
  return samples.reduce(
    (breach, [seconds, value]) =>
      applyObservation(limit, breach, { value, observedAt: getInstant(seconds) }),
    null,
  );
}

test.each([
  ['max', 35, 35, false],
  ['max', 35, 35.001, true],
  ['min', -2, -2, false],
  ['min', -2, -2.001, true],
  ['max', (33.8 - 32) / 1.8, 1, false],
])('for a %s of %d, the value %d is outside: %s', (limitType, limit, value, expected) => {
  expect(isOutsideLimit({ limitType, limit }, value)).toBe(expected);
});

test('values inside the limit open no breach', () => {
  expect(applySamples(MAX_LIMIT, [[0, 30]])).toBeNull();
});

test('recovery counts from the first of the consecutive readings inside', () => {
  const breach = applySamples(MAX_LIMIT, [
    [0, 36],
    [60, 30],
    [120, 30],
  ]);

  expect(breach).toEqual({ insideSince: getInstant(60), lastInsideAt: getInstant(120) });
});

test('a reading outside ends the recovery', () => {
  expect(
    applySamples(MAX_LIMIT, [
      [0, 36],
      [60, 30],
      [120, 36],
    ]),
  ).toEqual(OUTSIDE);
});

test('recovery restarts after a stale gap', () => {
  const breach = applySamples(MAX_LIMIT, [
    [0, 36],
    [60, 30],
    [240, 30],
  ]);

  expect(breach.insideSince).toEqual(getInstant(240));
});

test.each([
  ['off', null, null],
  ['on for 59 s', getInstant(1), null],
  ['on for a heartbeat', getInstant(0), OUTSIDE],
])('a dry-run limit with the output %s', (_description, outputOnSince, expectedBreach) => {
  expect(applySamples({ ...DRY_RUN_LIMIT, outputOnSince }, [[60, 0]])).toEqual(expectedBreach);
});
