import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { addInventoryItem, createFarm } from '../support/testFarm.js';

function claimSerial(farm, serial, fields) {
  return farm.owner.api
    .post('/devices/claim')
    .send({ siteId: farm.site.id, zoneId: farm.zone.id, serial, name: 'North Pump', ...fields });
}

test('a claimed device is pending until its first message', async ({ server, farm }) => {
  const pump = await farm.claimDevice();
  expect(pump.status).toBe('pending');

  await server.publishAsDevice(pump.serial, 'telemetry', {
    serial: pump.serial,
    readings: { current: 3.2 },
  });

  const { body } = await farm.viewer.api.get(`/sites/${farm.site.id}/dashboard`);
  expect(body.zones).toMatchObject([
    {
      name: 'Field A',
      devices: [
        { status: 'online', latestReadings: [{ metric: 'current', value: 3.2, unit: 'A' }] },
      ],
    },
  ]);
});

test('a typed serial ignores letter case, spaces and hyphens', async ({ server, farm }) => {
  await addInventoryItem(server, { serial: 'AB12CD34' });

  expect((await claimSerial(farm, ' ab12-cd 34 ')).body.serial).toBe('AB12CD34');
});

test('an unknown serial is not recognised', async ({ farm }) => {
  expect((await claimSerial(farm, 'ZZ99ZZ99')).body).toMatchObject({
    code: 'serial_not_recognised',
    title: 'Serial not recognised',
    errors: [{ path: 'serial' }],
  });
});

test('a revoked serial is not recognised', async ({ server, farm }) => {
  const serial = await addInventoryItem(server);
  await server.database.updateTable('inventory').set({ revokedAt: server.clock.now() }).execute();

  expect((await claimSerial(farm, serial)).body.code).toBe('serial_not_recognised');
});

test('of two concurrent claims, one wins', async ({ server, farm }) => {
  const otherFarm = await createFarm(server, { emailDomain: 'example.org' });
  const serial = await addInventoryItem(server);

  const responses = await Promise.all([claimSerial(farm, serial), claimSerial(otherFarm, serial)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(responses.map(({ body }) => body.title)).toContain('Device already registered');
});

test('checking a serial gives its kind and claims nothing', async ({ server, farm }) => {
  const serial = await addInventoryItem(server, { kind: 'fan' });

  const response = await farm.owner.api
    .post('/devices/check-serial')
    .send({ siteId: farm.site.id, serial });

  expect(response.body).toEqual({ serial, kind: 'fan' });
  expect((await claimSerial(farm, serial)).status).toBe(201);
});

test('a zone of another site is refused', async ({ server, farm }) => {
  const otherFarm = await createFarm(server, { emailDomain: 'example.org' });

  const response = await claimSerial(farm, await addInventoryItem(server), {
    zoneId: otherFarm.zone.id,
  });

  expect(response.body.errors).toMatchObject([{ path: 'zoneId', code: 'zone_not_found' }]);
});

test.for([
  ['fan', { isLifeSupport: true, failSafe: 'hold' }],
  ['pump', { isLifeSupport: false, failSafe: 'off_on_loss' }],
])('a %s gets its fail-safe defaults', async ([kind, expectedDefaults], { farm }) => {
  expect(await farm.claimDevice({ kind })).toMatchObject(expectedDefaults);
});

test('the 501st device of a site is refused, also among concurrent claims', async ({
  server,
  farm,
}) => {
  await sql`
    WITH item AS (
      INSERT INTO inventory SELECT 'SERIAL' || (1000 + n), 'sensor', '{}', false
      FROM generate_series(1, 499) AS n RETURNING *
    )
    INSERT INTO devices (site_id, zone_id, serial, name, kind, metrics, has_output, is_life_support, fail_safe, config_version, created_at)
    SELECT ${farm.site.id}, ${farm.zone.id}, serial, serial, kind, metrics, false, false, 'hold', 1, now() FROM item`.execute(
    server.database,
  );
  const serials = [await addInventoryItem(server), await addInventoryItem(server)];

  const responses = await Promise.all(serials.map((serial) => claimSerial(farm, serial)));

  expect(responses.map(({ body }) => body.code).sort()).toEqual([
    'device_limit_reached',
    undefined,
  ]);
});

test('the 21st failed claim is rate-limited', async ({ farm }) => {
  for (let index = 0; index < 20; index++) await claimSerial(farm, 'ZZ99ZZ99').expect(404);

  const response = await claimSerial(farm, 'ZZ99ZZ99');

  expect(response).toMatchObject({ status: 429, headers: { 'retry-after': expect.any(String) } });
});

test('successful claims are not rate-limited', async ({ farm }) => {
  for (let index = 0; index < 21; index++) await farm.claimDevice();

  expect((await farm.claimDevice()).status).toBe('pending');
});

test('many concurrent successful claims are not rate-limited', async ({ server, farm }) => {
  const serials = await Promise.all(Array.from({ length: 60 }, () => addInventoryItem(server)));

  const responses = await Promise.all(serials.map((serial) => claimSerial(farm, serial)));

  expect(responses.filter(({ status }) => status !== 201).map(({ body }) => body)).toEqual([]);
});

test('past the limit of failed claims, a valid serial is refused too', async ({ server, farm }) => {
  for (let index = 0; index < 20; index++) await claimSerial(farm, 'ZZ99ZZ99').expect(404);

  expect((await claimSerial(farm, await addInventoryItem(server))).status).toBe(429);
});
