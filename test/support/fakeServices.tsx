import { TextInput } from 'react-native';
import type { Services } from '../../src/app/services';

function createMemoryStorage() {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    getAllKeys: async () => [...entries.keys()],
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

function createMemoryTokenStore(initialCredentials) {
  let credentials = initialCredentials;
  return {
    read: async () => credentials,
    write: async (newCredentials) => void (credentials = newCredentials),
    clear: async () => void (credentials = null),
  };
}

export function createFakeServices(api, credentials): Services {
  let uuidCount = 0;
  return {
    http: api.http,
    tokenStore: createMemoryTokenStore(credentials),
    storage: createMemoryStorage(),
    network: api.network,
    push: {
      register: async () => 'push-token',
      getPermission: async () => 'granted',
      onMessage: () => () => undefined,
    },
    camera: {
      requestPermission: async () => 'denied',
      hasPermission: async () => false,
      QrScanner: () => null,
    },
    contacts: { pickContact: async () => ({ status: 'cancelled' }) },
    locator: { getPosition: async () => ({ status: 'unavailable' }) },
    fileExporter: { fetchStream: jest.fn(), createCsvFile: jest.fn() },
    haptics: { playToggle: jest.fn(), playStop: jest.fn() },
    DateTimeInput: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
    openPhoneSettings: jest.fn(),
    createUuid: () => `uuid-${++uuidCount}`,
  };
}
