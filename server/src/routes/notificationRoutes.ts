import { setPushToken } from '../accounts/pushTokens.js';
import { pushRegistrationSchema } from '../accounts/schemas.js';
import { runTransaction } from '../database/database.js';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit.js';
import { sendTestAlert, testAlertResultSchema } from '../notifications/testAlert.js';
import { defineRoute } from './defineRoute.js';

const TEST_ALERT_LIMIT: RateLimit = { name: 'test_alerts', maxCount: 10, windowSec: 15 * 60 };

export const notificationRoutes = [
  defineRoute({
    operationId: 'setPushToken',
    summary: 'Register the push token of this session’s phone',
    method: 'put',
    path: '/account/push-token',
    access: 'signed_in',
    body: pushRegistrationSchema,
    response: { status: 204 },
    handle: ({ body, caller }, { database }) =>
      runTransaction(database, (transaction) => setPushToken(transaction, caller.sessionId, body)),
  }),

  defineRoute({
    operationId: 'sendTestAlert',
    summary: 'Send the caller a test message by the channels of a critical alert',
    method: 'post',
    path: '/account/test-alert',
    access: 'signed_in',
    response: { status: 200, schema: testAlertResultSchema },
    async handle({ caller }, dependencies) {
      await consumeRateLimit(dependencies.pool, TEST_ALERT_LIMIT, caller.userId);
      return sendTestAlert(dependencies, caller);
    },
  }),
];
