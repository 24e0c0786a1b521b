import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildSite } from '../../../support/api/accountRoutes';
import { createFakeApi } from '../../../support/api/createFakeApi';
import { createAlert } from '../../../support/api/historyFixtures';
import { createFakePushGateway } from '../../../support/fakePushGateway';
import { renderApp, renderScreen } from '../../../support/render';

const createTap = (data) => ({ title: '', body: '', data, isOpened: true });
const createTwoSiteApi = () =>
  createFakeApi({ sites: [buildSite(), buildSite({ id: 'site-2', name: 'Hill Farm' })] });

test.each([
  ['granted', 'push-token'],
  ['denied', null],
])('with permission %s, the token %s is registered', async (permission, token) => {
  const { api } = await renderApp({ services: { push: createFakePushGateway({ permission }) } });

  await waitFor(() =>
    expect(api.getRequests('PUT /account/push-token').at(-1)?.body).toEqual({
      token,
      platform: Platform.OS,
    }),
  );
});

test('a push in the foreground shows its alert and opens nothing', async () => {
  const push = createFakePushGateway();
  const { api } = await renderApp({ services: { push } });
  await screen.findByText('North Pump');
  api.state.alerts.push(createAlert());

  await act(async () =>
    push.emit({ ...createTap({ siteId: 'site-1', deviceId: 'pump-1' }), isOpened: false }),
  );

  expect(await screen.findByText('North Pump is offline')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('the tap that started the app opens its device', async () => {
  const launchMessage = createTap({ siteId: 'site-1', deviceId: 'pump-1' });

  await renderApp({ services: { push: createFakePushGateway({ launchMessage }) } });

  expect(await screen.findByRole('heading', { name: 'North Pump' })).toBeOnTheScreen();
});

test('the tap that started the app switches to its site', async () => {
  const push = createFakePushGateway({ launchMessage: createTap({ siteId: 'site-2' }) });

  await renderApp({ api: createTwoSiteApi(), services: { push } });

  expect(await screen.findByText('Hill Farm')).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Alerts', selected: true })).toBeOnTheScreen();
});

test('a tap for another site closes the screens of the current one', async () => {
  const push = createFakePushGateway();
  await renderScreen(
    'DeviceHistory',
    { deviceId: 'pump-1' },
    { api: createTwoSiteApi(), services: { push } },
  );
  await screen.findByRole('heading', { name: 'History' });

  await act(async () => push.emit(createTap({ siteId: 'site-2' })));

  expect(await screen.findByText('Hill Farm')).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Alerts', selected: true })).toBeOnTheScreen();
});

test('a tap for a site that the user has left opens nothing', async () => {
  const launchMessage = createTap({ siteId: 'former-site', deviceId: 'pump-1' });

  await renderApp({ services: { push: createFakePushGateway({ launchMessage }) } });

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
