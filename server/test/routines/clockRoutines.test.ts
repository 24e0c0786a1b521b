import { describe, expect } from 'vitest';
import { createFarm } from '../support/testFarm.js';
import {
  createCommand,
  createRoutineClient,
  createTimeTrigger,
  EVERY_DAY,
  listActions,
  test,
} from '../support/testRoutines.js';

const DAY_SEC = 86_400;

const listRunTimes = async (routines, routine) =>
  (await routines.listRuns(routine)).map(({ at, result }) => `${at.slice(0, 16)} ${result}`);

describe('when daylight saving time begins', () => {
  test.override({ startTime: '2026-03-29T00:00:00Z' });

  test('02:30 runs at 03:00, and at 02:30 on the next day', async ({ server, routines }) => {
    const routine = await routines.create({ trigger: createTimeTrigger('02:30') });

    await server.advanceClock(2 * 3600, 1800);
    await server.advanceClock(22.5 * 3600, DAY_SEC);

    expect(await listRunTimes(routines, routine)).toEqual([
      '2026-03-29T01:00 ok',
      '2026-03-30T00:30 ok',
    ]);
  });
});

describe('when daylight saving time ends', () => {
  test.override({ startTime: '2026-10-25T00:00:00Z' });

  test('02:30 runs once, at its first occurrence', async ({ server, routines }) => {
    const routine = await routines.create({ trigger: createTimeTrigger('02:30') });

    await server.advanceClock(2 * 3600, 1800);

    expect(await listRunTimes(routines, routine)).toEqual(['2026-10-25T00:30 ok']);
  });
});

describe('in polar night', () => {
  test.override({ startTime: '2026-12-21T05:00:00Z' });

  test('a sunrise routine is skipped with its reason, and a time routine runs', async ({
    server,
  }) => {
    const routines = createRoutineClient(
      server,
      await createFarm(server, { lat: 69.65, lon: 18.96 }),
    );
    const sunRoutine = await routines.create({
      trigger: { type: 'sun', weekdays: EVERY_DAY, event: 'sunrise', offsetMin: 0 },
    });
    const timeRoutine = await routines.create({ trigger: createTimeTrigger('07:00') });

    await server.advanceClock(3600, 3600);
    await server.advanceClock(6 * 3600, 6 * 3600);

    expect(await routines.listRuns(sunRoutine)).toMatchObject([
      { result: 'skipped', skipReason: 'no_sun_event' },
    ]);
    expect(await routines.listRuns(timeRoutine)).toMatchObject([{ result: 'ok' }]);
  });
});

async function restartAfter(server, outageSec) {
  await server.stop();
  await server.advanceClock(outageSec, outageSec);
  await server.start();
}

test('a run that is 5 min late still starts, once', async ({ server, routines, pump }) => {
  await routines.create({ actions: [createCommand(pump, 'on')] });

  await restartAfter(server, 6 * 60);
  await restartAfter(server, 1);

  expect(listActions(pump)).toEqual(['on']);
});

test('a run over 5 min late is missed: it sends its stops, but not its starts', async ({
  server,
  farm,
  routines,
  pump,
}) => {
  const heater = await farm.addDevice({ name: 'Heater', kind: 'heater' });
  const routine = await routines.create({
    actions: [createCommand(pump, 'on'), createCommand(heater, 'off')],
  });

  await restartAfter(server, 6 * 60 + 1);

  expect([listActions(pump), listActions(heater)]).toEqual([[], ['off']]);
  expect(await routines.listRuns(routine)).toMatchObject([
    { result: 'missed', actions: [{ status: 'skipped', reason: 'missed' }, { status: 'ok' }] },
  ]);
  expect(await routines.listAlerts()).toMatchObject([
    { kind: 'routine_failed', title: '“Irrigation” was missed' },
  ]);
});

test('overdue runs are executed in chronological order', async ({ server, routines, pump }) => {
  await routines.create({
    trigger: createTimeTrigger('06:20'),
    actions: [createCommand(pump, 'on')],
  });
  await routines.create({
    trigger: createTimeTrigger('06:01'),
    actions: [createCommand(pump, 'off')],
  });

  await restartAfter(server, 21 * 60);

  expect(listActions(pump)).toEqual(['off', 'on']);
});

test('a change of time zone reschedules the routine', async ({ farm, routines }) => {
  const routine = await routines.create({ trigger: createTimeTrigger('09:00') });

  await farm.owner.api
    .patch(`/sites/${farm.site.id}`)
    .send({ timezone: 'Europe/London' })
    .expect(200);

  expect((await routines.get(routine)).nextRunAt).toBe('2026-06-01T08:00:00.000Z');
});

test('a change of time zone does not repeat the run of the day', async ({
  server,
  farm,
  routines,
}) => {
  const routine = await routines.create();
  await server.advanceClock(60);

  await farm.owner.api
    .patch(`/sites/${farm.site.id}`)
    .send({ timezone: 'Europe/London' })
    .expect(200);
  await server.advanceClock(3600, 3600);

  expect(await routines.listRuns(routine)).toHaveLength(1);
});

test('a paused routine resumes by itself', async ({ server, routines }) => {
  const routine = await routines.create();

  await routines.pause(routine, 2);
  await server.advanceClock(2 * DAY_SEC + 60, DAY_SEC);

  expect(await listRunTimes(routines, routine)).toEqual(['2026-06-03T04:01 ok']);
  expect((await routines.get(routine)).pausedUntil).toBeNull();
});

test('enabling a routine does not make up for the runs while it was disabled', async ({
  server,
  routines,
}) => {
  const routine = await routines.create();
  await routines.update(routine, { enabled: false });
  await server.advanceClock(120, 120);

  const enabledRoutine = await routines.update(routine, { enabled: true });

  expect(enabledRoutine.nextRunAt).toBe('2026-06-02T04:01:00.000Z');
  expect(await routines.listRuns(routine)).toEqual([]);
});

test('runs are removed after 365 days', async ({ server, routines }) => {
  const routine = await routines.create({ enabled: false });
  await routines.runNow(routine);
  const countRuns = async () =>
    (await server.database.selectFrom('routineRuns').select('id').execute()).length;

  await server.advanceClock(364 * DAY_SEC, 364 * DAY_SEC);
  expect(await countRuns()).toBe(1);
  await server.advanceClock(2 * DAY_SEC, 2 * DAY_SEC);
  expect(await countRuns()).toBe(0);
});
