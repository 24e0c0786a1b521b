import { focusManager, useQueryClient } from '@tanstack/react-query';
import { use, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import type { ApiClient } from '../protocol/apiClient';
import { useServices } from './services';
import { OfflineContext, useApi } from './session';

const PROBE_INTERVAL_MS = 5_000;

export function useIsOffline(): boolean {
  return use(OfflineContext);
}

/** The client reports every outcome to the session, so the result itself is not needed. */
export function probeServer(api: ApiClient): void {
  api.get('/health').catch(() => undefined);
}

/** Detects a lost or restored connection early, and refreshes on recovery and on foreground. */
export function useConnectivityMonitor(): void {
  const { network } = useServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const wasOffline = useRef(false);

  useEffect(() => network.onChange(() => probeServer(api)), [network, api]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      // Requests that were open when the app was suspended fail on resume. A newer answer overrides them.
      if (state === 'active') probeServer(api);
    });
    return () => subscription.remove();
  }, [api]);

  useEffect(() => {
    if (wasOffline.current && !isOffline) {
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    }
    wasOffline.current = isOffline;
    if (!isOffline) return undefined;
    const timer = setInterval(() => {
      if (focusManager.isFocused()) probeServer(api);
    }, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOffline, api, queryClient]);
}
