import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { ALERTS_QUERY_KEY } from '../../app/alerts';
import { usePushRegistration } from '../../app/notifications';
import type { PushMessage } from '../../app/pushGateway';
import { useServices } from '../../app/services';
import { useOpenAlert } from './useOpenAlert';

function readId(value: unknown): string | undefined {
  return typeof value === 'string' ? value : undefined;
}

/** Registers the phone, refreshes the alerts when a push arrives, and opens a tapped one. */
export function usePushNotifications(): void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const openAlert = useOpenAlert();
  const { requestPermission } = usePushRegistration();

  const handleMessage = useEffectEvent(({ data, isOpened }: PushMessage) => {
    void queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY });
    const siteId = readId(data.siteId);
    if (!isOpened || !siteId) return;
    const target = { siteId, deviceId: readId(data.deviceId), routineId: readId(data.routineId) };
    // A push without a device or routine can stand for several alerts.
    openAlert(target, 'Alerts');
  });

  useEffect(requestPermission, [requestPermission]);
  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);
}
