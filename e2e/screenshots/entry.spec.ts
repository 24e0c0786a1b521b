import { getField, openTab } from '../support/app';
import { tapButtons, test } from './fixtures';

test.use({ devSeed: 'none' });

test('from sign-in to an empty site', async ({
  page,
  sheet,
  farm,
  devConsole,
  openApp,
  capture,
}) => {
  const email = 'sam@hill-farm.example';
  await farm.owner.api.patch('/account', { displayName: 'Maggie Holt' });
  await farm.owner.api.post('/members/invite', { siteId: farm.site.id, email, role: 'operator' });
  await openApp();
  await capture('sign-in', 'Send me a code', { includeNarrow: true });
  await getField(page, 'E-mail').fill(email);
  await tapButtons(page, 'Send me a code');
  await capture('code', 'Check your e-mail');
  const code = await devConsole.getSignInCode(email);
  await getField(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await capture('code-error', "That code isn't right");
  await getField(page, 'Code').fill(code);
  await capture('invites', 'Create my own site');

  await tapButtons(page, 'Create my own site', 'Use my location', 'Create site');
  await capture('create-site-errors', 'Give the site a name');
  await getField(page, 'Site name').fill('Long Acre Farm and Orchard on the Hill');
  await tapButtons(page, 'Search for a place');
  await page.getByLabel('Town or coordinates').fill('heref');
  await capture('place-search', 'Hereford, England');
  await tapButtons(sheet, 'Hereford, England');
  await capture('create-site', 'London', { includeNarrow: true });
  await tapButtons(page, 'Time zone');
  await sheet.getByRole('radio').first().waitFor();
  await capture('time-zone');
  await tapButtons(sheet, 'Close');
  await tapButtons(page, 'Create site');

  await capture('empty-home', 'Add your first device', { includeNarrow: true });
  await openTab(page, 'Automations');
  await capture('empty-automations', 'Put the daily jobs');
  await openTab(page, 'Alerts');
  await capture('empty-alerts', 'All quiet');
  await openTab(page, 'History');
  await capture('empty-history', 'Nothing on these days');
});
