import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakeApi } from './api/createFakeApi';
import { renderScreen } from './render';

/** Options are those of createFakeApi. */
export function renderHome(options = {}) {
  return renderScreen('Tabs', { screen: 'Home' }, { api: createFakeApi(options) });
}

export function renderDeviceScreen(name, deviceId, options = {}) {
  return renderScreen(name, { deviceId }, { api: createFakeApi(options) });
}

export async function findTile(deviceId = 'pump-1') {
  return within(await screen.findByTestId(`tile-${deviceId}`));
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await waitFor(() => expect(control).toBeEnabled());
  await userEvent.press(control);
}

export async function pullToRefresh() {
  await act(async () => screen.UNSAFE_getAllByType(RefreshControl)[0].props.onRefresh());
}

/** Waits until `route` has had `count` requests, and returns their bodies. */
export async function waitForBodies(api, route, count = 1) {
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(count));
  return api.getRequests(route).map((request) => request.body);
}
