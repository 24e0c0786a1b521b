import { expect } from 'vitest';
import { HANDOVER_SEC, STEP_SEC, test } from '../support/testOrchard.js';

/** A valve's own timer is a minute longer than its step. */
const VALVE_TIMER_SEC = STEP_SEC + 60;

// A device that drops its acks holds the sequence in the phase that waits for it.
test.for([
  { phase: 'opening', stepIndex: 0, unansweredKey: 'north' },
  { phase: 'starting_pump', stepIndex: 0, unansweredKey: 'pump' },
  { phase: 'watering', stepIndex: 0 },
  { phase: 'opening', stepIndex: 1, unansweredKey: 'south' },
  { phase: 'starting_pump', stepIndex: 1, unansweredKey: 'pump' },
  { phase: 'watering', stepIndex: 1 },
  { phase: 'stopping_pump', stepIndex: 1, ignoringKey: 'pump' },
  { phase: 'closing', stepIndex: 1, ignoringKey: 'south' },
])(
  'when the server stops in phase $phase of step $stepIndex, the pump stops first and the valves close',
  async ({ phase, stepIndex, unansweredKey, ignoringKey }, { server, routines, orchard }) => {
    const dropAcks = () => orchard[unansweredKey]?.simulator.setSwitches({ isDroppingAcks: true });
    if (stepIndex === 0) dropAcks();
    const run = await orchard.start();
    if (stepIndex === 1) {
      dropAcks();
      await server.advanceClock(HANDOVER_SEC, HANDOVER_SEC);
    }
    if (ignoringKey) {
      orchard[ignoringKey].simulator.setSwitches({ isIgnoringCommands: true });
      await routines.stopRun(run);
    }
    expect((await routines.get(orchard.routine)).sequenceProgress).toMatchObject({
      phase,
      stepIndex,
    });

    await server.stop();

    for (let elapsedSec = 0; elapsedSec < VALVE_TIMER_SEC; elapsedSec += 5) {
      expect(orchard.listRunning()).not.toEqual(['pump']);
      await server.advanceClock(5);
    }
    expect(orchard.listRunning()).toEqual([]);
  },
);

test('a sequence goes on after a short outage', async ({ server, routines, orchard }) => {
  const run = await orchard.start();
  await server.stop();
  await server.advanceClock(STEP_SEC + 90);

  await server.start();
  expect(orchard.listRunning()).toEqual(['pump', 'south']);
  await server.advanceClock(STEP_SEC, STEP_SEC);

  expect((await routines.getRun(run)).result).toBe('ok');
});

test('the remaining valves are missed after an outage of over 5 min', async ({
  server,
  routines,
  orchard,
}) => {
  const run = await orchard.start();
  await server.stop();
  await server.advanceClock(STEP_SEC + 301);

  await server.start();

  expect(await orchard.listCommands()).toEqual(['north on_for 3', 'pump on_for 2']);
  expect(await routines.getRun(run)).toMatchObject({
    result: 'missed',
    actions: [{ steps: [{ status: 'ok' }, { status: 'skipped' }] }],
  });
});
