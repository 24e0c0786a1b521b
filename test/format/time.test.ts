import * as time from '../../src/format/time';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-09-03T22:30:00Z') }));
afterEach(() => jest.useRealTimers());

test('formats the first hour of the day as 00', () => {
  expect(time.formatTime('2026-09-03T22:05:00Z', 'Europe/Berlin')).toBe('00:05');
});

test('takes the date from the time zone, not from UTC', () => {
  expect(time.getLocalDate('2026-09-03T22:05:00Z', 'Europe/Berlin')).toBe('2026-09-04');
});

test.each([
  ['Europe/Berlin', 'Yesterday'],
  ['America/New_York', 'Today'],
])('names the same instant in %s as %s', (timeZone, expected) => {
  expect(time.formatDay('2026-09-03T12:00:00Z', timeZone)).toBe(expected);
});

test.each([
  ['2026-09-03T06:52:00Z', '06:52'],
  ['2026-09-01T06:52:00Z', '1 Sep, 06:52'],
  ['2025-12-31T06:52:00Z', '31 Dec 2025, 06:52'],
])('formats the moment %s as %s', (at, expected) => {
  expect(time.formatMoment(at, 'UTC')).toBe(expected);
});

test.each([
  [20, '20 min'],
  [59.7, '1 h'],
  [245, '4 h 05 min'],
])('formats %d minutes as %s', (durationMin, expected) => {
  expect(time.formatDuration(durationMin)).toBe(expected);
});

test.each([
  [-5, 'just now'],
  [4, '4 s ago'],
  [7_300, '2 h ago'],
  [90_000, '1 day ago'],
])('formats %d elapsed seconds as %s', (seconds, expected) => {
  expect(time.formatElapsed(0, seconds * 1000)).toBe(expected);
});
