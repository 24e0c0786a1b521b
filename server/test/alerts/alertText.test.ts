import { expect, test } from 'vitest';
import { formatAlertText } from '../../src/alerts/alertText.js';

const OVERHEATING = {
  type: 'threshold',
  deviceName: 'Air sensor',
  metric: 'temperature',
  value: 38.4,
  limitType: 'max',
  limit: 35,
  targetNames: ['Heater'],
};

const formatText = (details, units = 'metric') =>
  formatAlertText({ details, raisedByName: null }, { units, timezone: 'Europe/Berlin' });

test('a threshold alert names the device, value, limit and targets', () => {
  expect(formatText(OVERHEATING)).toEqual({
    title: 'Air sensor reached 38.4 °C',
    message: 'Temperature is above its 35 °C limit. Heater was told to switch off.',
  });
});

test('an imperial reader sees the limit as it was typed', () => {
  const text = formatText({ ...OVERHEATING, value: 25.6, limit: (78 - 32) / 1.8 }, 'imperial');

  expect(text).toMatchObject({
    title: 'Air sensor reached 78.1 °F',
    message: expect.stringContaining('78 °F limit'),
  });
});

test('a value that rounds to its limit gets more decimals', () => {
  expect(formatText({ ...OVERHEATING, value: 35.04 }).title).toBe('Air sensor reached 35.04 °C');
});

test('times are in the time zone of the site', () => {
  const details = {
    type: 'offline',
    deviceName: 'Pump',
    lastSeenAt: '2026-06-01T03:12:00Z',
    failSafe: null,
  };

  expect(formatText(details).message).toBe('No message since 05:12.');
});
