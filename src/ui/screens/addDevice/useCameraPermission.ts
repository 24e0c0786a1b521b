import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PermissionStatus } from '../../../app/permissions';
import { useServices } from '../../../app/services';

interface CameraPermission {
  /** Undefined until the first request is answered. */
  status: PermissionStatus | undefined;
  requestPermission: () => void;
}

export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const [status, setStatus] = useState<PermissionStatus>();
  const requestPermission = useCallback(
    () => void camera.requestPermission().then(setStatus),
    [camera],
  );

  useEffect(requestPermission, [requestPermission]);

  // The user may grant access in the phone's settings. On Android a request itself pauses the app,
  // so the return is checked without one.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      void camera.hasPermission().then((isGranted) => isGranted && setStatus('granted'));
    });
    return () => subscription.remove();
  }, [camera]);

  return { status, requestPermission };
}
