import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import type { Services } from '../app/services';
import { createHttp } from '../protocol/createHttp';
import { secureTokenStore } from '../storage/secureTokenStore';
import { expoCamera } from './expoCamera';
import { expoContacts } from './expoContacts';
import { expoFileExporter } from './expoFileExporter';
import { expoHaptics } from './expoHaptics';
import { expoLocator } from './expoLocator';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { createNetworkMonitor } from './networkMonitor';

/** The phone's adapters. The entry point supplies `push`, which Expo Go does not support. */
export function createPhoneServices(apiUrl: string, push: Services['push']): Services {
  return {
    http: createHttp(apiUrl),
    tokenStore: secureTokenStore,
    storage: AsyncStorage,
    network: createNetworkMonitor(apiUrl),
    push,
    camera: expoCamera,
    contacts: expoContacts,
    locator: expoLocator,
    fileExporter: expoFileExporter,
    haptics: expoHaptics,
    DateTimeInput: NativeDateTimeInput,
    openPhoneSettings: () => Linking.openSettings(),
    createUuid: randomUUID,
  };
}
