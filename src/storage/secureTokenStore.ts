import * as SecureStore from 'expo-secure-store';
import type { Credentials, TokenStore } from '../app/services';

const CREDENTIALS_KEY = 'credentials';

export const secureTokenStore: TokenStore = {
  async read() {
    const json = await SecureStore.getItemAsync(CREDENTIALS_KEY);
    return json === null ? null : (JSON.parse(json) as Credentials);
  },
  write: (credentials) =>
    SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY),
};
