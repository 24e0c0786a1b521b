import { act, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../support/api/createFakeApi';
import { expectText, fillField, pressButton, pressRadio } from '../../../support/interactions';
import { renderApp, renderScreen } from '../../../support/render';

async function renderAsViewer() {
  await renderApp({ api: createFakeApi({ role: 'viewer' }) });
  await pressButton('Settings');
}

async function openSignOutSheet() {
  const context = await renderApp();
  await pressButton('Settings');
  await pressButton('Sign out');
  return context;
}

test('saves the display name', async () => {
  await renderScreen('Settings');
  await pressButton(/alex@example.com/);
  await fillField('Name', ' Alex Hale ');

  await pressButton('Save');

  await expectText('Alex Hale');
});

test('saves the units on the server', async () => {
  const { api } = await renderScreen('Settings');
  await pressButton(/Units and theme/);

  await pressRadio(/Imperial/);

  await expectText('Imperial · Automatic');
  expect(api.state.user.units).toBe('imperial');
});

test('the theme survives a restart', async () => {
  const context = await renderScreen('Settings');
  await pressButton(/Units and theme/);
  await pressRadio('Dark');
  screen.unmount();

  await renderScreen('Settings', undefined, context);

  await expectText('Metric · Dark');
});

test("a Viewer is offered none of the Owner's actions", async () => {
  await renderAsViewer();

  await expectText('Viewer');
  expect(screen.queryByRole('button', { name: /Members|Site details|Delete site/ })).toBeNull();
});

test('leaving the only site leads to the site form', async () => {
  await renderAsViewer();
  await pressButton('Leave this site');

  await pressButton('Leave site');

  await expectText('Create your site');
});

test('the Owner deletes the site after a confirmation', async () => {
  const { api } = await renderScreen('Settings');
  await pressButton('Delete site');

  await pressButton('Delete site for good');

  await expectText('Willow Creek was deleted');
  expect(api.state.sites).toEqual([]);
});

test('signing out ends the session on the server', async () => {
  const { api } = await openSignOutSheet();

  await pressButton('Sign out of this phone');

  await expectText('Send me a code');
  expect(api.getRequests('POST /auth/sign-out')).toHaveLength(1);
});

test('signing out works offline', async () => {
  const { api, services } = await openSignOutSheet();
  await act(async () => api.setReachable(false));

  await pressButton('Sign out of this phone');

  await expectText('Send me a code');
  expect(await services.tokenStore.read()).toBeNull();
});
