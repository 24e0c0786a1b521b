import fc from 'fast-check';
import { expect } from 'vitest';
import { addMinutes } from '../../src/clock.js';
import { createReadingPartitions } from '../../src/readings/partitions.js';
import { storeReadings } from '../../src/readings/storeReadings.js';
import { previewTrigger } from '../../src/routines/preview.js';
import { fireDueTriggers } from '../../src/routines/triggers/dueTriggers.js';
import { evaluateSensorTriggers } from '../../src/routines/triggers/sensorTriggers.js';
import { createDryTrigger, test } from '../support/testRoutines.js';

const MINUTE_COUNT = 40;

const ruleArbitrary = fc.record({
  operator: fc.constantFrom('<', '>', '=', 'crosses_above', 'crosses_below'),
  holdMin: fc.integer({ min: 0, max: 4 }),
  cooldownMin: fc.integer({ min: 0, max: 10 }),
});

/** One value a minute, in stretches; null is silence. */
const valuesArbitrary = fc
  .array(fc.tuple(fc.constantFrom(20, 25, 30, null), fc.integer({ min: 1, max: 5 })), {
    minLength: MINUTE_COUNT,
    maxLength: MINUTE_COUNT,
  })
  .map((stretches) =>
    stretches.flatMap(([value, length]) => Array(length).fill(value)).slice(0, MINUTE_COUNT),
  );

test('the preview and the live engine agree on the same readings', async ({
  server,
  farm,
  routines,
}) => {
  const { database } = server;
  const start = server.clock.now();
  const end = addMinutes(start, MINUTE_COUNT - 1);
  const cases = [];
  const samples = fc.sample(fc.tuple(ruleArbitrary, valuesArbitrary), 30);
  for (const [{ cooldownMin, ...fields }, values] of samples) {
    const trigger = createDryTrigger(await farm.claimDevice({ kind: 'sensor' }), fields);
    const { body: routine } = await routines.post({ trigger, cooldownMin }).expect(201);
    cases.push({ routine, values });
  }
  // The test drives the engine itself, one scheduler pass a minute.
  await server.stop();
  await createReadingPartitions(database, start, end);

  for (let minute = 0; minute < MINUTE_COUNT; minute++) {
    const at = addMinutes(start, minute);
    const readings = cases
      .map(({ routine, values }) => ({
        ...routine.trigger,
        value: values[minute],
        at,
        heartbeatSec: 60,
      }))
      .filter(({ value }) => value !== null);
    await storeReadings(database, readings);
    await database
      .transaction()
      .execute((transaction) => evaluateSensorTriggers(transaction, readings, at));
    await fireDueTriggers(database, at);
  }

  const runs = await database.selectFrom('routineRuns').selectAll().orderBy('at').execute();
  expect(runs.length).toBeGreaterThan(cases.length);
  for (const { routine } of cases) {
    const { replay } = await previewTrigger(database, { ...routine, site: farm.site }, end);
    const runTimes = runs.filter(({ routineId }) => routineId === routine.id).map(({ at }) => at);
    expect(replay.firings.map(({ at }) => at)).toEqual(runTimes);
  }
}, 60_000);
