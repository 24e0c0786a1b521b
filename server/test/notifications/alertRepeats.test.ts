import { expect } from 'vitest';
import { resolveAlerts } from '../../src/alerts/raiseAlerts.js';
import { waitUntilJobsFinish } from '../support/accountHelpers.js';
import { test as baseTest } from '../support/fixtures.js';
import {
  createOfflineDetails,
  listMailedAddresses,
  raiseAlert,
  registerPushToken,
} from '../support/notificationHelpers.js';

const test = baseTest.extend({
  /** Advances the clock in one step, and returns the titles of all repeats so far. */
  async advanceMinutes({ server, farm }, use) {
    await registerPushToken(farm.owner, 'phone');
    await use(async (minutes) => {
      await server.advanceClock(minutes * 60, Infinity);
      await waitUntilJobsFinish(server);
      const titles = server.pushMessages.map(({ title }) => title);
      return titles.filter((title) => title.startsWith('Reminder'));
    });
  },
});

const createStopDetails = (deviceName, isLifeSupportStopped) => ({
  type: 'device_estop',
  deviceName,
  isAtDevice: true,
  isLifeSupportStopped,
});

test('a critical alert is pushed again after 10 minutes, and not mailed again', async ({
  server,
  farm,
  advanceMinutes,
}) => {
  await raiseAlert(server, farm);

  expect(await advanceMinutes(9)).toHaveLength(0);
  expect(await advanceMinutes(1)).toHaveLength(1);
  expect(listMailedAddresses(server)).toHaveLength(3);
});

test('repeats end after the twelfth', async ({ server, farm, advanceMinutes }) => {
  await raiseAlert(server, farm);

  for (let count = 0; count < 12; count++) await advanceMinutes(10);

  expect(await advanceMinutes(10)).toHaveLength(12);
});

test('an acknowledged, a resolved and a warning alert are not repeated', async ({
  server,
  farm,
  advanceMinutes,
}) => {
  const acknowledgedAlert = await raiseAlert(server, farm);
  const resolvedAlert = await raiseAlert(server, farm);
  await raiseAlert(server, farm, { severity: 'warning' });

  await farm.operator.api.post(`/alerts/${acknowledgedAlert.id}/ack`).expect(200);
  await resolveAlerts(server.database, [resolvedAlert.causeKey], server.clock.now());

  expect(await advanceMinutes(10)).toEqual([]);
});

test('an emergency stop repeats only if it stopped life support', async ({
  server,
  farm,
  advanceMinutes,
}) => {
  await raiseAlert(server, farm, { details: createStopDetails('Pump', false) });
  await raiseAlert(server, farm, { details: createStopDetails('Fan', true) });

  expect(await advanceMinutes(10)).toEqual(['Reminder: Emergency stop: Fan']);
});

test('an outage of an hour is followed by one repeat', async ({ server, farm, advanceMinutes }) => {
  await raiseAlert(server, farm);
  await server.stop();
  server.clock.advance(60 * 60);

  await server.start();

  expect(await advanceMinutes(9)).toHaveLength(1);
});

test('the repeats of offline alerts share one push', async ({ server, farm, advanceMinutes }) => {
  await raiseAlert(server, farm, { details: createOfflineDetails('Fan 1') });
  await raiseAlert(server, farm, { details: createOfflineDetails('Fan 2') });

  expect(await advanceMinutes(10)).toEqual(['Reminder: 2 devices are offline']);
});
