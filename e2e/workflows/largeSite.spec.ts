import { getButton, getRadio, getVisibleText, goBack } from '../support/app';
import { expect, test } from '../support/fixtures';

const MAX_MOUNTED_TILE_COUNT = 40;

test.use({ devSeed: 'large' });

test.slow();

test('the three devices that need attention are one tap away on a site of 500', async ({
  page,
  accounts,
  devConsole,
  openApp,
}) => {
  const tiles = page.getByTestId(/^tile-/).filter({ visible: true });
  const attentionChip = page.getByRole('checkbox', { name: 'need a look' });
  await openApp(await accounts.signInToDemo('owner'));
  await page.getByRole('button', { name: 'switch site' }).tap();

  await test.step('open Home', async () => {
    await getRadio(page, 'Broadacre Estate').tap();
    await expect(getButton(page, 'Pump 1')).toBeVisible();
  });
  expect(await tiles.count()).toBeLessThan(MAX_MOUNTED_TILE_COUNT);
  await expect(attentionChip).toContainText('3 need a look');
  await expect(attentionChip).toBeInViewport();

  await test.step('filter', async () => {
    await attentionChip.tap();
    await expect(tiles).toHaveCount(3);
  });
  await expect(getButton(page, 'Valve 7-4')).toContainText('Offline');
  await expect(getButton(page, 'Probe 23-8')).toContainText('Offline');
  await expect(getButton(page, 'Pump 16')).toContainText('Fault');

  await test.step('open a device', async () => {
    await getButton(page, 'Pump 16').tap();
    await expect(getVisibleText(page, 'It reports a fault')).toBeVisible();
  });
  await goBack(page);
  await devConsole.updateDevice(await devConsole.findDevice('Pump 16'), { fault: null });
  await expect(attentionChip).toContainText('2 need a look');
  await expect(tiles).toHaveCount(2);
  await attentionChip.tap();

  await test.step('search', async () => {
    await page.getByLabel('Search devices and zones').fill('valve 7-4');
    await expect(tiles).toHaveText([/Valve 7-4/]);
  });
});
