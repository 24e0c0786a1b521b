import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../support/api/createFakeApi';
import { createDevice, createSensor, createThreshold } from '../../../support/api/deviceFixtures';
import { pressControl, waitForBodies } from '../../../support/deviceScreens';
import { fillField } from '../../../support/interactions';
import { renderScreen } from '../../../support/render';

const CREATE_ROUTE = 'POST /devices/{id}/thresholds';

function renderThresholds({ units = 'metric', ...options } = {}) {
  const devices = [
    createSensor({ metrics: ['temperature', 'humidity'] }),
    createDevice({ id: 'heater-1', name: 'Heater', kind: 'heater' }),
    createDevice({ id: 'fan-1', name: 'Roof fan', kind: 'fan' }),
  ];
  const api = createFakeApi({ role: 'operator', devices, ...options });
  api.state.user.units = units;
  return renderScreen('Thresholds', { deviceId: 'sensor-1' }, { api });
}

async function startThreshold(options) {
  const { api } = await renderThresholds(options);
  await pressControl('Add a threshold');
  return api;
}

test('limits with a decimal comma are saved and listed', async () => {
  await startThreshold();
  await fillField('Below', '-2,5');
  await fillField('Above', '21,5');
  await pressControl('Save');
  expect(await screen.findByText('Warning below -2.5 °C or above 21.5 °C')).toBeOnTheScreen();
});

test('78 °F stays 78 °F through three more saves', async () => {
  const api = await startThreshold({ units: 'imperial' });
  await fillField('Above', '78');
  await pressControl('Save');
  for (let saveCount = 1; saveCount <= 3; saveCount++) {
    await pressControl(/^Warning above 78 °F/);
    expect(await screen.findByLabelText('Above')).toHaveDisplayValue('78');
    await pressControl('Save');
    await waitForBodies(api, 'PUT /thresholds/{id}', saveCount);
  }
  await screen.findByText('Warning above 78 °F');
  expect(api.state.thresholds[0].max).toBeCloseTo(25.555556, 6);
});

test('an invalid number is refused at its field', async () => {
  const api = await startThreshold();
  await fillField('Above', '2,1,5');
  await pressControl('Save');
  await screen.findByText('Enter a number, such as 21.5');
  expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('a critical temperature max is saved with the preselected heater', async () => {
  const api = await startThreshold();
  await fillField('Above', '35');
  await pressControl(/^Critical/, 'radio');
  expect(screen.getByRole('checkbox', { name: 'Heater' })).toBeChecked();
  await pressControl('Save');
  const [request] = await waitForBodies(api, CREATE_ROUTE);
  expect(request.failSafeTargets).toEqual([{ deviceId: 'heater-1', limitType: 'max' }]);
});

test.each([
  ['Above', 'Roof fan', /Roof fan would stop just when it is hottest/],
  ['Below', 'Heater', /Heater would stop just when it is coldest/],
])('a limit in "%s" warns when %s follows it', async (label, name, expectedWarning) => {
  await startThreshold();
  await fillField(label, '20');
  await pressControl(/^Critical/, 'radio');
  await pressControl(name, 'checkbox');
  expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
});

test('choosing another metric clears the limits', async () => {
  await startThreshold();
  await fillField('Above', '35');
  await pressControl(/^Temperature/);
  await pressControl(/^Humidity/, 'radio');
  expect(await screen.findByLabelText('Above')).toHaveDisplayValue('');
});

test("the server's refusal of a target keeps the draft", async () => {
  const api = await startThreshold();
  const errors = [{ path: 'failSafeTargets.0.deviceId', code: 'fail_safe_target_invalid' }];
  api.refuse(CREATE_ROUTE, 400, 'fail_safe_target_invalid', { errors });
  await fillField('Above', '35');
  await pressControl(/^Critical/, 'radio');
  await pressControl('Save');
  await screen.findByText(/was moved or removed/);
  expect(screen.getByLabelText('Above')).toHaveDisplayValue('35');
});

test('a threshold is deleted after a confirmation', async () => {
  await renderThresholds({ thresholds: [createThreshold()] });
  await pressControl(/^Critical above 35/);
  await pressControl('Delete threshold');
  await pressControl('Delete');
  expect(await screen.findByText('No thresholds yet')).toBeOnTheScreen();
});

test('a Viewer reads thresholds with their targets and cannot edit them', async () => {
  const failSafeTargets = [{ deviceId: 'heater-1', deviceName: 'Heater', limitType: 'max' }];
  await renderThresholds({ role: 'viewer', thresholds: [createThreshold({ failSafeTargets })] });
  await screen.findByText('Temperature · Switches off Heater');
  expect(screen.queryByRole('button', { name: /Add a threshold|Critical/ })).toBeNull();
});
