import { screen } from '@testing-library/react-native';
import {
  createDevice,
  createReading,
  createRunningFields,
  createSensor,
  createStoppedFields,
  createUnconfirmedCommand,
  getTimeFromNow,
  LOCKOUT,
} from '../../../support/api/deviceFixtures';
import { findTile, pressControl, renderHome } from '../../../support/deviceScreens';

const running = createRunningFields();
const unansweredOff = createUnconfirmedCommand('off', 'timeout');

test.each([
  ['Off', 'Online · 0.0 A', {}],
  [/^On since /, 'Online · 0.0 A', running],
  ['Sending…', 'Online · 0.0 A', { unconfirmedCommand: createUnconfirmedCommand('on') }],
  ['No answer', /^Still on/, { ...running, unconfirmedCommand: unansweredOff }],
  [/^Offline since /, /^May be on/, { ...running, status: 'offline' }],
  ['Fault', '0.0 A', { status: 'fault', fault: 'overcurrent' }],
  ['Locked out', 'Online · 0.0 A', { lockout: LOCKOUT }],
  ['Emergency stopped', /^Online · stopped .+ · 0\.0 A$/, createStoppedFields()],
  ['Stop not confirmed', 'May be running · 0.0 A', createStoppedFields({ isConfirmed: false })],
])('a tile says %s and %s', async (stateText, detailText, fields) => {
  await renderHome({ devices: [createDevice(fields)] });
  const tile = await findTile();
  expect(tile.getByText(stateText)).toBeOnTheScreen();
  expect(tile.getByText(detailText)).toBeOnTheScreen();
});

test('a timed run shows its remaining time', async () => {
  await renderHome({
    devices: [createDevice(createRunningFields({ endsAt: getTimeFromNow(13.9) }))],
  });
  expect((await findTile()).getByText('On · 14 min left')).toBeOnTheScreen();
});

test('a device without a first message cannot be started', async () => {
  await renderHome({ devices: [createDevice({ status: 'pending', lastSeenAt: null })] });
  const tile = await findTile();
  expect(tile.getByText('Not connected yet')).toBeOnTheScreen();
  expect(tile.getByRole('switch')).toBeDisabled();
});

test('a sensor tile shows every reading with its unit', async () => {
  await renderHome();
  const tile = await findTile('sensor-1');
  expect(tile.getByText('21.5 %')).toBeOnTheScreen();
  expect(tile.getByText('Soil moisture · 16.4 °C')).toBeOnTheScreen();
});

test('a stale main reading says since when', async () => {
  const latestReadings = [createReading('soil_moisture', 30, { isStale: true })];
  await renderHome({ devices: [createSensor({ latestReadings })] });
  expect((await findTile('sensor-1')).getByText(/^No reading since /)).toBeOnTheScreen();
});

test('an unresolved alert is named on the tile', async () => {
  await renderHome({ devices: [createSensor({ alertSeverity: 'critical' })] });
  expect((await findTile('sensor-1')).getByText('Critical alert')).toBeOnTheScreen();
});

test('a Viewer sees no switch', async () => {
  await renderHome({ role: 'viewer' });
  expect((await findTile()).queryByRole('switch')).toBeNull();
});

test('pressing a tile opens the device and sends no command', async () => {
  const { api } = await renderHome();
  await pressControl(/^North Pump/);
  expect(await screen.findByTestId('state-card')).toBeOnTheScreen();
  expect(api.state.commands).toEqual([]);
});
