import type { Clock } from '../clock.js';
import { runTransaction, type Database } from '../database/database.js';
import type { ControlConnection } from '../mqtt/controlConnection.js';
import { failUnpublishedStarts } from './outbox.js';

/**
 * Publishes the outbox in commit order. A crash before the commit publishes a message twice, which
 * devices ignore by its id. While the broker is unreachable a start fails at once, and a stop
 * waits until its deadline. Calls must not overlap.
 */
export async function publishOutbox(
  database: Database,
  connection: ControlConnection,
  clock: Clock,
): Promise<void> {
  if (!connection.isConnected()) {
    await failUnpublishedStarts(database, 'broker_unavailable');
    return;
  }
  await runTransaction(database, async (transaction) => {
    const messages = await transaction
      .deleteFrom('outbox')
      .returningAll()
      .$narrowType<{ payload: object | null }>()
      .execute();
    messages.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    const now = clock.now();
    for (const { serial, deadlineAt, payload } of messages) {
      if (deadlineAt !== null && deadlineAt <= now) continue;
      const isPublished =
        deadlineAt !== null && payload !== null
          ? connection.publishCommand(serial, payload)
          : connection.publishConfig(serial, payload);
      if (!isPublished)
        throw new Error(`Broker connection closed while publishing to serial ${serial}`);
    }
  });
}
