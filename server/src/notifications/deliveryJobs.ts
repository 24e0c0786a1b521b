import type { Logger } from 'pino';
import { z } from 'zod';
import type { Database } from '../database/database.js';
import { enqueueJobs, type JobRequest } from '../database/jobQueue.js';
import { idSchema } from '../http/schemas.js';

/** Ahead of the default of 0, so that no backlog of warnings or retries delays a new alarm. */
const CRITICAL_PRIORITY = -1;
const MAX_RETRY_DELAY_SEC = 60;
/** About a day. */
const MAX_ATTEMPT_COUNT = 1440;
/** About 8 minutes, after which the next repeat takes its turn. */
const MAX_REPEAT_ATTEMPT_COUNT = 13;

const commonFields = { membershipId: idSchema, failedAttemptCount: z.int().default(0) };
export const alertIdsSchema = z.array(idSchema);

/** One message to one recipient. Addresses and tokens are read when it is sent, never queued. */
export const deliverySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('invite_mail'), ...commonFields }),
  z.object({ type: z.literal('alert_mail'), alertIds: alertIdsSchema, ...commonFields }),
  z.object({
    type: z.literal('alert_push'),
    alertIds: alertIdsSchema,
    sessionId: idSchema,
    isRepeat: z.boolean(),
    ...commonFields,
  }),
]);

export type Delivery = z.infer<typeof deliverySchema>;
export type DeliveryRequest = z.input<typeof deliverySchema>;

export async function enqueueDeliveries(
  database: Database,
  deliveries: DeliveryRequest[],
  { isCritical = false } = {},
): Promise<void> {
  const priority = isCritical ? CRITICAL_PRIORITY : undefined;
  await enqueueJobs(
    database,
    deliveries.map((delivery) => ({ ...toJob(delivery), priority })),
  );
}

/** Undefined once `delivery` is abandoned. The queue's own backoff would grow to hours. */
export function getRetryDelaySec(delivery: Delivery): number | undefined {
  const isRepeat = delivery.type === 'alert_push' && delivery.isRepeat;
  const maxAttemptCount = isRepeat ? MAX_REPEAT_ATTEMPT_COUNT : MAX_ATTEMPT_COUNT;
  if (delivery.failedAttemptCount >= maxAttemptCount) return undefined;
  return Math.min(2 ** delivery.failedAttemptCount, MAX_RETRY_DELAY_SEC);
}

export async function enqueueRetry(
  { database, logger }: { database: Database; logger: Logger },
  delivery: Delivery,
  error: unknown,
): Promise<void> {
  const retry = { ...delivery, failedAttemptCount: delivery.failedAttemptCount + 1 };
  const delaySec = getRetryDelaySec(retry);
  if (delaySec === undefined) {
    logger.error({ err: error, delivery: retry }, 'Delivery abandoned');
    return;
  }
  logger.warn({ err: error, delivery: retry, delaySec }, 'Delivery failed');
  await enqueueJobs(database, [{ ...toJob(retry), delaySec }]);
}

function toJob(delivery: DeliveryRequest): JobRequest {
  return {
    taskName: delivery.type === 'alert_push' ? 'send_push' : 'send_mail',
    payload: delivery,
  };
}
