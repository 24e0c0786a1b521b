import { expect } from 'vitest';
import { requestCode, signIn } from '../support/accountHelpers.js';
import { test } from '../support/fixtures.js';
import { registerPushToken } from '../support/notificationHelpers.js';

const EMAIL = 'anna@example.com';
const DAY_SEC = 24 * 60 * 60;

const getAccount = async ({ api }) => (await api.get('/account').expect(200)).body;

test('signing out ends only that session', async ({ server }) => {
  const phone = await signIn(server, EMAIL);
  const tablet = await signIn(server, EMAIL);

  await phone.api.post('/auth/sign-out').expect(204);

  expect((await phone.api.get('/account')).status).toBe(401);
  expect((await tablet.api.get('/account')).status).toBe(200);
});

test('a session expires 90 days after its last use', async ({ server }) => {
  const usedSession = await signIn(server, EMAIL);
  const idleSession = await signIn(server, EMAIL);
  server.clock.advance(89 * DAY_SEC);
  await getAccount(usedSession);

  server.clock.advance(DAY_SEC);

  expect((await usedSession.api.get('/account')).status).toBe(200);
  expect((await idleSession.api.get('/account')).status).toBe(401);
});

test('expired sessions, codes and rate limit rows are deleted', async ({ server }) => {
  await signIn(server, EMAIL);
  await requestCode(server, EMAIL);
  await server.database.updateTable('rateLimits').set({ expire: 0 }).execute();

  await server.advanceClock(90 * DAY_SEC, Infinity);

  for (const table of ['sessions', 'signInCodes', 'rateLimits']) {
    expect(await server.database.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});

test('a change to the account leaves its other fields as they were', async ({ server }) => {
  const user = await signIn(server, EMAIL);
  await user.api.patch('/account').send({ displayName: ' Anna Berg ', units: 'imperial' });

  await user.api.patch('/account').send({ notificationPreferences: { routineMessages: false } });

  expect(await getAccount(user)).toMatchObject({
    displayName: 'Anna Berg',
    units: 'imperial',
    notificationPreferences: { routineMessages: false, critical: { push: true, email: true } },
  });
});

test('the account shows the latest push token of the sessions that remain', async ({ server }) => {
  const phone = await signIn(server, EMAIL);
  const tablet = await signIn(server, EMAIL);
  await registerPushToken(phone, 'phone-token');
  await registerPushToken(tablet, 'tablet-token');
  expect((await getAccount(phone)).pushToken).toBe('tablet-token');

  await tablet.api.post('/auth/sign-out');

  expect((await getAccount(phone)).pushToken).toBe('phone-token');
});

test('a push token moves with the phone to the next account', async ({ farm }) => {
  await registerPushToken(farm.owner, 'phone-token');

  await registerPushToken(farm.viewer, 'phone-token');

  expect((await getAccount(farm.owner)).pushToken).toBeNull();
  expect((await getAccount(farm.viewer)).pushToken).toBe('phone-token');
});

test('a null push token removes the registered one', async ({ farm }) => {
  await registerPushToken(farm.owner, 'phone-token');

  await registerPushToken(farm.owner, null);

  expect((await getAccount(farm.owner)).pushToken).toBeNull();
});
