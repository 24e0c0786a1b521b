export const DEVICE_STATUSES = ['pending', 'online', 'offline', 'fault'] as const;

export type DeviceStatus = (typeof DEVICE_STATUSES)[number];

export function getDeviceStatus(device: {
  lastSeenAt: Date | null;
  isOffline: boolean;
  fault: string | null;
}): DeviceStatus {
  if (device.isOffline) return 'offline';
  if (device.fault !== null) return 'fault';
  return device.lastSeenAt === null ? 'pending' : 'online';
}

/** Whether the device is sending messages, with or without a fault. */
export function isDeviceReachable(status: DeviceStatus): boolean {
  return status === 'online' || status === 'fault';
}
