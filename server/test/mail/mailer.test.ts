import { createServer } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../dev/listen.js';
import { startMailServer } from '../../dev/mailServer.js';
import { createMailer } from '../../src/mail/mailer.js';

const fromAddress = 'Steading <steading@example.com>';
const MESSAGE = { to: 'ann@example.com', subject: 'Gewächshaus: 38 °C', text: '<b>Heater</b> off' };

async function startMailer() {
  const mailServer = await startMailServer();
  onTestFinished(() => mailServer.close());
  return { mailServer, mailer: createMailer({ smtpUrl: mailServer.url, fromAddress }) };
}

describe('createMailer', () => {
  it('delivers subject and text unchanged', async () => {
    const { mailServer, mailer } = await startMailer();

    await mailer.sendMail(MESSAGE);

    expect(mailServer.getMessages('Ann@example.com')).toEqual([
      { ...MESSAGE, text: `${MESSAGE.text}\n` },
    ]);
  });

  it('keeps a line break in the subject from starting a header', async () => {
    const { mailServer, mailer } = await startMailer();

    await mailer.sendMail({ ...MESSAGE, subject: 'Pump\r\nBcc: bob@example.com' });

    expect(mailServer.getMessages()).toMatchObject([
      { to: MESSAGE.to, subject: 'Pump Bcc: bob@example.com' },
    ]);
  });

  it('rejects when the server never sends a greeting', { timeout: 20_000 }, async () => {
    const server = createServer();
    const port = await listenOnLoopback(server, 0);
    onTestFinished(() => void server.close());
    const mailer = createMailer({ smtpUrl: `smtp://127.0.0.1:${port}`, fromAddress });

    await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });
});
