import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { MailMessage } from '../src/mail/mailer.js';
import { LOOPBACK_ADDRESS, listenOnLoopback } from './listen.js';

export interface MailServer {
  url: string;
  /** Newest first. `to` selects one recipient, in any letter case. */
  getMessages(to?: string): MailMessage[];
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that keeps every message in memory. */
export async function startMailServer(): Promise<MailServer> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    greetingDelay: 0,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          messages.unshift({ to: address, subject, text });
        }
        callback();
      }, callback);
    },
  });
  // A client that resets its connection fails its own delivery; the server keeps running.
  smtpServer.on('error', () => undefined);

  const port = await listenOnLoopback(smtpServer.server, 0);
  return {
    url: `smtp://${LOOPBACK_ADDRESS}:${port}`,
    getMessages: (to) =>
      messages.filter((message) => !to || message.to.toLowerCase() === to.toLowerCase()),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
