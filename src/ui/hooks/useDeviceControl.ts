import { t } from 'i18next';
import { useCallback } from 'react';
import { useSendCommand, type CommandRequest } from '../../app/commands';
import type { Device } from '../../app/dashboard';
import { getErrorMessage } from '../../i18n/errorMessages';
import { isRefusal } from '../../protocol/ApiError';
import { useToast } from '../components/Toast';

export type ControlDevice = (device: Device, request: CommandRequest) => void;

function getTimeoutMessage({ action }: CommandRequest, name: string): string {
  if (action === 'estop') return t('devices.commandError.stopTimeout', { name });
  if (action === 'clear_estop') return t('devices.commandError.clearTimeout', { name });
  return t('devices.commandError.timeout', { name });
}

function getRequestErrorMessage(error: unknown, { action }: CommandRequest, name: string): string {
  if (isRefusal(error)) return getErrorMessage(error);
  const key = action === 'estop' ? 'stopOutcomeUnknown' : 'outcomeUnknown';
  return t(`devices.commandError.${key}`, { name });
}

/** Returns a stable function that sends a command and shows an error unless it is acked. */
export function useDeviceControl(): ControlDevice {
  const sendCommand = useSendCommand();
  const { showError } = useToast();
  return useCallback(
    async ({ id, name }, request) => {
      try {
        const command = await sendCommand({ deviceId: id, request });
        if (command?.status === 'timeout') showError(getTimeoutMessage(request, name));
        if (command?.failure && command.failure !== 'cancelled_by_stop') {
          showError(t(`devices.commandError.${command.failure}`, { name }));
        }
      } catch (error) {
        showError(getRequestErrorMessage(error, request, name));
      }
    },
    [sendCommand, showError],
  );
}
