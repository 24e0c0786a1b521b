import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { HistoryScreen } from '../../../../src/ui/screens/history/HistoryScreen';
import { buildSite } from '../../../support/api/accountRoutes';
import { createFakeApi } from '../../../support/api/createFakeApi';
import { createCommandEntry, createReadingEntry } from '../../../support/api/historyFixtures';
import { renderComponent, renderScreen } from '../../../support/render';

function renderHistory(state = {}) {
  return renderComponent(<HistoryScreen />, { api: createFakeApi(state) });
}

async function enterDates(from, to) {
  await userEvent.press(await screen.findByRole('button', { name: 'Last 7 days' }));
  fireEvent.changeText(screen.getByLabelText('From'), from);
  fireEvent.changeText(screen.getByLabelText('To'), to);
}

test.each([
  [{}, 'By hand, Alex · Confirmed'],
  [{ senderName: null }, 'By hand, Former member · Confirmed'],
  [{ source: 'routine', senderName: 'Dawn' }, 'By routine “Dawn” · Confirmed'],
  [{ source: 'routine', senderName: null }, 'By a routine · Confirmed'],
  [{ source: 'failsafe', senderName: null }, 'By the fail-safe · Confirmed'],
  [{ status: 'timeout' }, 'Timed out: no answer'],
  [{ status: 'failed', failure: 'cancelled_by_stop' }, 'Cancelled by a stop'],
])('a command with %j reads "%s"', async (overrides, expected) => {
  await renderHistory({ logEntries: [createCommandEntry(overrides)] });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("the Readings filter adds readings, in the user's units", async () => {
  const api = createFakeApi({ logEntries: [createReadingEntry()] });
  api.state.user.units = 'imperial';
  await renderComponent(<HistoryScreen />, { api });
  await screen.findByText('Nothing on these days');

  await userEvent.press(screen.getByRole('checkbox', { name: 'Readings' }));

  expect(await screen.findByText('Soil probe: 68.0 °F')).toBeOnTheScreen();
});

test('with every filter off, the screen asks what to show', async () => {
  await renderHistory();

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Commands' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Alerts' }));

  expect(screen.getByText('Choose what to show')).toBeOnTheScreen();
});

test('choosing an output shows its own log and its run time', async () => {
  await renderHistory({ logEntries: [createCommandEntry()] });

  await userEvent.press(await screen.findByRole('button', { name: 'All devices' }));
  await userEvent.press(await screen.findByRole('radio', { name: /North Pump/ }));

  expect(await screen.findByText('Switch on')).toBeOnTheScreen();
  expect(screen.getByText('Run time')).toBeOnTheScreen();
});

test('chosen days are requested', async () => {
  const { api } = await renderHistory();
  await enterDates('2026-05-01', '2026-05-03');

  await userEvent.press(screen.getByRole('button', { name: 'Show these days' }));

  await waitFor(() =>
    expect(api.getRequests('GET /sites/{id}/history').at(-1).query).toMatchObject({
      from: '2026-05-01',
      to: '2026-05-03',
    }),
  );
});

test('a reversed date range is explained and cannot be applied', async () => {
  await renderHistory();

  await enterDates('2026-05-03', '2026-05-01');

  expect(screen.getByText('The last day is before the first day.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show these days' })).toBeDisabled();
});

test("the site's time zone is named when the phone's differs", async () => {
  await renderHistory({ sites: [buildSite({ timezone: 'Pacific/Chatham' })] });

  expect(await screen.findByText('Times are in Chatham time')).toBeOnTheScreen();
});

test('offline, a log that is not loaded says why', async () => {
  const { api } = await renderHistory();
  await screen.findByText('Nothing on these days');
  await act(async () => api.setReachable(false));

  await userEvent.press(screen.getByRole('checkbox', { name: 'Readings' }));

  expect(await screen.findByText(/can't be reached/)).toBeOnTheScreen();
});

test("a Viewer sees a sensor's readings on its history screen", async () => {
  const api = createFakeApi({ role: 'viewer', logEntries: [createReadingEntry()] });

  await renderScreen('DeviceHistory', { deviceId: 'sensor-1' }, { api });

  expect(await screen.findByText('20.0 °C')).toBeOnTheScreen();
});
