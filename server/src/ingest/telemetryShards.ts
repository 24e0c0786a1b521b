import type { BatchProcessor, ReceivedMessage } from './messageQueue.js';

/** Each shard takes one database connection. */
export const MAX_SHARD_COUNT = 4;
const MIN_SHARD_MESSAGE_COUNT = 200;

/**
 * Splits a large batch by device and stores the shards concurrently, so that PostgreSQL works on
 * several cores while this process prepares the next statement. A device's messages keep their order.
 */
export function createShardedProcessor(processShard: BatchProcessor): BatchProcessor {
  /** The messages of the committed shards of a failed batch, which its retry must skip. */
  const committedMessages = new WeakSet<ReceivedMessage>();
  return async (messages) => {
    const shards = splitBySerial(messages.filter((message) => !committedMessages.has(message)));
    const results = await Promise.allSettled(shards.map((shard) => processShard(shard)));
    const failure = results.find((result) => result.status === 'rejected');
    if (!failure) return;
    const committedShards = shards.filter(
      (_shard, index) => results[index]?.status === 'fulfilled',
    );
    for (const message of committedShards.flat()) committedMessages.add(message);
    throw failure.reason;
  };
}

function splitBySerial(messages: ReceivedMessage[]): ReceivedMessage[][] {
  const shardCount = Math.min(
    MAX_SHARD_COUNT,
    Math.ceil(messages.length / MIN_SHARD_MESSAGE_COUNT),
  );
  const shardSize = messages.length / shardCount;
  const shards: ReceivedMessage[][] = [];
  const shardsBySerial = new Map<string, ReceivedMessage[]>();
  for (const [index, message] of messages.entries()) {
    const shard =
      shardsBySerial.get(message.serial) ?? (shards[Math.floor(index / shardSize)] ??= []);
    shardsBySerial.set(message.serial, shard);
    shard.push(message);
  }
  return shards.filter((shard) => shard.length > 0);
}
