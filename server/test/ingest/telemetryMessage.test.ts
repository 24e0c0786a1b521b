import fc from 'fast-check';
import { expect, test } from 'vitest';
import { METRIC_CATALOG, METRICS } from '../../src/devices/metricCatalog.js';
import { parseTelemetryMessage } from '../../src/ingest/telemetryMessage.js';

const serial = 'AB12CD34';
const receivedAt = new Date('2026-06-01T04:00:00.500Z');
const nowSec = Math.floor(receivedAt.getTime() / 1000);
const DAY_SEC = 86_400;

const parsePayload = (payload) =>
  parseTelemetryMessage({ serial, receivedAt, payload: Buffer.from(payload) });
const parseFields = (fields) => parsePayload(JSON.stringify({ serial, readings: {}, ...fields }));

test.each([
  ['1', 1],
  ['"3.5"', 3.5],
  ['" -2.5e1 "', -25],
  ['0', 0],
])('the value %s is read as %d', (json, value) => {
  expect(parsePayload(`{"readings":{"current":${json}}}`).values).toEqual([
    { metric: 'current', value },
  ]);
});

test.each([
  ['"current":null', 'not_a_number'],
  ['"current":"NaN"', 'not_a_number'],
  ['"current":1e999', 'not_a_number'],
  ['"current":""', 'not_a_number'],
  ['"current":"0x10"', 'not_a_number'],
  ['"current":true', 'not_a_number'],
  ['"current":[1]', 'not_a_number'],
  ['"temperature":-127', 'implausible'],
  ['"radiation":1', 'unknown_metric'],
  ['"__proto__":1', 'unknown_metric'],
])('%s is dropped as %s, and the other value is kept', (entry, reason) => {
  expect(parsePayload(`{"readings":{${entry},"humidity":50}}`)).toMatchObject({
    values: [{ metric: 'humidity', value: 50 }],
    valueDropReasons: [reason],
  });
});

test.each(['', '{"readings":{"current":nan}}', 'null', '[]', '{}', '{"readings":[1]}'])(
  'the payload %j is invalid',
  (payload) => expect(parsePayload(payload)).toBe('invalid'),
);

test('a payload serial that differs from the topic is refused', () => {
  expect(parseFields({ serial: 'ZZ99ZZ99' })).toBe('serial_mismatch');
});

test.each([
  ['seconds', nowSec - 60],
  ['milliseconds', (nowSec - 60) * 1000],
  ['a numeric string', String(nowSec - 60)],
])('ts in %s gives the same instant', (_unit, ts) => {
  expect(parseFields({ ts }).at).toEqual(new Date('2026-06-01T03:59:00Z'));
});

test.each([
  ['missing', undefined],
  ['12', 12],
  ['text', 'yesterday'],
  ['a second ahead', nowSec + 1],
  ['a year ahead', nowSec + 365 * DAY_SEC],
  ['over 30 days old', nowSec - 30 * DAY_SEC],
])('the receive time is used when ts is %s', (_description, ts) => {
  expect(parseFields({ ts }).at).toEqual(receivedAt);
});

test('any payload gives a drop reason, or plausible values at a recent time', () => {
  const valueArbitrary = fc.oneof(fc.jsonValue(), fc.double(), fc.double().map(String));
  const messageArbitrary = fc.record({
    ts: fc.oneof(valueArbitrary, fc.integer({ min: nowSec - 40 * DAY_SEC, max: nowSec + DAY_SEC })),
    readings: fc.dictionary(fc.oneof(fc.constantFrom(...METRICS), fc.string()), valueArbitrary),
  });
  const payloadArbitrary = fc.oneof(
    fc.uint8Array(),
    fc.json(),
    messageArbitrary.map((message) => JSON.stringify(message)),
  );

  fc.assert(
    fc.property(payloadArbitrary, (payload) => {
      const message = parsePayload(payload);
      if (typeof message === 'string') return ['invalid', 'serial_mismatch'].includes(message);
      const ageSec = (receivedAt - message.at) / 1000;
      const isPlausible = ({ metric, value }) =>
        value >= METRIC_CATALOG[metric].min && value <= METRIC_CATALOG[metric].max;
      return ageSec >= 0 && ageSec <= 30 * DAY_SEC && message.values.every(isPlausible);
    }),
    { numRuns: 2000 },
  );
});
