import {
  canStart,
  getDeviceState,
  getRemainingMin,
  isOffUncertain,
  isRunning,
  needsAttention,
} from '../../src/app/deviceState';
import {
  createDevice,
  createRunningFields,
  createStoppedFields,
  createUnconfirmedCommand,
  getTimeFromNow,
  LOCKOUT,
} from '../support/api/deviceFixtures';

const livePhone = { isCached: false, isRequestPending: false };
const running = createRunningFields();
const createCommandFields = (...args) => ({
  unconfirmedCommand: createUnconfirmedCommand(...args),
});

describe('getDeviceState', () => {
  test.each([
    ['off', 'an idle output', {}],
    ['online', 'a sensor', { hasOutput: false }],
    ['on', 'a run without an end', running],
    ['timed_run', 'a run with an end', createRunningFields({ endsAt: getTimeFromNow(14) })],
    ['sending', 'a command that awaits its ack', createCommandFields('on')],
    [
      'sending',
      'an off to an offline device',
      { status: 'offline', ...createCommandFields('off') },
    ],
    ['no_answer', 'a start that timed out', createCommandFields('on', 'timeout')],
    [
      'no_answer',
      'an off that timed out',
      { ...running, ...createCommandFields('off', 'timeout') },
    ],
    ['no_answer', 'a rejected start', createCommandFields('on', 'failed', 'rejected_by_device')],
    [
      'off',
      'a start that a stop cancelled',
      createCommandFields('on', 'failed', 'cancelled_by_stop'),
    ],
    ['pending', 'a device without a first message', { status: 'pending' }],
    ['offline', 'an offline device that was on', { ...running, status: 'offline' }],
    ['fault', 'a faulty device that is locked out', { status: 'fault', lockout: LOCKOUT }],
    ['locked_out', 'a lockout', { lockout: LOCKOUT }],
    ['stopped', 'a stop on an offline device', { ...createStoppedFields(), status: 'offline' }],
    [
      'stopped',
      'a pending clear',
      { ...createStoppedFields(), ...createCommandFields('clear_estop') },
    ],
    [
      'stop_unconfirmed',
      'a stop that awaits its ack',
      { ...createStoppedFields({ isConfirmed: false }), ...createCommandFields('estop') },
    ],
  ])('is %s for %s', (expectedState, _, fields) => {
    expect(getDeviceState(createDevice(fields), livePhone)).toBe(expectedState);
  });

  test('is cached for a running device when the dashboard is out of date', () => {
    expect(getDeviceState(createDevice(running), { ...livePhone, isCached: true })).toBe('cached');
  });

  test('is sending while the request is in flight', () => {
    expect(getDeviceState(createDevice(), { ...livePhone, isRequestPending: true })).toBe(
      'sending',
    );
  });

  test('keeps an emergency stop visible while a request is in flight', () => {
    const device = createDevice(createStoppedFields());
    expect(getDeviceState(device, { ...livePhone, isRequestPending: true })).toBe('stopped');
  });
});

test.each([
  [false, 'a running device', running],
  [false, 'an info alert', { alertSeverity: 'info' }],
  [true, 'a warning', { alertSeverity: 'warning' }],
  [
    true,
    'an offline device that is sent off',
    { status: 'offline', ...createCommandFields('off') },
  ],
  [true, 'an unanswered command', createCommandFields('on', 'timeout')],
  [true, 'an emergency stop', createStoppedFields()],
])('needsAttention is %s for %s', (expected, _, fields) => {
  expect(needsAttention(createDevice(fields))).toBe(expected);
});

test.each([
  [true, 'a fault', { status: 'fault' }],
  [false, 'an offline device', { status: 'offline' }],
  [false, 'a lockout', { lockout: LOCKOUT }],
  [false, 'an emergency stop', createStoppedFields()],
])('canStart is %s for %s', (expected, _, fields) => {
  expect(canStart(createDevice(fields))).toBe(expected);
});

test.each([
  [false, 'an online device', {}],
  [true, 'an offline device', { status: 'offline' }],
  [true, 'a start that timed out', createCommandFields('on_for', 'timeout')],
])('isOffUncertain is %s for %s', (expected, _, fields) => {
  expect(isOffUncertain(createDevice(fields))).toBe(expected);
});

test('an offline device does not count as running', () => {
  expect(isRunning(createDevice({ ...running, status: 'offline' }))).toBe(false);
});

test.each([
  ['05:59:56', 20],
  ['06:06:30', 14],
  ['06:21:00', 0],
])('at %s a run from 06:00 to 06:20 has %i min left', (time, expectedMin) => {
  const run = { startedAt: '2026-09-03T06:00:00Z', endsAt: '2026-09-03T06:20:00Z' };
  const device = createDevice(createRunningFields(run));
  expect(getRemainingMin(device, Date.parse(`2026-09-03T${time}Z`))).toBe(expectedMin);
});
