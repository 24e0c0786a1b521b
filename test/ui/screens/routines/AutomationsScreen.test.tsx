import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeApi } from '../../../support/api/createFakeApi';
import { getTimeFromNow } from '../../../support/api/deviceFixtures';
import {
  createRoutine,
  createRun,
  createSkippedRun,
  morningTrigger,
} from '../../../support/api/routineFixtures';
import { pressButton } from '../../../support/interactions';
import { renderScreen } from '../../../support/render';

const sequenceProgress = {
  runId: 'run-1',
  phase: 'watering',
  stepIndex: 1,
  stepCount: 3,
  deviceName: 'West valve',
  stepStartedAt: getTimeFromNow(-3),
  stepEndsAt: getTimeFromNow(12),
  isStopping: false,
};

function openTab(api) {
  return renderScreen('Tabs', { screen: 'Automations' }, { api });
}

async function openList(routineFields = {}, apiOptions = {}) {
  const api = createFakeApi({ routines: [createRoutine(routineFields)], ...apiOptions });
  await openTab(api);
  await screen.findByText('Water when dry');
  return api;
}

test('shows a routine as one sentence', async () => {
  await openList();
  expect(
    screen.getByText('Soil moisture is below 25 % for 10 min: North Pump on for 20 min'),
  ).toBeOnTheScreen();
});

test('shows the last result with its reason, and the next run', async () => {
  const lastRun = createSkippedRun();
  await openList({ trigger: morningTrigger, lastRun, nextRunAt: getTimeFromNow(90) });
  expect(screen.getByText(/^Skipped \w+ at \d\d:\d\d: 8 mm of rain due$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Next run \d\d:\d\d$/)).toBeOnTheScreen();
});

test('says why a routine was switched off', async () => {
  const disabledReason = { type: 'last_action_removed', deviceName: 'Old pump' };
  await openList({ enabled: false, actions: [], disabledReason });
  expect(screen.getByText(/^Switched off because Old pump was removed/)).toBeOnTheScreen();
});

test('opens the run log in one tap', async () => {
  await openList({}, { routineRuns: [createSkippedRun()] });
  await pressButton(/^Run log of Water when dry/);
  expect(await screen.findByText('Skipped: 8 mm of rain due')).toBeOnTheScreen();
});

describe('switch', () => {
  test('switches the routine off', async () => {
    await openList();
    await userEvent.press(screen.getByRole('switch', { name: 'Water when dry' }));
    await waitFor(() =>
      expect(screen.getByRole('switch', { name: 'Water when dry' })).not.toBeChecked(),
    );
  });

  test('stays as it was after a refusal', async () => {
    const api = await openList();
    api.refuse('PATCH /routines/{id}', 403, 'role_required');
    await userEvent.press(screen.getByRole('switch', { name: 'Water when dry' }));
    await screen.findByText(/Your role on this site/);
    expect(screen.getByRole('switch', { name: 'Water when dry' })).toBeChecked();
  });

  test('is disabled while offline', async () => {
    const api = await openList();
    await act(async () => api.setReachable(false));
    await screen.findByText("You're offline");
    expect(screen.getByRole('switch', { name: 'Water when dry' })).toBeDisabled();
  });
});

describe('running sequence', () => {
  test('shows the open valve', async () => {
    await openList({ sequenceProgress });
    expect(screen.getByText(/^West valve · \d+ min left$/)).toBeOnTheScreen();
    expect(screen.getByText('Valve 2 of 3')).toBeOnTheScreen();
  });

  test('does not count down while offline', async () => {
    const api = await openList({ sequenceProgress });
    await act(async () => api.setReachable(false));
    expect(await screen.findByText('Was at West valve when last seen')).toBeOnTheScreen();
  });

  test('stops in one tap', async () => {
    await openList({ sequenceProgress }, { routineRuns: [createRun({ result: null })] });
    await pressButton('Stop Water when dry');
    expect(await screen.findByText(/^Stopped early/)).toBeOnTheScreen();
  });
});

test('has no controls for a Viewer', async () => {
  await openList({ sequenceProgress }, { role: 'viewer' });
  expect(screen.queryByRole('switch', { name: 'Water when dry' })).toBeNull();
  expect(screen.queryByRole('button', { name: /New routine|Stop Water/ })).toBeNull();
});

test('tells a Viewer who sets up routines when there are none', async () => {
  await openTab(createFakeApi({ role: 'viewer' }));
  expect(await screen.findByText(/an Owner or Operator sets up/)).toBeOnTheScreen();
});

test('loads again after a failure', async () => {
  const api = createFakeApi({ routines: [createRoutine()] });
  const listRoutines = api.routes['GET /routines'];
  api.refuse('GET /routines', 500, 'internal_error');
  await openTab(api);
  await screen.findByText("Couldn't load this");
  api.routes['GET /routines'] = listRoutines;
  await pressButton('Try again');
  expect(await screen.findByText('Water when dry')).toBeOnTheScreen();
});
