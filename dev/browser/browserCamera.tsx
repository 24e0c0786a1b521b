import type { Camera } from '../../src/app/camera';

export const browserCamera: Camera = {
  requestPermission: async () => 'denied',
  QrScanner: () => null,
};
