import { randomBytes } from 'node:crypto';
import { addDays, addMinutes } from '../clock.js';
import type { Database } from '../database/database.js';
import type { UnitSystem } from '../database/schema.generated.js';
import { hashSecret } from './hashSecret.js';

const SESSION_IDLE_DAYS = 90;
/** Limits how often polling writes to the session row. */
const LAST_USED_RESOLUTION_MIN = 60;

export interface Caller {
  sessionId: string;
  userId: string;
  email: string;
  displayName: string;
  units: UnitSystem;
}

/** Returns the bearer token; only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insertInto('sessions')
    .values({ userId, tokenHash: hashSecret(token), lastUsedAt: now })
    .execute();
  return token;
}

export async function authenticateToken(
  database: Database,
  token: string,
  now: Date,
): Promise<Caller | undefined> {
  const session = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'userId', 'email', 'displayName', 'units', 'lastUsedAt'])
    .where('tokenHash', '=', hashSecret(token))
    .where('lastUsedAt', '>', addDays(now, -SESSION_IDLE_DAYS))
    .executeTakeFirst();
  if (session && addMinutes(session.lastUsedAt, LAST_USED_RESOLUTION_MIN) <= now) {
    await database
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('id', '=', session.sessionId)
      .execute();
  }
  return session;
}

/** The session's push token goes with it. */
export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', addDays(now, -SESSION_IDLE_DAYS))
    .execute();
}
