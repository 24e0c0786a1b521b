import type { Selectable } from 'kysely';
import { addMinutes } from '../clock.js';
import type { CommandAction, Commands, DeviceOutputs } from '../database/schema.generated.js';

export type OutputState = Selectable<DeviceOutputs>;
export type StoredCommand = Selectable<Commands>;
type CommandSummary = Pick<StoredCommand, 'id' | 'action' | 'durationMin' | 'status' | 'sentAt'>;
export type ReportedState = 'on' | 'off' | 'estopped';

export function isStartAction(action: CommandAction): boolean {
  return action === 'on' || action === 'on_for';
}

export function isStopAction(action: CommandAction): boolean {
  return action === 'off' || action === 'estop';
}

/** Null unless the command is an `on_for`. */
export function getRunEnd({
  sentAt,
  durationMin,
}: Pick<CommandSummary, 'sentAt' | 'durationMin'>): Date | null {
  return durationMin === null ? null : addMinutes(sentAt, durationMin);
}

/** Issuing never changes `isOn`. Only an emergency stop takes effect before the device answers. */
export function applyIssuedCommand(state: OutputState, command: StoredCommand): OutputState {
  const next = { ...state, newestCommandId: command.id };
  const stop = { newestStopCommandId: command.id, hasReportedOnSinceStop: false };
  if (command.action === 'estop') {
    return {
      ...next,
      ...stop,
      latchedAt: state.latchedAt ?? command.sentAt,
      latchSequenceNumber: command.sequenceNumber,
      isLatchConfirmed: false,
    };
  }
  // An answered `off` must not hide an unanswered emergency stop.
  return command.action === 'off' && state.latchedAt === null ? { ...next, ...stop } : next;
}

/** Applies the first `ok` ack of `command`, also when it arrives after the timeout. */
export function applyAck(
  state: OutputState,
  { command, isNewestAcked }: { command: StoredCommand; isNewestAcked: boolean },
  now: Date,
): OutputState {
  let next = applyLatchAck(state, command);
  if (command.id === state.newestCommandId)
    next = switchOutput(next, isStartAction(command.action), now);
  // An older start governs the run until a newer command is known to have replaced it.
  return isStartAction(command.action) && !isNewestAcked ? beginRun(next, command) : next;
}

export function applyReportedState(
  state: OutputState,
  {
    reportedState,
    unackedCommand,
  }: { reportedState: ReportedState; unackedCommand: CommandSummary | null },
  now: Date,
): OutputState {
  if (reportedState === 'on') {
    const next = {
      ...switchOutput(state, true, now),
      hasReportedOnSinceStop: true,
      isLatchConfirmed: false,
    };
    // A timed run whose ack was lost is still supervised.
    return !state.isOn && unackedCommand && canExplainRun(unackedCommand, now)
      ? beginRun(next, unackedCommand)
      : next;
  }
  const next = switchOutput(state, false, now);
  const isLatchedAtDevice = reportedState === 'estopped' && state.latchedAt === null;
  return isLatchedAtDevice ? { ...next, latchedAt: now, isLatchConfirmed: true } : next;
}

function applyLatchAck(state: OutputState, { action, sequenceNumber }: StoredCommand): OutputState {
  if (state.latchedAt === null || sequenceNumber < state.latchSequenceNumber) return state;
  if (action === 'estop') return { ...state, isLatchConfirmed: true };
  if (action === 'clear_estop')
    return { ...state, latchedAt: null, latchAlertId: null, isLatchConfirmed: false };
  return state;
}

function switchOutput(state: OutputState, isOn: boolean, now: Date): OutputState {
  const next = state.isOn === isOn ? state : { ...state, isOn, changedAt: now };
  return isOn
    ? next
    : {
        ...next,
        runCommandId: null,
        runEndsAt: null,
        isOverrun: false,
        hasReportedOnSinceStop: false,
      };
}

function beginRun(state: OutputState, command: CommandSummary): OutputState {
  return { ...state, runCommandId: command.id, runEndsAt: getRunEnd(command), isOverrun: false };
}

function canExplainRun(command: CommandSummary, now: Date): boolean {
  if (!isStartAction(command.action) || command.status === 'failed') return false;
  const runEnd = getRunEnd(command);
  return runEnd === null ? command.status === 'sent' : now < runEnd;
}
