import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { listJobs, waitUntilJobsFinish } from '../support/accountHelpers.js';
import { test } from '../support/fixtures.js';
import {
  listMailedAddresses,
  listPushedTokens,
  raiseAlert,
  registerPushToken,
} from '../support/notificationHelpers.js';

const spyOnMail = (server) => vi.spyOn(server.getDependencies().mailer, 'sendMail');
const spyOnPush = (server) => vi.spyOn(server.getDependencies().pushSender, 'sendPush');

/** Makes the calls of `spy` hang until the returned function is called. */
function blockCalls(spy) {
  let unblock;
  spy.mockReturnValue(new Promise((resolve) => (unblock = () => resolve('delivered'))));
  return unblock;
}

test('a failed push is retried without doubling any other message', async ({ server, farm }) => {
  await registerPushToken(farm.owner, 'owner-phone');
  await registerPushToken(farm.viewer, 'viewer-phone');
  spyOnPush(server).mockRejectedValueOnce(new Error('Relay down'));

  await raiseAlert(server, farm);
  await waitUntilJobsFinish(server);

  expect(listPushedTokens(server)).toEqual(['owner-phone', 'viewer-phone']);
  expect(listMailedAddresses(server)).toHaveLength(3);
});

test('mail that failed is delivered once the server is back, except to a member who left', async ({
  server,
  farm,
}) => {
  const sendMail = spyOnMail(server).mockRejectedValue(new Error('Mail server down'));
  await raiseAlert(server, farm);
  await expect.poll(() => sendMail.mock.calls.length).toBeGreaterThanOrEqual(3);

  await farm.viewer.api.post(`/sites/${farm.site.id}/leave`).expect(204);
  sendMail.mockRestore();
  await waitUntilJobsFinish(server);

  expect(listMailedAddresses(server)).toEqual([farm.operator.email, farm.owner.email]);
});

test('an address that is rejected for good is not retried', async ({ server, farm }) => {
  const sendMail = spyOnMail(server).mockRejectedValue({ command: 'RCPT TO', responseCode: 550 });

  await raiseAlert(server, farm);
  await waitUntilJobsFinish(server);

  expect(sendMail).toHaveBeenCalledTimes(3);
});

test('a token that the relay calls unregistered is removed', async ({ server, farm }) => {
  await registerPushToken(farm.owner, 'phone');
  spyOnPush(server).mockResolvedValue('unregistered');

  await raiseAlert(server, farm);
  await waitUntilJobsFinish(server);

  expect((await farm.owner.api.get('/account')).body.pushToken).toBeNull();
});

test('a mail server that hangs does not hold up pushes', async ({ server, farm }) => {
  const unblockMail = blockCalls(spyOnMail(server));
  for (let count = 0; count < 5; count++) await raiseAlert(server, farm);
  await expect.poll(() => listJobs(server)).toHaveLength(15);
  await registerPushToken(farm.owner, 'phone');

  await raiseAlert(server, farm);

  await expect.poll(() => server.pushMessages).not.toEqual([]);
  unblockMail();
});

test('a relay that hangs does not hold up mail', async ({ server, farm }) => {
  const unblockPush = blockCalls(spyOnPush(server));
  spyOnMail(server).mockResolvedValue();
  await registerPushToken(farm.owner, 'phone');

  for (let count = 0; count < 12; count++) await raiseAlert(server, farm);

  await expect.poll(() => server.getDependencies().mailer.sendMail).toHaveBeenCalledTimes(36);
  unblockPush();
});

test('a critical push overtakes a backlog of warnings', async ({ server, farm }) => {
  const sendPush = spyOnPush(server);
  const unblockPush = blockCalls(sendPush);
  await registerPushToken(farm.owner, 'phone');
  for (let count = 0; count < 20; count++) await raiseAlert(server, farm, { severity: 'warning' });
  await raiseAlert(server, farm);
  await expect.poll(() => listMailedAddresses(server)).toHaveLength(3);

  unblockPush();
  await waitUntilJobsFinish(server);

  // It is not first: each of the four workers already held a warning.
  const firstSeverities = sendPush.mock.calls.slice(0, 12).map(([{ severity }]) => severity);
  expect(firstSeverities).toContain('critical');
});

test('deliveries go on after the database failed to record a finished job', async ({
  server,
  farm,
}) => {
  vi.spyOn(server.getDependencies().logger, 'error').mockReturnValue();
  await registerPushToken(farm.owner, 'phone');
  // A sequence is not rolled back, so only the first deletion divides by zero.
  await sql`
    CREATE SEQUENCE deletion_count MINVALUE 0;
    CREATE FUNCTION fail_once() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM 1 / nextval(''deletion_count''); RETURN OLD; END';
    CREATE TRIGGER fail_once BEFORE DELETE ON graphile_worker._private_jobs
      FOR EACH ROW EXECUTE FUNCTION fail_once()`.execute(server.database);

  await raiseAlert(server, farm);
  await waitUntilJobsFinish(server);

  expect(listPushedTokens(server)).toContain('phone');
});
