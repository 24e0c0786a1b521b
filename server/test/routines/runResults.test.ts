import { expect } from 'vitest';
import { createCommand, listActions, NOTIFY, test } from '../support/testRoutines.js';

test('after the emergency stop of a Viewer, a run for that device is blocked', async ({
  server,
  farm,
  routines,
  pump,
}) => {
  const routine = await routines.create({ actions: [createCommand(pump, 'on_for', 20)] });
  await farm.viewer.api.post(`/devices/${pump.id}/estop`).expect(202);

  await server.advanceClock(60);

  expect(listActions(pump)).toEqual(['estop']);
  expect(await routines.listRuns(routine)).toMatchObject([
    { result: 'blocked', actions: [{ status: 'blocked', reason: 'estopped' }] },
  ]);
});

test('an off without an ack fails the run and raises an alert', async ({
  server,
  farm,
  routines,
  pump,
}) => {
  await farm.sendCommand(pump, { action: 'on' });
  pump.simulator.setSwitches({ isIgnoringCommands: true });
  const routine = await routines.create({ actions: [createCommand(pump, 'off')] });

  await server.advanceClock(60);
  expect((await routines.get(routine)).lastResult).toBeNull();
  await server.advanceClock(15);

  expect((await farm.getDevice(pump)).outputState).toBe('on');
  expect(await routines.listRuns(routine)).toMatchObject([
    { result: 'failed', actions: [{ reason: 'timeout' }] },
  ]);
  expect(await routines.listAlerts()).toMatchObject([
    { severity: 'warning', message: 'North Pump did not answer.' },
  ]);
});

test('an offline device makes the run partial, and the later actions still run', async ({
  server,
  farm,
  routines,
  pump,
}) => {
  const feeder = await farm.claimDevice({ name: 'Feeder 2', kind: 'feeder' });
  const routine = await routines.create({
    actions: [createCommand(feeder, 'on'), createCommand(pump, 'on')],
  });

  await server.advanceClock(60);

  expect(await routines.listRuns(routine)).toMatchObject([
    {
      result: 'partial',
      actions: [{ deviceName: 'Feeder 2', reason: 'offline' }, { status: 'ok' }],
    },
  ]);
});

test('a run whose only device is offline is partial', async ({ farm, routines }) => {
  const routine = await routines.create({
    actions: [createCommand(await farm.claimDevice(), 'on')],
  });

  expect((await routines.runNow(routine)).result).toBe('partial');
});

test('commands are issued in the order of the actions', async ({
  server,
  farm,
  routines,
  pump,
}) => {
  const valve = await farm.addDevice({ name: 'Valve', kind: 'valve' });
  await routines.create({ actions: [createCommand(valve, 'on'), createCommand(pump, 'on')] });

  await server.advanceClock(60);

  const [[valveStart], [pumpStart]] = [
    await farm.listCommands(valve),
    await farm.listCommands(pump),
  ];
  expect(valveStart.sequenceNumber).toBeLessThan(pumpStart.sequenceNumber);
});

test('a longer run in progress is left alone, and counts as success', async ({
  farm,
  routines,
  pump,
}) => {
  await farm.sendCommand(pump, { action: 'on_for', durationMin: 60 });
  const routine = await routines.create({ actions: [createCommand(pump, 'on_for', 5)] });

  const run = await routines.runNow(routine);

  expect(run).toMatchObject({ result: 'ok', actions: [{ reason: 'longer_run_in_progress' }] });
  expect(listActions(pump)).toHaveLength(1);
});

test('a notify action raises an info alert with its message', async ({ server, routines }) => {
  const routine = await routines.create();

  await server.advanceClock(60);

  expect(await routines.listAlerts()).toMatchObject([
    {
      kind: 'routine_notification',
      severity: 'info',
      routineId: routine.id,
      message: NOTIFY.message,
    },
  ]);
});

test('the log keeps the name that a device had', async ({ farm, routines, pump }) => {
  const run = await routines.runNow(
    await routines.create({ actions: [createCommand(pump, 'on')] }),
  );

  await farm.owner.api.patch(`/devices/${pump.id}`).send({ name: 'Well pump' }).expect(200);

  expect(await routines.getRun(run)).toMatchObject({
    source: 'manual',
    userName: 'operator',
    actions: [{ deviceName: 'North Pump' }],
  });
});

test('the log is paged, newest first', async ({ farm, routines }) => {
  const routine = await routines.create();
  const runIds = [];
  for (let index = 0; index < 3; index++) runIds.unshift((await routines.runNow(routine)).id);
  const getPage = async (cursor?) =>
    (await farm.viewer.api.get(`/routines/${routine.id}/runs`).query({ limit: 2, cursor })).body;

  const firstPage = await getPage();
  const secondPage = await getPage(firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(runIds);
  expect(secondPage.nextCursor).toBeNull();
});
