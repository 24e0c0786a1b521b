import { expect } from 'vitest';
import { HANDOVER_SEC, STEP_SEC, test } from '../support/testOrchard.js';
import { createCommand, NOTIFY } from '../support/testRoutines.js';

test('the valves run in turn, and the pump does not stop between them', async ({
  server,
  routines,
  orchard,
}) => {
  const run = await orchard.start();
  expect(orchard.listRunning()).toEqual(['pump', 'north']);
  await server.advanceClock(HANDOVER_SEC);
  expect(orchard.listRunning()).toEqual(['pump', 'south']);
  await server.advanceClock(STEP_SEC);

  expect(orchard.listRunning()).toEqual([]);
  expect(await orchard.listCommands()).toEqual([
    'north on_for 3',
    'pump on_for 2',
    'south on_for 3',
    'pump on_for 2',
    'north off',
    'south off',
  ]);
  expect(await routines.getRun(run)).toMatchObject({
    result: 'ok',
    actions: [{ steps: [{ status: 'ok' }, { status: 'ok' }] }],
  });
});

test('a routine reports the progress of its sequence', async ({ server, routines, orchard }) => {
  const run = await orchard.start();

  await server.advanceClock(STEP_SEC);

  expect((await routines.get(orchard.routine)).sequenceProgress).toMatchObject({
    ...{ runId: run.id, phase: 'watering', stepIndex: 1, stepCount: 2 },
    ...{ deviceName: 'South valve', stepEndsAt: '2026-06-01T04:04:00.000Z' },
  });
});

test('without a pump, each valve is timed exactly', async ({ server, routines, orchard }) => {
  await routines.update(orchard.routine, {
    actions: [{ ...orchard.sequence, pumpDeviceId: undefined }],
  });
  const run = await orchard.start();

  await server.advanceClock(2 * STEP_SEC, STEP_SEC);

  expect(await orchard.listCommands()).toEqual(['north on_for 2', 'south on_for 2']);
  expect((await routines.getRun(run)).result).toBe('ok');
});

test('a valve that does not confirm opening is skipped, and never gets the pump', async ({
  server,
  routines,
  orchard,
}) => {
  orchard.north.simulator.setSwitches({ isDroppingAcks: true });
  const run = await orchard.start();

  await server.advanceClock(15);
  expect(await orchard.listCommands()).toEqual([
    'north on_for 3',
    'north off',
    'south on_for 3',
    'pump on_for 2',
  ]);
  await server.advanceClock(STEP_SEC);

  expect(await routines.getRun(run)).toMatchObject({
    result: 'partial',
    actions: [{ steps: [{ reason: 'timeout' }, { status: 'ok' }] }],
  });
});

test('a pump that does not confirm starting is stopped before the valve closes', async ({
  server,
  routines,
  orchard,
}) => {
  orchard.pump.simulator.setSwitches({ isDroppingAcks: true });
  const run = await orchard.start();

  await server.advanceClock(15);
  await server.advanceClock(60);

  expect(await orchard.listCommands()).toEqual([
    'north on_for 3',
    'pump on_for 2',
    'pump off',
    'north off',
  ]);
  expect((await routines.getRun(run)).result).toBe('failed');
});

test('the maximum run of a valve shortens the run of the pump', async ({
  server,
  farm,
  routines,
  orchard,
}) => {
  await farm.owner.api
    .patch(`/devices/${orchard.north.id}`)
    .send({ maxRunDurationMin: 2 })
    .expect(200);
  await server.waitUntilIdle();

  const run = await orchard.start();

  expect(await orchard.listCommands()).toEqual(['north on_for 2', 'pump on_for 1']);
  expect((await routines.getRun(run)).actions[0].steps[0].reason).toBe('shortened');
});

test('a sequence does not start while one of its devices is running', async ({ farm, orchard }) => {
  await farm.sendCommand(orchard.south, { action: 'on' });

  const run = await orchard.start();

  expect(run).toMatchObject({
    result: 'failed',
    actions: [{ reason: 'already_running', reasonDeviceName: 'South valve' }],
  });
  expect(await orchard.listCommands()).toEqual(['south on']);
});

test('a sequence whose pump is emergency stopped opens no valve', async ({ farm, orchard }) => {
  await farm.viewer.api.post(`/devices/${orchard.pump.id}/estop`).expect(202);

  expect((await orchard.start()).result).toBe('blocked');
  expect(await orchard.listCommands()).toEqual(['pump estop']);
});

test('another routine cannot start the pump of a running sequence', async ({
  routines,
  orchard,
}) => {
  await orchard.start();

  const run = await routines.runNow(
    await routines.create({ actions: [createCommand(orchard.pump, 'on')] }),
  );

  expect(run.actions).toMatchObject([{ status: 'failed', reason: 'in_sequence' }]);
});

test('the action after a sequence waits for its end', async ({ server, routines, orchard }) => {
  await routines.update(orchard.routine, { actions: [orchard.sequence, NOTIFY] });
  await orchard.start();

  await server.advanceClock(STEP_SEC, STEP_SEC);
  expect(await routines.listAlerts()).toEqual([]);
  await server.advanceClock(STEP_SEC, STEP_SEC);
  expect(await routines.listAlerts()).toMatchObject([{ kind: 'routine_notification' }]);
});

test('editing the routine leaves its running sequence alone', async ({
  server,
  routines,
  orchard,
}) => {
  await orchard.start();

  await routines.update(orchard.routine, { name: 'Reminder', actions: [NOTIFY] });
  await server.advanceClock(STEP_SEC, STEP_SEC);

  expect(orchard.listRunning()).toEqual(['pump', 'south']);
});
