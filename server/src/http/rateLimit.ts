import { createHash } from 'node:crypto';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Problem } from './problem.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  /** Real time, not clock time. */
  windowSec: number;
}

/** Counts one request of `subject`, and throws `rate_limited` past the limit. */
export async function consumeRateLimit(
  pool: pg.Pool,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(pool, limit).consume(hashSubject(subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw createRateLimitProblem(limit, rejection);
  }
}

/** Runs `attempt`, and counts it against the limit only if it is refused with a problem. */
export async function limitFailedAttempts<Result>(
  pool: pg.Pool,
  limit: RateLimit,
  subject: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const usage = await createLimiter(pool, limit).get(hashSubject(subject));
  if (usage?.remainingPoints === 0) throw createRateLimitProblem(limit, usage);
  try {
    return await attempt();
  } catch (error) {
    if (error instanceof Problem) await consumeRateLimit(pool, limit, subject);
    throw error;
  }
}

export async function refundRateLimit(
  pool: pg.Pool,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(pool, limit).reward(hashSubject(subject));
}

export async function deleteExpiredRateLimits(pool: pg.Pool): Promise<void> {
  await pool.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}

function createRateLimitProblem(limit: RateLimit, usage: RateLimiterRes): Problem {
  return new Problem('rate_limited', {
    detail: `Limit ${limit.name} allows ${limit.maxCount} requests in ${limit.windowSec} s`,
    params: { retryAfterSec: Math.ceil(usage.msBeforeNext / 1000) },
  });
}

function createLimiter(
  pool: pg.Pool,
  { name, maxCount, windowSec }: RateLimit,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSec,
  });
}

function hashSubject(subject: string): string {
  return createHash('sha256').update(subject).digest('base64url');
}
