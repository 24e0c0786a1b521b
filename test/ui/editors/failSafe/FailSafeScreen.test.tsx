import { screen } from '@testing-library/react-native';
import { createDevice } from '../../../support/api/deviceFixtures';
import { pressControl, renderDeviceScreen, waitForBodies } from '../../../support/deviceScreens';
import { fillField } from '../../../support/interactions';

const UPDATE_ROUTE = 'PATCH /devices/{id}';

function renderEditor(fields = {}, role = 'operator') {
  return renderDeviceScreen('FailSafe', 'pump-1', { devices: [createDevice(fields)], role });
}

test('saves every setting', async () => {
  const { api } = await renderEditor();
  await pressControl(/^Carry on/, 'radio');
  await pressControl(/^Life support/, 'switch');
  await pressControl(/^Limit how long/, 'switch');
  await fillField('Longest run', '90');
  await fillField('Reports every', '30');
  await pressControl('Save');
  expect(await waitForBodies(api, UPDATE_ROUTE)).toEqual([
    { failSafe: 'hold', isLifeSupport: true, maxRunDurationMin: 90, heartbeatSec: 30 },
  ]);
});

test('switching the run limit off removes it, whatever its field held', async () => {
  const { api } = await renderEditor({ maxRunDurationMin: 45 });
  await fillField('Longest run', '0');
  await pressControl(/^Limit how long/, 'switch');
  await pressControl('Save');
  expect(await waitForBodies(api, UPDATE_ROUTE)).toMatchObject([{ maxRunDurationMin: null }]);
});

test.each([
  ['Reports every', '5', /10 to 3600/],
  ['Longest run', '1441', /1 to 1440/],
])('"%s" refuses %s at the field', async (label, text, expectedError) => {
  await renderEditor({ maxRunDurationMin: 45 });
  await fillField(label, text);
  await pressControl('Save');
  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('a refused save is also reported beside the button', async () => {
  await renderEditor();
  await fillField('Reports every', '5');
  await pressControl('Save');
  expect(await screen.findByText(/Some of this isn't valid/)).toBeOnTheScreen();
});

test('warns about life support that switches off without a network', async () => {
  await renderEditor({ isLifeSupport: true });
  expect(await screen.findByText(/life support, but will switch off/)).toBeOnTheScreen();
});

test('says that it waits for the device until the settings are confirmed', async () => {
  await renderEditor({ isConfigConfirmed: false });
  expect(await screen.findByText('Waiting for the device')).toBeOnTheScreen();
});

test('a Viewer only reads the settings', async () => {
  await renderEditor({}, 'viewer');
  expect(await screen.findByRole('radio', { name: /^Carry on/ })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
