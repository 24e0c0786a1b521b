import { addMinutes, addSeconds } from '../../clock.js';
import { COMMAND_TIMEOUT_SEC } from '../../commands/issueCommands.js';
import { MAX_DURATION_MIN } from '../../commands/schemas.js';
import type { RunContext } from '../runs/runState.js';
import type { StepRecord } from '../schemas/run.js';

// The devices' own timers keep a sequence safe when the server dies. A valve's timer starts no
// earlier than its command is sent, and the pump's no later than its command expires.

/** `expiresAt` is the command's deadline, rounded up to a whole second. */
const MAX_START_DELAY_SEC = COMMAND_TIMEOUT_SEC + 1;
/** Timers count whole minutes, so this is the least by which a valve's can outlast the pump's. */
export const VALVE_MARGIN_MIN = 1;

/** The next valve opens this long before a step ends, so that the pump need not stop in between. */
export const HANDOVER_LEAD_SEC = 10;

export function getValveTimerMin(
  { deviceId, durationMin }: StepRecord,
  hasPump: boolean,
  { maxRunDurations }: RunContext,
): number {
  const timerMin = durationMin + (hasPump ? VALVE_MARGIN_MIN : 0);
  return Math.min(timerMin, maxRunDurations.get(deviceId) ?? MAX_DURATION_MIN, MAX_DURATION_MIN);
}

/** The earliest instant at which the step's valve closes by itself. */
export function getValveCloseAt(step: StepRecord, context: RunContext): Date {
  const start = context.commands.get(step.startCommandId ?? '');
  if (!start) return context.now;
  // The maximum run may have been lowered since the start.
  const maxRunMin = context.maxRunDurations.get(step.deviceId) ?? Infinity;
  return addMinutes(start.sentAt, Math.min(start.durationMin ?? 0, maxRunMin));
}

/** The last instant at which a pump command still takes effect while the valve is open. */
export function getPumpDeadline(step: StepRecord, context: RunContext): Date {
  return addSeconds(getValveCloseAt(step, context), -MAX_START_DELAY_SEC);
}

/** The longest pump timer that, started now, ends while the valve is open. May be below 1. */
export function getPumpTimerMin(step: StepRecord, context: RunContext): number {
  const availableMs = getPumpDeadline(step, context).getTime() - context.now.getTime();
  return Math.min(step.durationMin, Math.floor(availableMs / 60_000));
}
