import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { expect, onTestFinished } from 'vitest';
import { getDatabaseUrl, runMaintenanceQuery } from '../../dev/databaseUrl.js';
import { createApi, startHealthyServer, test } from './fixtures.js';
import { startDatabaseProxy } from './tcpProxy.js';
import {
  countReadings,
  createValues,
  getExpectedTotals,
  publishValues,
  readTotals,
} from './telemetryLoad.js';

const runProgram = promisify(execFile);
const OUTAGE_SEC = 30;

test('a 30 s database outage under load gives 503, loses nothing and ends by itself', async ({
  stack,
  server,
  farm,
  connectAs,
}) => {
  const { serial } = await farm.claimDevice();
  await server.stop();
  const proxy = await startDatabaseProxy(stack.databaseUrl);
  onTestFinished(proxy.close);
  const api = createApi(
    await startHealthyServer(stack, { DATABASE_URL: proxy.url }),
    farm.owner.token,
  );
  const getStatus = async () => (await api.get(`/sites/${farm.site.id}/dashboard`)).status;
  const values = createValues(20_000);
  const publishing = publishValues(await connectAs(serial), serial, values);
  await expect.poll(() => countReadings(stack.database), { interval: 5 }).toBeGreaterThan(1000);

  proxy.disconnect();
  for (let second = 0; second < OUTAGE_SEC; second++) {
    expect(await getStatus()).toBe(503);
    await sleep(1000);
  }
  proxy.reconnect();
  await publishing;

  await expect.poll(getStatus).toBe(200);
  await expect.poll(() => readTotals(stack.database)).toEqual(getExpectedTotals(values));
});

test('a dump restored into an empty database serves the same history', async ({
  stack,
  server,
  farm,
  connectAs,
}) => {
  const { id, serial } = await farm.claimDevice();
  await publishValues(await connectAs(serial), serial, createValues(500));
  await expect.poll(() => countReadings(stack.database)).toBe(500);
  const [from, to] = [-2, 2].map((days) =>
    new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10),
  );
  const exportHistory = async (source) =>
    (
      await createApi(source, farm.owner.token)
        .get(`/devices/${id}/history.csv`)
        .query({ from, to })
        .expect(200)
    ).text;
  const expectedCsv = await exportHistory(server);
  const dumpPath = join(stack.directory, 'steading.dump');
  const restoredName = `steading_restored_${process.pid}`;
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, stack.databaseUrl]);
  await server.stop();

  await runMaintenanceQuery(`CREATE DATABASE ${restoredName}`);
  onTestFinished(() => runMaintenanceQuery(`DROP DATABASE ${restoredName} WITH (FORCE)`));
  await runProgram('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    `--dbname=${getDatabaseUrl(restoredName)}`,
    dumpPath,
  ]);
  const restoredServer = await startHealthyServer(stack, {
    DATABASE_URL: getDatabaseUrl(restoredName),
  });

  expect(expectedCsv.split('\n').length).toBeGreaterThan(500);
  expect(await exportHistory(restoredServer)).toBe(expectedCsv);
});
