import type { PushGateway, PushMessage } from '../src/app/pushGateway';

const handlers = new Set<(message: PushMessage) => void>();

export const fakePushGateway: PushGateway = {
  register: async () => 'dev-push-token',
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
