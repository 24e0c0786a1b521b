import { issueFailSafeStops } from '../commands/issueCommands.js';
import { resolveClearedLatchAlerts } from '../commands/latchAlerts.js';
import { enqueueConfigs } from '../commands/outbox.js';
import { lockOutputs, type DeviceOutput } from '../commands/outputQueries.js';
import type { Transaction } from '../database/database.js';
import { enqueueJobs } from '../database/jobQueue.js';
import { matchAny } from '../database/sqlFragments.js';
import { Problem } from '../http/problem.js';
import { detachDevicesFromRoutines, interruptSequences } from '../routines/routineHooks.js';

export interface RemovalContext {
  now: Date;
  isBrokerConnected: () => boolean;
}

/** Stops the devices that may be running, takes them out of routines, and erases their data. */
export async function removeDevices(
  transaction: Transaction,
  deviceIds: string[],
  { now, isBrokerConnected }: RemovalContext,
): Promise<void> {
  if (deviceIds.length === 0) return;
  await interruptSequences(transaction, deviceIds, now);
  await detachDevicesFromRoutines(transaction, deviceIds, now);

  const outputs = [...(await lockOutputs(transaction, deviceIds)).values()];
  // Valves last, so that no pump runs against a closed valve.
  const running = outputs
    .filter(canBeRunning)
    .sort((first, second) => Number(first.kind === 'valve') - Number(second.kind === 'valve'));
  // The stop would be lost, and nobody could send another to a removed device.
  if (running.length > 0 && !isBrokerConnected()) throw new Problem('broker_unavailable');
  await issueFailSafeStops(
    transaction,
    running.map(({ deviceId }) => deviceId),
    now,
  );
  await enqueueConfigs(
    transaction,
    outputs.map(({ serial }) => ({ serial, config: null })),
  );

  await transaction.deleteFrom('devices').where(matchAny('id', deviceIds)).execute();
  await resolveClearedLatchAlerts(
    transaction,
    outputs.flatMap(({ state }) => state.latchAlertId ?? []),
    now,
  );
  await enqueueJobs(transaction, [
    { taskName: 'erase_readings', payload: { deviceIds }, priority: 10 },
  ]);
}

function canBeRunning({ state, newestCommand }: DeviceOutput): boolean {
  return state.isOn || (newestCommand !== null && newestCommand.ackAt === null);
}
