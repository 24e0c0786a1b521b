import { screen } from '@testing-library/react-native';
import { buildSite } from '../../../support/api/accountRoutes';
import { createFakeApi } from '../../../support/api/createFakeApi';
import { expectText, pressButton, pressRadio } from '../../../support/interactions';
import { renderApp } from '../../../support/render';

async function openDeleteAccount(memberCount) {
  const context = await renderApp({ api: createFakeApi({ sites: [buildSite({ memberCount })] }) });
  await pressButton('Settings');
  await pressButton('Delete account');
  return context;
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

test('deleting the account signs out', async () => {
  const { services } = await openDeleteAccount(1);

  await confirmDeletion();

  await expectText('Your account was deleted');
  expect(await services.tokenStore.read()).toBeNull();
});

test('a shared site needs a decision first', async () => {
  await openDeleteAccount(2);

  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('a 409 lists the sites that need a decision', async () => {
  const { api } = await openDeleteAccount(1);
  const params = { sites: [{ id: 'site-1', name: 'Willow Creek' }] };
  api.refuse('POST /account/delete', 409, 'account_owns_shared_sites', { params });

  await confirmDeletion();

  expect(await screen.findByRole('radio', { name: 'Hand over' })).toBeOnTheScreen();
});

test('hands the site to the chosen member, then deletes the account', async () => {
  const { api } = await openDeleteAccount(2);
  await pressRadio('Hand over');
  await pressRadio(/Sam/);

  await confirmDeletion();

  await expectText('Your account was deleted');
  expect(api.getRequests('POST /members/{id}/hand-over')[0].path.id).toBe('member-2');
});

test('deletes the current site, then the account', async () => {
  const { api } = await openDeleteAccount(2);
  await pressRadio('Delete site');

  await confirmDeletion();

  await expectText('Your account was deleted');
  expect(api.state.sites).toEqual([]);
});

test('a decision alone changes nothing', async () => {
  const { api } = await openDeleteAccount(2);
  await pressRadio('Delete site');

  await pressButton('Back');

  expect(api.state.sites).toHaveLength(1);
});
