import { act, render } from '@testing-library/react-native';
import { AccountProvider } from '../../src/ui/AccountProvider';
import { App } from '../../src/ui/App';
import { AppProviders } from '../../src/ui/AppProviders';
import { SignedInNavigator } from '../../src/ui/navigation/RootNavigator';
import { Stack } from '../../src/ui/navigation/stack';
import { StackContainer } from '../../src/ui/navigation/StackContainer';
import { createFakeApi } from './api/createFakeApi';
import { createFakeServices } from './fakeServices';

/** Options: `api` (from createFakeApi), `services` (overrides) and `isSignedIn`. */
async function renderWithServices(createTree, options) {
  const { api = createFakeApi(), isSignedIn = true } = options;
  const credentials = isSignedIn ? { token: 'session-token', userId: api.state.user.id } : null;
  const services = { ...createFakeServices(api, credentials), ...options.services };
  render(createTree(services));
  // Lets the stored session and preferences load.
  await act(async () => undefined);
  return { api, services };
}

/** Renders `element`, which brings its own navigator, in a signed-in app. */
export function renderSignedIn(element, options = {}) {
  return renderWithServices(
    (services) => (
      <AppProviders services={services}>
        <AccountProvider>{element}</AccountProvider>
      </AppProviders>
    ),
    options,
  );
}

/** Renders the whole app, as the entry point does. */
export function renderApp(options = {}) {
  return renderWithServices((services) => <App services={services} />, options);
}

/** Opens a stack screen above the tabs, or a tab with `('Tabs', { screen: 'Alerts' })`. */
export function renderScreen(name, params, options = {}) {
  const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];
  return renderSignedIn(<SignedInNavigator initialState={{ routes }} />, options);
}

/** Renders one element as the only screen of a signed-in app. */
export function renderComponent(element, options = {}) {
  return renderSignedIn(
    <StackContainer>
      <Stack.Screen name="Tabs">{() => element}</Stack.Screen>
    </StackContainer>,
    options,
  );
}
