import { getRadio, goBack } from '../support/app';
import { acknowledgeAlerts, tapButtons, test } from './fixtures';

test('Settings and Members', async ({ page, sheet, demo, openApp, capture }) => {
  await acknowledgeAlerts(demo);
  await openApp(demo.owner, { push: 'blocked', contacts: 'denied' });
  await tapButtons(page, 'Settings');
  await capture('index', 'Units and theme', { includeNarrow: true });
  for (const [name, rowTitle] of [
    ['display-name', 'Maggie Holt'],
    ['units-and-theme', 'Units and theme'],
    ['delete-site', 'Delete site'],
    ['sign-out', 'Sign out'],
  ]) {
    await tapButtons(page, rowTitle);
    await sheet.waitFor();
    await capture(name);
    await tapButtons(sheet, 'Close');
  }

  await tapButtons(page, 'Notifications');
  await capture('notifications-denied', 'Notifications are off');
  await tapButtons(page, 'Send a test alert');
  await page.getByText('An e-mail is on its way').scrollIntoViewIfNeeded();
  await capture('notifications-test');
  await tapButtons(page, 'Back', 'Site details');
  await capture('site', 'Time zone');

  await tapButtons(page, 'Back', 'Members');
  await capture('members', 'Tom Reyes', { includeNarrow: true });
  await tapButtons(page, 'Tom Reyes');
  await capture('member', 'Hand over ownership');
  await tapButtons(sheet, 'Hand over ownership');
  await capture('hand-over', 'Make Tom Reyes the Owner?');
  await tapButtons(sheet, 'Close');
  await tapButtons(page, 'Invite someone', 'Choose from contacts', 'Send invite');
  await capture('invite-errors', 'Enter an e-mail address');
  await goBack(page);
  await goBack(page);

  await tapButtons(page, 'Delete account');
  await capture('delete-account', 'First, decide about your sites');
  await getRadio(page, 'Hand over').tap();
  await getRadio(sheet, 'Tom Reyes').tap();
  await tapButtons(page, 'Delete my account');
  await capture('delete-account-confirmation', 'Delete for good');
});
