import { expect } from 'vitest';
import {
  listTablesContaining,
  SITE_REQUEST,
  waitUntilJobsFinish,
} from '../support/accountHelpers.js';
import { test } from '../support/fixtures.js';
import { createRoutineRequest } from '../support/siteResources.js';

test('each site is listed with the role of the caller', async ({ server, farm }) => {
  server.clock.advance(1);
  await farm.viewer.api.post('/sites').send(SITE_REQUEST).expect(201);

  const { body } = await farm.viewer.api.get('/sites');

  expect(body.items).toMatchObject([
    { name: 'Willow Creek', role: 'viewer', memberCount: 3 },
    { ...SITE_REQUEST, role: 'owner', ownerId: farm.viewer.id, memberCount: 1 },
  ]);
});

test('each invalid field of a site is named', async ({ farm }) => {
  const request = { name: ' ', type: 'boat', lat: 91, lon: -181, timezone: 'Europe/Atlantis' };

  const { body } = await farm.owner.api.post('/sites').send(request).expect(400);

  expect(body.errors.map(({ path }) => path)).toEqual(Object.keys(request));
});

test('concurrent requests cannot exceed 20 owned sites', async ({ farm }) => {
  const responses = await Promise.all(
    Array.from({ length: 20 }, () => farm.owner.api.post('/sites').send(SITE_REQUEST)),
  );

  expect(responses.filter(({ status }) => status !== 201)).toMatchObject([
    { body: { code: 'site_limit_reached', params: { limit: 20 } } },
  ]);
});

test('renaming a site leaves its other fields as they were', async ({ farm }) => {
  const { body } = await farm.owner.api.patch(`/sites/${farm.site.id}`).send({ name: 'Oak Hill' });

  expect(body).toMatchObject({ name: 'Oak Hill', timezone: 'Europe/Berlin', lat: 52.52 });
});

test('a new time zone reschedules the routines of the site', async ({ farm }) => {
  const routine = await farm.owner.api.post('/routines').send(createRoutineRequest(farm.site.id));

  await farm.owner.api.patch(`/sites/${farm.site.id}`).send({ timezone: 'europe/london' });

  const { body } = await farm.owner.api.get(`/routines/${routine.body.id}`);
  expect(body.nextRunAt).toBe('2026-06-01T06:00:00.000Z');
});

test('deleting a site switches its running pump off', async ({ farm }) => {
  const pump = await farm.addDevice();
  await farm.sendCommand(pump, { action: 'on' });

  await farm.owner.api.delete(`/sites/${farm.site.id}`).expect(204);

  await expect.poll(() => pump.simulator.getReceivedCommands().at(-1).action).toBe('off');
});

test('no table holds data of a deleted site or its devices', async ({ server, farm }) => {
  const pump = await farm.addDevice();
  await farm.publishReadings(pump, { current: 3 });
  await farm.owner.api.post(`/devices/${pump.id}/estop`).expect(202);
  expect(await listTablesContaining(server, pump.id)).toContain('public.readings');

  await farm.owner.api.delete(`/sites/${farm.site.id}`).expect(204);
  await waitUntilJobsFinish(server);

  expect(await listTablesContaining(server, farm.site.id)).toEqual([]);
  expect(await listTablesContaining(server, pump.id)).toEqual([]);
});
