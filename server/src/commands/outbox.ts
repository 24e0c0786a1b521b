import { sql } from 'kysely';
import type { Database, Transaction } from '../database/database.js';
import type { CommandFailure } from '../database/schema.generated.js';
import { matchAny } from '../database/sqlFragments.js';
import { isStartAction, isStopAction, type StoredCommand } from './outputState.js';

/** The PostgreSQL notification channel that announces committed outbox rows. */
export const OUTBOX_CHANNEL = 'outbox';

interface OutboxMessage {
  serial: string;
  commandId?: string;
  deadlineAt?: Date;
  isStart: boolean;
  payload: object | null;
}

export async function enqueueCommands(
  transaction: Transaction,
  commands: { serial: string; command: StoredCommand }[],
): Promise<void> {
  const messages = commands.map(({ serial, command: { id, action, durationMin, deadlineAt } }) => ({
    serial,
    commandId: id,
    deadlineAt,
    isStart: isStartAction(action),
    payload: {
      id,
      action,
      durationMin: durationMin ?? undefined,
      // A stop never expires, so that a wrong device clock cannot disable it.
      expiresAt: isStopAction(action) ? undefined : Math.ceil(deadlineAt.getTime() / 1000),
    },
  }));
  await enqueueMessages(transaction, messages);
}

/** A null `config` clears the broker's retained message. */
export async function enqueueConfigs(
  transaction: Transaction,
  configs: { serial: string; config: object | null }[],
): Promise<void> {
  await enqueueMessages(
    transaction,
    configs.map(({ serial, config }) => ({ serial, isStart: false, payload: config })),
  );
}

export async function cancelUnpublishedStarts(
  transaction: Transaction,
  serials: string[],
): Promise<void> {
  if (serials.length > 0) await failUnpublishedStarts(transaction, 'cancelled_by_stop', serials);
}

/** Without `serials`, applies to every device. */
export async function failUnpublishedStarts(
  database: Database,
  failure: CommandFailure,
  serials?: string[],
): Promise<void> {
  await sql`
    WITH removed AS (
      DELETE FROM outbox WHERE is_start AND ${serials ? matchAny('serial', serials) : true}
      RETURNING command_id
    )
    UPDATE commands SET status = 'failed', failure = ${failure}
    FROM removed WHERE id = command_id AND status = 'sent'`.execute(database);
}

async function enqueueMessages(transaction: Transaction, messages: OutboxMessage[]): Promise<void> {
  if (messages.length === 0) return;
  await sql`
    WITH inserted AS (
      INSERT INTO outbox (serial, command_id, deadline_at, is_start, payload)
      SELECT * FROM json_to_recordset(${JSON.stringify(messages)}) AS message(
        serial text, "commandId" uuid, "deadlineAt" timestamptz, "isStart" boolean, payload jsonb
      )
    )
    SELECT pg_notify(${OUTBOX_CHANNEL}, '')`.execute(transaction);
}
