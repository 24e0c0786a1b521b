import { expect } from 'vitest';
import {
  createCommand,
  createDryTrigger,
  feedMoisture,
  listActions,
  test,
} from '../support/testRoutines.js';

const listRunTimes = async (routines, routine) =>
  (await routines.listRuns(routine)).map(({ at }) => at.slice(11, 16));

test('22 for 10 min starts the pump once, and not again in the cooldown', async ({
  server,
  routines,
  probe,
  pump,
}) => {
  const routine = await routines.create({
    trigger: createDryTrigger(probe, { holdMin: 10 }),
    actions: [createCommand(pump, 'on_for', 20)],
  });

  await feedMoisture(server, probe, 22);
  await server.advanceClock(9 * 60, 135);
  expect(listActions(pump)).toEqual([]);
  await server.advanceClock(60);
  expect(pump.simulator.getOutputState()).toBe('on');
  await server.advanceClock(12 * 60, 120);

  expect(pump.simulator.getReceivedCommands()).toMatchObject([
    { action: 'on_for', durationMin: 20 },
  ]);
  expect(await routines.listRuns(routine)).toMatchObject([
    { result: 'ok', trigger: { deviceName: 'Soil probe', value: 22 } },
  ]);
});

test('the hold restarts after a stale gap', async ({ server, routines, probe }) => {
  const routine = await routines.create({ trigger: createDryTrigger(probe, { holdMin: 10 }) });
  await feedMoisture(server, probe, 22);
  await server.advanceClock(5 * 60, 150);

  probe.simulator.forceReading('soil_moisture', null);
  await server.advanceClock(5 * 60, 150);
  await feedMoisture(server, probe, 22);
  await server.advanceClock(10 * 60, 150);

  expect(await listRunTimes(routines, routine)).toEqual(['04:20']);
});

test('the hold survives a server restart', async ({ server, routines, probe }) => {
  const routine = await routines.create({ trigger: createDryTrigger(probe, { holdMin: 10 }) });
  await feedMoisture(server, probe, 22);
  await server.advanceClock(6 * 60, 120);

  await server.stop();
  await server.start();
  await server.advanceClock(6 * 60, 120);

  expect(await listRunTimes(routines, routine)).toEqual(['04:10']);
});

test('a null reading does not match "< 25"', async ({ farm, routines, probe }) => {
  const routine = await routines.create({ trigger: createDryTrigger(probe) });

  await farm.publishReadings(probe, { soil_moisture: 30, temperature: 18 });
  await farm.publishReadings(probe, { soil_moisture: null, temperature: 19 });

  expect(await routines.listRuns(routine)).toEqual([]);
});

test('every reading of one timestamp reaches the trigger', async ({ server, routines, probe }) => {
  const routine = await routines.create({ trigger: createDryTrigger(probe), cooldownMin: 0 });

  await Promise.all(
    [22, 30, 21, 31].map((value) => probe.simulator.publishTelemetry({ soil_moisture: value })),
  );
  await server.waitUntilIdle();

  expect((await routines.listRuns(routine)).map(({ trigger }) => trigger.value)).toEqual([22, 21]);
});

test('a crossing counts the reading from before the routine was saved', async ({
  server,
  routines,
  probe,
}) => {
  await feedMoisture(server, probe, 30);
  const routine = await routines.create({
    trigger: createDryTrigger(probe, { operator: 'crosses_below' }),
  });

  await feedMoisture(server, probe, 22);

  expect(await routines.listRuns(routine)).toHaveLength(1);
});

test('a skipped trigger logs the skip once, and runs when its conditions pass', async ({
  server,
  routines,
  probe,
}) => {
  const routine = await routines.create({
    trigger: createDryTrigger(probe),
    conditions: [{ type: 'time_window', startTime: '06:03', endTime: '08:00' }],
  });

  await feedMoisture(server, probe, 22);
  await server.advanceClock(120);
  expect((await routines.get(routine)).waitingFor).toEqual({ type: 'conditions' });
  await server.advanceClock(120);

  expect(await routines.listRuns(routine)).toMatchObject([
    { result: 'skipped', conditions: [{ localTime: '06:00' }] },
    { result: 'ok', conditions: [{ localTime: '06:03' }] },
  ]);
});

test('a routine says what it is waiting for', async ({ server, routines, probe }) => {
  const routine = await routines.create({ trigger: createDryTrigger(probe, { holdMin: 1 }) });
  const getWait = async () => (await routines.get(routine)).waitingFor;

  expect(await getWait()).toEqual({ type: 'stale_sensor', lastReadingAt: null });
  await feedMoisture(server, probe, 30);
  expect(await getWait()).toBeNull();
  await feedMoisture(server, probe, 22);
  expect(await getWait()).toMatchObject({ type: 'hold', until: '2026-06-01T04:01:00.000Z' });
  await server.advanceClock(60);
  expect(await getWait()).toEqual({ type: 'clear' });
  await feedMoisture(server, probe, 30);
  expect(await getWait()).toEqual({ type: 'cooldown', until: '2026-06-01T04:11:00.000Z' });
});

test('adjusting the limit of a trigger that has fired does not fire it again', async ({
  server,
  routines,
  probe,
}) => {
  const routine = await routines.create({ trigger: createDryTrigger(probe), cooldownMin: 0 });
  await feedMoisture(server, probe, 22);

  await routines.update(routine, { trigger: createDryTrigger(probe, { value: 24 }) });
  await server.advanceClock(60);

  expect(await routines.listRuns(routine)).toHaveLength(1);
});

test('saving an unchanged trigger keeps the hold', async ({ server, routines, probe }) => {
  const trigger = createDryTrigger(probe, { holdMin: 2 });
  const routine = await routines.create({ trigger });
  await feedMoisture(server, probe, 22);
  await server.advanceClock(60);

  await routines.update(routine, { name: 'Water when dry', enabled: true, trigger });
  await server.advanceClock(60);

  expect(await listRunTimes(routines, routine)).toEqual(['04:02']);
});

test('a paused routine ignores readings until it is resumed', async ({
  server,
  routines,
  probe,
}) => {
  const routine = await routines.create({ trigger: createDryTrigger(probe) });
  await routines.pause(routine, 1);

  await feedMoisture(server, probe, 22);
  await routines.resume(routine);
  await server.advanceClock(60);

  expect(await listRunTimes(routines, routine)).toEqual(['04:01']);
});
