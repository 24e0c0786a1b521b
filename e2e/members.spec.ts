import { expectAccessible } from './support/accessibility';
import { getButton, getField, getRadio, getTile, getVisibleText, openDevice } from './support/app';
import { createFarm, PUMP } from './support/farm';
import { expect, test } from './support/fixtures';

const WEEK_SEC = 7 * 24 * 60 * 60;

test('an invite shows as expired after seven days', async ({ page, farm, devConsole, openApp }) => {
  const email = 'sam@hill-farm.example';
  await openApp(farm.owner);
  await getButton(page, 'Settings').tap();
  await expect(getButton(page, 'Members')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Members').tap();
  await getButton(page, 'Invite someone').tap();
  await getField(page, 'E-mail').fill(email);
  await getRadio(page, 'Viewer').tap();
  await expectAccessible(page);
  await getButton(page, 'Send invite').tap();

  await expect(getButton(page, email)).toContainText('Viewer');
  await expect(getButton(page, email)).toContainText('Pending · expires 8 Jun');
  await expect.poll(() => devConsole.listMail(email)).toHaveLength(1);

  await devConsole.advanceClock(WEEK_SEC);

  await expect(getButton(page, email)).toContainText('Expired');
  await expectAccessible(page);
});

test("a removed member's open app returns to a site that they still have", async ({
  page,
  farm,
  accounts,
  devConsole,
  openApp,
}) => {
  const pump = await farm.addDevice(PUMP);
  const member = await farm.addMember('operator');
  await createFarm({ owner: member, accounts, devConsole, site: { name: 'Cottage' } });
  await openApp(member);
  await page.getByRole('button', { name: 'switch site' }).tap();
  await expect(getRadio(page, 'Hill Farm')).toBeVisible();
  await expectAccessible(page);
  await getRadio(page, 'Hill Farm').tap();
  await openDevice(page, pump);

  await farm.owner.api.delete(`/members/${member.membershipId}`);

  await expect(getVisibleText(page, 'You no longer have access to Hill Farm')).toBeVisible();
  await expect(getButton(page, 'Cottage, switch site')).toBeVisible();
  await expect(getVisibleText(page, 'Add your first device')).toBeVisible();
  await expect(getTile(page, pump)).toHaveCount(0);
});
