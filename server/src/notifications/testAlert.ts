import { z } from 'zod';
import type { Caller } from '../accounts/sessions.js';
import { getUser } from '../accounts/users.js';
import { selectChannels } from './channels.js';
import { sendMailUnlessRejected, sendPushToSession, type Transports } from './transports.js';

const TITLE = 'Steading test alert';
const BODY = 'This is how a critical alert reaches you. Nothing is wrong.';

export const testAlertResultSchema = z
  .object({
    push: z.enum(['sent', 'failed', 'switched_off', 'no_token', 'no_relay']),
    email: z.enum(['sent', 'failed', 'switched_off', 'rejected']),
  })
  .meta({ id: 'TestAlertResult' });

/** Takes the channels of a critical alert to the caller's phone and mailbox, without retries. */
export async function sendTestAlert(
  transports: Transports,
  { userId, sessionId, email: to }: Caller,
): Promise<z.infer<typeof testAlertResultSchema>> {
  const { notificationPreferences } = await getUser(transports.database, userId);
  const severity = 'critical';
  const hasPushRelay = transports.pushSender !== null;
  const channels = selectChannels({ kind: 'fault', severity }, notificationPreferences, {
    hasPushRelay,
    isRepeat: false,
  });
  const logFailure = (error: unknown): 'failed' => {
    transports.logger.warn({ err: error }, 'Test alert failed');
    return 'failed';
  };

  const pushContent = { title: TITLE, body: BODY, severity, data: {} } as const;
  const [push, email] = await Promise.all([
    channels.push ? sendPushToSession(transports, sessionId, pushContent).catch(logFailure) : null,
    channels.email
      ? sendMailUnlessRejected(transports, { to, subject: TITLE, text: BODY }).catch(logFailure)
      : null,
  ]);
  return {
    push: push ?? (hasPushRelay ? 'switched_off' : 'no_relay'),
    email: email ?? 'switched_off',
  };
}
