import type pg from 'pg';
import { z } from 'zod';
import { emailSchema, userSchema, verifyRequestSchema } from '../accounts/schemas.js';
import { createSession, deleteSession } from '../accounts/sessions.js';
import {
  consumeSignInCode,
  formatSignInMail,
  generateSignInCode,
  saveSignInCode,
} from '../accounts/signInCodes.js';
import { findOrCreateUser, getUser } from '../accounts/users.js';
import { Problem } from '../http/problem.js';
import {
  consumeRateLimit,
  limitFailedAttempts,
  refundRateLimit,
  type RateLimit,
} from '../http/rateLimit.js';
import { sendMailUnlessRejected } from '../notifications/transports.js';
import { defineRoute } from './defineRoute.js';

const CLIENT_LIMIT: RateLimit = { name: 'codes_per_client', maxCount: 30, windowSec: 15 * 60 };
const EMAIL_LIMIT: RateLimit = { name: 'codes_per_email', maxCount: 5, windowSec: 15 * 60 };
const DAILY_EMAIL_LIMIT: RateLimit = { name: 'daily_codes', maxCount: 20, windowSec: 24 * 60 * 60 };
const FAILED_CODE_LIMIT: RateLimit = { name: 'failed_codes', maxCount: 50, windowSec: 15 * 60 };

/** The limits that a code request counts against, each with its subject. */
function listCodeLimits(email: string, clientAddress: string): [RateLimit, string][] {
  return [
    [CLIENT_LIMIT, clientAddress],
    [EMAIL_LIMIT, email],
    [DAILY_EMAIL_LIMIT, email],
  ];
}

/** Only codes that were sent and that nobody used count as abuse. */
async function refundCodeRequest(
  pool: pg.Pool,
  email: string,
  clientAddress: string,
): Promise<void> {
  for (const [limit, subject] of listCodeLimits(email, clientAddress)) {
    await refundRateLimit(pool, limit, subject);
  }
}

export const signInRoutes = [
  defineRoute({
    operationId: 'requestSignInCode',
    summary: 'E-mail a six-digit code; the answer is the same for known and unknown addresses',
    method: 'post',
    path: '/auth/request-code',
    access: 'public',
    body: z.object({ email: emailSchema }),
    response: { status: 204 },
    async handle({ body: { email }, clientAddress, now }, dependencies) {
      const { database, pool, logger } = dependencies;
      for (const [limit, subject] of listCodeLimits(email, clientAddress)) {
        await consumeRateLimit(pool, limit, subject);
      }
      const code = generateSignInCode();
      const mail = formatSignInMail(email, code);
      const result = await sendMailUnlessRejected(dependencies, mail).catch(async (error) => {
        logger.error({ err: error }, 'Sign-in mail failed');
        await refundCodeRequest(pool, email, clientAddress);
        throw new Problem('mail_unavailable');
      });
      if (result === 'rejected') throw new Problem('email_undeliverable', { path: 'email' });
      // Saved last, so that a refunded request grants no new attempts and voids no earlier code.
      await saveSignInCode(database, { email, code }, now);
    },
  }),

  defineRoute({
    operationId: 'verifySignInCode',
    summary: 'Exchange a code for a session token, creating the account on first use',
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: verifyRequestSchema,
    response: { status: 200, schema: z.object({ token: z.string(), user: userSchema }) },
    async handle({ body, clientAddress, now }, { database, pool, pushSender }) {
      await limitFailedAttempts(pool, FAILED_CODE_LIMIT, clientAddress, () =>
        consumeSignInCode(database, body, now),
      );
      await refundCodeRequest(pool, body.email, clientAddress);
      const userId = await findOrCreateUser(database, body.email, now);
      return {
        token: await createSession(database, userId, now),
        user: { ...(await getUser(database, userId)), hasPushRelay: pushSender !== null },
      };
    },
  }),

  defineRoute({
    operationId: 'signOut',
    summary: 'End this session and remove its push token',
    method: 'post',
    path: '/auth/sign-out',
    access: 'signed_in',
    response: { status: 204 },
    handle: ({ caller }, { database }) => deleteSession(database, caller.sessionId),
  }),
];
