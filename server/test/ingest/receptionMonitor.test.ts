import { expect, test } from 'vitest';
import { createManualClock } from '../../dev/manualClock.js';
import { createReceptionMonitor } from '../../src/ingest/receptionMonitor.js';

const START = new Date('2026-06-01T04:00:00Z');
const ONE_MINUTE_LATER = new Date('2026-06-01T04:01:00Z');

/** The `monitoredSince` of a pass during a one-minute disturbance, and of the pass after it. */
function observeDisturbance(disturbance) {
  const clock = createManualClock(START);
  let state = {};
  const source = {
    connection: { isConnected: () => state.isConnected ?? true },
    queue: { getBacklogDurationMs: () => state.backlogDurationMs ?? null },
  };
  const beginPass = createReceptionMonitor(clock, { control: source, telemetry: source });
  beginPass();
  state = disturbance;
  const during = beginPass().monitoredSince;
  clock.advance(60);
  state = {};
  return { during, after: beginPass().monitoredSince };
}

test('a lost broker connection restarts monitoring', () => {
  expect(observeDisturbance({ isConnected: false })).toEqual({
    during: null,
    after: ONE_MINUTE_LATER,
  });
});

test('a long backlog restarts monitoring', () => {
  expect(observeDisturbance({ backlogDurationMs: 11_000 })).toEqual({
    during: null,
    after: ONE_MINUTE_LATER,
  });
});

test('a short backlog only postpones monitoring', () => {
  expect(observeDisturbance({ backlogDurationMs: 500 })).toEqual({ during: null, after: START });
});

test.each([
  [null, false],
  [500, true],
  [11_000, false],
])('with a telemetry backlog of %s ms, isCatchingUp is %s', (backlogDurationMs, expected) => {
  const createSource = (durationMs) => ({
    connection: { isConnected: () => true },
    queue: { getBacklogDurationMs: () => durationMs },
  });
  const sources = { control: createSource(null), telemetry: createSource(backlogDurationMs) };

  expect(createReceptionMonitor(createManualClock(START), sources)().isCatchingUp).toBe(expected);
});
