import type { AlertRequest } from '../../alerts/raiseAlerts.js';
import { addMinutes } from '../../clock.js';
import type { ActionRecord, CommandActionRecord, Outcome } from '../schemas/run.js';
import { listEngagedDeviceIds } from '../sequences/sequenceState.js';
import { findSequenceStep } from '../sequences/sequenceSteps.js';
import { createFailureAlert, createNotification } from './runAlerts.js';
import { getRunResult } from './runResult.js';
import {
  findCommandFailure,
  findRefusal,
  isTooLate,
  isUnfinished,
  type DeviceCommand,
  type RunContext,
  type StoredRun,
} from './runState.js';

/** One change of a run, with at most one effect. `actionIndex` is the action that sends `command`. */
export interface RunStep {
  run: StoredRun;
  command?: DeviceCommand & { actionIndex: number };
  alert?: AlertRequest | null;
}

interface ActionStep {
  action: ActionRecord;
  command?: DeviceCommand;
  alert?: AlertRequest;
}

/**
 * The run's next change, or null while it has to wait. Commands go out in order without waiting
 * for each other's acks; a sequence holds back the actions after it.
 */
export function findRunStep(run: StoredRun, context: RunContext): RunStep | null {
  if (run.result !== null) return null;
  if (!run.cancellation && isRunOverdue(run, context.now)) {
    return { run: { ...run, cancellation: 'missed' } };
  }
  // The sequence may wait for such a pump for a long time, so the alert does not wait for the result.
  if (!run.isAlerted && run.actions.some(({ reason }) => reason === 'stop_unconfirmed')) {
    return { run: { ...run, isAlerted: true }, alert: createFailureAlert(run, 'partial') };
  }

  for (const [actionIndex, action] of run.actions.entries()) {
    if (!isUnfinished(action)) continue;
    const step = findActionStep(run, action, context);
    if (step) {
      return {
        run: { ...run, actions: run.actions.with(actionIndex, step.action) },
        command: step.command && { ...step.command, actionIndex },
        alert: step.alert,
      };
    }
    if (action.type === 'sequence') break;
  }
  if (run.actions.some(isUnfinished)) return null;

  const result = getRunResult(run);
  const alert = run.isAlerted ? null : createFailureAlert(run, result);
  return { run: { ...run, result, finishedAt: context.now }, alert };
}

/** Whether something that has not started yet should have started more than 5 min ago. */
function isRunOverdue({ at, actions }: StoredRun, now: Date): boolean {
  if (actions.every(({ status }) => status === 'pending')) return isTooLate(at, now);
  const sequence = actions.find(
    (action) => action.type === 'sequence' && action.status === 'running',
  );
  if (sequence?.type !== 'sequence') return false;
  const step = sequence.steps[sequence.stepIndex];
  const hasWorkLeft = [...actions, ...sequence.steps].some(({ status }) => status === 'pending');
  if (!hasWorkLeft || !step?.startedAt) return false;
  return isTooLate(addMinutes(new Date(step.startedAt), step.durationMin), now);
}

function findActionStep(
  run: StoredRun,
  action: ActionRecord,
  context: RunContext,
): ActionStep | null {
  if (action.type === 'sequence') {
    const step = findSequenceStep(action, { ...context, cancellation: run.cancellation });
    return step && { action: step.sequence, command: step.command };
  }
  const isStop = action.type === 'command' && action.action === 'off';
  if (action.status === 'pending' && run.cancellation && !isStop) {
    return { action: { ...action, status: 'skipped', reason: run.cancellation } };
  }
  if (action.type === 'notify') {
    return { action: { ...action, status: 'ok' }, alert: createNotification(run, action.message) };
  }
  if (action.status === 'pending') return sendCommand(action, context);
  const outcome = findCommandOutcome(action, context);
  return outcome && { action: { ...action, ...outcome } };
}

function sendCommand(action: CommandActionRecord, context: RunContext): ActionStep {
  const { deviceId, durationMin } = action;
  // A start would replace a timer that keeps the pump of a sequence from outlasting its valve.
  const isEngaged = context.otherSequences.flatMap(listEngagedDeviceIds).includes(deviceId);
  if (isEngaged && action.action !== 'off') {
    return { action: { ...action, status: 'failed', reason: 'in_sequence' } };
  }
  const command = { deviceId, action: action.action, durationMin: durationMin ?? undefined };
  const refusal = findRefusal(command, context);
  return refusal
    ? { action: { ...action, ...refusal } }
    : { action: { ...action, status: 'running' }, command };
}

/** Null while the command awaits its ack. */
function findCommandOutcome(
  { deviceId, commandId }: CommandActionRecord,
  { commands, outputs }: RunContext,
): Outcome | null {
  const command = commands.get(commandId ?? '');
  if (command?.status === 'sent') return null;
  const failure = findCommandFailure(command);
  if (!failure) return { status: 'ok', reason: null };
  // A stop is sent to an offline device too, and then times out.
  const isOffline = failure === 'timeout' && outputs.get(deviceId)?.status === 'offline';
  return { status: 'failed', reason: isOffline ? 'offline' : failure };
}
