import { describe, expect } from 'vitest';
import { createSession } from '../../src/accounts/sessions.js';
import { resolveAlerts } from '../../src/alerts/raiseAlerts.js';
import { sendInvite, waitUntilJobsFinish } from '../support/accountHelpers.js';
import { test } from '../support/fixtures.js';
import {
  createOfflineDetails,
  listMailedAddresses,
  listPushedTokens,
  raiseAlert,
  registerPushToken,
} from '../support/notificationHelpers.js';
import { createFarm, createUser } from '../support/testFarm.js';

const MEMBER_ADDRESSES = ['operator@example.com', 'owner@example.com', 'viewer@example.com'];

test('a critical alert is pushed to each phone and mailed to each member once', async ({
  server,
  farm,
}) => {
  const secondToken = await createSession(server.database, farm.owner.id, server.clock.now());
  await registerPushToken(farm.owner, 'owner-phone');
  await registerPushToken({ api: server.createClient(secondToken) }, 'owner-tablet');
  await registerPushToken(farm.viewer, 'viewer-phone');

  await raiseAlert(server, farm);
  await waitUntilJobsFinish(server);

  expect(listPushedTokens(server)).toEqual(['owner-phone', 'owner-tablet', 'viewer-phone']);
  expect(listMailedAddresses(server)).toEqual(MEMBER_ADDRESSES);
});

test('a push names the site, and carries the ids that a tap opens', async ({ server, farm }) => {
  const { id: deviceId } = await farm.claimDevice();
  await registerPushToken(farm.owner, 'phone');

  const alert = await raiseAlert(server, farm, { deviceId });
  await waitUntilJobsFinish(server);

  expect(server.pushMessages).toEqual([
    {
      token: 'phone',
      platform: 'ios',
      title: expect.stringContaining('Hen House reached 37'),
      body: expect.stringContaining('Willow Creek: Temperature is above'),
      severity: 'critical',
      data: { siteId: farm.site.id, alertId: alert.id, deviceId },
    },
  ]);
});

test('each member reads the alert in their own units', async ({ server, farm }) => {
  await farm.viewer.api.patch('/account').send({ units: 'imperial' });

  await raiseAlert(server, farm);
  await waitUntilJobsFinish(server);

  expect(server.mailServer.getMessages(farm.owner.email)[0].subject).toMatch(/37\S*\s°C/);
  expect(server.mailServer.getMessages(farm.viewer.email)[0].subject).toMatch(/98\.6\s°F/);
});

test('the preferences of a member apply to that member only', async ({ server, farm }) => {
  await registerPushToken(farm.owner, 'owner-phone');
  await registerPushToken(farm.viewer, 'viewer-phone');
  const notificationPreferences = { warning: { push: false, email: true } };
  await farm.viewer.api.patch('/account').send({ notificationPreferences });

  await raiseAlert(server, farm, { severity: 'warning' });
  await waitUntilJobsFinish(server);

  expect(listPushedTokens(server)).toEqual(['owner-phone']);
  expect(listMailedAddresses(server)).toEqual([farm.viewer.email]);
});

test('an invitee, a former member and a signed-out phone get no push', async ({ server, farm }) => {
  const invitee = await createUser(server, { email: 'ben@example.org' });
  await sendInvite(farm, invitee.email);
  for (const user of [invitee, farm.owner, farm.operator, farm.viewer]) {
    await registerPushToken(user, user.displayName);
  }
  await farm.viewer.api.post(`/sites/${farm.site.id}/leave`);
  await farm.operator.api.post('/auth/sign-out');

  await raiseAlert(server, farm);
  await waitUntilJobsFinish(server);

  expect(listPushedTokens(server)).toEqual(['owner']);
});

test('an alert that resolved before its delivery is still delivered, and says so', async ({
  server,
  farm,
}) => {
  await registerPushToken(farm.owner, 'phone');
  await server.stop();
  const { causeKey } = await raiseAlert(server, farm);
  await resolveAlerts(server.database, [causeKey], server.clock.now());

  await server.start();
  await waitUntilJobsFinish(server);

  expect(server.pushMessages).toMatchObject([{ body: expect.stringContaining('since cleared') }]);
});

test('offline alerts raised close together share one push and one mail per site', async ({
  server,
  farm,
}) => {
  const otherFarm = await createFarm(server, { emailDomain: 'example.org' });
  await registerPushToken(farm.owner, 'phone');
  await server.stop();
  await raiseAlert(server, farm, { details: createOfflineDetails('Pump'), severity: 'warning' });
  await raiseAlert(server, farm, { details: createOfflineDetails('Fan 1') });
  await raiseAlert(server, farm, { details: createOfflineDetails('Fan 2') });
  await raiseAlert(server, otherFarm, { details: createOfflineDetails('Fan 3') });

  await server.start();
  await waitUntilJobsFinish(server);

  expect(server.pushMessages).toMatchObject([
    { title: '3 devices are offline', severity: 'critical' },
  ]);
  // By default a warning is not mailed, so the mail leaves the pump out.
  expect(server.mailServer.getMessages(farm.owner.email)).toMatchObject([
    { subject: 'Critical: 2 devices are offline (Willow Creek)' },
  ]);
});

test('a test alert reaches only the phone and mailbox of the caller', async ({ server, farm }) => {
  await registerPushToken(farm.owner, 'owner-phone');
  await registerPushToken(farm.viewer, 'viewer-phone');

  const { body } = await farm.viewer.api.post('/account/test-alert');

  expect(body).toEqual({ push: 'sent', email: 'sent' });
  expect(listPushedTokens(server)).toEqual(['viewer-phone']);
  expect(listMailedAddresses(server)).toEqual([farm.viewer.email]);
});

test('a test alert reports why a channel did not deliver', async ({ server, farm }) => {
  await server.mailServer.close();

  const { body } = await farm.viewer.api.post('/account/test-alert');

  expect(body).toEqual({ push: 'no_token', email: 'failed' });
});

describe('without a push relay', () => {
  test.override({ serviceOverrides: { pushSender: null } });

  test('a warning is mailed', async ({ server, farm }) => {
    await raiseAlert(server, farm, { severity: 'warning' });
    await waitUntilJobsFinish(server);

    expect(listMailedAddresses(server)).toEqual(MEMBER_ADDRESSES);
  });

  test('the account says that there is none', async ({ farm }) => {
    expect((await farm.owner.api.get('/account')).body.hasPushRelay).toBe(false);
  });
});
