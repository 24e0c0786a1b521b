import fc from 'fast-check';
import { expect, test } from 'vitest';
import { simulateSequence } from '../support/sequenceSimulation.js';

const DURATION_SEC = 1800;

const rarelyTrue = fc.constantFrom(false, false, false, false, false, false, false, true);
const delaySec = fc.constantFrom(0, 0, 0, 0, 1, 1, 3, 9, 14, 15, 16, 25);

const scenarioArbitrary = fc.record({
  valves: fc.array(
    fc.record({
      durationMin: fc.integer({ min: 1, max: 3 }),
      maxRunDurationMin: fc.constantFrom(null, null, null, 1, 2, 3),
    }),
    { minLength: 1, maxLength: 4 },
  ),
  links: fc.array(
    fc.record({
      commandDelaySec: delaySec,
      ackDelaySec: delaySec,
      isCommandLost: rarelyTrue,
      isAckLost: rarelyTrue,
    }),
    { minLength: 1, maxLength: 12 },
  ),
  outage: fc.record({
    startSec: fc.integer({ min: 1, max: 400 }),
    lengthSec: fc.constantFrom(0, 5, 40, 100, 400, DURATION_SEC),
  }),
  stopAtSec: fc.oneof(fc.constant(Infinity), fc.integer({ min: 0, max: 400 })),
  durationSec: fc.constant(DURATION_SEC),
});

function assertForScenarios(check) {
  fc.assert(fc.property(scenarioArbitrary, check), { numRuns: 300 });
}

test('under any delay, loss or outage, the pump never runs against closed valves', () => {
  assertForScenarios((scenario) => {
    let closedValveSec = 0;

    simulateSequence(scenario, (runningIds) => {
      if (runningIds.join() === 'pump') closedValveSec++;
    });

    expect(closedValveSec).toBe(0);
  });
}, 60_000);

test('under any delay, loss or outage, no valve is open over a minute beyond its step', () => {
  assertForScenarios((scenario) => {
    const openSecById = {};

    simulateSequence(scenario, (runningIds) => {
      for (const id of runningIds) openSecById[id] = (openSecById[id] ?? 0) + 1;
    });

    for (const [index, { durationMin }] of scenario.valves.entries()) {
      expect(openSecById[`valve${index}`] ?? 0).toBeLessThanOrEqual((durationMin + 1) * 60);
    }
  });
}, 60_000);

test('every sequence reaches a result once the server is back', () => {
  assertForScenarios((scenario) => {
    fc.pre(scenario.outage.lengthSec < DURATION_SEC);

    expect(simulateSequence(scenario, () => {}).result).not.toBeNull();
  });
}, 60_000);

test('with prompt devices, the pump runs without a break for all steps', () => {
  const scenario = {
    valves: [1, 3, 2].map((durationMin) => ({ durationMin, maxRunDurationMin: null })),
    links: [{ commandDelaySec: 1, ackDelaySec: 1 }],
    outage: { startSec: 0, lengthSec: 0 },
    durationSec: DURATION_SEC,
  };
  let pumpTimeline = '';

  const run = simulateSequence(scenario, (runningIds) => {
    pumpTimeline += runningIds.includes('pump') ? '1' : '0';
  });

  expect(pumpTimeline).toMatch(/^0+1{340,360}0+$/);
  expect(run.result).toBe('ok');
});
