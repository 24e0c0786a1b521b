import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DEVICES } from '../../dev/demo/layout.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { startDevServerFixture } from './devServerFixture.js';

const START_TIMEOUT_MS = 120_000;
const POLL_OPTIONS = { timeout: 20_000 };

// Seeding takes seconds, so the tests share one server and each changes different devices.
let testDatabase, server, owner, site;

async function startServer(startTime) {
  server = await startDevServerFixture(testDatabase.url, { DEV_CLOCK: startTime });
  owner = await server.signIn('owner');
  [site] = (await owner.get('/sites')).body.items;
}

const getZones = async () => (await owner.get(`/sites/${site.id}/dashboard`)).body.zones;
const getDevices = async () => (await getZones()).flatMap((zone) => zone.devices);
const getDevice = async (name) => (await getDevices()).find((device) => device.name === name);
const listForSite = async (path) => (await owner.get(path).query({ siteId: site.id })).body.items;
const changeDevice = ({ serial }, changes) =>
  server.devConsole.patch(`/devices/${serial}`).send(changes).expect(200);
const advanceClock = (seconds) =>
  server.devConsole.post('/clock/advance').send({ seconds }).expect(200);

async function getLatestValue(name, metric) {
  return (await getDevice(name)).latestReadings.find((reading) => reading.metric === metric).value;
}

async function switchOn(name) {
  await owner
    .post(`/devices/${(await getDevice(name)).id}/commands`)
    .send({ action: 'on' })
    .expect(202);
  await expect.poll(async () => (await getDevice(name)).outputState, POLL_OPTIONS).toBe('on');
}

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  await startServer('2026-06-01T09:00:00Z');
}, START_TIMEOUT_MS);

afterAll(async () => {
  await server.close();
  await testDatabase.drop();
});

describe('the demo farm', () => {
  it.each(['owner', 'operator', 'viewer'])('signs in as %s', async (role) => {
    const { body } = await (await server.signIn(role)).get('/sites');

    expect(body.items).toMatchObject([{ name: 'Willow Creek', role }]);
  });

  it('has every device online except South Pump', async () => {
    const devices = (await getDevices()).filter(({ status }) => status !== 'online');

    expect(devices).toMatchObject([{ name: 'South Pump', status: 'offline' }]);
  });

  it('shows the last result of each routine', async () => {
    expect(await listForSite('/routines')).toMatchObject([
      { name: 'Water when dry', lastResult: 'ok' },
      { name: 'Dawn irrigation', lastResult: 'skipped' },
      { name: 'Feed the hens', lastResult: 'partial' },
      { name: 'Frost watch', enabled: false },
      { name: 'Lights at sunset', lastResult: 'ok' },
    ]);
  });

  it('wets the soil while North Pump runs', async () => {
    const initialMoisture = await getLatestValue('Soil probe', 'soil_moisture');

    await switchOn('North Pump');
    await advanceClock(60);

    expect(await getLatestValue('Soil probe', 'soil_moisture')).toBeGreaterThan(initialMoisture);
  });

  it('times out a command to Grain auger', async () => {
    const { id } = await getDevice('Grain auger');
    const { body: command } = await owner.post(`/devices/${id}/commands`).send({ action: 'on' });

    await advanceClock(16);

    expect((await owner.get(`/commands/${command.id}`)).body.status).toBe('timeout');
  });

  it('brings a spare device online once it is claimed', async () => {
    const zoneId = (await getZones())[0].id;

    await owner
      .post('/devices/claim')
      .send({ siteId: site.id, zoneId, serial: 'AB12CD34', name: 'Spare' });

    await expect
      .poll(async () => (await getDevice('Spare')).latestReadings, POLL_OPTIONS)
      .toHaveLength(2);
  });
});

describe('the dev console', () => {
  it('trips the heater fail-safe with a forced greenhouse temperature', async () => {
    await switchOn('Heater');

    await changeDevice(DEVICES.airSensor, { forcedReadings: { temperature: 38.4 } });

    await expect
      .poll(async () => (await getDevice('Heater')).outputState, POLL_OPTIONS)
      .toBe('off');
    await expect
      .poll(
        async () => (await server.devConsole.get('/mail?to=owner@example.com')).body,
        POLL_OPTIONS,
      )
      .toMatchObject([{ subject: expect.stringContaining('38.4') }]);
  });

  it('simulates a provisioned device and lists the commands that it received', async () => {
    const item = { kind: 'valve', metrics: [], hasOutput: true };
    const { serial } = (await server.devConsole.post('/inventory').send(item)).body;
    const zoneId = (await getZones())[0].id;
    await owner.post('/devices/claim').send({ siteId: site.id, zoneId, serial, name: 'New valve' });

    await server.devConsole.post('/devices').send({ serial }).expect(200);
    await switchOn('New valve');

    const { body } = await server.devConsole.get(`/devices/${serial}`);
    expect(body).toMatchObject({ outputState: 'on', receivedCommands: [{ action: 'on' }] });
  });

  it('sets the forecast that routines see', async () => {
    const conditions = [{ type: 'rain', forecastWindowHours: 12, minPrecipMm: 5 }];

    await server.devConsole.put('/weather').send({ precipMm: 8, tempC: 15 }).expect(204);

    const { body } = await owner
      .post('/routines/check-conditions')
      .send({ siteId: site.id, conditions });
    expect(body.conditions).toMatchObject([{ value: 8, isMet: true }]);
  });

  it('names the field of an invalid change', async () => {
    const response = await server.devConsole
      .patch(`/devices/${DEVICES.heater.serial}`)
      .send({ isSilent: 'yes' });

    expect(response).toMatchObject({
      status: 400,
      body: { error: expect.stringContaining('isSilent') },
    });
  });
});

describe('a second start', () => {
  it('keeps the data and reconnects the devices', { timeout: START_TIMEOUT_MS }, async () => {
    const { id: siteId } = site;
    await server.close();

    await startServer('2026-06-01T09:05:00Z');

    expect(site.id).toBe(siteId);
    expect(await getDevice('Roof fan')).toMatchObject({
      outputState: 'on',
      lastSeenAt: '2026-06-01T09:05:00.000Z',
    });
  });
});
