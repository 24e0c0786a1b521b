import { raiseAlerts, resolveAlerts } from '../alerts/raiseAlerts.js';
import { issueFailSafeStops } from '../commands/issueCommands.js';
import type { DeviceOutput } from '../commands/outputQueries.js';
import type { Transaction } from '../database/database.js';

interface FaultReport {
  deviceId: string;
  fault: string | null;
}

/** Applies reported faults, in arrival order, to devices that the caller has locked. */
export async function applyFaultReports(
  transaction: Transaction,
  { outputs, reports }: { outputs: Map<string, DeviceOutput>; reports: FaultReport[] },
  now: Date,
): Promise<void> {
  for (const { deviceId, fault } of listLastChanges(outputs, reports)) {
    await transaction.updateTable('devices').set({ fault }).where('id', '=', deviceId).execute();
    if (fault === null) await resolveAlerts(transaction, [getFaultCauseKey(deviceId)], now);
    else await handleFault(transaction, outputs.get(deviceId)!, fault, now);
  }
}

/**
 * The last two changes of each device, which still alert on a fault that has cleared again.
 * Applying every change of a flapping fault would hold the batch's device locks for seconds.
 */
function listLastChanges(
  outputs: Map<string, DeviceOutput>,
  reports: FaultReport[],
): FaultReport[] {
  const changesByDeviceId = new Map<string, FaultReport[]>();
  for (const report of reports) {
    const lastChange = changesByDeviceId.get(report.deviceId)?.at(-1);
    const current = lastChange ?? outputs.get(report.deviceId);
    if (!current || current.fault === report.fault) continue;
    changesByDeviceId.set(report.deviceId, lastChange ? [lastChange, report] : [report]);
  }
  return [...changesByDeviceId.values()].flat();
}

async function handleFault(
  transaction: Transaction,
  output: DeviceOutput,
  fault: string,
  now: Date,
): Promise<void> {
  const { deviceId, siteId, name: deviceName } = output;
  const isStopSent = output.hasOutput && !output.isLifeSupport;
  if (isStopSent) await issueFailSafeStops(transaction, [deviceId], now);
  await raiseAlerts(
    transaction,
    [
      {
        siteId,
        deviceId,
        severity: 'critical',
        causeKey: getFaultCauseKey(deviceId),
        details: { type: 'device_fault', deviceName, fault, isStopSent },
      },
    ],
    now,
  );
}

function getFaultCauseKey(deviceId: string): string {
  return `fault:${deviceId}`;
}
