import { expect } from 'vitest';
import { createFarm } from '../support/testFarm.js';
import {
  createCommand,
  createDryTrigger,
  createRoutineClient,
  feedMoisture,
  listActions,
  NOTIFY,
  test,
} from '../support/testRoutines.js';

const postDraft = (farm, path, fields) =>
  farm.operator.api.post(`/routines/${path}`).send({ siteId: farm.site.id, ...fields });

test('Test now runs the actions of an unsaved draft', async ({ server, farm, routines, pump }) => {
  const response = await postDraft(farm, 'test', {
    name: 'Draft',
    actions: [createCommand(pump, 'on_for', 5)],
  }).expect(202);
  await server.waitUntilIdle();

  expect(response.body).toMatchObject({ result: null, actions: [{ status: 'running' }] });
  expect(await routines.getRun(response.body)).toMatchObject({ source: 'test', result: 'ok' });
  expect(listActions(pump)).toEqual(['on_for']);
});

test('Test now honours an emergency stop', async ({ farm, pump }) => {
  await farm.viewer.api.post(`/devices/${pump.id}/estop`).expect(202);

  const response = await postDraft(farm, 'test', {
    name: 'Draft',
    actions: [createCommand(pump, 'on')],
  });

  expect(response.body.result).toBe('blocked');
});

test('a test is logged, but is not the last run of its routine', async ({ farm, routines }) => {
  const routine = await routines.create();

  await postDraft(farm, 'test', { routineId: routine.id, name: 'Draft', actions: [NOTIFY] }).expect(
    202,
  );

  expect(await routines.listRuns(routine)).toMatchObject([{ source: 'test' }]);
  expect((await routines.get(routine)).lastRun).toBeNull();
});

test('a draft cannot name a device or a routine of another site', async ({ server, farm }) => {
  const otherFarm = await createFarm(server, { emailDomain: 'example.org' });
  const device = await otherFarm.claimDevice({ metrics: ['soil_moisture'] });
  const routine = await createRoutineClient(server, otherFarm).create();

  const responses = [
    await postDraft(farm, 'test', { name: 'Draft', actions: [createCommand(device, 'off')] }),
    await postDraft(farm, 'test', { name: 'Draft', actions: [NOTIFY], routineId: routine.id }),
    await postDraft(farm, 'preview', { trigger: createDryTrigger(device) }),
    await postDraft(farm, 'check-conditions', { conditions: [createDryTrigger(device)] }),
  ];

  expect(responses.map(({ status }) => status)).toEqual([400, 404, 400, 400]);
});

test('the check says whether the conditions would skip a run now', async ({
  server,
  farm,
  probe,
}) => {
  await feedMoisture(server, probe, 31);

  const response = await postDraft(farm, 'check-conditions', {
    conditions: [createDryTrigger(probe)],
  });

  expect(response.body).toMatchObject({
    wouldSkip: true,
    conditions: [{ value: 31, isMet: false }],
  });
});

test('the preview lists the next three runs of a time trigger', async ({ farm }) => {
  const trigger = { type: 'time', weekdays: [1, 3], localTime: '05:00' };

  expect((await postDraft(farm, 'preview', { trigger })).body).toEqual({
    nextRuns: ['2026-06-03T03:00:00.000Z', '2026-06-08T03:00:00.000Z', '2026-06-10T03:00:00.000Z'],
    replay: null,
  });
});

test('the preview replays a sensor trigger over the stored readings', async ({
  server,
  farm,
  probe,
}) => {
  await feedMoisture(server, probe, 30);
  await server.advanceClock(60);
  await feedMoisture(server, probe, 20);

  const response = await postDraft(farm, 'preview', { trigger: createDryTrigger(probe) });

  expect(response.body.replay).toMatchObject({
    points: [{ at: '2026-06-01T04:00:00.000Z', min: 20, max: 30 }],
    firingCount: 1,
    firings: [{ at: '2026-06-01T04:01:00.000Z', value: 20 }],
  });
});

test('the editor learns that forecasts are not set up', async ({ farm }) => {
  expect((await farm.viewer.api.get('/routine-capabilities')).body).toEqual({
    hasForecasts: false,
  });
});
