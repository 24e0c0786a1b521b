import type { AlertSeverity } from '../database/schema.generated.js';

export interface PushMessage {
  token: string;
  platform: 'ios' | 'android';
  title: string;
  body: string;
  severity: AlertSeverity;
  /** Tells the app which screen a tap opens. */
  data: { siteId?: string; alertId?: string; deviceId?: string; routineId?: string };
}

export interface PushSender {
  /** Rejects when the delivery should be retried. */
  sendPush(message: PushMessage): Promise<'delivered' | 'unregistered'>;
}
