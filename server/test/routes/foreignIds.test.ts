import { expect } from 'vitest';
import { test as baseTest } from '../support/fixtures.js';
import { createRoutineRequest, createSiteResources } from '../support/siteResources.js';
import { addInventoryItem, createFarm } from '../support/testFarm.js';

const test = baseTest.extend({
  ownIds: async ({ farm }, use) => use(await createSiteResources(farm)),
  async foreignIds({ server }, use) {
    await use(await createSiteResources(await createFarm(server, { emailDomain: 'example.org' })));
  },
});

const listErrorPaths = ({ body }) => body.errors?.map(({ path }) => path);
const createSensorTest = (deviceId) => ({
  type: 'sensor',
  deviceId,
  metric: 'current',
  operator: '>',
  value: 1,
  holdMin: 0,
});

test('a device cannot be placed in a zone of another site', async ({
  server,
  farm,
  ownIds,
  foreignIds,
}) => {
  const { api } = farm.owner;
  const zoneId = foreignIds.zones;
  const claim = { siteId: ownIds.sites, zoneId, serial: await addInventoryItem(server), name: 'A' };

  const responses = [
    await api.post('/devices/claim').send(claim),
    await api.patch(`/devices/${ownIds.devices}`).send({ zoneId }),
  ];

  expect(responses.map(listErrorPaths)).toEqual([['zoneId'], ['zoneId']]);
});

test('a threshold cannot switch off a device of another site', async ({
  farm,
  ownIds,
  foreignIds,
}) => {
  const { api } = farm.owner;
  const failSafeTargets = [{ deviceId: foreignIds.devices, limitType: 'max' }];
  const threshold = { metric: 'current', max: 20, severity: 'critical', failSafeTargets };

  const responses = [
    await api.post(`/devices/${ownIds.devices}/thresholds`).send(threshold),
    await api.put(`/thresholds/${ownIds.thresholds}`).send(threshold),
  ];

  expect(responses.map(listErrorPaths)).toEqual(Array(2).fill(['failSafeTargets.0.deviceId']));
});

test('no part of a routine or a draft can name a device of another site', async ({
  farm,
  ownIds,
  foreignIds,
}) => {
  const { api } = farm.owner;
  const deviceId = foreignIds.devices;
  const request = createRoutineRequest(ownIds.sites, {
    trigger: createSensorTest(deviceId),
    conditions: [createSensorTest(deviceId), { type: 'output_state', deviceId, state: 'on' }],
    actions: [
      { type: 'command', deviceId, action: 'on' },
      { type: 'sequence', steps: [{ deviceId, durationMin: 5 }] },
      {
        type: 'sequence',
        pumpDeviceId: deviceId,
        steps: [{ deviceId: ownIds.devices, durationMin: 5 }],
      },
    ],
  });
  const triggerPaths = ['trigger.deviceId'];
  const conditionPaths = ['conditions.0.deviceId', 'conditions.1.deviceId'];
  const actionPaths = [
    'actions.0.deviceId',
    'actions.1.steps.0.deviceId',
    'actions.2.pumpDeviceId',
  ];
  const allPaths = [...triggerPaths, ...conditionPaths, ...actionPaths];
  const getErrorPaths = async (method, path) =>
    listErrorPaths(await api[method](path).send(request));

  expect(await getErrorPaths('post', '/routines')).toEqual(allPaths);
  expect(await getErrorPaths('patch', `/routines/${ownIds.routines}`)).toEqual(allPaths);
  expect(await getErrorPaths('post', '/routines/preview')).toEqual(triggerPaths);
  expect(await getErrorPaths('post', '/routines/check-conditions')).toEqual(conditionPaths);
  expect(await getErrorPaths('post', '/routines/test')).toEqual(actionPaths);
});

test('a test run cannot be logged under a routine of another site', async ({
  farm,
  foreignIds,
}) => {
  const request = createRoutineRequest(farm.site.id, { routineId: foreignIds.routines });

  expect((await farm.owner.api.post('/routines/test').send(request)).status).toBe(404);
});

test('a siteId in the body does not move a resource to another site', async ({
  farm,
  ownIds,
  foreignIds,
}) => {
  for (const resource of ['zones', 'devices', 'routines']) {
    const { body } = await farm.owner.api
      .patch(`/${resource}/${ownIds[resource]}`)
      .send({ name: 'Moved', siteId: foreignIds.sites });

    expect(body).toMatchObject({ name: 'Moved', siteId: ownIds.sites });
  }
});

test('an own siteId in the query does not authorize another in the body', async ({
  farm,
  foreignIds,
}) => {
  const response = await farm.owner.api
    .post('/members/invite')
    .query({ siteId: farm.site.id })
    .send({ siteId: foreignIds.sites, email: farm.owner.email, role: 'operator' });

  expect(response.status).toBe(404);
});
