import type { ComponentType } from 'react';
import type { PermissionStatus } from './permissions';

export interface QrScannerProps {
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
}

export interface Camera {
  requestPermission(): Promise<PermissionStatus>;
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** A camera preview that fills its parent. */
  QrScanner: ComponentType<QrScannerProps>;
}
