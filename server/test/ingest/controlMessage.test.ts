import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseControlMessage } from '../../src/ingest/controlMessage.js';

const parseStatus = (json) =>
  parseControlMessage({ channel: 'status', payload: Buffer.from(JSON.stringify(json)) });

test.each([
  ['overload', 'overload'],
  [17, '17'],
  [{ code: 3 }, '{"code":3}'],
  ['', null],
  [false, null],
  [0, null],
  [[], null],
  [{}, null],
])('fault %j is read as %j', (fault, expectedFault) => {
  expect(parseStatus({ state: 'on', fault }).fault).toBe(expectedFault);
});

test('an unknown state is read as no state', () => {
  expect(parseStatus({ state: 'idle' }).state).toBeNull();
});

test('any fault is either null or text that PostgreSQL can store', () => {
  fc.assert(
    fc.property(fc.jsonValue({ stringUnit: 'binary' }), (fault) => {
      const text = parseStatus({ state: 'on', fault }).fault ?? '';

      expect(text.isWellFormed() && !text.includes('\0') && text.length <= 200).toBe(true);
    }),
  );
});

test('arbitrary bytes are never read as an ack', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => {
      expect(parseControlMessage({ channel: 'ack', payload: Buffer.from(bytes) })).toBeNull();
    }),
  );
});
