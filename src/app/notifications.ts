import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import type { Schemas } from '../protocol/types';
import type { PermissionStatus } from './permissions';
import { useServices } from './services';
import { useApi } from './session';

export type TestAlertResult = Schemas['TestAlertResult'];

interface PushRegistration {
  permission: PermissionStatus | undefined;
  /** The phone gave no token, or the server did not store it. */
  hasFailed: boolean;
  /** Prompts for permission if the system allows it, then registers again. */
  requestPermission: () => void;
}

/**
 * Keeps the server's token for this session in step with the phone. As a query it runs again on
 * each return to the foreground and to the network, which picks up a new token or permission.
 */
export function usePushRegistration(): PushRegistration {
  const api = useApi();
  const { push } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['pushRegistration'],
    async queryFn() {
      const permission = await push.getPermission();
      const token = permission === 'granted' ? await push.register() : null;
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      await api.put('/account/push-token', { body: { token, platform } });
      return permission;
    },
  });
  const requestPermission = useCallback(() => {
    // The query repeats a failed registration and reports its error.
    const refresh = (): void => void refetch();
    push.register().then(refresh, refresh);
  }, [push, refetch]);
  return { permission: data, hasFailed: isError, requestPermission };
}

export function useTestAlert(): UseMutationResult<TestAlertResult, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => api.post('/account/test-alert') });
}
