import { screen } from '@testing-library/react-native';
import {
  createDevice,
  createRunningFields,
  createUnconfirmedCommand,
  LOCKOUT,
} from '../../../support/api/deviceFixtures';
import { settleCommand } from '../../../support/api/deviceRoutes';
import { findTile, pressControl, renderHome, waitForBodies } from '../../../support/deviceScreens';

const COMMAND_ROUTE = 'POST /devices/{id}/commands';

async function switchPump(api) {
  await pressControl('North Pump', 'switch');
  return waitForBodies(api, COMMAND_ROUTE);
}

test('a tile shows sending, and on only after the ack', async () => {
  const { api } = await renderHome({ role: 'operator' });
  expect(await switchPump(api)).toEqual([{ action: 'on' }]);
  const tile = await findTile();
  await tile.findByText('Sending…');
  expect(tile.getByRole('switch')).not.toBeChecked();

  settleCommand(api.state, { status: 'acked' }, createRunningFields());
  await tile.findByText(/^On since /);
  expect(tile.getByRole('switch')).toBeChecked();
});

test('a command carries an idempotency key', async () => {
  const { api } = await renderHome();
  await switchPump(api);
  expect(api.getRequests(COMMAND_ROUTE)[0].headers['idempotency-key']).toBe('uuid-1');
});

test('a switch gives haptic feedback', async () => {
  const { api, services } = await renderHome();
  await switchPump(api);
  expect(services.haptics.playToggle).toHaveBeenCalledTimes(1);
});

test('a timeout shows an error and is not retried', async () => {
  const { api } = await renderHome();
  await switchPump(api);
  settleCommand(api.state, { status: 'timeout' });
  await screen.findByText('No answer from North Pump. It may not have switched.');
  await (await findTile()).findByText('No answer');
  expect(api.getRequests(COMMAND_ROUTE)).toHaveLength(1);
});

test('a command that the device rejects shows an error', async () => {
  const { api } = await renderHome();
  await switchPump(api);
  settleCommand(api.state, { status: 'failed', failure: 'rejected_by_device' });
  expect(await screen.findByText(/North Pump refused the command/)).toBeOnTheScreen();
});

test.each([
  [409, 'device_offline', /offline, so it can't be started/],
  [409, 'device_estopped', /Clear the stop first/],
  [409, 'device_locked_out', /locked out .* Greenhouse reached 38.4 °C/],
  [403, 'role_required', /Your role on this site doesn't allow that/],
])("a %i %s is shown in the user's words", async (status, code, expectedText) => {
  const { api } = await renderHome();
  api.refuse(COMMAND_ROUTE, status, code, { params: LOCKOUT });
  await switchPump(api);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['is offline', { ...createRunningFields(), status: 'offline' }],
  ['is locked out', { ...createRunningFields(), lockout: LOCKOUT }],
  ['has a pending start', { unconfirmedCommand: createUnconfirmedCommand('on') }],
])('the switch sends off to a device that may be on and %s', async (_, fields) => {
  const { api } = await renderHome({ devices: [createDevice(fields)] });
  expect(await switchPump(api)).toEqual([{ action: 'off' }]);
});

test('the switch is disabled until the server has stored the start', async () => {
  const { api } = await renderHome();
  api.routes[COMMAND_ROUTE] = () => new Promise(() => undefined);
  await switchPump(api);
  expect((await findTile()).getByRole('switch')).toBeDisabled();
});
