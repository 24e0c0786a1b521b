import type { PermissionStatus } from './permissions';

export interface PushMessage {
  title: string;
  body: string;
  /** For an alert: `siteId`, and `deviceId` or `routineId` if it has one. */
  data: Record<string, unknown>;
  /** True when the user tapped the notification; false when it arrived in the foreground. */
  isOpened: boolean;
}

export interface PushGateway {
  /** Asks for permission if the system allows it. Resolves to null when permission is denied. */
  register(): Promise<string | null>;
  /** Never prompts. */
  getPermission(): Promise<PermissionStatus>;
  /** Also delivers, once, the tap that launched the app. Returns the unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
