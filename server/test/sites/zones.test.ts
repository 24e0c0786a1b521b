import { expect } from 'vitest';
import { test } from '../support/fixtures.js';

const postZone = (farm, name) =>
  farm.operator.api.post(`/sites/${farm.site.id}/zones`).send({ name, kind: 'room' });
const listZones = async (farm) =>
  (await farm.viewer.api.get(`/sites/${farm.site.id}/zones`)).body.items;

test('zones are listed in creation order with their device counts', async ({ farm }) => {
  await farm.claimDevice();
  await postZone(farm, 'Barn').expect(201);

  expect(await listZones(farm)).toMatchObject([
    { name: 'Field A', kind: 'field', deviceCount: 1 },
    { name: 'Barn', kind: 'room', deviceCount: 0 },
  ]);
});

test('a renamed zone keeps its kind', async ({ farm }) => {
  const { body } = await farm.operator.api.patch(`/zones/${farm.zone.id}`).send({ name: 'Top' });

  expect(body).toMatchObject({ name: 'Top', kind: 'field' });
});

test('a name that another zone has is refused, in any letter case', async ({ farm }) => {
  const barn = await farm.addZone('Barn');
  const expected = { code: 'zone_name_taken', errors: [{ path: 'name' }] };

  const creation = await postZone(farm, ' field a ');
  const renaming = await farm.operator.api.patch(`/zones/${barn.id}`).send({ name: 'FIELD A' });

  expect([creation.body, renaming.body]).toMatchObject([expected, expected]);
});

test('an empty zone can be deleted', async ({ farm }) => {
  await farm.operator.api.delete(`/zones/${farm.zone.id}`).expect(204);

  expect(await listZones(farm)).toEqual([]);
});

test('a zone that holds a device cannot be deleted', async ({ farm }) => {
  await farm.claimDevice();

  const response = await farm.operator.api.delete(`/zones/${farm.zone.id}`);

  expect(response).toMatchObject({ status: 409, body: { code: 'zone_not_empty' } });
});

test('the 201st zone is refused', async ({ server, farm }) => {
  const zones = Array.from({ length: 199 }, (_, index) => ({
    siteId: farm.site.id,
    name: `Row ${index}`,
    kind: 'field',
  }));
  await server.database.insertInto('zones').values(zones).execute();

  const { body } = await postZone(farm, 'Barn');

  expect(body).toMatchObject({ code: 'zone_limit_reached', params: { limit: 200 } });
});
