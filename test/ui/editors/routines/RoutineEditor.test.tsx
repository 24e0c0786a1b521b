import { act, screen, within } from '@testing-library/react-native';
import { createFakeApi } from '../../../support/api/createFakeApi';
import { getTimeFromNow } from '../../../support/api/deviceFixtures';
import { drySoilTrigger, morningTrigger, pumpAction } from '../../../support/api/routineFixtures';
import { fillField, pressButton, pressRadio } from '../../../support/interactions';
import { renderScreen } from '../../../support/render';
import { finishSheet, openEditor, saveRoutine } from '../../../support/routineEditor';

async function renameRoutine(name) {
  await pressButton('Rename');
  await fillField('Name', name);
  await finishSheet();
}

describe('draft', () => {
  test('asks before it is discarded, and saves nothing', async () => {
    const api = await openEditor();
    await renameRoutine('Drip line');
    await pressButton('Back');
    await pressButton('Discard');
    await screen.findByRole('tab', { name: 'Automations' });
    expect(api.getRequests('PATCH /routines/{id}')).toEqual([]);
  });

  test('shows in the list once saved', async () => {
    const api = await openEditor();
    await renameRoutine('Drip line');
    await saveRoutine(api);
    expect(await screen.findByRole('switch', { name: 'Drip line' })).toBeOnTheScreen();
  });

  test('saves the cooldown', async () => {
    const api = await openEditor();
    await pressButton(/^Wait between runs/);
    await fillField('At least', '90');
    await finishSheet();
    expect((await saveRoutine(api)).cooldownMin).toBe(90);
  });

  test('needs a trigger and an action', async () => {
    await renderScreen('RoutineEditor', {});
    await pressButton('Save');
    expect(await screen.findByText('Choose what starts this routine')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one action')).toBeOnTheScreen();
  });

  test('is kept after a refusal, which shows at the row concerned', async () => {
    const api = await openEditor({ actions: [{ type: 'notify', message: 'Dry' }, pumpAction] });
    const code = 'device_routine_limit_reached';
    const errors = [{ path: 'actions.1.deviceId', code, message: code }];
    api.refuse('PATCH /routines/{id}', 409, code, { errors });
    await renameRoutine('Drip line');
    await pressButton('Save');
    const row = screen.getByRole('button', { name: /^North Pump on for/ });
    expect(await within(row).findByText(/already in 20 routines/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Drip line' })).toBeOnTheScreen();
  });
});

test('lets a routine that lost its sensor choose another', async () => {
  const api = await openEditor({
    enabled: false,
    trigger: { ...drySoilTrigger, deviceId: 'removed-sensor' },
    disabledReason: { type: 'trigger_device_removed', deviceName: 'Old probe' },
  });
  await pressButton(/Removed device/);
  await pressRadio(/Soil probe/);
  await finishSheet();
  expect((await saveRoutine(api)).trigger).toEqual(drySoilTrigger);
});

describe('preview', () => {
  test('counts the firings of last week', async () => {
    const point = { at: getTimeFromNow(-60), min: 20, avg: 22, max: 24 };
    const { replay } = createFakeApi().state.routinePreview;
    const routinePreview = { nextRuns: [], replay: { ...replay, points: [point], firingCount: 4 } };
    await openEditor({}, { routinePreview });
    expect(await screen.findByText('Would have triggered 4 times last week')).toBeOnTheScreen();
  });

  test("lists the next runs in the site's time zone", async () => {
    const routinePreview = { nextRuns: ['2040-07-01T05:00:00Z'], replay: null };
    await openEditor({ trigger: morningTrigger }, { routinePreview });
    expect(await screen.findByText('1 Jul 2040 at 07:00')).toBeOnTheScreen();
  });
});

describe('saved routine', () => {
  test('pauses for 2 days', async () => {
    const api = await openEditor();
    await pressButton('Pause');
    await pressButton(/^Pause for 2 days/);
    await screen.findByRole('button', { name: 'Resume now' });
    expect(api.getRequests('POST /routines/{id}/pause')[0].body).toEqual({ days: 2 });
  });

  test('resumes', async () => {
    await openEditor({ pausedUntil: getTimeFromNow(600) });
    await pressButton('Resume now');
    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('is duplicated as a new routine', async () => {
    const api = await openEditor();
    await pressButton('Duplicate');
    await screen.findByRole('heading', { name: 'Water when dry (copy)' });
    await saveRoutine(api);
    expect(api.state.routines.map(({ name }) => name)).toEqual([
      'Water when dry',
      'Water when dry (copy)',
    ]);
  });

  test('is deleted only after a confirmation', async () => {
    const api = await openEditor();
    await pressButton('Delete routine');
    expect(api.state.routines).toHaveLength(1);
    await pressButton('Delete');
    expect(await screen.findByText('Put the daily jobs on autopilot')).toBeOnTheScreen();
  });
});

test('is read-only for a Viewer', async () => {
  await openEditor({}, { role: 'viewer' });
  expect(screen.getByText('North Pump on for 20 min')).toBeOnTheScreen();
  const controlNames = /Save|Test now|Rename|Add a|North Pump|Delete|Duplicate|Pause/;
  expect(screen.queryAllByRole('button', { name: controlNames })).toEqual([]);
});

test('cannot save or test while offline', async () => {
  const api = await openEditor();
  await act(async () => api.setReachable(false));
  await screen.findByText("You're offline");
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Test now' })).toBeDisabled();
});

test('says when the routine no longer exists', async () => {
  await renderScreen('RoutineEditor', { routineId: 'deleted-routine' });
  expect(await screen.findByText(/no longer here/)).toBeOnTheScreen();
});
