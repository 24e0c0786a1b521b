import { goBack, openDevice, openTab } from '../support/app';
import { acknowledgeAlerts, expect, tapButtons, test } from './fixtures';

const TAB_NAMES = ['Automations', 'Alerts', 'History', 'Home'];
const TAB_DATA_URL = /\/(dashboard|routines|alerts|history)(\?|$)/;

async function captureTabs(page, capture, prefix, readyLocator) {
  for (const tabName of TAB_NAMES) {
    await openTab(page, tabName);
    await expect(readyLocator.first()).toBeVisible();
    await capture(`${prefix}-${tabName.toLowerCase()}`);
  }
}

test('a Viewer, online and offline', async ({
  page,
  context,
  demo,
  accounts,
  openApp,
  capture,
}) => {
  await openApp(await accounts.signInToDemo('viewer'));
  await capture('viewer-home', 'North Pump');
  await acknowledgeAlerts(demo);
  await openDevice(page, demo.devices['North Pump']);
  await capture('viewer-device', 'in the last 24 h');
  await tapButtons(page, 'Fail-safe');
  await capture('viewer-fail-safe', 'Only the Owner or an Operator');
  await tapButtons(page, 'Back', 'Back', 'Settings');
  await capture('viewer-settings', 'Leave this site');
  await goBack(page);
  await openTab(page, 'Alerts');
  await capture('viewer-alerts', 'Still going on');
  await openTab(page, 'Automations');
  await capture('viewer-automations', 'Feed the hens');
  await tapButtons(page, 'Dawn irrigation');
  await capture('viewer-routine', 'Next runs');
  await goBack(page);

  await context.setOffline(true);
  await captureTabs(page, capture, 'offline', page.getByText("You're offline"));
});

test.describe('without demo data', () => {
  test.use({ devSeed: 'none' });

  test('loading and failed requests', async ({ page, farm, openApp, capture }) => {
    await page.route(TAB_DATA_URL, (route) =>
      route.fulfill({ status: 500, json: { status: 500, code: 'internal_error' } }),
    );
    await openApp(farm.owner);
    await captureTabs(page, capture, 'error', page.getByRole('button', { name: 'Try again' }));

    await page.route(TAB_DATA_URL, () => undefined);
    await openApp(farm.owner);
    await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
    await capture('loading');
  });
});

test.describe('after a render error', () => {
  test.use({
    devSeed: 'none',
    // React logs the error, and the shared context fails a test that logs one.
    async context({ browser }, provide) {
      const context = await browser.newContext();
      await provide(context);
      await context.close();
    },
  });

  test('the recovery screen', async ({ page, farm, openApp, capture }) => {
    await page.route(/\/dashboard$/, (route) => route.fulfill({ json: { zones: [null] } }));
    await openApp(farm.owner);
    await capture('recovery', 'Reload Steading');
  });
});
