import { expect, test } from 'vitest';
import { checkConditions } from '../../src/routines/conditions.js';
import { UNLESS_RAIN } from '../support/testRoutines.js';

/** 23:30 in Berlin. */
const NOW = new Date('2026-06-01T21:30:00Z');
const TANK_CONDITION = {
  type: 'sensor',
  deviceId: 'tank',
  metric: 'water_level',
  operator: '>',
  value: 20,
};
const RAIN = { ...UNLESS_RAIN, isNegated: false };

function checkCondition(condition, { status = 'online', isOn = false, ageSec = 0, forecast } = {}) {
  const reading = { value: 40, at: new Date(NOW.getTime() - ageSec * 1000), heartbeatSec: 60 };
  const context = {
    devices: new Map([['tank', { name: 'Tank', status, state: { isOn } }]]),
    readings: new Map([['tank:water_level', reading]]),
    forecasts: new Map([['site', forecast]]),
  };
  const subject = { siteId: 'site', timezone: 'Europe/Berlin', conditions: [condition] };
  return checkConditions(subject, context, { now: NOW })[0];
}

/** The first value belongs to 21:00 UTC, which is past. */
const createForecast = (field, values) => ({
  status: 'fresh',
  hours: values.map((value, index) => ({
    at: new Date(Date.UTC(2026, 5, 1, 21 + index)),
    [field]: value,
  })),
});

test('a sensor condition records the value that it saw', () => {
  expect(checkCondition(TANK_CONDITION)).toMatchObject({
    isMet: true,
    value: 40,
    deviceName: 'Tank',
  });
});

test('a stale sensor fails its condition', () => {
  expect(checkCondition(TANK_CONDITION, { ageSec: 180 })).toMatchObject({
    isMet: false,
    unknownReason: 'stale_sensor',
  });
});

test.each([
  ['online', true],
  ['offline', false],
  ['pending', false],
])('"is off" on a device that is %s gives %s', (status, isMet) => {
  const condition = { type: 'output_state', deviceId: 'tank', state: 'off' };

  expect(checkCondition(condition, { status }).isMet).toBe(isMet);
});

test.each([
  ['22:00', '06:00', true],
  ['23:45', '06:00', false],
  ['23:45', '23:40', true],
  ['23:30', '23:31', true],
  ['08:00', '23:30', false],
])('23:30 in the window from %s to %s gives %s', (startTime, endTime, isMet) => {
  expect(checkCondition({ type: 'time_window', startTime, endTime }).isMet).toBe(isMet);
});

test('rain is summed over the window, without the past hour', () => {
  const forecast = createForecast('precipMm', [9, 1, null, 2, 9]);

  expect(checkCondition({ ...RAIN, forecastWindowHours: 3 }, { forecast }).value).toBe(3);
});

test('ten hours of 0.1 mm reach a limit of 1 mm', () => {
  const forecast = createForecast('precipMm', [0, ...Array(10).fill(0.1)]);

  expect(checkCondition({ ...RAIN, minPrecipMm: 1 }, { forecast }).isMet).toBe(true);
});

test('a missing temperature does not count as 0 °C', () => {
  const frost = { type: 'forecast_temperature', forecastWindowHours: 3, operator: '<', tempC: 2 };
  const forecast = createForecast('tempC', [8, 7, null, 5]);

  expect(checkCondition(frost, { forecast })).toMatchObject({ isMet: false, value: 5 });
});

test.each([
  [false, false],
  [true, true],
])('without a forecast, rain with isNegated %s gives %s', (isNegated, isMet) => {
  expect(
    checkCondition({ ...RAIN, isNegated }, { forecast: { status: 'unavailable' } }),
  ).toMatchObject({ isMet, unknownReason: 'no_forecast' });
});
