import { useEffect } from 'react';
import { useServices } from '../../app/services';

export function usePushNotifications(): void {
  const { push } = useServices();
  useEffect(() => void push.register(), [push]);
}
