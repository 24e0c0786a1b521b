import {
  describeNextRun,
  describeSequencePhase,
  getRoutineStatus,
  getSequenceFraction,
} from '../../../src/format/routines/status';
import { createRoutine, morningTrigger } from '../../support/api/routineFixtures';
import { createTestContext } from '../../support/routineContext';

const context = createTestContext();
const nowMs = Date.parse('2026-09-10T10:00:00Z');
const until = '2026-09-10T10:08:00Z';

beforeAll(() => jest.useFakeTimers({ now: nowMs }));
afterAll(() => jest.useRealTimers());

describe('getRoutineStatus', () => {
  test.each([
    [null, 'Watching Soil probe · now 21.5 %'],
    [{ type: 'hold', until }, 'Past the limit · runs at 12:08 if it stays there'],
    [{ type: 'cooldown', until }, 'Waiting between runs, until 12:08'],
    [{ type: 'clear' }, 'Waiting for the reading to get back to normal first'],
    [{ type: 'conditions' }, 'Due · waiting for its conditions'],
    [{ type: 'stale_sensor' }, "Can't run: no recent reading from Soil probe"],
    [{ type: 'forecast' }, "Can't run: no recent forecast"],
  ])('words the wait %j', (waitingFor, expected) => {
    expect(getRoutineStatus(context, createRoutine({ waitingFor })).text).toBe(expected);
  });

  test('gives the end of a pause', () => {
    const routine = createRoutine({ pausedUntil: '2026-09-11T10:00:00Z' });
    expect(getRoutineStatus(context, routine).text).toBe('Paused until tomorrow at 12:00');
  });

  test('does not claim to watch a sensor while switched off', () => {
    expect(getRoutineStatus(context, createRoutine({ enabled: false }))).toBeNull();
  });

  test('has no wait for a time trigger', () => {
    expect(getRoutineStatus(context, createRoutine({ trigger: morningTrigger }))).toBeNull();
  });
});

describe('describeNextRun', () => {
  test.each([
    ['2026-09-10T18:23:00Z', 'Next run 20:23'],
    ['2026-09-11T03:41:00Z', 'Next run tomorrow at 05:41'],
    ['2026-09-12T10:00:00Z', 'Next run 12 Sep at 12:00'],
  ])('names the day unless it is today: %s is "%s"', (at, expectedText) => {
    expect(describeNextRun(context, at, nowMs)).toBe(expectedText);
  });
});

describe('sequence progress', () => {
  const progress = {
    phase: 'watering',
    stepIndex: 1,
    stepCount: 4,
    deviceName: 'West',
    stepStartedAt: '2026-09-10T09:52:00Z',
    stepEndsAt: until,
    isStopping: false,
  };

  test('counts down the open valve', () => {
    expect(describeSequencePhase(progress, nowMs)).toBe('West · 8 min left');
  });

  test('includes the elapsed part of the current step', () => {
    expect(getSequenceFraction(progress, nowMs)).toBe(1.5 / 4);
  });

  test('does not run past the current step when the data is old', () => {
    expect(getSequenceFraction(progress, nowMs + 3_600_000)).toBe(2 / 4);
  });
});
