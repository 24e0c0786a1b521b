import { act, screen, within } from '@testing-library/react-native';
import {
  createDevice,
  createReading,
  createRunningFields,
  createSensor,
  createStoppedFields,
  createThreshold,
  createUnconfirmedCommand,
  getTimeFromNow,
  LOCKOUT,
} from '../../../support/api/deviceFixtures';
import { settleCommand } from '../../../support/api/deviceRoutes';
import { pressControl, renderDeviceScreen, waitForBodies } from '../../../support/deviceScreens';
import { fillField } from '../../../support/interactions';

const COMMAND_ROUTE = 'POST /devices/{id}/commands';

function renderPump(fields = {}, options = {}) {
  const devices = [createDevice(fields)];
  return renderDeviceScreen('DeviceDetail', 'pump-1', { devices, ...options });
}

test('a timed run shows its countdown and the routine that started it', async () => {
  const run = { endsAt: getTimeFromNow(13.9), source: 'routine', startedByName: 'Water when dry' };
  await renderPump(createRunningFields(run));
  await screen.findByText('On · 14 min left');
  expect(screen.getByText(/^Started .* by “Water when dry”$/)).toBeOnTheScreen();
});

test('the header names the zone, the status and the time last seen', async () => {
  await renderPump({ lastSeenAt: getTimeFromNow(-125) });
  expect(await screen.findByText('Field A · Online · seen 2 h ago')).toBeOnTheScreen();
});

test('the rows summarise the thresholds and an unconfirmed fail-safe', async () => {
  const thresholds = [createThreshold({ deviceId: 'pump-1', metric: 'current', max: 4.5 })];
  await renderPump({ isConfigConfirmed: false }, { thresholds });
  await screen.findByRole('button', { name: 'Critical above 4.5 A' });
  expect(screen.getByText(/network is lost · Waiting for the device/)).toBeOnTheScreen();
});

test('a stale live value is marked', async () => {
  const latestReadings = [createReading('soil_moisture', 30, { isStale: true })];
  await renderDeviceScreen('DeviceDetail', 'sensor-1', {
    devices: [createSensor({ latestReadings })],
  });
  const values = within(await screen.findByTestId('live-values'));
  expect(values.getByText(/^No reading since /)).toBeOnTheScreen();
});

describe('timed run', () => {
  test('a chip starts one', async () => {
    const { api } = await renderPump();
    await pressControl('Run for 30 min');
    expect(await waitForBodies(api, COMMAND_ROUTE)).toEqual([
      { action: 'on_for', durationMin: 30 },
    ]);
  });

  test('the sheet starts one of any length up to 720 min', async () => {
    const { api } = await renderPump();
    await pressControl('Other…');
    await fillField('Run for', '720');
    await pressControl('Start');
    expect(await waitForBodies(api, COMMAND_ROUTE)).toEqual([
      { action: 'on_for', durationMin: 720 },
    ]);
  });

  test('the sheet refuses 721 min', async () => {
    const { api } = await renderPump();
    await pressControl('Other…');
    await fillField('Run for', '721');
    await pressControl('Start');
    await screen.findByText(/1 to 720/);
    expect(api.state.commands).toEqual([]);
  });
});

test.each([
  ['is offline', { status: 'offline' }],
  ['did not answer a start', { unconfirmedCommand: createUnconfirmedCommand('on', 'timeout') }],
])('a device that reported off but %s can be sent off', async (_, fields) => {
  const { api } = await renderPump(fields);
  await pressControl('Switch off to be sure');
  expect(await waitForBodies(api, COMMAND_ROUTE)).toEqual([{ action: 'off' }]);
});

describe('emergency stop', () => {
  test('a Viewer stops with one press, and it is unconfirmed until the ack', async () => {
    const { api, services } = await renderPump(createRunningFields(), { role: 'viewer' });
    await pressControl('Emergency stop');
    await screen.findByText('Stop not confirmed');
    expect(services.haptics.playStop).toHaveBeenCalledTimes(1);
    settleCommand(api.state, { status: 'acked' }, createStoppedFields());
    expect(await screen.findByText('Emergency stopped')).toBeOnTheScreen();
  });

  test('an unanswered stop says to stop it at the device', async () => {
    const { api } = await renderPump();
    await pressControl('Emergency stop');
    await screen.findByText('Stop not confirmed');
    settleCommand(api.state, { status: 'timeout' });
    await screen.findByText("North Pump hasn't confirmed the stop. Stop it at the device.");
    expect(screen.getByRole('button', { name: 'Send the stop again' })).toBeEnabled();
  });

  test('a clear takes effect on its ack', async () => {
    const { api } = await renderPump(createStoppedFields(), { role: 'operator' });
    await pressControl('Clear the stop');
    await screen.findByText('Clearing the stop…');
    expect(screen.getByText('Emergency stopped')).toBeOnTheScreen();
    settleCommand(api.state, { status: 'acked' }, { outputState: 'off', emergencyStop: null });
    expect(await screen.findByText('Off')).toBeOnTheScreen();
  });
});

test('a lockout names its alert and offers no start', async () => {
  await renderPump({ lockout: LOCKOUT });
  await screen.findByText(LOCKOUT.alertTitle);
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByRole('button', { name: /^Run for/ })).toBeNull();
});

test('a fault is named', async () => {
  await renderPump({ status: 'fault', fault: 'motor_stalled' });
  expect(await screen.findByText('It reports a fault: motor stalled')).toBeOnTheScreen();
});

test('a Viewer cannot switch, edit or remove', async () => {
  await renderPump({}, { role: 'viewer' });
  await screen.findByTestId('state-card');
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByRole('button', { name: /Run for|Edit device|Remove device/ })).toBeNull();
});

test('controls are disabled while offline', async () => {
  const { api } = await renderPump();
  await screen.findByTestId('state-card');
  await act(async () => api.setReachable(false));
  await screen.findByText(/^Was off at /);
  expect(screen.getByRole('switch')).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Run for 10 min' })).toBeDisabled();
});

describe('removal', () => {
  async function openConfirmation(routines) {
    const { api } = await renderPump();
    api.routes['GET /routines'] = ({ query }) => ({ items: query.deviceId ? routines : [] });
    await pressControl('Remove device');
    return api;
  }

  test('the confirmation names the routines and the loss of history', async () => {
    await openConfirmation([{ id: 'routine-1', name: 'Water when dry' }]);
    await screen.findByText('Water when dry');
    expect(screen.getByText(/history and thresholds are deleted too/)).toBeOnTheScreen();
  });

  test('confirming returns to Home without the device', async () => {
    await openConfirmation([]);
    await pressControl('Remove');
    expect(await screen.findByText('Add your first device')).toBeOnTheScreen();
  });

  test('an Operator is not offered it', async () => {
    await renderPump({}, { role: 'operator' });
    await screen.findByTestId('state-card');
    expect(screen.queryByRole('button', { name: 'Remove device' })).toBeNull();
  });

  test('a removed device says so', async () => {
    await renderDeviceScreen('DeviceDetail', 'pump-9');
    expect(await screen.findByText('This device was removed')).toBeOnTheScreen();
  });
});
