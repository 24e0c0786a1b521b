import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Camera, QrScannerProps } from '../../src/app/camera';
import type { PermissionStatus } from '../../src/app/permissions';
import { TextField } from '../../src/ui/components/TextField';
import { getUrlParameter } from '../urlParameters';

function getPermissionStatus(): PermissionStatus {
  const status = getUrlParameter('camera');
  return status === 'granted' || status === 'blocked' ? status : 'denied';
}

function QrScanner({ onScan }: QrScannerProps): ReactNode {
  return (
    <View style={styles.scanner}>
      <TextField
        label="QR code text"
        isLabelHidden
        placeholder="QR code text"
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
      />
    </View>
  );
}

/** Denies access unless the address has `?camera=granted` or `blocked`. Enter "scans" the text. */
export const browserCamera: Camera = {
  requestPermission: async () => getPermissionStatus(),
  hasPermission: async () => getPermissionStatus() === 'granted',
  QrScanner,
};

const styles = StyleSheet.create({ scanner: { position: 'absolute', width: '50%' } });
