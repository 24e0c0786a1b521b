import * as Location from 'expo-location';
import { expoLocator } from '../../src/platform/expoLocator';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

test('returns the coordinates when permission is granted', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 52, longitude: 13 } });

  expect(await expoLocator.getPosition()).toEqual({ status: 'located', lat: 52, lon: 13 });
});

test.each([
  ['denied', true],
  ['blocked', false],
])('reports %s when canAskAgain is %s', async (status, canAskAgain) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await expoLocator.getPosition()).toEqual({ status });
});

test('reports unavailable when location services are off', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await expoLocator.getPosition()).toEqual({ status: 'unavailable' });
});
