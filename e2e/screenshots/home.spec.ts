import { getRadio, goBack } from '../support/app';
import { acknowledgeAlerts, startDevice, tapButtons, test } from './fixtures';

test('Home, its filters and the site stop', async ({ page, sheet, demo, openApp, capture }) => {
  const { owner, devices } = demo;
  await acknowledgeAlerts(demo);
  await startDevice(owner, devices['North Pump'], 20);
  await openApp(owner);
  await capture('dashboard', 'On · 20 min left', { includeNarrow: true });

  await tapButtons(page, 'Willow Creek, switch site');
  await capture('site-picker', 'Your sites');
  await tapButtons(sheet, 'Close');

  await page.getByRole('checkbox', { name: 'Favourites' }).tap();
  await capture('favourites-empty', 'No favourites yet');
  await tapButtons(page, 'Show all devices');
  await page.getByRole('checkbox', { name: 'Search' }).tap();
  await page.getByLabel('Search devices and zones').fill('pump');
  await capture('search', 'Orchard pump');
  await page.getByRole('checkbox', { name: 'Search' }).tap();

  await tapButtons(page, 'Zones');
  await capture('zones', 'Add a zone');
  await tapButtons(page, 'Greenhouse');
  await capture('zone-editor', 'Edit zone');
  await tapButtons(sheet, 'Close');
  await goBack(page);

  await tapButtons(page, 'Emergency stop');
  await capture('site-stop', 'Stop everything', { includeNarrow: true });
  await tapButtons(sheet, 'Stop all but life support');
  await capture('stopped', '2 stops not confirmed', { includeNarrow: true });
  await tapButtons(page, 'Clear');
  await capture('clear-stops', 'Clear all stops');
});

test.describe('with 500 devices', () => {
  test.use({ devSeed: 'large' });

  test('Home', async ({ page, accounts, openApp, capture }) => {
    await openApp(await accounts.signInToDemo('owner'));
    await page.getByRole('button', { name: 'switch site' }).tap();
    await getRadio(page, 'Broadacre Estate').tap();
    await page.getByRole('checkbox', { name: '3 need a look' }).waitFor();
    await capture('large-site');
  });
});
