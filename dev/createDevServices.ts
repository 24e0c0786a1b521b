import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Services } from '../src/app/services';
import { createPhoneServices } from '../src/platform/createPhoneServices';
import { browserCamera } from './browser/browserCamera';
import { browserContacts } from './browser/browserContacts';
import { BrowserDateTimeInput } from './browser/BrowserDateTimeInput';
import { browserFileExporter } from './browser/browserFileExporter';
import { browserTokenStore } from './browser/browserTokenStore';
import { fakePushGateway } from './fakePushGateway';
import { getUrlParameter } from './urlParameters';

const API_PORT = 4000;

/** By default the API runs on the host that served the bundle. */
function getApiUrl(): string {
  const hostname =
    Platform.OS === 'web'
      ? window.location.hostname
      : (Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost');
  return (
    getUrlParameter('api') ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${API_PORT}`
  );
}

export function createDevServices(): Services {
  const phoneServices = createPhoneServices(getApiUrl(), fakePushGateway);
  if (Platform.OS !== 'web') return phoneServices;
  return {
    ...phoneServices,
    tokenStore: browserTokenStore,
    camera: browserCamera,
    contacts: browserContacts,
    fileExporter: browserFileExporter,
    DateTimeInput: BrowserDateTimeInput,
    haptics: { playToggle: () => undefined, playStop: () => undefined },
    openPhoneSettings: async () => window.alert("On a phone, this opens the app's settings."),
  };
}
