import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useConnectivityMonitor } from '../app/connectivity';
import { QueryProvider } from '../app/QueryProvider';
import { ServicesContext, type Services } from '../app/services';
import { SessionProvider, useSession } from '../app/session';
import '../i18n/setup';
import { RecoveryScreen } from './components/RecoveryScreen';
import { ToastProvider } from './components/Toast';
import { useReducedMotion } from './hooks/useReducedMotion';
import { ThemeProvider, useTheme } from './theme/theme';

function SystemBindings(): ReactNode {
  useConnectivityMonitor();
  // Reads the setting at start, before the first sheet needs it.
  useReducedMotion();
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

function SessionScope({ children }: PropsWithChildren): ReactNode {
  const { userId } = useSession();
  return (
    <QueryProvider key={userId} userId={userId}>
      <SystemBindings />
      {children}
    </QueryProvider>
  );
}

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              <ToastProvider>
                <SessionProvider>
                  <SessionScope>{children}</SessionScope>
                </SessionProvider>
              </ToastProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
