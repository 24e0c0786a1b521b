import { expect } from 'vitest';
import { createFarm } from '../support/testFarm.js';
import {
  createCommand,
  createDryTrigger,
  createTimeTrigger,
  listActions,
  NOTIFY,
  test,
} from '../support/testRoutines.js';

const listErrors = ({ body }) => body.errors.map(({ path, code }) => `${path} ${code}`);

const createSequence = (pump, ...valves) => ({
  type: 'sequence',
  pumpDeviceId: pump.id,
  steps: valves.map(({ id }) => ({ deviceId: id, durationMin: 10 })),
});

test('a new routine has the default cooldown and its next run', async ({ routines }) => {
  expect(await routines.create()).toMatchObject({
    enabled: true,
    cooldownMin: 10,
    conditions: [],
    nextRunAt: '2026-06-01T04:01:00.000Z',
    lastRun: null,
  });
});

test('malformed rows are refused at their paths', async ({ farm, routines }) => {
  const pump = await farm.claimDevice();

  const response = await routines.post({
    trigger: { type: 'time', weekdays: [], localTime: '24:00' },
    conditions: [{ type: 'time_window', startTime: '08:00', endTime: '08:00' }],
    actions: [
      createCommand(pump, 'on_for', 0),
      createCommand(pump, 'on_for', 721),
      createCommand(pump, 'on_for'),
      createSequence(pump, pump),
    ],
  });

  expect(listErrors(response)).toEqual([
    'trigger.weekdays too_small',
    'trigger.localTime invalid_format',
    'conditions.0.endTime empty_time_window',
    'actions.0.durationMin too_small',
    'actions.1.durationMin too_big',
    'actions.2.durationMin duration_mismatch',
    'actions.3.steps.0.deviceId duplicate_device',
  ]);
});

test('a routine without an action is refused', async ({ routines }) => {
  expect(listErrors(await routines.post({ actions: [] }))).toEqual(['actions too_small']);
});

test('rows that do not fit their devices are refused at their paths', async ({
  server,
  farm,
  routines,
}) => {
  const [pump, probe] = [await farm.claimDevice(), await farm.claimDevice({ kind: 'sensor' })];
  const foreignPump = await (
    await createFarm(server, { emailDomain: 'example.org' })
  ).claimDevice();

  const response = await routines.post({
    trigger: createDryTrigger(pump),
    conditions: [createDryTrigger(probe, { value: 250 })],
    actions: [NOTIFY, createCommand(foreignPump, 'on'), createSequence(pump, probe)],
  });

  expect(listErrors(response)).toEqual([
    'trigger.metric routine_device_lacks_metric',
    'conditions.0.value routine_value_out_of_range',
    'actions.1.deviceId routine_device_not_found',
    'actions.2.steps.0.deviceId routine_device_has_no_output',
  ]);
});

test('a sequence that is longer than the maximum run of its pump is refused', async ({
  farm,
  routines,
}) => {
  const [pump, ...valves] = [
    await farm.claimDevice(),
    await farm.claimDevice(),
    await farm.claimDevice(),
  ];
  await farm.owner.api.patch(`/devices/${pump.id}`).send({ maxRunDurationMin: 15 }).expect(200);

  const response = await routines.post({ actions: [createSequence(pump, ...valves)] });

  expect(listErrors(response)).toEqual(['actions.0.pumpDeviceId routine_exceeds_max_run']);
});

test('of 24 concurrent routines on one device, disabled or not, 20 are saved', async ({
  farm,
  routines,
}) => {
  const actions = [NOTIFY, createCommand(await farm.claimDevice(), 'on')];

  const responses = await Promise.all(
    Array.from({ length: 24 }, (_, index) => routines.post({ actions, enabled: index % 2 === 0 })),
  );

  const refusals = responses.filter(({ status }) => status !== 201);
  expect(refusals.map(listErrors)).toEqual(
    Array(4).fill(['actions.1.deviceId device_routine_limit_reached']),
  );
});

test('a routine on a device at its limit can still be edited', async ({ farm, routines }) => {
  const actions = [createCommand(await farm.claimDevice(), 'on')];
  const [{ body: routine }] = await Promise.all(
    Array.from({ length: 20 }, () => routines.post({ actions })),
  );

  const updated = await routines.update(routine, { actions, trigger: createTimeTrigger('07:00') });

  expect(updated.nextRunAt).toBe('2026-06-01T05:00:00.000Z');
});

test('a deleted routine is gone with its runs', async ({ server, farm, routines }) => {
  const routine = await routines.create();
  const run = await routines.runNow(routine);

  await routines.delete(routine);
  await server.advanceClock(60);

  await farm.owner.api.get(`/routines/${routine.id}`).expect(404);
  await farm.owner.api.get(`/routine-runs/${run.id}`).expect(404);
  expect(await routines.listAlerts()).toHaveLength(1);
});

test('the routines that use a device can be listed', async ({ farm, routines }) => {
  const pump = await farm.claimDevice();
  await routines.create();
  const routine = await routines.create({ actions: [createCommand(pump, 'on')] });

  const response = await farm.viewer.api
    .get('/routines')
    .query({ siteId: farm.site.id, deviceId: pump.id });

  expect(response.body.items).toMatchObject([{ id: routine.id }]);
});

test('when one of two pumps is removed, the routine stays editable and runs the other', async ({
  server,
  farm,
  routines,
  pump,
}) => {
  const removedPump = await farm.claimDevice({ name: 'Pump A' });
  const routine = await routines.create({
    actions: [createCommand(removedPump, 'on'), createCommand(pump, 'on')],
  });

  await farm.owner.api.delete(`/devices/${removedPump.id}`).expect(204);
  await routines.update(routine, { actions: (await routines.get(routine)).actions });
  await server.advanceClock(60);

  expect(listActions(pump)).toEqual(['on']);
  expect((await routines.get(routine)).lastResult).toBe('ok');
});

test('a routine that cannot work without a removed device is disabled with the reason', async ({
  farm,
  routines,
}) => {
  const device = await farm.claimDevice({ name: 'Pump A', metrics: ['soil_moisture'] });
  await routines.create({ trigger: createDryTrigger(device) });
  await routines.create({ conditions: [createDryTrigger(device)] });
  await routines.create({ actions: [createCommand(device, 'on')] });
  await routines.create({ actions: [createSequence(device, await farm.claimDevice())] });

  await farm.owner.api.delete(`/devices/${device.id}`).expect(204);

  const { body } = await farm.viewer.api.get('/routines').query({ siteId: farm.site.id });
  const reasonTypes = [
    'trigger_device_removed',
    'condition_device_removed',
    'last_action_removed',
    'sequence_pump_removed',
  ];
  expect(body.items).toMatchObject(
    reasonTypes.map((type) => ({
      enabled: false,
      nextRunAt: null,
      disabledReason: { type, deviceName: 'Pump A' },
    })),
  );
});

test('a routine that lost its trigger can be enabled only with a new one', async ({
  farm,
  routines,
}) => {
  const probe = await farm.claimDevice({ kind: 'sensor' });
  const routine = await routines.create({ trigger: createDryTrigger(probe) });
  await farm.owner.api.delete(`/devices/${probe.id}`).expect(204);

  const refusal = await farm.operator.api.patch(`/routines/${routine.id}`).send({ enabled: true });
  const repaired = await routines.update(routine, {
    enabled: true,
    trigger: createTimeTrigger('07:00'),
  });

  expect(listErrors(refusal)).toEqual(['trigger.deviceId routine_device_not_found']);
  expect(repaired).toMatchObject({ enabled: true, disabledReason: null });
});
