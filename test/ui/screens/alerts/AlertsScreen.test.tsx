import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AlertsScreen } from '../../../../src/ui/screens/alerts/AlertsScreen';
import { createFakeApi } from '../../../support/api/createFakeApi';
import { createAlert } from '../../../support/api/historyFixtures';
import { renderComponent, renderScreen } from '../../../support/render';

const ACKNOWLEDGE = { name: /^Acknowledge:/ };

function renderAlerts(state) {
  return renderComponent(<AlertsScreen />, { api: createFakeApi(state) });
}

test('without alerts the tab says so', async () => {
  await renderAlerts({});

  expect(await screen.findByText('All quiet')).toBeOnTheScreen();
});

test("alerts are grouped by the site's days", async () => {
  await renderAlerts({
    alerts: [
      createAlert({ id: 'a', at: '2020-09-02T22:30:00Z' }),
      createAlert({ id: 'b', at: '2020-09-02T21:30:00Z' }),
    ],
  });

  expect(await screen.findByRole('heading', { name: '3 Sep 2020' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '2 Sep 2020' })).toBeOnTheScreen();
});

test('the severity filter hides the other alerts', async () => {
  await renderAlerts({
    alerts: [createAlert(), createAlert({ id: 'b', severity: 'critical', title: 'Too hot' })],
  });

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Critical' }));

  expect(await screen.findByText('Too hot')).toBeOnTheScreen();
  expect(screen.queryByText('North Pump is offline')).toBeNull();
});

test('the next page loads at the end of the list', async () => {
  await renderAlerts({
    pageSize: 1,
    alerts: [createAlert(), createAlert({ id: 'b', title: 'Older alert' })],
  });

  expect(await screen.findByText('Older alert')).toBeOnTheScreen();
});

test('an acknowledged alert names the member and is still unresolved', async () => {
  await renderAlerts({ alerts: [createAlert()] });

  await userEvent.press(await screen.findByRole('button', ACKNOWLEDGE));

  expect(await screen.findByText('Still going on. Acknowledged by Alex.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', ACKNOWLEDGE)).toBeNull();
});

test('a refused acknowledgement shows the role error', async () => {
  const { api } = await renderAlerts({ alerts: [createAlert()] });
  api.refuse('POST /alerts/{id}/ack', 403, 'role_required');

  await userEvent.press(await screen.findByRole('button', ACKNOWLEDGE));

  expect(await screen.findByText(/Your role on this site/)).toBeOnTheScreen();
});

test('a resolved alert says when it ended', async () => {
  await renderAlerts({ alerts: [createAlert({ resolvedAt: '2020-09-03T17:20:00Z' })] });

  expect(await screen.findByText('Back online on 3 Sep 2020 at 19:20.')).toBeOnTheScreen();
});

test('a Viewer cannot acknowledge', async () => {
  await renderAlerts({ role: 'viewer', alerts: [createAlert()] });

  expect(await screen.findByText('Not acknowledged yet.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', ACKNOWLEDGE)).toBeNull();
});

test('offline, the alerts stay and cannot be acknowledged', async () => {
  const { api } = await renderAlerts({ alerts: [createAlert()] });
  await screen.findByRole('button', ACKNOWLEDGE);

  await act(async () => api.setReachable(false));

  expect(await screen.findByRole('button', { ...ACKNOWLEDGE, disabled: true })).toBeOnTheScreen();
});

test('a feed that failed to load offers to try again', async () => {
  const api = createFakeApi();
  api.refuse('GET /alerts', 500, 'internal_error');
  await renderComponent(<AlertsScreen />, { api });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('tapping an alert opens its device', async () => {
  await renderScreen(
    'Tabs',
    { screen: 'Alerts' },
    { api: createFakeApi({ alerts: [createAlert()] }) },
  );

  await userEvent.press(await screen.findByRole('button', { name: /No message since/ }));

  expect(await screen.findByRole('heading', { name: 'North Pump' })).toBeOnTheScreen();
});

test('tapping an alert of the whole site opens Home', async () => {
  const api = createFakeApi({ alerts: [createAlert({ deviceId: null })] });
  await renderScreen('Tabs', { screen: 'Alerts' }, { api });

  await userEvent.press(await screen.findByRole('button', { name: /No message since/ }));

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('the alerts that are over are acknowledged together', async () => {
  const resolvedAt = '2020-09-02T22:30:00Z';
  await renderAlerts({
    alerts: [
      createAlert({ id: 'a', resolvedAt }),
      createAlert({ id: 'b', resolvedAt }),
      createAlert(),
    ],
  });

  await userEvent.press(
    await screen.findByRole('button', { name: 'Acknowledge the 2 that are over' }),
  );

  await waitFor(() => expect(screen.getAllByRole('button', ACKNOWLEDGE)).toHaveLength(1));
});
