import * as Location from 'expo-location';
import { toPermissionStatus } from '../app/permissions';
import type { Locator } from '../app/services';

export const expoLocator: Locator = {
  async getPosition() {
    const status = toPermissionStatus(await Location.requestForegroundPermissionsAsync());
    if (status !== 'granted') return { status };
    try {
      const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
      });
      return { status: 'located', lat: coords.latitude, lon: coords.longitude };
    } catch {
      // Location services are switched off, or there is no fix.
      return { status: 'unavailable' };
    }
  },
};
