import { raiseAlerts, resolveAlerts } from '../alerts/raiseAlerts.js';
import { issueCommand } from '../commands/issueCommands.js';
import type { DeviceOutput } from '../commands/outputQueries.js';
import type { Transaction } from '../database/database.js';

/** Applies reported faults, in arrival order, to devices that the caller has locked. */
export async function applyFaultReports(
  transaction: Transaction,
  {
    outputs,
    reports,
  }: { outputs: Map<string, DeviceOutput>; reports: { deviceId: string; fault: string | null }[] },
  now: Date,
): Promise<void> {
  const currentFaults = new Map([...outputs].map(([deviceId, { fault }]) => [deviceId, fault]));
  for (const { deviceId, fault } of reports) {
    const output = outputs.get(deviceId);
    if (!output || currentFaults.get(deviceId) === fault) continue;
    currentFaults.set(deviceId, fault);
    await transaction.updateTable('devices').set({ fault }).where('id', '=', deviceId).execute();
    if (fault === null) await resolveAlerts(transaction, [getFaultCauseKey(deviceId)], now);
    else await handleFault(transaction, output, fault, now);
  }
}

async function handleFault(
  transaction: Transaction,
  output: DeviceOutput,
  fault: string,
  now: Date,
): Promise<void> {
  const { deviceId, siteId, name: deviceName } = output;
  const isStopSent = output.hasOutput && !output.isLifeSupport;
  if (isStopSent)
    await issueCommand(transaction, { deviceId, action: 'off', source: 'failsafe' }, now);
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
