import { expect, vi } from 'vitest';
import {
  listTablesContaining,
  requestCode,
  signIn,
  verifyCode,
} from '../support/accountHelpers.js';
import { test } from '../support/fixtures.js';

const EMAIL = 'anna.berg@example.com';

const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const postCodeRequest = (server, email) =>
  server.createClient().post('/auth/request-code').send({ email });

test('the mailed code creates an account with no sites', async ({ server }) => {
  const user = await signIn(server, EMAIL);

  expect(user).toMatchObject({ email: EMAIL, displayName: 'anna.berg', units: 'metric' });
  expect((await user.api.get('/sites')).body.items).toEqual([]);
});

test('an address is the same account in any letter case and with spaces around it', async ({
  server,
}) => {
  const user = await signIn(server, EMAIL);

  expect((await signIn(server, ' Anna.Berg@Example.COM ')).id).toBe(user.id);
});

test('a code typed with spaces is accepted', async ({ server }) => {
  const code = await requestCode(server, EMAIL);

  const response = await verifyCode(server, EMAIL, ` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(response.status).toBe(200);
});

test('a malformed address is refused at its field', async ({ server }) => {
  const response = await postCodeRequest(server, 'anna@example.com, eve@example.com');

  expect(response).toMatchObject({ status: 400, body: { errors: [{ path: 'email' }] } });
});

test('a wrong code is refused with the number of remaining attempts', async ({ server }) => {
  const code = await requestCode(server, EMAIL);

  const { body } = await verifyCode(server, EMAIL, getWrongCode(code));

  expect(body).toMatchObject({ code: 'code_incorrect', params: { remainingAttemptCount: 4 } });
});

test('the right code still works after four wrong attempts', async ({ server }) => {
  const code = await requestCode(server, EMAIL);
  for (let count = 0; count < 4; count++) await verifyCode(server, EMAIL, getWrongCode(code));

  expect((await verifyCode(server, EMAIL, code)).status).toBe(200);
});

test('of many concurrent wrong attempts five are compared, and the code is then void', async ({
  server,
}) => {
  const code = await requestCode(server, EMAIL);

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => verifyCode(server, EMAIL, getWrongCode(code))),
  );

  expect(responses.filter(({ body }) => body.code === 'code_incorrect')).toHaveLength(5);
  expect((await verifyCode(server, EMAIL, code)).body.code).toBe('code_expired');
});

test('a code signs in once, even when it is used concurrently', async ({ server }) => {
  const code = await requestCode(server, EMAIL);

  const responses = await Promise.all([1, 2, 3].map(() => verifyCode(server, EMAIL, code)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test('a code expires after 10 minutes', async ({ server }) => {
  const code = await requestCode(server, EMAIL);

  server.clock.advance(10 * 60);

  expect((await verifyCode(server, EMAIL, code)).body.code).toBe('code_expired');
});

test('the sixth unused code for one address is refused', async ({ server }) => {
  for (let count = 0; count < 5; count++) await requestCode(server, EMAIL);

  const response = await postCodeRequest(server, EMAIL.toUpperCase());

  expect(response).toMatchObject({ status: 429, headers: { 'retry-after': expect.any(String) } });
});

test('codes that were used do not count against the limit', async ({ server }) => {
  for (let count = 0; count < 5; count++) await signIn(server, EMAIL);

  expect((await postCodeRequest(server, EMAIL)).status).toBe(204);
});

test('one client is limited to 30 codes across addresses', async ({ server }) => {
  const responses = await Promise.all(
    Array.from({ length: 31 }, (_, index) => postCodeRequest(server, `user${index}@example.com`)),
  );

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

test('an unreachable mail server is reported', async ({ server }) => {
  vi.spyOn(server.getDependencies().logger, 'error').mockReturnValue();
  await server.mailServer.close();

  const response = await postCodeRequest(server, EMAIL);

  expect(response).toMatchObject({ status: 502, body: { code: 'mail_unavailable' } });
});

test('requests during a mail outage do not count against the limit', async ({ server }) => {
  const { logger, mailer } = server.getDependencies();
  vi.spyOn(logger, 'error').mockReturnValue();
  const sendMail = vi.spyOn(mailer, 'sendMail').mockRejectedValue(new Error('Timeout'));
  for (let count = 0; count < 5; count++) await postCodeRequest(server, EMAIL).expect(502);
  sendMail.mockRestore();

  expect((await postCodeRequest(server, EMAIL)).status).toBe(204);
});

test('a code that cannot be mailed does not void the previous one', async ({ server }) => {
  const code = await requestCode(server, EMAIL);
  vi.spyOn(server.getDependencies().logger, 'error').mockReturnValue();
  await server.mailServer.close();
  await postCodeRequest(server, EMAIL).expect(502);

  expect((await verifyCode(server, EMAIL, code)).status).toBe(200);
});

test('an address that the mail server rejects is reported at its field', async ({ server }) => {
  vi.spyOn(server.getDependencies().mailer, 'sendMail').mockRejectedValue({
    command: 'RCPT TO',
    responseCode: 550,
  });

  const { body } = await postCodeRequest(server, EMAIL);

  expect(body).toMatchObject({ code: 'email_undeliverable', errors: [{ path: 'email' }] });
});

test('neither the session token nor the code is stored as text', async ({ server }) => {
  const { token } = await signIn(server, EMAIL);
  const code = await requestCode(server, EMAIL);

  const storedCode = await server.database.selectFrom('signInCodes').selectAll().executeTakeFirst();

  expect(Object.values(storedCode)).not.toContain(code);
  expect(await listTablesContaining(server, token.toLowerCase())).toEqual([]);
});
