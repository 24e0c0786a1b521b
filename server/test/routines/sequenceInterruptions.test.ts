import { expect } from 'vitest';
import { STEP_SEC, test } from '../support/testOrchard.js';
import { createCommand } from '../support/testRoutines.js';

const listLaterCommands = async (orchard) => (await orchard.listCommands()).slice(2);

test.for([
  ['stopping the run', (routines, { run }) => routines.stopRun(run)],
  [
    'disabling the routine',
    (routines, { routine }) => routines.update(routine, { enabled: false }),
  ],
  ['pausing the routine', (routines, { routine }) => routines.pause(routine, 1)],
  ['deleting the routine', (routines, { routine }) => routines.delete(routine)],
])(
  '%s ends the sequence, pump first and without an alert',
  async ([, stop], { routines, orchard }) => {
    const run = await orchard.start();

    await stop(routines, { run, routine: orchard.routine });

    expect(await listLaterCommands(orchard)).toEqual(['pump off', 'north off']);
    expect((await routines.getRun(run)).result).toBe('stopped');
    expect(await routines.listAlerts()).toEqual([]);
  },
);

test('stopping a run cancels its later starts and sends its later stops', async ({
  routines,
  orchard,
}) => {
  const actions = [
    orchard.sequence,
    createCommand(orchard.pump, 'on'),
    createCommand(orchard.south, 'off'),
  ];
  await routines.update(orchard.routine, { actions });

  await routines.stopRun(await orchard.start());

  expect(await listLaterCommands(orchard)).toEqual(['pump off', 'north off', 'south off']);
});

test.for([
  {
    cause: 'a manual off of the open valve',
    interrupt: (farm, { north }) => farm.sendCommand(north, { action: 'off' }),
    commands: ['pump off', 'north off'],
    reason: 'interrupted',
  },
  {
    cause: 'an emergency stop of the open valve',
    interrupt: (farm, { north }) => farm.viewer.api.post(`/devices/${north.id}/estop`),
    commands: ['pump off', 'north estop'],
    reason: 'estopped',
  },
  {
    cause: 'an emergency stop of the pump',
    interrupt: (farm, { pump }) => farm.viewer.api.post(`/devices/${pump.id}/estop`),
    commands: ['pump estop', 'north off'],
    reason: 'estopped',
  },
  {
    cause: 'closing the valve at the device',
    interrupt: (_farm, { north }) => north.simulator.switchLocally('off'),
    commands: ['pump off'],
    reason: 'switched_off',
  },
  {
    cause: 'a fault of the pump',
    interrupt: (_farm, { pump }) => pump.simulator.setFault('Overheated'),
    commands: ['pump off', 'north off'],
    reason: 'fault',
  },
  {
    cause: 'a fault of the open valve',
    interrupt: (_farm, { north }) => north.simulator.setFault('Coil overheated'),
    commands: ['pump off', 'north off'],
    reason: 'fault',
  },
])(
  '$cause ends the sequence, pump first',
  async ({ interrupt, commands, reason }, { server, farm, routines, orchard }) => {
    const run = await orchard.start();

    await interrupt(farm, orchard);
    await server.waitUntilIdle();

    expect(await listLaterCommands(orchard)).toEqual(commands);
    expect(await routines.getRun(run)).toMatchObject({
      result: 'partial',
      actions: [{ reason, steps: [{ status: 'partial' }, { status: 'skipped' }] }],
    });
  },
);

test('the off action of another routine stops the pump before the valve', async ({
  routines,
  orchard,
}) => {
  await orchard.start();

  await routines.runNow(await routines.create({ actions: [createCommand(orchard.north, 'off')] }));

  expect(await listLaterCommands(orchard)).toEqual(['pump off', 'north off']);
});

test('an open valve that goes offline stops the pump', async ({ server, routines, orchard }) => {
  const steps = [{ deviceId: orchard.north.id, durationMin: 30 }];
  await routines.update(orchard.routine, { actions: [{ ...orchard.sequence, steps }] });
  await orchard.start();

  await orchard.north.simulator.close();
  await server.advanceClock(180, 90);

  expect(await listLaterCommands(orchard)).toEqual(['pump off', 'north off']);
});

test.for(['north', 'pump'])(
  'removing the device "%s" leaves nothing running',
  async (key, { server, farm, routines, orchard }) => {
    const run = await orchard.start();

    await farm.owner.api.delete(`/devices/${orchard[key].id}`).expect(204);
    await server.waitUntilIdle();
    await server.advanceClock(15);

    expect(orchard.listRunning()).toEqual([]);
    expect((await routines.getRun(run)).actions).toMatchObject([
      { status: 'partial', reason: 'device_removed' },
    ]);
  },
);

test('a manual command that is refused does not interrupt', async ({ farm, orchard }) => {
  await orchard.start();

  const response = await farm.sendCommand(orchard.north, { action: 'clear_estop' });

  expect(response.status).toBe(409);
  expect(await listLaterCommands(orchard)).toEqual([]);
});

test('a manual start of the pump lasts only while the valve is open', async ({
  server,
  farm,
  orchard,
}) => {
  await orchard.start();

  await farm.sendCommand(orchard.pump, { action: 'on' });
  await server.advanceClock(STEP_SEC);
  expect(orchard.listRunning()).toEqual(['pump', 'north']);
  await server.advanceClock(45);

  expect(await listLaterCommands(orchard)).toEqual(['pump on', 'pump off', 'north off']);
});

test('the valve stays open while the pump ignores its stop, and an alert says so', async ({
  server,
  routines,
  orchard,
}) => {
  const run = await orchard.start();
  orchard.pump.simulator.setSwitches({ isIgnoringCommands: true });

  await routines.stopRun(run);
  await server.advanceClock(15);
  expect(orchard.listRunning()).toEqual(['pump', 'north']);
  expect(await routines.listAlerts()).toMatchObject([
    { message: 'North Pump did not confirm that it stopped.' },
  ]);
  await server.advanceClock(STEP_SEC - 15, STEP_SEC);

  expect(orchard.listRunning()).toEqual([]);
  expect(await routines.listAlerts()).toHaveLength(1);
});
