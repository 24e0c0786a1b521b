import { screen } from '@testing-library/react-native';
import { buildInvite, buildSite } from '../../../support/api/accountRoutes';
import { createFakeApi } from '../../../support/api/createFakeApi';
import { expectText, pressButton, pressRadio } from '../../../support/interactions';
import { renderApp } from '../../../support/render';

function renderInvitedUser() {
  return renderApp({ api: createFakeApi({ sites: [], invites: [buildInvite()] }) });
}

async function expectCurrentSite(name) {
  expect(await screen.findByRole('button', { name: `${name}, switch site` })).toBeOnTheScreen();
}

test('a user with no site sees the invite instead of the site form', async () => {
  await renderInvitedUser();

  await expectText('Sam invited you as Viewer');
  expect(screen.queryByLabelText('Site name')).toBeNull();
});

test('joining opens the site', async () => {
  await renderInvitedUser();

  await pressButton('Join Hill House');

  await expectCurrentSite('Hill House');
});

test('declining the only invite leads to the site form', async () => {
  await renderInvitedUser();

  await pressButton('Decline Hill House');

  await expectText('Create your site');
});

test('explains an invite that has expired meanwhile', async () => {
  const { api } = await renderInvitedUser();
  api.refuse('POST /members/{id}/accept', 410, 'invite_expired');

  await pressButton('Join Hill House');

  await expectText(/This invite has expired/);
});

test('a member of another site joins from the site picker', async () => {
  await renderApp({ api: createFakeApi({ invites: [buildInvite()] }) });

  await pressButton(/you have an invite/);
  await pressButton('Join Hill House');

  await expectCurrentSite('Hill House');
});

test('the picked site is still selected after a restart', async () => {
  const sites = [buildSite(), buildSite({ id: 'site-2', name: 'Hill House' })];
  const context = await renderApp({ api: createFakeApi({ sites }) });
  await pressButton(/switch site/);
  await pressRadio(/Hill House/);
  screen.unmount();

  await renderApp(context);

  await expectCurrentSite('Hill House');
});
