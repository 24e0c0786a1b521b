import { randomBytes } from 'node:crypto';
import { createSession } from '../../src/accounts/sessions.js';
import { addInventoryItems } from '../../src/devices/inventory.js';

/** For `addDevice`: a device that stays online, but neither executes nor acks commands. */
export const IGNORING_COMMANDS = { simulatorOptions: { switches: { isIgnoringCommands: true } } };

export async function createUser(
  server,
  { email, displayName = email.split('@')[0], units = 'metric' },
) {
  const user = await server.database
    .insertInto('users')
    .values({ email, displayName, units, createdAt: server.clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
  const token = await createSession(server.database, user.id, server.clock.now());
  return { ...user, token, api: server.createClient(token) };
}

export async function addInventoryItem(server, item = {}) {
  const { kind = 'pump', hasOutput = kind !== 'sensor' } = item;
  const serial = item.serial ?? randomBytes(6).toString('hex').toUpperCase();
  const metrics = item.metrics ?? (hasOutput ? ['current'] : ['temperature', 'soil_moisture']);
  await addInventoryItems(server.database, [{ serial, kind, metrics, hasOutput }]);
  return serial;
}

/** A site in Berlin with the zone "Field A" and one member per role. */
export async function createFarm(server, { emailDomain = 'example.com', ...siteFields } = {}) {
  const { database, clock } = server;
  const members = {};
  for (const role of ['owner', 'operator', 'viewer']) {
    members[role] = await createUser(server, { email: `${role}@${emailDomain}` });
  }
  const site = await database.transaction().execute(async (transaction) => {
    const row = await transaction
      .insertInto('sites')
      .values({
        ...{ name: 'Willow Creek', type: 'farm', lat: 52.52, lon: 13.4, timezone: 'Europe/Berlin' },
        ...{ ownerId: members.owner.id, createdAt: clock.now(), ...siteFields },
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    const memberships = Object.entries(members).map(([role, user]) => ({
      siteId: row.id,
      userId: user.id,
      inviteEmail: user.email,
      role,
      status: 'active',
      invitedAt: clock.now(),
    }));
    await transaction.insertInto('memberships').values(memberships).execute();
    return row;
  });

  const addZone = (name) =>
    database
      .insertInto('zones')
      .values({ siteId: site.id, name, kind: 'field' })
      .returningAll()
      .executeTakeFirstOrThrow();
  const zone = await addZone('Field A');

  /** Provisions and claims a device, which stays pending. */
  async function claimDevice({ name = 'North Pump', zoneId = zone.id, ...item } = {}) {
    const serial = await addInventoryItem(server, item);
    const response = await members.owner.api
      .post('/devices/claim')
      .send({ siteId: site.id, zoneId, serial, name })
      .expect(201);
    return response.body;
  }

  /** Claims a device and brings it online. `simulator` is its simulated device. */
  async function addDevice({ simulatorOptions, ...fields } = {}) {
    const device = await claimDevice(fields);
    const simulator = await server.connectDevice(device.serial, simulatorOptions);
    await server.waitUntilIdle();
    return { ...device, simulator };
  }

  return {
    ...members,
    site,
    zone,
    addZone,
    claimDevice,
    addDevice,
    getDevice: async ({ id }) => (await members.owner.api.get(`/devices/${id}`).expect(200)).body,
    /** Newest first. */
    listAlerts: async () =>
      (await members.owner.api.get('/alerts').query({ siteId: site.id, limit: 200 }).expect(200))
        .body.items,
    /** Oldest first. */
    listCommands: ({ id }) =>
      database
        .selectFrom('commands')
        .selectAll()
        .where('deviceId', '=', id)
        .orderBy('sequenceNumber')
        .execute(),

    /** Sends a command as the Operator, and lets the device answer. */
    async sendCommand({ id }, body) {
      const response = await members.operator.api.post(`/devices/${id}/commands`).send(body);
      await server.waitUntilIdle();
      return response;
    },

    async publishReadings({ simulator }, readings) {
      await simulator.publishTelemetry(readings);
      await server.waitUntilIdle();
    },
  };
}
