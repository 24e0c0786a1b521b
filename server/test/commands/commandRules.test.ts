import { expect, test } from 'vitest';
import { addMinutes } from '../../src/clock.js';
import { findRefusalReason } from '../../src/commands/commandRules.js';

const NOW = new Date('2026-06-01T04:00:00Z');
const LATCHED = { state: { latchedAt: NOW } };
const LOCKED_OUT = { lockoutAlertId: 'alert' };
const RUNNING_30_MIN = { state: { runEndsAt: addMinutes(NOW, 30) } };
const STARTING_30_MIN = { newestCommand: { status: 'sent', sentAt: NOW, durationMin: 30 } };
const STOPPING = {
  ...RUNNING_30_MIN,
  newestCommand: { status: 'sent', sentAt: NOW, durationMin: null },
};

function createOutput({ state, ...fields }) {
  return {
    ...{
      hasOutput: true,
      status: 'online',
      isLifeSupport: false,
      lockoutAlertId: null,
      newestCommand: null,
    },
    ...fields,
    state: { latchedAt: null, runEndsAt: null, ...state },
  };
}

test.each([
  ['manual', 'on', 'latched', LATCHED, 'estopped'],
  ['manual', 'off', 'latched', LATCHED, null],
  ['manual', 'clear_estop', 'latched', LATCHED, null],
  ['manual', 'clear_estop', 'unlatched', {}, 'not_estopped'],
  ['routine', 'off', 'latched', LATCHED, 'estopped'],
  ['manual', 'on', 'locked-out', LOCKED_OUT, 'locked_out'],
  ['routine', 'off', 'locked-out', LOCKED_OUT, null],
  ['manual', 'on', 'offline', { status: 'offline' }, 'offline'],
  ['manual', 'estop', 'offline', { status: 'offline' }, null],
  ['manual', 'on', 'faulty', { status: 'fault' }, null],
  ['routine', 'on', 'faulty', { status: 'fault' }, 'fault'],
  ['routine', 'on', 'faulty life support', { status: 'fault', isLifeSupport: true }, null],
])('a %s %s for a %s device', (source, action, _description, fields, expectedReason) => {
  expect(findRefusalReason(createOutput(fields), { source, action }, NOW)).toBe(expectedReason);
});

test.each([
  ['routine', 10, 'running', RUNNING_30_MIN, 'longer_run_in_progress'],
  ['routine', 10, 'starting', STARTING_30_MIN, 'longer_run_in_progress'],
  ['routine', 10, 'stopping', STOPPING, null],
  ['routine', 40, 'running', RUNNING_30_MIN, null],
  ['manual', 10, 'running', RUNNING_30_MIN, null],
])(
  'a %s on_for %i for a device that is %s a 30 min run',
  (source, durationMin, _description, fields, expectedReason) => {
    const request = { source, action: 'on_for', durationMin };

    expect(findRefusalReason(createOutput(fields), request, NOW)).toBe(expectedReason);
  },
);
