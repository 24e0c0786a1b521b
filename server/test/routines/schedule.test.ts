import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findNextOccurrence, getLocalTime } from '../../src/routines/triggers/schedule.js';
import { createTimeTrigger, EVERY_DAY } from '../support/testRoutines.js';

const BERLIN = { lat: 52.52, lon: 13.4, timezone: 'Europe/Berlin' };
const TROMSO = { lat: 69.65, lon: 18.96, timezone: 'Europe/Oslo' };
const SUNSET = { type: 'sun', weekdays: EVERY_DAY, event: 'sunset', offsetMin: 0 };

const findNext = (trigger, site, after) => findNextOccurrence(trigger, site, new Date(after));

describe.each([
  'Europe/Berlin',
  'Australia/Lord_Howe',
  'America/Santiago',
  'America/New_York',
  'Pacific/Kiritimati',
])('in %s', (timezone) => {
  const dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: timezone });
  const localTimes = fc
    .tuple(fc.constantFrom(0, 1, 2, 3, 12, 23), fc.integer({ min: 0, max: 59 }))
    .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));

  test('a daily time trigger fires exactly once per local day over a year', () => {
    const property = fc.property(localTimes, (localTime) => {
      const trigger = createTimeTrigger(localTime);
      let { at } = findNext(trigger, { ...BERLIN, timezone }, '2026-01-01T00:00:00Z');
      const firstDayMs = Date.parse(dateFormat.format(at));
      let shiftedCount = 0;
      for (let dayIndex = 0; dayIndex < 365; dayIndex++) {
        expect(Date.parse(dateFormat.format(at))).toBe(firstDayMs + dayIndex * 86_400_000);
        if (getLocalTime(at, timezone) !== localTime) shiftedCount++;
        at = findNext(trigger, { ...BERLIN, timezone }, at).at;
      }
      expect(shiftedCount).toBeLessThanOrEqual(1);
    });

    fc.assert(property, { numRuns: 6, examples: [['00:15'], ['01:45'], ['02:15'], ['23:30']] });
  }, 60_000);
});

test.each([
  ['Australia/Lord_Howe', '02:15', '2026-10-03T12:00:00Z', '02:30'],
  ['America/Santiago', '00:15', '2026-09-05T12:00:00Z', '01:00'],
])('in %s a skipped %s runs at the next valid minute', (timezone, localTime, after, expected) => {
  const { at } = findNext(createTimeTrigger(localTime), { ...BERLIN, timezone }, after);

  expect(getLocalTime(at, timezone)).toBe(expected);
});

test('only the chosen weekdays have an occurrence', () => {
  const trigger = { ...createTimeTrigger('06:00'), weekdays: [3] };

  expect(findNext(trigger, BERLIN, '2026-06-03T04:00:00Z').date).toBe('2026-06-10');
});

test('sunset in Berlin at midsummer is at 21:33', () => {
  const { at } = findNext(SUNSET, BERLIN, '2026-06-21T10:00:00Z');

  expect(getLocalTime(at, BERLIN.timezone)).toBe('21:33');
});

test('an offset past midnight keeps the weekday of the sun event', () => {
  const sundayTrigger = { ...SUNSET, weekdays: [7], offsetMin: 180 };

  expect(findNext(sundayTrigger, BERLIN, '2026-06-21T22:10:00Z')).toMatchObject({
    date: '2026-06-21',
    at: new Date('2026-06-21T22:33:00Z'),
  });
});

test('a day of midnight sun has an occurrence that is marked as missing', () => {
  expect(findNext(SUNSET, TROMSO, '2026-06-21T00:00:00Z').isSunEventMissing).toBe(true);
});
