import type { Database, Transaction } from '../database/database.js';
import type { PushPlatform } from '../database/schema.generated.js';
import { Problem } from '../http/problem.js';
import type { PushRegistration } from './schemas.js';

interface PushToken {
  token: string;
  platform: PushPlatform;
}

/** Takes `token` from any other session, so that a phone rings only for its current account. */
export async function setPushToken(
  transaction: Transaction,
  sessionId: string,
  { token, platform }: PushRegistration,
): Promise<void> {
  await transaction
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Problem('unauthenticated'));
  await transaction.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
  if (token === null) return;
  await transaction
    .insertInto('pushTokens')
    .values({ token, sessionId, platform })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId, platform }))
    .execute();
}

export function findPushToken(
  database: Database,
  sessionId: string,
): Promise<PushToken | undefined> {
  return database
    .selectFrom('pushTokens')
    .select(['token', 'platform'])
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
}

export async function deletePushToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('pushTokens').where('token', '=', token).execute();
}
