import { useIsFocused } from '@react-navigation/native';

const POLL_INTERVAL_MS = 5_000;

/** Spread into a query whose last value must survive a cold start without a network. */
export const persistedQuery = { meta: { isPersisted: true }, gcTime: Infinity } as const;

/** Spread into a query to poll it while its screen is visible and the app is in the foreground. */
export function usePolling(): { refetchInterval: number; subscribed: boolean } {
  return { refetchInterval: POLL_INTERVAL_MS, subscribed: useIsFocused() };
}
