import { act, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../support/api/createFakeApi';
import { pressControl } from '../../../support/deviceScreens';
import { fillField } from '../../../support/interactions';
import { renderScreen } from '../../../support/render';

function renderZones(options = {}) {
  return renderScreen('Zones', undefined, { api: createFakeApi({ role: 'operator', ...options }) });
}

test('a new zone is listed with its kind and device count', async () => {
  await renderZones();
  await pressControl('Add a zone');
  await fillField('Zone name', 'Hen house');
  await pressControl('Room', 'radio');
  await pressControl('Create zone');
  const row = await screen.findByRole('button', { name: 'Hen house' });
  expect(row).toHaveTextContent(/Room.*No devices/);
});

test('a name that is taken is refused at the field', async () => {
  const { api } = await renderZones();
  api.refuse('POST /sites/{id}/zones', 409, 'zone_name_taken');
  await pressControl('Add a zone');
  await fillField('Zone name', 'Field A');
  await pressControl('Create zone');
  expect(await screen.findByText('You already have a zone with this name')).toBeOnTheScreen();
});

test('a zone can be renamed', async () => {
  await renderZones();
  await pressControl(/^Field A/);
  await fillField('Zone name', 'Top field');
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: 'Top field' })).toBeOnTheScreen();
});

test('a zone with devices cannot be deleted', async () => {
  await renderZones();
  await pressControl(/^Field A/);
  expect(await screen.findByRole('button', { name: /remove its 2 devices first/ })).toBeDisabled();
});

test('an empty zone is deleted after a confirmation', async () => {
  await renderZones({ devices: [] });
  await pressControl(/^Field A/);
  await pressControl('Delete zone');
  await screen.findByText('Delete Field A?');
  await pressControl('Delete zone');
  expect(await screen.findByText('No zones yet')).toBeOnTheScreen();
});

test('a Viewer only reads the list', async () => {
  await renderZones({ role: 'viewer' });
  await screen.findByText('2 devices');
  expect(screen.queryByRole('button', { name: /Add a zone|Field A/ })).toBeNull();
});

test('no zone can be added while offline', async () => {
  const { api } = await renderZones();
  await screen.findByText('2 devices');
  await act(async () => api.setReachable(false));
  expect(screen.getByRole('button', { name: 'Add a zone' })).toBeDisabled();
});
