import { addMinutes } from '../clock.js';
import type { CommandAction, CommandSource } from '../database/schema.generated.js';
import { isDeviceReachable } from '../devices/deviceStatus.js';
import type { DeviceOutput } from './outputQueries.js';
import { getRunEnd, isStartAction } from './outputState.js';

export interface CommandRequest {
  deviceId: string;
  action: CommandAction;
  durationMin?: number;
  source: CommandSource;
  userId?: string;
  routineId?: string;
  idempotencyKey?: string;
}

export type RefusalReason =
  | 'device_removed'
  | 'no_output'
  | 'estopped'
  | 'not_estopped'
  | 'locked_out'
  | 'offline'
  | 'fault'
  | 'longer_run_in_progress';

/** Null when the command may be issued. A stop from a person or the fail-safe always may. */
export function findRefusalReason(
  output: DeviceOutput,
  request: CommandRequest,
  now: Date,
): RefusalReason | null {
  const isLatched = output.state.latchedAt !== null;
  const isFromRoutine = request.source === 'routine';
  if (!output.hasOutput) return 'no_output';
  if (isLatched && isFromRoutine) return 'estopped';
  if (request.action === 'clear_estop') return isLatched ? null : 'not_estopped';
  if (!isStartAction(request.action)) return null;

  if (isLatched) return 'estopped';
  if (output.lockoutAlertId !== null) return 'locked_out';
  if (!isDeviceReachable(output.status)) return 'offline';
  if (!isFromRoutine) return null;
  // A person may restart a faulty device, since some faults clear only on a start.
  if (output.status === 'fault' && !output.isLifeSupport) return 'fault';
  return wouldShortenRun(output, request, now) ? 'longer_run_in_progress' : null;
}

function wouldShortenRun(
  { state, newestCommand }: DeviceOutput,
  request: CommandRequest,
  now: Date,
): boolean {
  if (request.durationMin === undefined) return false;
  const runEnd = newestCommand?.status === 'sent' ? getRunEnd(newestCommand) : state.runEndsAt;
  return runEnd !== null && runEnd > addMinutes(now, request.durationMin);
}
