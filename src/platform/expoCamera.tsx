import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, QrScannerProps } from '../app/camera';
import { toPermissionStatus } from '../app/permissions';

function QrScanner({ onScan }: QrScannerProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const expoCamera: Camera = {
  requestPermission: async () =>
    toPermissionStatus(await ExpoCamera.requestCameraPermissionsAsync()),
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  QrScanner,
};
