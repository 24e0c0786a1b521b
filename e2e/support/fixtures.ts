import { test as baseTest, expect } from '@playwright/test';
import { createAccounts } from './accounts';
import { createDatabase } from './databases';
import { createDevConsole } from './devConsole';
import { startDevServer } from './devServer';
import { createFarm } from './farm';

export { expect };

/** The key of dev/browser/browserTokenStore.ts. */
const CREDENTIALS_KEY = 'steading.credentials';

/** Chromium itself logs each refused or failed request; the app handles those. */
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

export const test = baseTest.extend({
  /** DEV_SEED: `none`, `demo` or `large`. */
  devSeed: ['none', { option: true }],
  /** DEV_CLOCK, by default a Monday at 09:00 in Berlin. Null selects real time. */
  devClock: ['2026-06-01T07:00:00Z', { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async database({}, provide) {
    const database = await createDatabase(process.env.E2E_TEMPLATE_DATABASE);
    await provide(database);
    await database.drop();
  },

  async server({ database, devSeed, devClock }, provide, testInfo) {
    const server = await startDevServer({ databaseUrl: database.url, devSeed, devClock });
    await provide(server);
    await server.stop();
    await testInfo.attach('Server output', { body: server.getOutput() });
  },

  devConsole: ({ server }, provide) => provide(createDevConsole(server.consoleUrl)),

  accounts: ({ server, devConsole }, provide) => provide(createAccounts(server.apiUrl, devConsole)),

  async farm({ accounts, devConsole }, provide) {
    const owner = await accounts.signIn('owner@hill-farm.example');
    await provide(await createFarm({ owner, accounts, devConsole }));
  },

  /**
   * Fails the test on an uncaught exception or a console error in any page. Naming `server` first
   * makes it outlive the pages, so that a failure's snapshot does not show the app offline.
   */
  async context({ server: _server, context }, provide) {
    const errors = [];
    context.on('weberror', (webError) => errors.push(webError.error().stack));
    context.on('console', (message) => {
      const isError = message.type() === 'error';
      if (isError && !message.text().startsWith(FAILED_REQUEST_PREFIX)) errors.push(message.text());
    });
    // The app opens no WebSocket, but a Metro server at E2E_APP_URL would reload it through one.
    await context.routeWebSocket(/./, () => undefined);
    await provide(context);
    expect(errors, 'Errors in the browser').toEqual([]);
  },

  /** `openApp(account?, urlParameters?)` loads the app, signed out unless `account` is given. */
  async openApp({ page, server }, provide) {
    await provide(async (account = null, urlParameters = {}) => {
      const appUrl = new URL(process.env.E2E_APP_URL);
      const query = new URLSearchParams({ api: server.apiUrl, tools: 'off', ...urlParameters });
      const localStorage = account
        ? [
            {
              name: CREDENTIALS_KEY,
              value: JSON.stringify({ token: account.token, userId: account.id }),
            },
          ]
        : [];
      // The running app would write its cache back after the storage is replaced.
      await page.goto('about:blank');
      await page
        .context()
        .setStorageState({ cookies: [], origins: [{ origin: appUrl.origin, localStorage }] });
      await page.goto(`${appUrl.origin}/?${query}`);
    });
  },
});
