import { describeCommandRisk, summarizeAction } from '../../../src/format/routines/actions';
import { describeCondition } from '../../../src/format/routines/conditions';
import { describeRoutine } from '../../../src/format/routines/sentence';
import { describeTrigger, summarizeTrigger } from '../../../src/format/routines/triggers';
import { createDevice, createReading, createSensor } from '../../support/api/deviceFixtures';
import {
  createRoutine,
  drySoilTrigger,
  EVERY_DAY,
  morningTrigger,
  pumpAction,
  unlessRainCondition,
} from '../../support/api/routineFixtures';
import { createTestContext } from '../../support/routineContext';

const context = createTestContext();
const sunrise = { type: 'sun', weekdays: EVERY_DAY, event: 'sunrise', offsetMin: -30 };
const frost = { type: 'forecast_temperature', forecastWindowHours: 6, operator: '<', tempC: 2 };
const rain = { type: 'rain', forecastWindowHours: 12, minPrecipMm: 12.7 };
const valves = ['East', 'West'].map((name) => createDevice({ id: name, name, kind: 'valve' }));
const sequence = {
  type: 'sequence',
  pumpDeviceId: 'pump-1',
  steps: valves.map(({ id }) => ({ deviceId: id, durationMin: 40 })),
};

describe('describeTrigger', () => {
  test.each([
    [morningTrigger, 'Every day at 07:00'],
    [{ ...morningTrigger, weekdays: [5, 4, 3, 2, 1] }, 'Weekdays at 07:00'],
    [{ ...morningTrigger, weekdays: [6, 7] }, 'Weekends at 07:00'],
    [{ ...morningTrigger, weekdays: [7, 1, 3] }, 'Mon, Wed, Sun at 07:00'],
    [sunrise, '30 min before sunrise'],
    [{ ...sunrise, event: 'sunset', offsetMin: 0 }, 'At sunset'],
    [{ ...sunrise, weekdays: [2], offsetMin: 90 }, 'Tue 1 h 30 min after sunrise'],
    [drySoilTrigger, 'Soil moisture is below 25 % for 10 min'],
    [{ ...drySoilTrigger, operator: '=', holdMin: 0 }, 'Soil moisture is exactly 25 %'],
    [
      { ...drySoilTrigger, operator: 'crosses_above', holdMin: 0 },
      'Soil moisture rises above 25 %',
    ],
    [rain, '12.7 mm of rain due within 12 h'],
    [frost, 'Forecast below 2 °C'],
  ])('words case %# in plain language', (trigger, expected) => {
    expect(describeTrigger(context, trigger)).toBe(expected);
  });

  test.each([
    [rain, '0.5 in of rain due within 12 h'],
    [{ ...rain, minPrecipMm: 5 }, '0.2 in of rain due within 12 h'],
    [{ ...rain, minPrecipMm: 3.175 }, '0.125 in of rain due within 12 h'],
    [frost, 'Forecast below 35.6 °F'],
  ])('words case %# in imperial units', (trigger, expected) => {
    expect(describeTrigger(createTestContext({ units: 'imperial' }), trigger)).toBe(expected);
  });
});

describe('summarizeTrigger', () => {
  test('shows the current reading beside the limit', () => {
    expect(summarizeTrigger(context, drySoilTrigger)).toEqual({
      title: 'Soil moisture is below 25 %',
      subtitle: 'Soil probe · for 10 min · now 21.5 %',
    });
  });

  test('does not present a cached reading as current', () => {
    const offlineContext = createTestContext({ isOffline: true });
    expect(summarizeTrigger(offlineContext, drySoilTrigger).subtitle).toContain('last read 21.5 %');
  });

  test('does not present a stale reading as current', () => {
    const latestReadings = [createReading('soil_moisture', 30, { isStale: true })];
    const staleContext = createTestContext({ devices: [createSensor({ latestReadings })] });
    expect(summarizeTrigger(staleContext, drySoilTrigger).subtitle).toContain('last read 30.0 %');
  });
});

describe('describeCondition', () => {
  test.each([
    [unlessRainCondition, 'unless rain is due'],
    [rain, 'if rain is due'],
    [frost, 'if the forecast is below 2 °C'],
    [{ ...drySoilTrigger, operator: '>' }, 'if Soil probe is above 25 %'],
    [{ type: 'time_window', startTime: '22:00', endTime: '05:00' }, 'between 22:00 and 05:00'],
    [{ type: 'output_state', deviceId: 'pump-1', state: 'off' }, 'if North Pump is off'],
  ])('words case %# as a clause', (condition, expected) => {
    expect(describeCondition(context, condition)).toBe(expected);
  });
});

describe('describeRoutine', () => {
  test('joins the trigger, the conditions and the actions', () => {
    const actions = [sequence, { type: 'notify', message: 'Watering' }];
    expect(
      describeRoutine(context, { trigger: sunrise, conditions: [unlessRainCondition], actions }),
    ).toBe('30 min before sunrise, unless rain is due: 2 valves in turn, notify everyone');
  });

  test('says so when the last action was removed', () => {
    expect(describeRoutine(context, createRoutine({ trigger: morningTrigger, actions: [] }))).toBe(
      'Every day at 07:00: nothing to do',
    );
  });
});

test('names every device of a sequence', () => {
  const orchard = createTestContext({ devices: [createDevice(), ...valves] });
  expect(summarizeAction(orchard, sequence).subtitle).toBe(
    'East, West · with North Pump · 1 h 20 min in all',
  );
});

describe('describeCommandRisk', () => {
  test('has no warning for a timed run of ordinary equipment', () => {
    expect(describeCommandRisk(context, pumpAction)).toBeUndefined();
  });

  test('warns that an untimed start stays on', () => {
    expect(describeCommandRisk(context, { ...pumpAction, action: 'on' })).toMatch(/stays on until/);
  });

  test.each(['off', 'on_for'])('warns that %s ends with life support off', (action) => {
    const lifeSupport = createTestContext({ devices: [createDevice({ isLifeSupport: true })] });
    expect(describeCommandRisk(lifeSupport, { ...pumpAction, action })).toMatch(/depend on/);
  });
});
