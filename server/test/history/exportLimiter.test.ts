import { once } from 'node:events';
import { afterEach, expect, test, vi } from 'vitest';
import { createExportLimiter } from '../../src/history/exportLimiter.js';

async function* generateEndlessly() {
  for (;;) yield 'x'.repeat(100_000);
}

async function startExports(limiter, userIds) {
  const prepare = async () => ({ chunks: generateEndlessly() });
  const exports = await Promise.all(userIds.map((userId) => limiter.startExport(userId, prepare)));
  return exports.map(({ stream }) => stream);
}

const TOO_MANY_EXPORTS = { document: { code: 'too_many_exports' } };

afterEach(() => vi.useRealTimers());

test('a fifth concurrent export is refused', async () => {
  const limiter = createExportLimiter();
  await startExports(limiter, ['a', 'b', 'c', 'd']);

  await expect(startExports(limiter, ['e'])).rejects.toMatchObject(TOO_MANY_EXPORTS);
});

test("a user's third concurrent export is refused", async () => {
  const limiter = createExportLimiter();
  await startExports(limiter, ['a', 'a']);

  await expect(startExports(limiter, ['a'])).rejects.toMatchObject(TOO_MANY_EXPORTS);
});

test('a cancelled export no longer counts', async () => {
  const limiter = createExportLimiter();
  const [stream] = await startExports(limiter, ['a', 'a']);

  await once(stream.destroy(), 'close');

  await expect(startExports(limiter, ['a'])).resolves.toHaveLength(1);
});

test('a refused export no longer counts', async () => {
  const limiter = createExportLimiter();
  await expect(
    limiter.startExport('a', () => Promise.reject(new Error('refused'))),
  ).rejects.toThrow('refused');

  await expect(startExports(limiter, ['a', 'a'])).resolves.toHaveLength(2);
});

test('a download that stalls for a minute is ended', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const [stream] = await startExports(createExportLimiter(), ['a']);
  await once(stream, 'readable');

  vi.advanceTimersByTime(59_000);
  expect(stream.destroyed).toBe(false);
  vi.advanceTimersByTime(1_000);
  expect(stream.destroyed).toBe(true);
});
