import type { Transaction } from '../../src/database/database.js';
import { createThreshold } from '../../src/safety/thresholdChanges.js';
import type { ThresholdRequest } from '../../src/safety/thresholdSchemas.js';
import { DEVICES, type DemoDevice } from './layout.js';
import { GREENHOUSE_MAX_TEMP_C } from './seedAlerts.js';
import type { SeededSite } from './seedSite.js';

export async function seedThresholds(
  transaction: Transaction,
  site: SeededSite,
  now: Date,
): Promise<void> {
  const defineWarning = (
    metric: ThresholdRequest['metric'],
    min: number,
    max: number | null,
  ): ThresholdRequest => ({
    metric,
    min,
    max,
    severity: 'warning',
    failSafeTargets: [],
  });
  const defineCriticalMax = (
    metric: ThresholdRequest['metric'],
    max: number,
    target: DemoDevice,
  ): ThresholdRequest => ({
    metric,
    min: null,
    max,
    severity: 'critical',
    failSafeTargets: [{ deviceId: site.getDeviceId(target), limitType: 'max' }],
  });
  const thresholds: [DemoDevice, ThresholdRequest][] = [
    [DEVICES.northPump, defineCriticalMax('current', 4.5, DEVICES.northPump)],
    [DEVICES.orchardPump, defineCriticalMax('current', 6, DEVICES.orchardPump)],
    [DEVICES.airSensor, defineCriticalMax('temperature', GREENHOUSE_MAX_TEMP_C, DEVICES.heater)],
    [DEVICES.headerTank, defineWarning('water_level', 20, null)],
    [DEVICES.coopSensor, defineWarning('temperature', 5, 30)],
  ];

  for (const [device, request] of thresholds) {
    await createThreshold(
      transaction,
      { siteId: site.siteId, deviceId: site.getDeviceId(device) },
      request,
      now,
    );
  }
}
