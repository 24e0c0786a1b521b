import type { DeviceOutput } from '../../commands/outputQueries.js';
import { isStartAction, type StoredCommand } from '../../commands/outputState.js';

/** Whether the output is on, or a start is on its way to it. */
export function isRunning({ state, newestCommand }: DeviceOutput): boolean {
  return state.isOn || (newestCommand?.status === 'sent' && isStartAction(newestCommand.action));
}

/** Whether a start may have taken effect, with no stop sent since. A latch is a stop. */
export function isStopNeeded({ state, newestCommand }: DeviceOutput): boolean {
  if (state.latchedAt !== null || !newestCommand || !isStartAction(newestCommand.action))
    return false;
  return state.isOn || (newestCommand.ackAt === null && newestCommand.status !== 'failed');
}

/** Whether the output is off, and `lastStart` can no longer switch it on unnoticed. */
export function isKnownOff(
  { state, newestCommand, lastSeenAt }: DeviceOutput,
  lastStart: StoredCommand | undefined,
): boolean {
  if (state.isOn) return false;
  if (!lastStart || lastStart.status === 'failed' || newestCommand?.ackAt) return true;
  // A device that is heard from after the start expired would have reported that it is on.
  return lastSeenAt !== null && lastSeenAt > lastStart.deadlineAt;
}
