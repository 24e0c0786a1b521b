import type { PermissionStatus } from '../src/app/permissions';
import type { PushGateway, PushMessage } from '../src/app/pushGateway';
import { getUrlParameter } from './urlParameters';

const FIXED_TOKEN = 'dev-push-token';

const handlers = new Set<(message: PushMessage) => void>();

/** Granted, unless the preview's address has `?push=denied` or `blocked`. */
function getPermission(): PermissionStatus {
  const status = getUrlParameter('push');
  return status === 'denied' || status === 'blocked' ? status : 'granted';
}

export function emitPushMessage(message: PushMessage): void {
  handlers.forEach((handler) => handler(message));
}

export const fakePushGateway: PushGateway = {
  register: async () => (getPermission() === 'granted' ? FIXED_TOKEN : null),
  getPermission: async () => getPermission(),
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
