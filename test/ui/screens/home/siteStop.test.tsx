import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../support/api/createFakeApi';
import {
  createDevice,
  createStoppedFields,
  createUnconfirmedCommand,
} from '../../../support/api/deviceFixtures';
import { pressControl, renderHome, waitForBodies } from '../../../support/deviceScreens';
import { renderScreen } from '../../../support/render';

const STOP_ROUTE = 'POST /sites/{id}/estop';
const createFan = () =>
  createDevice({ id: 'fan-1', name: 'Roof fan', kind: 'fan', isLifeSupport: true });

test.each([
  ['Stop everything', true],
  ['Stop all but life support', false],
])('a Viewer can choose "%s"', async (buttonName, includeLifeSupport) => {
  const { api } = await renderHome({ role: 'viewer', devices: [createDevice(), createFan()] });
  await pressControl('Emergency stop');
  await screen.findByText('Stock or plants depend on Roof fan.');
  await pressControl(buttonName);
  expect(await waitForBodies(api, STOP_ROUTE)).toEqual([{ includeLifeSupport }]);
});

test('a site without life support has one kind of stop', async () => {
  await renderHome();
  await pressControl('Emergency stop');
  await screen.findByRole('button', { name: 'Stop everything' });
  expect(screen.queryByRole('button', { name: 'Stop all but life support' })).toBeNull();
});

test('an unconfirmed stop names the device that may still run', async () => {
  await renderHome();
  await pressControl('Emergency stop');
  await pressControl('Stop everything');
  expect(await screen.findByText('May still be running: North Pump')).toBeOnTheScreen();
});

test('a stop that the server fails to answer says to stop at the devices', async () => {
  const { api } = await renderHome();
  api.refuse(STOP_ROUTE, 500, 'internal_error');
  await pressControl('Emergency stop');
  await pressControl('Stop everything');
  await screen.findByText(/may not have gone through. Try again, or stop at the devices/);
  expect(screen.getByRole('button', { name: 'Stop everything' })).toBeEnabled();
});

test('an Operator clears the site after a confirmation', async () => {
  await renderHome({ role: 'operator', devices: [createDevice(createStoppedFields())] });
  await pressControl('Clear');
  await pressControl('Clear the stop');
  expect(await screen.findByText('Clearing…')).toBeOnTheScreen();
});

test('an unanswered clear names its device', async () => {
  const unconfirmedCommand = createUnconfirmedCommand('clear_estop', 'timeout');
  await renderHome({ devices: [createDevice({ ...createStoppedFields(), unconfirmedCommand })] });
  expect(await screen.findByText("North Pump didn't confirm the clear.")).toBeOnTheScreen();
});

test('a Viewer cannot clear', async () => {
  await renderHome({ role: 'viewer', devices: [createDevice(createStoppedFields())] });
  await screen.findByText('1 device is stopped');
  expect(screen.queryByRole('button', { name: 'Clear' })).toBeNull();
});

test('a stop can be sent again while its request stalls', async () => {
  const { api } = await renderHome();
  api.routes[STOP_ROUTE] = () => new Promise(() => undefined);
  await pressControl('Emergency stop');
  await pressControl('Stop everything');
  await pressControl('Stop everything');
  expect(await waitForBodies(api, STOP_ROUTE, 2)).toHaveLength(2);
});

test('life support can be spared when the dashboard failed to load', async () => {
  const api = createFakeApi();
  api.refuse('GET /sites/{id}/dashboard', 500, 'internal_error');
  await renderScreen('Tabs', { screen: 'Home' }, { api });
  await pressControl('Emergency stop');
  await pressControl('Stop all but life support');
  expect(await waitForBodies(api, STOP_ROUTE)).toEqual([{ includeLifeSupport: false }]);
});

test('the sheet has no Cancel button for the second tap of a double tap to hit', async () => {
  await renderHome();
  await pressControl('Emergency stop');
  await screen.findByText('Nothing stops until you press a red button.');
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});
