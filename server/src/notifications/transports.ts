import type { Logger } from 'pino';
import { deletePushToken, findPushToken } from '../accounts/pushTokens.js';
import type { Database } from '../database/database.js';
import type { Mailer, MailMessage } from '../mail/mailer.js';
import type { PushMessage, PushSender } from './pushSender.js';

const FIRST_PERMANENT_SMTP_CODE = 500;

export interface Transports {
  database: Database;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender | null;
}

export type PushContent = Omit<PushMessage, 'token' | 'platform'>;

/** Rejects when the push should be retried. A token that the relay calls unregistered is deleted. */
export async function sendPushToSession(
  { database, pushSender }: Transports,
  sessionId: string,
  content: PushContent,
): Promise<'sent' | 'no_token' | 'no_relay'> {
  if (!pushSender) return 'no_relay';
  const pushToken = await findPushToken(database, sessionId);
  if (!pushToken) return 'no_token';
  if ((await pushSender.sendPush({ ...pushToken, ...content })) === 'delivered') return 'sent';
  await deletePushToken(database, pushToken.token);
  return 'no_token';
}

/** Rejects when the mail should be retried. `rejected` means that the address is refused for good. */
export async function sendMailUnlessRejected(
  { mailer, logger }: Transports,
  message: MailMessage,
): Promise<'sent' | 'rejected'> {
  try {
    await mailer.sendMail(message);
    return 'sent';
  } catch (error) {
    const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
    if (command !== 'RCPT TO' || responseCode < FIRST_PERMANENT_SMTP_CODE) throw error;
    logger.warn({ responseCode }, 'The mail server rejected a recipient');
    return 'rejected';
  }
}
