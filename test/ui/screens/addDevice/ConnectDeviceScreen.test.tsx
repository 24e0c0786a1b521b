import { act, screen } from '@testing-library/react-native';
import { synchronizeClock } from '../../../../src/protocol/serverClock';
import { createDevice, createSensor, getTimeFromNow } from '../../../support/api/deviceFixtures';
import { pressControl, renderDeviceScreen } from '../../../support/deviceScreens';

const pendingFields = { status: 'pending', lastSeenAt: null, latestReadings: [] };

function renderWait(device) {
  return renderDeviceScreen('ConnectDevice', device.id, { devices: [device] });
}

afterEach(() => act(() => synchronizeClock(getTimeFromNow(0))));

test('a sensor opens by itself on its first message', async () => {
  const { api } = await renderWait(createSensor(pendingFields));
  await screen.findByText('Waiting for Soil probe');
  api.state.devices = [createSensor()];
  expect(await screen.findByText(/^Field A · Online/)).toBeOnTheScreen();
});

test('an output that connects at once still shows its fail-safe choice first', async () => {
  await renderWait(createDevice());
  await screen.findByText('North Pump is connected');
  expect(screen.getByRole('radio', { name: /^Switch off/ })).toBeChecked();
  await pressControl('Done');
  expect(await screen.findByTestId('state-card')).toBeOnTheScreen();
});

test('the fail-safe choice is saved', async () => {
  const { api } = await renderWait(createDevice(pendingFields));
  await pressControl(/^Carry on/, 'radio');
  await screen.findByRole('radio', { name: /^Carry on/, checked: true });
  expect(api.state.devices[0].failSafe).toBe('hold');
});

test('a fail-safe choice that cannot be saved shows the error and the old choice', async () => {
  const { api } = await renderWait(createDevice(pendingFields));
  api.refuse('PATCH /devices/{id}', 500, 'internal_error');
  await pressControl(/^Carry on/, 'radio');
  await screen.findByText('Something went wrong. Try again.');
  expect(screen.getByRole('radio', { name: /^Switch off/ })).toBeChecked();
});

test('after 60 s it offers help, and "Keep waiting" starts again', async () => {
  await renderWait(createDevice(pendingFields));
  await screen.findByText('Waiting for North Pump');
  act(() => synchronizeClock(getTimeFromNow(1.1)));
  await screen.findByText('No word from North Pump yet');
  await pressControl('Keep waiting');
  expect(await screen.findByText('Waiting for North Pump')).toBeOnTheScreen();
});

test('"Finish later" opens the pending device', async () => {
  await renderWait(createDevice(pendingFields));
  await pressControl('Finish later');
  expect(await screen.findByText(/has not heard from it yet/)).toBeOnTheScreen();
});
