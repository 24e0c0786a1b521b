import nodemailer from 'nodemailer';

const CONNECT_TIMEOUT_MS = 5000;
const IDLE_TIMEOUT_MS = 8000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects when the SMTP server is unreachable, times out or refuses the message. */
  sendMail(message: MailMessage): Promise<void>;
  close(): void;
}

export function createMailer(options: { smtpUrl: string; fromAddress: string }): Mailer {
  const transport = nodemailer.createTransport({
    url: options.smtpUrl,
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: IDLE_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text }): Promise<void> {
      // An address object is never parsed as a list of recipients.
      const recipient = { name: '', address: to };
      await transport.sendMail({ from: options.fromAddress, to: recipient, subject, text });
    },
    close: () => transport.close(),
  };
}
