import { act, screen, userEvent } from '@testing-library/react-native';
import { createFakeApi } from '../../../support/api/createFakeApi';
import {
  createOutcome,
  createRoutine,
  createRun,
  createSequenceOutcome,
  createSkippedRun,
  createStepOutcome,
} from '../../../support/api/routineFixtures';
import { pressButton } from '../../../support/interactions';
import { renderScreen } from '../../../support/render';

const partialRun = createRun({
  result: 'partial',
  actions: [createOutcome({ status: 'failed', reason: 'offline' })],
});

function createApi(routineRuns, role = 'owner') {
  return createFakeApi({ role, routineRuns, routines: [createRoutine()] });
}

function openLog(api) {
  return renderScreen('RoutineRuns', { routineId: 'routine-1' }, { api });
}

test('explains the newest run without a tap', async () => {
  await openLog(createApi([partialRun]));
  expect(await screen.findByText('Soil probe at 22.0 %')).toBeOnTheScreen();
  expect(screen.getByText('Failed: North Pump was offline')).toBeOnTheScreen();
});

test('expands an older run to the value that each condition saw', async () => {
  await openLog(createApi([createRun(), createSkippedRun({ id: 'run-0' })]));
  await pressButton(/^Skipped: 8 mm of rain due/);
  expect(screen.getByText('Did not pass: 8 mm of rain due')).toBeOnTheScreen();
});

test('lists each valve of a sequence with its times', async () => {
  const times = { startedAt: '2026-09-10T03:41:00Z', endsAt: '2026-09-10T03:56:00Z' };
  const actions = [createSequenceOutcome([createStepOutcome('East', times)])];
  await openLog(createApi([createRun({ actions })]));
  expect(await screen.findByText('Done · 05:41–05:56')).toBeOnTheScreen();
});

test('loads older runs at the end of the list', async () => {
  const api = createApi([]);
  api.routes['GET /routines/{id}/runs'] = ({ query }) =>
    query.cursor
      ? { items: [createSkippedRun({ id: 'run-0' })], nextCursor: null }
      : { items: [createRun()], nextCursor: 'page-2' };
  await openLog(api);
  expect(await screen.findByText('Skipped: 8 mm of rain due')).toBeOnTheScreen();
});

describe('Run now', () => {
  test('repeats a partial run after a confirmation', async () => {
    await openLog(createApi([partialRun]));
    await pressButton('Run now');
    await screen.findByText('Run “Water when dry” now?');
    await userEvent.press(screen.getAllByRole('button', { name: 'Run now' }).at(-1));
    expect(await screen.findByText('Run by Alex')).toBeOnTheScreen();
  });

  test.each([
    ['after a successful run', createRun(), 'owner'],
    ['to a Viewer', partialRun, 'viewer'],
  ])('is not offered %s', async (_description, run, role) => {
    await openLog(createApi([run], role));
    await screen.findByText('Soil probe at 22.0 %');
    expect(screen.queryByRole('button', { name: 'Run now' })).toBeNull();
  });

  test('is disabled while offline', async () => {
    const { api } = await openLog(createApi([partialRun]));
    await screen.findByText('Soil probe at 22.0 %');
    await act(async () => api.setReachable(false));
    await screen.findByText("You're offline");
    expect(screen.getByRole('button', { name: 'Run now' })).toBeDisabled();
  });
});

test('says when there are no runs', async () => {
  await openLog(createApi([]));
  expect(await screen.findByText('No runs yet')).toBeOnTheScreen();
});

test('offers to try again after a failure', async () => {
  const api = createApi([]);
  api.refuse('GET /routines/{id}/runs', 500, 'internal_error');
  await openLog(api);
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test("follows another member's change to the routine", async () => {
  const { api } = await openLog(createApi([partialRun]));
  await screen.findByText('Soil probe at 22.0 %');

  api.state.routines[0].name = 'Water the orchard';

  expect(await screen.findByText('Water the orchard')).toBeOnTheScreen();
});
