import type { Transaction } from '../database/database.js';
import type { LimitType } from '../database/schema.generated.js';
import { createNotFoundProblem, Problem } from '../http/problem.js';
import { getLatestReading } from '../readings/latestReadings.js';
import { lockLiveness } from './liveness.js';
import { closeBreaches, getLockouts, type Lockout } from './thresholdBreaches.js';
import { evaluateThresholds } from './thresholdEvaluation.js';
import { getThreshold, listThresholds } from './thresholdQueries.js';
import { isOutsideLimit } from './thresholdRules.js';
import type { Threshold, ThresholdRequest } from './thresholdSchemas.js';
import { validateThreshold } from './thresholdValidation.js';

const MAX_THRESHOLDS_PER_DEVICE = 50;

/** The caller enforces `lockouts`. */
export interface SavedThreshold {
  thresholdId: string;
  lockouts: Lockout[];
}

export async function createThreshold(
  transaction: Transaction,
  { siteId, deviceId }: { siteId: string; deviceId: string },
  request: ThresholdRequest,
  now: Date,
): Promise<SavedThreshold> {
  await lockLiveness(transaction, [deviceId]);
  await validateThreshold(transaction, deviceId, request);
  if ((await listThresholds(transaction, deviceId)).length >= MAX_THRESHOLDS_PER_DEVICE) {
    throw new Problem('threshold_count_exceeded', { params: { limit: MAX_THRESHOLDS_PER_DEVICE } });
  }
  const { metric, min, max, severity } = request;
  const { id } = await transaction
    .insertInto('thresholds')
    .values({ siteId, deviceId, metric, min, max, severity })
    .returning('id')
    .executeTakeFirstOrThrow();
  return applyThreshold(transaction, { id, deviceId }, request, now);
}

export async function replaceThreshold(
  transaction: Transaction,
  thresholdId: string,
  request: ThresholdRequest,
  now: Date,
): Promise<SavedThreshold> {
  const previous = await lockThreshold(transaction, thresholdId);
  await validateThreshold(transaction, previous.deviceId, request);
  const { metric, min, max, severity } = request;
  await transaction
    .updateTable('thresholds')
    .set({ metric, min, max, severity })
    .where('id', '=', thresholdId)
    .execute();
  await transaction.deleteFrom('failSafeTargets').where('thresholdId', '=', thresholdId).execute();

  const latestReading = await getLatestReading(transaction, previous);
  const endedLimits = previous.breachedLimits
    .filter((limitType) => !isBreachKept(limitType, { previous, request }, latestReading?.value))
    .map((limitType) => ({ thresholdId, limitType }));
  await closeBreaches(transaction, endedLimits, now);
  return applyThreshold(transaction, previous, request, now);
}

export async function deleteThreshold(
  transaction: Transaction,
  thresholdId: string,
  now: Date,
): Promise<void> {
  const { breachedLimits } = await lockThreshold(transaction, thresholdId);
  const limits = breachedLimits.map((limitType) => ({ thresholdId, limitType }));
  await closeBreaches(transaction, limits, now);
  await transaction.deleteFrom('thresholds').where('id', '=', thresholdId).execute();
}

async function lockThreshold(transaction: Transaction, thresholdId: string): Promise<Threshold> {
  const { deviceId } = await transaction
    .selectFrom('thresholds')
    .select('deviceId')
    .where('id', '=', thresholdId)
    .executeTakeFirstOrThrow(createNotFoundProblem);
  await lockLiveness(transaction, [deviceId]);
  return getThreshold(transaction, thresholdId);
}

/** Saving an unchanged limit does not cut its recovery time short. A new severity is a new alert. */
function isBreachKept(
  limitType: LimitType,
  { previous, request }: { previous: Threshold; request: ThresholdRequest },
  latestValue: number | undefined,
): boolean {
  const limit = request[limitType];
  if (limit === null) return false;
  if (request.metric !== previous.metric || request.severity !== previous.severity) return false;
  if (limit === previous[limitType]) return true;
  return latestValue !== undefined && isOutsideLimit({ limitType, limit }, latestValue);
}

/** Stores the targets, then evaluates the latest reading without waiting for the next one. */
async function applyThreshold(
  transaction: Transaction,
  { id: thresholdId, deviceId }: Pick<Threshold, 'id' | 'deviceId'>,
  { metric, failSafeTargets }: ThresholdRequest,
  now: Date,
): Promise<SavedThreshold> {
  if (failSafeTargets.length > 0) {
    await transaction
      .insertInto('failSafeTargets')
      .values(failSafeTargets.map((target) => ({ ...target, thresholdId })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const reading = await getLatestReading(transaction, { deviceId, metric });
  const observations = reading ? [{ ...reading, observedAt: reading.at }] : [];
  await evaluateThresholds(transaction, observations, now);
  const thresholdIds = (await listThresholds(transaction, deviceId)).map(({ id }) => id);
  return { thresholdId, lockouts: await getLockouts(transaction, thresholdIds) };
}
