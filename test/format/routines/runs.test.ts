import { describeObservation } from '../../../src/format/routines/conditions';
import { describeRun, summarizeRunSource } from '../../../src/format/routines/runs';
import {
  createCheck,
  createOutcome,
  createRun,
  createSequenceOutcome,
  createSkippedRun,
  createStepOutcome,
  drySoilTrigger,
} from '../../support/api/routineFixtures';
import { createTestContext } from '../../support/routineContext';

const context = createTestContext();
const at = '2026-09-10T04:46:00Z';
const offlineOutcome = createOutcome({ status: 'failed', reason: 'offline' });
const lowTankCheck = createCheck({
  definition: { ...drySoilTrigger, metric: 'water_level', operator: '>' },
  deviceName: 'Tank',
  value: 12,
});

beforeAll(() => jest.useFakeTimers({ now: new Date('2026-09-10T10:00:00Z') }));
afterAll(() => jest.useRealTimers());

describe('describeRun', () => {
  test.each([
    ['2026-09-09T22:30:00Z', 'Ran today at 00:30'],
    ['2026-09-09T21:30:00Z', 'Ran yesterday at 23:30'],
    ['2026-09-03T04:00:00Z', 'Ran 3 Sep at 06:00'],
  ])("dates a run at %s in the site's time zone", (runAt, expected) => {
    expect(describeRun(context, createRun({ at: runAt }))).toBe(expected);
  });

  test.each([
    [{ result: 'partial', actions: [createOutcome(), offlineOutcome] }, 'North Pump was offline'],
    [
      { result: 'failed', actions: [createOutcome({ status: 'failed', reason: 'timeout' })] },
      "North Pump didn't answer",
    ],
    [
      { result: 'blocked', actions: [createOutcome({ status: 'blocked', reason: 'estopped' })] },
      'North Pump was emergency stopped',
    ],
    [{ result: 'missed' }, 'the Steading server was down at the time'],
    [{ result: 'skipped', skipReason: 'no_sun_event' }, "the sun didn't rise or set that day"],
  ])('gives the reason of case %#', (fields, expected) => {
    expect(describeRun(context, createRun({ at, ...fields }))).toContain(`at 06:46: ${expected}`);
  });

  test('gives only the conditions that did not pass as the reason for a skip', () => {
    const conditions = [{ ...lowTankCheck, isMet: true }, createCheck()];
    expect(describeRun(context, createSkippedRun({ at, conditions }))).toBe(
      'Skipped today at 06:46: 8 mm of rain due',
    );
  });

  test('counts further reasons', () => {
    const run = createSkippedRun({ at, conditions: [lowTankCheck, createCheck()] });
    expect(describeRun(context, run)).toBe('Skipped today at 06:46: Tank at 12 %, and 1 more');
  });

  test('names the valve that a sequence could not open', () => {
    const steps = [
      createStepOutcome('East', { reason: 'shortened' }),
      createStepOutcome('West', { status: 'failed', reason: 'timeout' }),
    ];
    const actions = [createSequenceOutcome(steps, { status: 'partial' })];
    expect(describeRun(context, createRun({ at, result: 'partial', actions }))).toBe(
      "Partly ran today at 06:46: West didn't answer",
    );
  });
});

describe('describeObservation', () => {
  const frost = { type: 'forecast_temperature', operator: '<', tempC: 2, forecastWindowHours: 6 };

  test.each([
    [{ value: 0 }, 'no rain due'],
    [{ value: null, unknownReason: 'no_forecast' }, 'no recent forecast'],
    [{ definition: frost, value: 4 }, 'a low of 4.0 °C forecast'],
    [
      { ...lowTankCheck, value: null, unknownReason: 'stale_sensor' },
      'no recent reading from Tank',
    ],
    [{ definition: { type: 'time_window' }, localTime: '23:10' }, '23:10 is outside the hours set'],
    [{ definition: { type: 'output_state' }, deviceName: 'Fan', outputState: 'on' }, 'Fan on'],
  ])('words the value seen in case %#', (fields, expected) => {
    expect(describeObservation(context, createCheck(fields))).toBe(expected);
  });

  test('gives rain in inches to an imperial user', () => {
    expect(describeObservation(createTestContext({ units: 'imperial' }), createCheck())).toBe(
      '0.31 in of rain due',
    );
  });
});

describe('summarizeRunSource', () => {
  test('gives the reading that fired a sensor trigger', () => {
    expect(summarizeRunSource(context, createRun()).subtitle).toBe('Soil probe at 22.0 %');
  });

  test('attributes the run of a deleted account to a former member', () => {
    const run = createRun({ source: 'manual', trigger: null });
    expect(summarizeRunSource(context, run).title).toBe('Run by Former member');
  });
});
