import { issueFailSafeStops } from '../../commands/issueCommands.js';
import { lockOutputs } from '../../commands/outputQueries.js';
import type { Transaction } from '../../database/database.js';
import { matchAny } from '../../database/sqlFragments.js';
import {
  findRunningSequences,
  selectUnfinishedRuns,
  type RunningSequence,
} from '../runs/runQueries.js';
import { listActionDeviceIds } from '../runs/runState.js';
import { isStopNeeded } from './outputChecks.js';
import { listOpenSteps } from './sequenceState.js';

/**
 * Called before a device is commanded, stopped or removed from outside a sequence. If it is the
 * open valve of one, the pump is sent `off` first. No run is locked or written: the sequence
 * notices the foreign commands and ends by itself.
 */
export async function interruptSequences(
  transaction: Transaction,
  deviceIds: string[],
  now: Date,
): Promise<void> {
  const candidates = await findPumpedSequences(transaction, deviceIds);
  if (candidates.length === 0) return;
  const pumpIds = candidates.map(({ sequence }) => sequence.pumpDeviceId!);
  const outputs = await lockOutputs(transaction, [...deviceIds, ...pumpIds]);

  // Read again, since a sequence may have moved to another valve before the locks were granted.
  const runningPumpIds = (await findPumpedSequences(transaction, deviceIds)).flatMap(
    ({ sequence }) => {
      const pump = outputs.get(sequence.pumpDeviceId!);
      const isValveAffected = listOpenSteps(sequence).some(({ deviceId }) =>
        deviceIds.includes(deviceId),
      );
      return pump && isValveAffected && isStopNeeded(pump) ? pump.deviceId : [];
    },
  );
  await issueFailSafeStops(transaction, runningPumpIds, now);
}

async function findPumpedSequences(
  transaction: Transaction,
  deviceIds: string[],
): Promise<RunningSequence[]> {
  const siteIds = transaction
    .selectFrom('devices')
    .select('siteId')
    .where(matchAny('id', deviceIds));
  const runs = await selectUnfinishedRuns(transaction).where('siteId', 'in', siteIds).execute();
  return runs
    .flatMap(findRunningSequences)
    .filter(
      ({ sequence }) =>
        sequence.pumpDeviceId !== null &&
        listActionDeviceIds(sequence).some((deviceId) => deviceIds.includes(deviceId)),
    );
}
