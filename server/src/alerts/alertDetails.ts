import type { AlertKind, FailSafeMode } from '../database/schema.generated.js';
import type { Metric } from '../devices/metricCatalog.js';

/** The facts of an alert, as they were when it was raised. Values are metric; instants are ISO. */
export type AlertDetails =
  | {
      type: 'threshold';
      deviceName: string;
      metric: Metric;
      value: number;
      limitType: 'min' | 'max';
      limit: number;
      /** The fail-safe targets that were told to switch off. */
      targetNames: string[];
    }
  | { type: 'offline'; deviceName: string; lastSeenAt: string; failSafe: FailSafeMode | null }
  | { type: 'stale_metric'; deviceName: string; metric: Metric; lastReadingAt: string | null }
  | { type: 'device_fault'; deviceName: string; fault: string; isStopSent: boolean }
  | { type: 'overrun'; deviceName: string; limitType: 'timer' | 'max_run'; dueAt: string }
  | { type: 'device_estop'; deviceName: string; isAtDevice: boolean; isLifeSupportStopped: boolean }
  | { type: 'site_estop'; siteName: string; deviceCount: number; isLifeSupportStopped: boolean }
  | { type: 'routine_failed'; title: string; message: string }
  | { type: 'routine_notification'; routineName: string; message: string };

export const ALERT_KINDS: Record<AlertDetails['type'], AlertKind> = {
  threshold: 'threshold',
  offline: 'offline',
  stale_metric: 'fault',
  device_fault: 'fault',
  overrun: 'fault',
  device_estop: 'estop',
  site_estop: 'estop',
  routine_failed: 'routine_failed',
  routine_notification: 'routine_notification',
};
