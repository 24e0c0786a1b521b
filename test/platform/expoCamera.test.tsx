import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { expoCamera } from '../../src/platform/expoCamera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
  CameraView: () => null,
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: true }],
  ['blocked', { granted: false, canAskAgain: false }],
])('reports a %s permission', async (expectedStatus, response) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);
  expect(await expoCamera.requestPermission()).toBe(expectedStatus);
});

test('checks the permission without a prompt', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await expoCamera.hasPermission()).toBe(true);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test("passes on a QR code's text", () => {
  const onScan = jest.fn();
  render(<expoCamera.QrScanner onScan={onScan} />);
  screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned({ type: 'qr', data: 'AB12CD34' });
  expect(onScan).toHaveBeenCalledWith('AB12CD34');
});
