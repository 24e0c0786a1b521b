import { ALERT_KINDS, type AlertDetails } from '../../src/alerts/alertDetails.js';
import { addMinutes } from '../../src/clock.js';
import type { Transaction } from '../../src/database/database.js';
import type { AlertSeverity } from '../../src/database/schema.generated.js';
import { toJsonb } from '../../src/database/sqlFragments.js';
import { getOfflineCauseKey } from '../../src/safety/liveness.js';
import { DEVICES, type DemoDevice } from './layout.js';
import type { PastReading } from './pastReadings.js';
import type { SeededSite } from './seedSite.js';
import type { Outage, Timeline } from './timeline.js';

export const GREENHOUSE_MAX_TEMP_C = 35;
const OFFLINE_AFTER_MIN = 3;
const ACKNOWLEDGED_AFTER_MIN = 6;

export interface PastAlert {
  deviceId?: string;
  routineId?: string;
  severity: AlertSeverity;
  causeKey: string;
  details: AlertDetails;
  at: Date;
  resolvedAt: Date | null;
}

export function createOfflineAlert(
  site: SeededSite,
  { device, startedAt, endedAt }: Outage,
): PastAlert {
  const deviceId = site.getDeviceId(device);
  return {
    deviceId,
    severity: 'warning',
    causeKey: getOfflineCauseKey(deviceId),
    details: {
      type: 'offline',
      deviceName: device.name,
      lastSeenAt: addMinutes(startedAt, -1).toISOString(),
      failSafe: device.hasOutput ? 'off_on_loss' : null,
    },
    at: addMinutes(startedAt, OFFLINE_AFTER_MIN - 1),
    resolvedAt: endedAt,
  };
}

function findReading(
  readings: PastReading[],
  device: DemoDevice,
  metric: string,
  at: Date,
): number {
  const reading = readings.find(
    (candidate) =>
      candidate.serial === device.serial &&
      candidate.metric === metric &&
      candidate.atMs >= Number(at),
  );
  return Number(reading?.value);
}

export function createOverheatAlert(
  site: SeededSite,
  timeline: Timeline,
  readings: PastReading[],
): PastAlert {
  const at = timeline.overheatRun.endedAt;
  return {
    deviceId: site.getDeviceId(DEVICES.airSensor),
    severity: 'critical',
    causeKey: 'demo:overheat',
    details: {
      type: 'threshold',
      deviceName: DEVICES.airSensor.name,
      metric: 'temperature',
      value: findReading(readings, DEVICES.airSensor, 'temperature', at),
      limitType: 'max',
      limit: GREENHOUSE_MAX_TEMP_C,
      targetNames: [DEVICES.heater.name],
    },
    at,
    resolvedAt: addMinutes(at, 12),
  };
}

/**
 * Stores alerts without notifying anybody. The Owner has acknowledged the resolved ones, and the
 * device of an unresolved offline alert is marked offline.
 */
export async function seedAlerts(
  transaction: Transaction,
  site: SeededSite,
  alerts: PastAlert[],
): Promise<void> {
  if (alerts.length === 0) return;
  const rows = alerts.map((alert) => ({
    ...alert,
    siteId: site.siteId,
    kind: ALERT_KINDS[alert.details.type],
    details: toJsonb(alert.details),
    acknowledgedBy: alert.resolvedAt && site.getUserId('owner'),
    acknowledgedAt: alert.resolvedAt && addMinutes(alert.at, ACKNOWLEDGED_AFTER_MIN),
  }));
  await transaction.insertInto('alerts').values(rows).execute();

  for (const { deviceId, details, resolvedAt } of alerts) {
    if (!deviceId || details.type !== 'offline' || resolvedAt) continue;
    await transaction
      .updateTable('deviceLiveness')
      .set({ isOffline: true, lastSeenAt: new Date(details.lastSeenAt) })
      .where('deviceId', '=', deviceId)
      .execute();
  }
}
