import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import type { Services } from '../app/services';
import { useSession } from '../app/session';
import { AccountProvider } from './AccountProvider';
import { AppProviders } from './AppProviders';
import { SignedInNavigator, SignedOutNavigator } from './navigation/RootNavigator';
import { useAppFonts } from './theme/useAppFonts';

void SplashScreen.preventAutoHideAsync();

function Root(): ReactNode {
  const { userId } = useSession();
  useEffect(() => SplashScreen.hide(), []);
  return userId === null ? (
    <SignedOutNavigator />
  ) : (
    <AccountProvider>
      <SignedInNavigator />
    </AccountProvider>
  );
}

/** `children` are rendered below the screens, with access to the session and the theme. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  if (!useAppFonts()) return null;
  return (
    <AppProviders services={services}>
      <Root />
      {children}
    </AppProviders>
  );
}
