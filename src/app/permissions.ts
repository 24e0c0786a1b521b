/** `blocked` means that the system will not ask again; only the phone's settings can grant it. */
export type PermissionRefusal = 'denied' | 'blocked';
export type PermissionStatus = 'granted' | PermissionRefusal;

export function toPermissionStatus(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'denied' : 'blocked';
}
