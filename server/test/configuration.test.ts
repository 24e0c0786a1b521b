import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { parseConfiguration } from '../src/configuration.js';

const READABLE_FILE = fileURLToPath(import.meta.url);
const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/steading',
  MQTT_URL: 'mqtts://localhost:8883',
  MQTT_CA_FILE: READABLE_FILE,
  MQTT_CONTROL_CERTIFICATE_FILE: READABLE_FILE,
  MQTT_CONTROL_KEY_FILE: READABLE_FILE,
  MQTT_TELEMETRY_CERTIFICATE_FILE: READABLE_FILE,
  MQTT_TELEMETRY_KEY_FILE: READABLE_FILE,
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Steading <steading@example.com>',
};

test('by default the API listens on loopback and metrics are off', () => {
  const { HOST, METRICS_PORT } = parseConfiguration(REQUIRED_SETTINGS);

  expect([HOST, METRICS_PORT]).toEqual(['127.0.0.1', undefined]);
});

test('a blank optional setting counts as not set', () => {
  expect(
    parseConfiguration({ ...REQUIRED_SETTINGS, WEATHER_URL: ' ' }).WEATHER_URL,
  ).toBeUndefined();
});

test.each([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL: Required'],
  [{ MQTT_URL: 'mqtt://localhost' }, 'MQTT_URL: Expected an mqtts:// URL'],
  [{ MQTT_CA_FILE: 'missing.pem' }, 'MQTT_CA_FILE: ENOENT'],
  [{ PUSH_RELAY_URL: 'https://localhost/push' }, 'PUSH_RELAY_SECRET: Required'],
  [{ WEATHER_URL: 'https://user:password@localhost' }, 'WEATHER_URL: Expected a URL without'],
  [{ TRUSTED_PROXIES: 'everyone' }, 'TRUSTED_PROXIES'],
])('%j is refused by name', (settings, expectedMessage) => {
  expect(() => parseConfiguration({ ...REQUIRED_SETTINGS, ...settings })).toThrow(expectedMessage);
});
