import { sql } from 'kysely';
import type { Database, Transaction } from '../database/database.js';
import { toJsonb } from '../database/sqlFragments.js';
import { Problem } from '../http/problem.js';
import { MAX_NAME_LENGTH } from '../http/schemas.js';
import type { NotificationPreferences, User, UserChanges } from './schemas.js';

type StoredUser = Omit<User, 'hasPushRelay'>;

/** Returns the user's id. A new user is named after the local part of `email`. */
export async function findOrCreateUser(
  database: Database,
  email: string,
  now: Date,
): Promise<string> {
  const displayName = email.slice(0, Math.min(email.indexOf('@'), MAX_NAME_LENGTH));
  const { id } = await database
    .insertInto('users')
    .values({ email, displayName, createdAt: now })
    // Unlike DO NOTHING, the update makes RETURNING yield the existing row.
    .onConflict((conflict) =>
      conflict.column('email').where('deletionRequestedAt', 'is', null).doUpdateSet({ email }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function getUser(database: Database, userId: string): Promise<StoredUser> {
  return database
    .selectFrom('users')
    .selectAll()
    .select((expression) =>
      expression
        .selectFrom('pushTokens')
        .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
        .select('token')
        .whereRef('sessions.userId', '=', 'users.id')
        .orderBy('sequenceNumber', 'desc')
        .limit(1)
        .as('pushToken'),
    )
    .where('id', '=', userId)
    .$narrowType<{ notificationPreferences: NotificationPreferences }>()
    .executeTakeFirstOrThrow(() => new Problem('unauthenticated'));
}

export async function updateUser(
  database: Database,
  userId: string,
  { notificationPreferences = {}, ...changes }: UserChanges,
): Promise<void> {
  await database
    .updateTable('users')
    .set({
      ...changes,
      notificationPreferences: sql`notification_preferences || ${toJsonb(notificationPreferences)}`,
    })
    .where('id', '=', userId)
    .execute();
}

/** Serialises the operations that change which sites the user owns, account deletion among them. */
export async function lockUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Problem('unauthenticated'));
}
