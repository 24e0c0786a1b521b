import { sql } from 'kysely';
import { expect } from 'vitest';
import { addSeconds } from '../../src/clock.js';
import { claimDevice } from '../../src/devices/claimDevice.js';
import { markSilentDevicesOffline, recordHeartbeats } from '../../src/safety/liveness.js';
import { test } from '../support/fixtures.js';
import {
  createMessage,
  ingestPayloads,
  listOpenAlerts,
  processBatch,
} from '../support/telemetry.js';
import { addInventoryItem } from '../support/testFarm.js';

const HEARTBEAT = { readings: {} };

/** A device that sent one message and nothing since. */
async function addSilentDevice(server, farm, fields) {
  const device = await farm.claimDevice(fields);
  await ingestPayloads(server, device, [HEARTBEAT]);
  return device;
}

test('a device is offline after exactly 3 missed heartbeats', async ({ server, farm }) => {
  const pump = await addSilentDevice(server, farm);

  await server.advanceClock(179, 179);
  expect((await farm.getDevice(pump)).status).toBe('online');
  await server.advanceClock(1);
  expect((await farm.getDevice(pump)).status).toBe('offline');
});

test('offline is one warning, and critical for life support', async ({ server, farm }) => {
  await addSilentDevice(server, farm, { name: 'North Pump' });
  await addSilentDevice(server, farm, { name: 'Fan', kind: 'fan' });

  await server.advanceClock(360, 180);

  const summaries = (await farm.listAlerts()).map(({ title, severity }) => `${title}: ${severity}`);
  expect(summaries.sort()).toEqual(['Fan is offline: critical', 'North Pump is offline: warning']);
});

test('the next message resolves the offline alert', async ({ server, farm }) => {
  const pump = await addSilentDevice(server, farm);
  await server.advanceClock(180, 180);

  await ingestPayloads(server, pump, [HEARTBEAT]);

  expect((await farm.getDevice(pump)).status).toBe('online');
  expect(await listOpenAlerts(farm, 'offline')).toEqual([]);
});

test('a device that never reported stays pending', async ({ server, farm }) => {
  const pump = await farm.claimDevice();

  await server.advanceClock(600, 600);

  expect((await farm.getDevice(pump)).status).toBe('pending');
});

test('a shortened heartbeat counts from the change', async ({ server, farm }) => {
  const pump = await addSilentDevice(server, farm);
  await server.advanceClock(100, 100);
  await farm.operator.api.patch(`/devices/${pump.id}`).send({ heartbeatSec: 10 }).expect(200);

  await server.advanceClock(29);
  expect(await farm.listAlerts()).toEqual([]);
  await server.advanceClock(1);
  expect(await listOpenAlerts(farm, 'offline')).toHaveLength(1);
});

test('time without the broker does not count as missed heartbeats', async ({ server, farm }) => {
  await addSilentDevice(server, farm);
  await server.stopBroker();
  await expect.poll(() => server.getDependencies().isBrokerConnected()).toBe(false);
  await server.advanceClock(600, 600);

  await server.startBroker();
  await expect.poll(() => server.getDependencies().isBrokerConnected()).toBe(true);
  await server.waitUntilIdle();

  expect(await farm.listAlerts()).toEqual([]);
});

test('after a 10 min outage, only the one silent device of 500 is offline, 180 s after the start', async ({
  server,
  farm,
}) => {
  const devices = [];
  for (let index = 0; index < 500; index++)
    devices.push({ serial: await addInventoryItem(server) });
  await server.database.transaction().execute(async (transaction) => {
    for (const { serial } of devices) {
      const request = { siteId: farm.site.id, zoneId: farm.zone.id, serial, name: serial };
      await claimDevice(transaction, request, server.clock.now());
    }
  });
  const sendHeartbeats = (senders) =>
    processBatch(
      server,
      senders.map((device) => createMessage(server, device, HEARTBEAT)),
    );
  await sendHeartbeats(devices);
  await server.stop();
  server.clock.advance(600);
  await server.start();

  await server.advanceClock(60);
  await sendHeartbeats(devices.slice(1));
  await server.advanceClock(119, 119);
  expect(await farm.listAlerts()).toEqual([]);
  await server.advanceClock(1);
  expect(await farm.listAlerts()).toMatchObject([{ title: `${devices[0].serial} is offline` }]);
});

test('an offline check skips a device whose heartbeat is being stored', async ({
  server,
  farm,
}) => {
  const pump = await addSilentDevice(server, farm);
  const startedAt = server.clock.now();
  const dueAt = addSeconds(startedAt, 180);

  await server.database.transaction().execute(async (transaction) => {
    await recordHeartbeats(transaction, [pump.id], dueAt);
    await markSilentDevicesOffline(server.database, startedAt, dueAt);
  });

  expect((await farm.getDevice(pump)).status).toBe('online');
  expect(await farm.listAlerts()).toEqual([]);
});

test('telemetry that arrives during the offline check resolves its alert', async ({
  server,
  farm,
}) => {
  const pump = await addSilentDevice(server, farm);
  const { database } = server.getDependencies();
  const countBlockedQueries = async (queryPattern) => {
    const { rows } = await sql`
      SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock' AND query ~ ${queryPattern}
    `.execute(database);
    return rows.length;
  };
  const startedAt = server.clock.now();
  let check, ingestion;

  // The table lock suspends the check between marking the device and storing its alert.
  await server.database.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE alerts IN SHARE MODE`.execute(transaction);
    check = markSilentDevicesOffline(database, startedAt, addSeconds(startedAt, 180));
    await expect.poll(() => countBlockedQueries('INSERT INTO alerts')).toBe(1);
    ingestion = ingestPayloads(server, pump, [HEARTBEAT]);
    await expect.poll(() => countBlockedQueries('FROM device_liveness')).toBe(1);
  });
  await Promise.all([check, ingestion]);

  expect((await farm.getDevice(pump)).status).toBe('online');
  expect(await farm.listAlerts()).toMatchObject([{ resolvedAt: expect.any(String) }]);
});
