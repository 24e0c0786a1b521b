import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { AlertBanner } from '../../../../src/ui/screens/alerts/AlertBanner';
import { AlertsTabBadge } from '../../../../src/ui/screens/alerts/AlertsTabBadge';
import { buildSite } from '../../../support/api/accountRoutes';
import { createFakeApi } from '../../../support/api/createFakeApi';
import { createAlert } from '../../../support/api/historyFixtures';
import { renderComponent } from '../../../support/render';

const createCriticalAlert = (overrides) =>
  createAlert({ id: 'critical', severity: 'critical', title: 'Too hot', ...overrides });

function renderBanner(state) {
  return renderComponent(<AlertBanner />, { api: createFakeApi(state) });
}

test('a critical alert outranks a newer warning and cannot be dismissed', async () => {
  await renderBanner({ alerts: [createAlert(), createCriticalAlert()] });

  expect(await screen.findByRole('alert')).toHaveTextContent(/Too hot/);
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
});

test('acknowledging from the banner removes it', async () => {
  await renderBanner({ alerts: [createCriticalAlert()] });

  await userEvent.press(await screen.findByRole('button', { name: 'View' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Acknowledge: Too hot' }));

  await waitFor(() => expect(screen.queryByText('Too hot')).toBeNull());
});

test("a critical alert of another site is shown with that site's name", async () => {
  await renderBanner({
    sites: [buildSite(), buildSite({ id: 'site-2', name: 'Hill Farm' })],
    alerts: [createCriticalAlert({ siteId: 'site-2' })],
  });

  expect(await screen.findByText('Hill Farm: Too hot')).toBeOnTheScreen();
});

test('one dismissal removes the new alerts from the banner of every screen', async () => {
  const api = createFakeApi({ alerts: [createAlert(), createAlert({ id: 'b' })] });
  await renderComponent(
    <>
      <AlertBanner />
      <AlertBanner />
    </>,
    { api },
  );
  expect(await screen.findAllByText('And 1 more new alert.')).toHaveLength(2);

  await userEvent.press(screen.getAllByRole('button', { name: 'Dismiss' })[0]);

  expect(screen.queryAllByRole('alert')).toEqual([]);
});

test('of the info alerts, only a routine message is shown by default', async () => {
  await renderBanner({
    alerts: [
      createAlert({ severity: 'info', kind: 'routine_failed' }),
      createAlert({
        id: 'b',
        severity: 'info',
        kind: 'routine_notification',
        message: 'Frost tonight',
      }),
    ],
  });

  expect(await screen.findByText('Frost tonight')).toBeOnTheScreen();
});

test('the tab badge counts the alerts to acknowledge', async () => {
  const api = createFakeApi({ alerts: [createAlert(), createCriticalAlert()] });
  await renderComponent(<AlertsTabBadge />, { api });

  expect(await screen.findByLabelText('2 alerts to acknowledge')).toHaveTextContent('2');
});
