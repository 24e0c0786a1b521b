import type { PushSender } from './pushSender.js';

const DEFAULT_TIMEOUT_MS = 5000;
const HTTP_GONE = 410;

interface RelaySettings {
  url: string;
  secret: string;
  timeoutMs?: number;
}

/** Posts each message to the operator's endpoint, which hands it to Apple or Google. */
export function createPushRelay({
  url,
  secret,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: RelaySettings): PushSender {
  return {
    async sendPush(message): ReturnType<PushSender['sendPush']> {
      const response = await fetch(url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(message),
        // A followed redirect turns the POST into a GET, whose 200 would look like a delivery.
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (response.status === HTTP_GONE) return 'unregistered';
      if (!response.ok) throw new Error(`The push relay answered with status ${response.status}`);
      return 'delivered';
    },
  };
}
