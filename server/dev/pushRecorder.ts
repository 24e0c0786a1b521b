import type { PushMessage, PushSender } from '../src/notifications/pushSender.js';

export interface PushRecorder extends PushSender {
  /** Newest first. */
  getMessages(): PushMessage[];
}

/** Stands in for the operator's push relay and keeps every message in memory. */
export function createPushRecorder(): PushRecorder {
  const messages: PushMessage[] = [];
  return {
    sendPush(message): Promise<'delivered'> {
      messages.unshift(message);
      return Promise.resolve('delivered');
    },
    getMessages: () => [...messages],
  };
}
