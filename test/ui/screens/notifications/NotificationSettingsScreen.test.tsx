import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { NotificationSettingsScreen } from '../../../../src/ui/screens/notifications/NotificationSettingsScreen';
import { createFakeApi } from '../../../support/api/createFakeApi';
import { createFakePushGateway } from '../../../support/fakePushGateway';
import { renderComponent } from '../../../support/render';

function renderSettings({ api, push = createFakePushGateway() } = {}) {
  return renderComponent(<NotificationSettingsScreen />, { api, services: { push } });
}

const findSwitch = (name, state) => screen.findByRole('switch', { name, ...state });

test('a switch saves its preference and keeps the other channel', async () => {
  const { api } = await renderSettings();

  await userEvent.press(await findSwitch('Warnings: E-mail', { checked: false }));

  await findSwitch('Warnings: E-mail', { checked: true });
  expect(api.state.user.notificationPreferences.warning).toEqual({ push: true, email: true });
});

test('a failed save is shown and the switch stays as it was', async () => {
  const { api } = await renderSettings();
  api.refuse('PATCH /account', 500, 'internal_error');

  await userEvent.press(await findSwitch(/Messages from routines/));

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(await findSwitch(/Messages from routines/)).toBeChecked();
});

test('switching off both channels of critical alerts gives a warning', async () => {
  await renderSettings();

  await userEvent.press(await findSwitch('Critical alerts: Push notification'));
  await userEvent.press(await findSwitch('Critical alerts: E-mail'));

  expect(
    await screen.findByText(/only see critical alerts while the app is open/),
  ).toBeOnTheScreen();
});

test('a test alert reports each channel', async () => {
  const { api } = await renderSettings();
  api.routes['POST /account/test-alert'] = () => ({ push: 'failed', email: 'sent' });

  await userEvent.press(await screen.findByRole('button', { name: /Send a test alert/ }));

  expect(await screen.findByText(/The push couldn't be sent/)).toBeOnTheScreen();
  expect(screen.getByText('An e-mail is on its way to alex@example.com.')).toBeOnTheScreen();
});

test('a denied permission can be requested again, which registers the token', async () => {
  const push = createFakePushGateway({ permission: 'denied' });
  const { api } = await renderSettings({ push });
  const allowButton = await screen.findByRole('button', { name: 'Allow access' });

  push.permission = 'granted';
  await userEvent.press(allowButton);

  await waitFor(() => expect(screen.queryByText(/Notifications are off/)).toBeNull());
  expect(api.getRequests('PUT /account/push-token').at(-1).body.token).toBe('push-token');
});

test("a blocked permission links to the phone's settings", async () => {
  const { services } = await renderSettings({
    push: createFakePushGateway({ permission: 'blocked' }),
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Open phone settings' }));

  expect(services.openPhoneSettings).toHaveBeenCalled();
});

test('a phone that gives no token is reported', async () => {
  const register = () => Promise.reject(new Error('No push service'));
  await renderSettings({ push: { ...createFakePushGateway(), register } });

  expect(await screen.findByText(/couldn't be set up for push/)).toBeOnTheScreen();
});

test('a server without a push relay is reported', async () => {
  const api = createFakeApi();
  api.state.user.hasPushRelay = false;
  await renderSettings({ api });

  expect(await screen.findByText(/aren't set up on this server/)).toBeOnTheScreen();
});

test('offline, the switches are disabled', async () => {
  const { api } = await renderSettings();
  await findSwitch('Warnings: E-mail');

  await act(async () => api.setReachable(false));

  expect(await findSwitch('Warnings: E-mail', { disabled: true })).toBeOnTheScreen();
});
