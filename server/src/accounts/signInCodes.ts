import { randomInt } from 'node:crypto';
import { addMinutes } from '../clock.js';
import type { Database } from '../database/database.js';
import { Problem } from '../http/problem.js';
import type { MailMessage } from '../mail/mailer.js';
import { hashSecret } from './hashSecret.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MIN = 10;
const MAX_ATTEMPT_COUNT = 5;

export function generateSignInCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Replaces any earlier code of `email`. Only the hash of `code` is stored. */
export async function saveSignInCode(
  database: Database,
  { email, code }: { email: string; code: string },
  now: Date,
): Promise<void> {
  const fields = {
    codeHash: hashCode(email, code),
    attemptCount: 0,
    expiresAt: addMinutes(now, CODE_LIFETIME_MIN),
  };
  await database
    .insertInto('signInCodes')
    .values({ email, ...fields })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fields))
    .execute();
}

export function formatSignInMail(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Steading sign-in code`,
    text: [
      `Your sign-in code is ${code}.`,
      `Type it into the Steading app within ${CODE_LIFETIME_MIN} minutes. Never share it.`,
      'If you did not ask for a code, you can ignore this message.',
    ].join('\n\n'),
  };
}

/** Throws unless `code` is valid. Must run outside a transaction, whose rollback would undo the count. */
export async function consumeSignInCode(
  database: Database,
  { email, code }: { email: string; code: string },
  now: Date,
): Promise<void> {
  const createExpiredProblem = (): Problem => new Problem('code_expired', { path: 'code' });
  // Counting before comparing keeps concurrent attempts within MAX_ATTEMPT_COUNT.
  const { codeHash, attemptCount } = await database
    .updateTable('signInCodes')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('expiresAt', '>', now)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .returning(['codeHash', 'attemptCount'])
    .executeTakeFirstOrThrow(createExpiredProblem);
  if (codeHash !== hashCode(email, code)) {
    const remainingAttemptCount = MAX_ATTEMPT_COUNT - attemptCount;
    throw new Problem('code_incorrect', { path: 'code', params: { remainingAttemptCount } });
  }
  await database
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .returning('email')
    .executeTakeFirstOrThrow(createExpiredProblem);
}

export async function deleteExpiredSignInCodes(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
}

function hashCode(email: string, code: string): string {
  return hashSecret(`${email} ${code}`);
}
