import { screen } from '@testing-library/react-native';
import { pressControl, renderDeviceScreen, waitForBodies } from '../../../support/deviceScreens';
import { fillField } from '../../../support/interactions';

const UPDATE_ROUTE = 'PATCH /devices/{id}';
const link = {
  thresholdId: 'threshold-1',
  metric: 'soil_moisture',
  limitType: 'max',
  limit: 60,
  sourceDeviceName: 'Soil probe',
  targetDeviceId: 'pump-1',
  targetDeviceName: 'North Pump',
  isRemovedByZoneChange: true,
};

function renderEditor(failSafeLinks = []) {
  const zones = [
    { id: 'zone-1', siteId: 'site-1', name: 'Field A', kind: 'field' },
    { id: 'zone-2', siteId: 'site-1', name: 'Orchard', kind: 'field' },
  ];
  return renderDeviceScreen('EditDevice', 'pump-1', { zones, failSafeLinks });
}

test('a new name shows on Home after saving', async () => {
  await renderEditor([link]);
  await fillField('Name', ' Well pump ');
  await pressControl('Save');
  expect(await screen.findByRole('switch', { name: 'Well pump' })).toBeOnTheScreen();
});

test('an empty name is refused at the field', async () => {
  await renderEditor();
  await fillField('Name', '  ');
  await pressControl('Save');
  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
});

test('a move names the fail-safe links that it removes before it saves', async () => {
  const { api } = await renderEditor([link]);
  await pressControl('Orchard', 'radio');
  await pressControl('Save');
  await screen.findByText('North Pump no longer switches off');
  expect(screen.getByText('when Soil probe reads above 60 %')).toBeOnTheScreen();
  expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);
  await pressControl('Move and remove links');
  expect(await waitForBodies(api, UPDATE_ROUTE)).toEqual([
    { name: 'North Pump', zoneId: 'zone-2' },
  ]);
});

test('a move that removes no link needs no confirmation', async () => {
  const { api } = await renderEditor([{ ...link, isRemovedByZoneChange: false }]);
  await pressControl('Orchard', 'radio');
  await pressControl('Save');
  expect(await waitForBodies(api, UPDATE_ROUTE)).toMatchObject([{ zoneId: 'zone-2' }]);
});

test('leaving with changes asks first', async () => {
  await renderEditor();
  await fillField('Name', 'Well pump');
  await pressControl('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
