import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { buildSite } from '../support/api/accountRoutes';
import { createFakeApi } from '../support/api/createFakeApi';
import { renderApp, renderComponent } from '../support/render';

async function waitUntilCached(storage) {
  await waitFor(() =>
    expect(storage.entries.get('account:user-1:queries')).toContain('North Pump'),
  );
}

test('shows the offline banner when the server becomes unreachable', async () => {
  const { api } = await renderApp();

  await act(async () => api.setReachable(false));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('refreshes its data when the server is reachable again', async () => {
  const { api } = await renderApp();
  await act(async () => api.setReachable(false));
  api.state.sites = [buildSite({ name: 'Renamed Farm' })];

  await act(async () => api.setReachable(true));

  expect(await screen.findByText('Renamed Farm')).toBeOnTheScreen();
  expect(screen.queryByText("You're offline")).toBeNull();
});

test('a return to the foreground probes the server at once', async () => {
  AppState.addEventListener.mockClear();
  const { api } = await renderApp({ isSignedIn: false });
  const probeCount = api.getRequests('GET /health').length;

  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(api.getRequests('GET /health')).toHaveLength(probeCount + 1);
});

test('shows cached values after a cold start without a network', async () => {
  const { api, services } = await renderApp();
  await waitUntilCached(services.storage);
  screen.unmount();
  api.setReachable(false);

  await renderApp({ api, services });

  expect(await screen.findByText(/^Showing values from \d\d:\d\d/)).toBeOnTheScreen();
  expect(screen.getByText('North Pump')).toBeOnTheScreen();
});

test('offers a retry when the first start has neither a network nor a cache', async () => {
  const api = createFakeApi();
  api.setReachable(false);

  await renderApp({ api });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test("a 401 signs out and clears the account's data from the phone", async () => {
  const { api, services } = await renderApp();
  await waitUntilCached(services.storage);
  api.refuse('GET /health', 401, 'unauthenticated');

  await act(async () => api.setReachable(true));

  expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  expect(await services.tokenStore.read()).toBeNull();
  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('a removed member returns to a site that they still have', async () => {
  const otherSite = buildSite({ id: 'site-2', name: 'Hill House' });
  const { api } = await renderApp({ api: createFakeApi({ sites: [buildSite(), otherSite] }) });
  await userEvent.press(await screen.findByRole('button', { name: 'Settings' }));
  api.state.sites = [otherSite];
  api.refuse('GET /sites/{id}/dashboard', 404, 'not_found');

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: 'Hill House, switch site' })).toBeOnTheScreen();
  expect(screen.getByText('You no longer have access to Willow Creek')).toBeOnTheScreen();
});

test('a render error shows a recovery screen that reloads the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isBroken = true;
  function FailingScreen() {
    if (isBroken) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  await renderComponent(<FailingScreen />);
  const reloadButton = await screen.findByRole('button', { name: 'Reload Steading' });
  consoleError.mockRestore();
  isBroken = false;

  await userEvent.press(reloadButton);

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
