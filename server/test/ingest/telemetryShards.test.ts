import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createShardedProcessor, MAX_SHARD_COUNT } from '../../src/ingest/telemetryShards.js';

const createMessages = (messageCount, getSerial) =>
  Array.from({ length: messageCount }, (_value, index) => ({ index, serial: getSerial(index) }));

async function collectShards(messages) {
  const shards = [];
  await createShardedProcessor(async (shard) => void shards.push(shard))(messages);
  return shards;
}

test('a small batch is one shard', async () => {
  expect(await collectShards(createMessages(200, String))).toHaveLength(1);
});

test('a full batch uses every shard', async () => {
  expect(await collectShards(createMessages(2000, String))).toHaveLength(MAX_SHARD_COUNT);
});

test('all messages of a device are in one shard, in arrival order', async () => {
  const serialsArbitrary = fc.array(fc.nat(30).map(String), { maxLength: 1000, size: 'max' });

  await fc.assert(
    fc.asyncProperty(serialsArbitrary, async (serials) => {
      const messages = createMessages(serials.length, (index) => serials[index]);
      const shards = await collectShards(messages);
      for (const serial of new Set(serials)) {
        const listIndexes = (list) =>
          list.flatMap((item) => (item.serial === serial ? item.index : []));
        const parts = shards.map(listIndexes).filter((indexes) => indexes.length > 0);
        expect(parts).toEqual([listIndexes(messages)]);
      }
    }),
    { numRuns: 30 },
  );
});

test('the retry of a failed batch skips the shards that were committed', async () => {
  const messages = createMessages(2000, String);
  const storedMessages = [];
  let callCount = 0;
  const processBatch = createShardedProcessor(async (shard) => {
    if (callCount++ === 0) throw new Error('Connection terminated');
    storedMessages.push(...shard);
  });

  await expect(processBatch(messages)).rejects.toThrow('Connection terminated');
  await processBatch(messages);

  expect(storedMessages.sort((first, second) => first.index - second.index)).toEqual(messages);
});
