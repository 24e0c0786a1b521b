import { expect, test } from 'vitest';
import { systemClock } from '../../src/clock.js';
import { createMessageQueue } from '../../src/ingest/messageQueue.js';
import { createLogger } from '../../src/logger.js';
import { createMetrics } from '../../src/metrics.js';

function createTestQueue({ checkBatch = () => {}, burstCount = 100 } = {}) {
  const storedTexts = [];
  const acknowledgedTexts = [];
  async function processBatch(messages) {
    const texts = messages.map(({ payload }) => payload.toString());
    await checkBatch(texts);
    storedTexts.push(...texts);
  }
  const queue = createMessageQueue(
    { connectionName: 'telemetry', deviceRateLimit: { burstCount, refillPerSec: 0 }, processBatch },
    { clock: systemClock, logger: createLogger('silent'), metrics: createMetrics() },
  );
  return {
    storedTexts,
    acknowledgedTexts,
    addText: (text, serial = 'AB12CD34') =>
      queue.addMessage({ serial, payload: Buffer.from(text), isRetained: false }, () =>
        acknowledgedTexts.push(text),
      ),
    waitUntilIdle: () => expect.poll(() => queue.isIdle()).toBe(true),
  };
}

test('a message is acknowledged only after its batch is stored', async () => {
  let acknowledgedDuringBatch;
  const queue = createTestQueue({
    checkBatch: () => (acknowledgedDuringBatch = [...queue.acknowledgedTexts]),
  });

  queue.addText('a');
  await queue.waitUntilIdle();

  expect([acknowledgedDuringBatch, queue.acknowledgedTexts]).toEqual([[], ['a']]);
});

test('a message that fails its batch is dropped alone', async () => {
  const queue = createTestQueue({
    checkBatch(texts) {
      if (texts.includes('c')) throw new Error('Invalid value');
    },
  });

  for (const text of 'abcde') queue.addText(text);
  await queue.waitUntilIdle();

  expect([queue.storedTexts.join(''), queue.acknowledgedTexts.join('')]).toEqual(['abde', 'abcde']);
});

test('a batch is retried after a lost connection', async () => {
  const errors = [new Error('Connection terminated unexpectedly')];
  const queue = createTestQueue({
    checkBatch() {
      if (errors.length > 0) throw errors.pop();
    },
  });

  queue.addText('a');
  await queue.waitUntilIdle();

  expect(queue.storedTexts).toEqual(['a']);
});

test('a message over 16 KiB is acknowledged without being stored', async () => {
  const queue = createTestQueue();

  queue.addText('x'.repeat(16 * 1024 + 1));
  await queue.waitUntilIdle();

  expect([queue.storedTexts.length, queue.acknowledgedTexts.length]).toEqual([0, 1]);
});

test('the rate limit of one device does not affect another', async () => {
  const queue = createTestQueue({ burstCount: 2 });

  for (const text of 'abc') queue.addText(text, 'FLOODING');
  queue.addText('d', 'AB12CD34');
  await queue.waitUntilIdle();

  expect(queue.storedTexts).toEqual(['a', 'b', 'd']);
});
