import {
  CancelledError,
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ApiClient } from '../protocol/apiClient';
import type { BodyOf, Schemas } from '../protocol/types';
import { useSite } from './currentSite';
import { useDashboardRefresh } from './dashboard';
import { useServices } from './services';
import { useApi } from './session';

type Command = Schemas['Command'];
export type CommandRequest = BodyOf<'post', '/devices/{id}/commands'> | { action: 'estop' };

interface CommandVariables {
  deviceId: string;
  request: CommandRequest;
}

const COMMAND_MUTATION_KEY = ['sendCommand'];
const COMMAND_POLL_INTERVAL_MS = 400;

/** The server ends the loop: it marks a command as timed out after 15 s. */
async function waitForOutcome(api: ApiClient, id: string, signal: AbortSignal): Promise<Command> {
  for (;;) {
    const command = await api.get('/commands/{id}', { path: { id }, signal });
    if (command.status !== 'sent') return command;
    await new Promise((resolve) => setTimeout(resolve, COMMAND_POLL_INTERVAL_MS));
  }
}

/**
 * Returns a function that sends a command once and resolves to it when it is acked, failed or
 * timed out, or to null if the user signs out first. It rejects when a request fails.
 */
export function useSendCommand(): (variables: CommandVariables) => Promise<Command | null> {
  const api = useApi();
  const { createUuid } = useServices();
  const queryClient = useQueryClient();
  const refreshDashboard = useDashboardRefresh();
  const { mutateAsync: postCommand } = useMutation({
    mutationKey: COMMAND_MUTATION_KEY,
    mutationFn: ({ deviceId: id, request }: CommandVariables) =>
      request.action === 'estop'
        ? api.post('/devices/{id}/estop', { path: { id } })
        : api.post('/devices/{id}/commands', {
            path: { id },
            header: { 'idempotency-key': createUuid() },
            body: request,
          }),
    // The mutation stays pending until the dashboard shows the command.
    onSuccess: refreshDashboard,
  });

  return useCallback(
    async (variables) => {
      try {
        const { id } = await postCommand(variables);
        // As a query, the wait is cancelled when sign-out clears the cache.
        return await queryClient.fetchQuery({
          queryKey: ['command', id],
          queryFn: ({ signal }) => waitForOutcome(api, id, signal),
        });
      } catch (error) {
        if (error instanceof CancelledError) return null;
        throw error;
      } finally {
        void refreshDashboard();
      }
    },
    [api, postCommand, queryClient, refreshDashboard],
  );
}

/** The devices for which this phone's command request is in flight. */
export function usePendingDeviceIds(): string[] {
  return useMutationState({
    filters: { mutationKey: COMMAND_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as CommandVariables).deviceId,
  });
}

interface SiteStop {
  stopSite: (options: { includeLifeSupport: boolean }) => Promise<void>;
  clearSiteStop: () => Promise<void>;
}

export function useSiteStop(): SiteStop {
  const api = useApi();
  const path = { id: useSite().id };
  const refreshDashboard = useDashboardRefresh();
  return {
    stopSite: (body) => api.post('/sites/{id}/estop', { path, body }).then(refreshDashboard),
    clearSiteStop: () => api.post('/sites/{id}/clear-estop', { path }).then(refreshDashboard),
  };
}
