import { test as baseTest } from 'vitest';
import { createFarm } from './testFarm.js';
import { startTestServer } from './testServer.js';

/** Each test that names `server` or `farm` gets a running server on a database of its own. */
export const test = baseTest.extend({
  /** Monday 06:00 in Berlin. */
  startTime: '2026-06-01T04:00:00Z',
  serviceOverrides: {},
  async server({ startTime, serviceOverrides }, use) {
    const server = await startTestServer({ startTime, serviceOverrides });
    await use(server);
    await server.close();
  },
  async farm({ server }, use) {
    await use(await createFarm(server));
  },
});
