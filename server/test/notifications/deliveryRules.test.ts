import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAlertPush } from '../../src/notifications/alertMessages.js';
import { selectChannels } from '../../src/notifications/channels.js';
import { getRetryDelaySec } from '../../src/notifications/deliveryJobs.js';

const PREFERENCES = {
  critical: { push: true, email: true },
  warning: { push: true, email: false },
  info: { push: false, email: false },
  routineMessages: true,
};
const FIRST_DELIVERY = { hasPushRelay: true, isRepeat: false };
const ROUTINE_MESSAGE = { kind: 'routine_notification', severity: 'info' };

function listRetryDelays(delivery) {
  const delays = [];
  for (let failedAttemptCount = 1; ; failedAttemptCount++) {
    const delaySec = getRetryDelaySec({ ...delivery, failedAttemptCount });
    if (delaySec === undefined) return delays;
    delays.push(delaySec);
  }
}

const sumValues = (values) => values.reduce((sum, value) => sum + value);

test.each(['critical', 'warning', 'info'])('a %s alert follows its preference', (severity) => {
  const channels = selectChannels({ kind: 'fault', severity }, PREFERENCES, FIRST_DELIVERY);

  expect(channels).toEqual(PREFERENCES[severity]);
});

test.each([true, false])('a routine message follows routineMessages = %s', (routineMessages) => {
  const preferences = { ...PREFERENCES, info: { push: true, email: true }, routineMessages };

  expect(selectChannels(ROUTINE_MESSAGE, preferences, FIRST_DELIVERY)).toEqual({
    push: routineMessages,
    email: false,
  });
});

test('whoever an alert reaches with a relay, it reaches by mail without one', () => {
  const channels = fc.record({ push: fc.boolean(), email: fc.boolean() });
  const anyPreferences = fc.record({
    critical: channels,
    warning: channels,
    info: channels,
    routineMessages: fc.boolean(),
  });
  const anyAlert = fc.record({
    kind: fc.constantFrom('offline', 'routine_notification'),
    severity: fc.constantFrom('critical', 'warning', 'info'),
  });

  fc.assert(
    fc.property(anyAlert, anyPreferences, (alert, preferences) => {
      const { push, email } = selectChannels(alert, preferences, FIRST_DELIVERY);
      expect(
        selectChannels(alert, preferences, { ...FIRST_DELIVERY, hasPushRelay: false }),
      ).toEqual({ push: false, email: push || email });
    }),
  );
});

test('a first delivery is retried at least once a minute for about a day', () => {
  const delays = listRetryDelays({ type: 'alert_push', isRepeat: false });

  expect(delays.slice(0, 7)).toEqual([2, 4, 8, 16, 32, 60, 60]);
  expect(Math.round(sumValues(delays) / 3600)).toBe(24);
});

test('the retries of a repeat end before the next repeat is due', () => {
  expect(sumValues(listRetryDelays({ type: 'alert_push', isRepeat: true }))).toBeLessThan(600);
});

test('a push for 500 offline devices names four, the critical ones first', () => {
  const alerts = Array.from({ length: 500 }, (_, index) => ({
    title: `Pump ${100 + index} is offline`,
    severity: index === 400 ? 'critical' : 'warning',
  }));

  expect(formatAlertPush(alerts, { siteName: 'Orchard' }, false)).toMatchObject({
    title: '500 devices are offline',
    body: 'Orchard: Pump 500 is offline, Pump 100 is offline, Pump 101 is offline, Pump 102 is offline, and 496 more.',
  });
});
