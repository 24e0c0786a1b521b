import type { PushSender } from './pushSender.js';

export function createPushRelay(settings: { url: string; secret: string }): PushSender {
  throw new Error(`Not implemented: ${settings.url}`);
}
