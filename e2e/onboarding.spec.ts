import { expectAccessible } from './support/accessibility';
import { getButton, getField, getRadio, getVisibleText, goBack } from './support/app';
import { PUMP } from './support/farm';
import { expect, test } from './support/fixtures';

test('a new account creates a site and is asked for its first device', async ({
  page,
  devConsole,
  openApp,
}) => {
  const email = 'robin@hill-farm.example';
  await openApp();
  await getField(page, 'E-mail').fill(email);
  await expectAccessible(page);
  await getButton(page, 'Send me a code').tap();

  await expect(getField(page, 'Code')).toBeVisible();
  await expectAccessible(page);
  await getField(page, 'Code').fill(await devConsole.getSignInCode(email));

  await expect(page.getByRole('heading', { name: 'Create your site' })).toBeVisible();
  await getField(page, 'Site name').fill('Hill Farm');
  await getButton(page, 'Search for a place').tap();
  await page.getByLabel('Town or coordinates').fill('hereford');
  await expect(getButton(page, 'Hereford, England')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Hereford, England').tap();
  await expect(getButton(page, 'Time zone')).toContainText('London');
  await expectAccessible(page);
  await getButton(page, 'Create site').tap();

  await expect(getVisibleText(page, 'Add your first device')).toBeVisible();
  await expect(getButton(page, 'Hill Farm, switch site')).toBeVisible();
  await expectAccessible(page);
});

test('a device added by its serial is online in its zone after its first message', async ({
  page,
  farm,
  devConsole,
  openApp,
}) => {
  const { serial } = await farm.provisionDevice(PUMP);
  await openApp(farm.owner);
  await getButton(page, 'Add a device').tap();
  await getField(page, 'Serial number').fill(serial);
  await getButton(page, 'Continue').tap();

  await getField(page, 'Name').fill('North Pump');
  await getRadio(page, 'Field A').tap();
  await expectAccessible(page);
  await getButton(page, 'Add device').tap();
  await expect(getVisibleText(page, 'Waiting for North Pump')).toBeVisible();
  await expectAccessible(page);

  await devConsole.post('/devices', { serial, readings: { current: 3.2 } });
  await expect(getVisibleText(page, 'North Pump is connected')).toBeVisible();
  await getButton(page, 'Done').tap();
  await expect(page.getByRole('heading', { name: 'North Pump' })).toBeVisible();
  await expectAccessible(page);

  await goBack(page);
  await expect(page.getByRole('heading', { name: 'Field A' })).toBeVisible();
  await expect(getButton(page, 'North Pump')).toContainText('Online · 3.2 A');
  await expectAccessible(page);
});

test('Add Device offers the serial field and a note when the camera is denied', async ({
  page,
  farm,
  openApp,
}) => {
  await openApp(farm.owner, { camera: 'denied' });
  await getButton(page, 'Add a device').tap();

  await expect(getVisibleText(page, "Steading can't use the camera")).toBeVisible();
  await expect(getField(page, 'Serial number')).toBeEditable();
  await expectAccessible(page);
});
