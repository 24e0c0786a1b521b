import {
  getButton,
  getField,
  getRadio,
  getSwitch,
  getTile,
  getVisibleText,
  goBack,
  openDevice,
  openTab,
} from '../support/app';
import { PUMP } from '../support/farm';
import { expect, test } from '../support/fixtures';
import { downloadExport, signIn } from './steps';

function readLocalStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('handing a site over makes the former Owner an Operator', async ({ page, farm, openApp }) => {
  const member = await farm.addMember('viewer');
  await openApp(farm.owner);
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Members').tap();
  await page.getByRole('button', { name: member.email }).tap();
  await getButton(page, 'Hand over ownership').tap();
  await page.getByRole('button', { name: 'Hand over', exact: true }).tap();

  await expect(getButton(page, 'Leave this site')).toBeVisible();
  await expect(getVisibleText(page, 'Operator')).toBeVisible();
  expect((await member.api.get('/sites')).items).toMatchObject([
    { role: 'owner', ownerId: member.id },
  ]);
});

test('deleting a site switches its running pump off and frees the serial', async ({
  page,
  farm,
  devConsole,
  openApp,
}) => {
  const pump = await farm.addDevice(PUMP);
  await openApp(farm.owner);
  await getSwitch(page, pump.name).tap();
  await expect(getSwitch(page, pump.name)).toBeChecked();
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Delete site').tap();
  await getButton(page, 'Delete site for good').tap();

  await expect(page.getByRole('heading', { name: 'Create your site' })).toBeVisible();
  await expect.poll(() => devConsole.listReceivedActions(pump)).toEqual(['on', 'off']);
  expect(await devConsole.get('/devices')).toMatchObject([{ serial: pump.serial, name: null }]);
});

test("a deleted account leaves its site to a member, with its commands as a former member's", async ({
  page,
  farm,
  devConsole,
  openApp,
}) => {
  const pump = await farm.addDevice(PUMP);
  const member = await farm.addMember('operator');
  await farm.owner.api.post(`/devices/${pump.id}/commands`, { action: 'on' });
  await openApp(farm.owner);
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Delete account').tap();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await getRadio(page, 'Hand over').tap();
  await page.getByRole('radio', { name: member.email }).tap();
  await getButton(page, 'Delete my account').tap();
  await expect(getVisibleText(page, 'becomes the Owner of Hill Farm')).toBeVisible();
  await getButton(page, 'Delete for good').tap();

  await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible();
  await expect(farm.owner.api.get('/sites')).rejects.toThrow('401');
  await signIn(page, devConsole, member.email);
  await expect(getButton(page, 'Add a device')).toBeVisible();
  await openTab(page, 'History');
  await expect(getVisibleText(page, 'By hand, Former member')).toBeVisible();
});

test('signing out ends the session and clears the cached values', async ({
  page,
  farm,
  openApp,
}) => {
  const pump = await farm.addDevice(PUMP);
  await openApp(farm.owner);
  await expect.poll(() => readLocalStorage(page)).toContain(pump.name);
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Sign out').tap();
  await getButton(page, 'Sign out of this phone').tap();

  await expect(getButton(page, 'Send me a code')).toBeVisible();
  await expect.poll(() => readLocalStorage(page)).toBe('{}');
  await expect(farm.owner.api.get('/sites')).rejects.toThrow('401');
});

test('a name with a formula, quotes and HTML stays text on screen, in mail and in the CSV', async ({
  page,
  farm,
  devConsole,
  openApp,
}) => {
  const name = '=SUM(A1) "a", <b>b</b> & {{name}} $t(x)';
  const pump = await farm.addDevice(PUMP);
  await openApp(farm.owner);
  await openDevice(page, pump);
  await getButton(page, 'Edit device').tap();
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await getButton(page, 'Remove device').tap();
  await expect(getVisibleText(page, `Remove ${name}?`)).toBeVisible();
  await getButton(page, 'Cancel').tap();
  await goBack(page);
  await expect(getTile(page, pump)).toContainText(name);

  await devConsole.updateDevice(pump, { fault: 'jammed' });
  await expect
    .poll(() => devConsole.listMail(farm.owner.email))
    .toContainEqual(expect.objectContaining({ subject: expect.stringContaining(name) }));

  await openTab(page, 'History');
  const { lines } = await downloadExport(page);
  expect(lines).toContain(
    `2026-06-01T09:00:00+02:00,"'=SUM(A1) ""a"", <b>b</b> & {{name}} $t(x)",reading,current,3.2,A,,,,`,
  );
});
