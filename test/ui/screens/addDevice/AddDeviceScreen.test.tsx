import { act, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { createFakeApi } from '../../../support/api/createFakeApi';
import { pressControl, waitForBodies } from '../../../support/deviceScreens';
import { fillField } from '../../../support/interactions';
import { renderScreen } from '../../../support/render';

function renderAddDevice({ permission = 'denied', qrText = 'AB12CD34', ...apiOptions } = {}) {
  const camera = {
    requestPermission: jest.fn(async () => permission),
    hasPermission: jest.fn(async () => false),
    QrScanner: ({ onScan }) => (
      <Text role="button" onPress={() => onScan(qrText)}>
        Show code
      </Text>
    ),
  };
  const api = createFakeApi(apiOptions);
  return renderScreen('AddDevice', undefined, { api, services: { camera } });
}

async function submitSerial(text) {
  await fillField('Serial number', text);
  await pressControl('Continue');
}

describe('camera', () => {
  test('a scanned code leads to the name step', async () => {
    await renderAddDevice({ permission: 'granted' });
    await pressControl('Show code');
    expect(await screen.findByText('Pump recognised')).toBeOnTheScreen();
  });

  test('a code that is no serial is not sent', async () => {
    const { api } = await renderAddDevice({ permission: 'granted', qrText: 'https://example.com' });
    await pressControl('Show code');
    await screen.findByText("That isn't a Steading device's code.");
    expect(api.getRequests('POST /devices/check-serial')).toEqual([]);
  });

  test('a denial shows the serial field with a note, and can be asked again', async () => {
    const { services } = await renderAddDevice();
    await screen.findByText(/can't use the camera/);
    expect(screen.getByLabelText('Serial number')).toBeOnTheScreen();
    services.camera.requestPermission.mockResolvedValue('granted');
    await pressControl('Allow access');
    expect(await screen.findByText('Show code')).toBeOnTheScreen();
  });

  test("a denial for good links to the phone's settings", async () => {
    const { services } = await renderAddDevice({ permission: 'blocked' });
    await pressControl('Open phone settings');
    expect(services.openPhoneSettings).toHaveBeenCalledTimes(1);
  });

  test('access granted in the settings starts the scanner on return', async () => {
    AppState.addEventListener.mockClear();
    const { services } = await renderAddDevice({ permission: 'blocked' });
    await screen.findByText(/can't use the camera/);
    services.camera.hasPermission.mockResolvedValue(true);
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );
    expect(await screen.findByText('Show code')).toBeOnTheScreen();
  });
});

test.each([
  [404, 'serial_not_recognised', 'Serial not recognised'],
  [409, 'device_already_registered', 'Device already registered'],
])('a %i %s is shown at the first step', async (status, code, expectedText) => {
  const { api } = await renderAddDevice();
  api.refuse('POST /devices/check-serial', status, code);
  await submitSerial('ZZ99ZZ99');
  await screen.findByText(expectedText);
  expect(screen.getByLabelText('Serial number')).toHaveDisplayValue('ZZ99ZZ99');
});

test('a typed serial is claimed with its name in the only zone', async () => {
  const { api } = await renderAddDevice();
  await submitSerial('ab12-cd34');
  await fillField('Name', 'Well pump');
  await pressControl('Add device');
  await screen.findByText('Waiting for Well pump');
  expect(await waitForBodies(api, 'POST /devices/claim')).toEqual([
    { siteId: 'site-1', zoneId: 'zone-1', serial: 'AB12CD34', name: 'Well pump' },
  ]);
});

test('going back after the claim leads to Home', async () => {
  await renderAddDevice();
  await submitSerial('AB12CD34');
  await fillField('Name', 'Well pump');
  await pressControl('Add device');
  await screen.findByText('Waiting for Well pump');
  await pressControl('Back');
  expect(await screen.findByText('Not connected yet')).toBeOnTheScreen();
});

test('a site without zones gets its first one on the way', async () => {
  await renderAddDevice({ zones: [], devices: [] });
  await submitSerial('AB12CD34');
  await fillField('Name', 'Well pump');
  await pressControl('Add device');
  await screen.findByText('Choose a zone');
  await pressControl(/^New zone/);
  await fillField('Zone name', 'Orchard');
  await pressControl('Create zone');
  await screen.findByRole('radio', { name: 'Orchard', checked: true });
  await pressControl('Add device');
  expect(await screen.findByText('Added to Orchard')).toBeOnTheScreen();
});

test('an Operator is told that only the Owner adds devices', async () => {
  const { services } = await renderAddDevice({ role: 'operator' });
  await screen.findByText('Only the Owner can add devices');
  expect(services.camera.requestPermission).not.toHaveBeenCalled();
});
