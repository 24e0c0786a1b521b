import { markSilentDevicesOffline } from '../safety/liveness.js';
import { raiseStaleMetricAlerts, resolveStaleMetricAlerts } from '../safety/staleMetrics.js';
import { resolveRecoveredBreaches } from '../safety/thresholdRecovery.js';
import type { ScheduledTask } from './tasks.js';

export const safetySchedule: ScheduledTask[] = [
  {
    name: 'mark_silent_devices_offline',
    async run({ database }, { monitoredSince, now }): Promise<void> {
      if (monitoredSince) await markSilentDevicesOffline(database, monitoredSince, now);
    },
  },
  {
    name: 'resolve_recovered_breaches',
    async run({ database }, { monitoredSince, now }): Promise<void> {
      // Behind a backlog, a reading outside the limit may still be on its way.
      if (monitoredSince) await resolveRecoveredBreaches(database, now);
    },
  },
  {
    name: 'raise_stale_metric_alerts',
    intervalSec: 10,
    async run({ database }, { monitoredSince, now }): Promise<void> {
      if (monitoredSince) await raiseStaleMetricAlerts(database, monitoredSince, now);
    },
  },
  {
    name: 'resolve_stale_metric_alerts',
    run: ({ database }, { now }) => resolveStaleMetricAlerts(database, now),
  },
];
