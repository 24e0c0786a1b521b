import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { parseApiUrl } from './src/config/apiUrl';
import { createPhoneServices } from './src/platform/createPhoneServices';
import { expoPushGateway } from './src/platform/expoPushGateway';
import { App } from './src/ui/App';

const services = createPhoneServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL), expoPushGateway);

registerRootComponent(() => createElement(App, { services }));
