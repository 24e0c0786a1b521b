import { screen, waitFor } from '@testing-library/react-native';
import { createFakeApi } from './api/createFakeApi';
import { createRoutine } from './api/routineFixtures';
import { pressButton } from './interactions';
import { renderScreen } from './render';

/** Opens the editor on "Water when dry" with `routineFields` changed. */
export async function openEditor(routineFields = {}, apiOptions = {}) {
  const api = createFakeApi({ routines: [createRoutine(routineFields)], ...apiOptions });
  await renderScreen('RoutineEditor', { routineId: 'routine-1' }, { api });
  await screen.findByText('Run log');
  return api;
}

/** Presses Done and waits for the sheet to close. */
export async function finishSheet() {
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Done' })).toBeNull());
}

/** Presses Save, waits for the Automations tab, and returns the routine that the API stored last. */
export async function saveRoutine(api) {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'New routine' });
  return api.state.routines.at(-1);
}
