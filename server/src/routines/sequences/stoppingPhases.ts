import { addSeconds } from '../../clock.js';
import { COMMAND_TIMEOUT_SEC } from '../../commands/issueCommands.js';
import { findCommandFailure } from '../runs/runState.js';
import type { Outcome, SequenceRecord, StepRecord } from '../schemas/run.js';
import type { Interruption } from './interruptions.js';
import { isKnownOff, isStopNeeded } from './outputChecks.js';
import {
  getCurrentStep,
  listOpenSteps,
  updateStep,
  type SequenceContext,
  type SequenceStep,
} from './sequenceState.js';
import { getPumpDeadline, getValveCloseAt } from './timers.js';

/** Ends the current step. The pump stops and the valves close before the next step begins. */
export function endStep(sequence: SequenceRecord, outcome: Outcome, now: Date): SequenceRecord {
  const plannedEnd = new Date(getCurrentStep(sequence).endsAt!);
  const endsAt = (plannedEnd < now ? plannedEnd : now).toISOString();
  return { ...updateStep(sequence, { ...outcome, endsAt }), phase: 'stopping_pump' };
}

/** Ends the current step and cancels the remaining ones. */
export function endEarly(
  sequence: SequenceRecord,
  { reason, deviceName }: Interruption,
  now: Date,
): SequenceRecord {
  const ending = { ...sequence, reason, reasonDeviceName: deviceName };
  const step = sequence.steps[sequence.stepIndex];
  if (step?.status !== 'running') return ending;
  const wateredStatus = now < new Date(step.endsAt!) ? 'partial' : 'ok';
  const status = sequence.phase === 'watering' ? wateredStatus : 'failed';
  return endStep(ending, { status, reason: null }, now);
}

/** The valves stay open for as long as the pump may be running, and at most until their timers end. */
export function awaitPumpStop(
  sequence: SequenceRecord,
  context: SequenceContext,
): SequenceStep | null {
  const { now, outputs, commands } = context;
  const { pumpDeviceId: deviceId, pumpName } = sequence;
  const closing: SequenceStep = { sequence: { ...sequence, phase: 'closing' } };
  if (!deviceId) return closing;
  const step = getCurrentStep(sequence);
  const pump = outputs.get(deviceId);
  // A removed pump was sent `off`, but its ack is no longer recorded.
  if (!pump) return now >= addSeconds(new Date(step.endsAt!), COMMAND_TIMEOUT_SEC) ? closing : null;

  if (isStopNeeded(pump)) {
    const isStartedByOther = pump.state.newestCommandId !== sequence.pumpLastCommandId;
    if (isStartedByOther && canPumpContinue(step, context)) return null;
    return { sequence, command: { deviceId, action: 'off' } };
  }
  if (isKnownOff(pump, commands.get(sequence.pumpStartCommandId ?? ''))) return closing;
  if (pump.newestCommand?.status === 'sent') return null;
  if (sequence.reason !== 'stop_unconfirmed') {
    return { sequence: { ...sequence, reason: 'stop_unconfirmed', reasonDeviceName: pumpName } };
  }
  return now >= getValveCloseAt(step, context) ? closing : null;
}

/** Closes the next open valve, or records one that did not confirm closing. */
export function awaitValvesClosed(
  sequence: SequenceRecord,
  context: SequenceContext,
): SequenceStep | null {
  const [openStep] = listOpenSteps(sequence);
  if (openStep) return closeValve(sequence, openStep, context);
  const stepIndex = sequence.steps.findIndex(
    (step) =>
      step.reason !== 'stop_unconfirmed' &&
      isCloseOutstanding(step, context) &&
      findCommandFailure(context.commands.get(step.stopCommandId!)),
  );
  if (stepIndex === -1) return null;
  const outcome: Outcome = { status: 'partial', reason: 'stop_unconfirmed' };
  return { sequence: updateStep(sequence, outcome, stepIndex) };
}

export function isValveClosing({ steps }: SequenceRecord, context: SequenceContext): boolean {
  return steps.some(
    (step) =>
      isCloseOutstanding(step, context) &&
      context.commands.get(step.stopCommandId!)?.status === 'sent',
  );
}

/** A valve that has been sent another command since its start belongs to that command's sender. */
export function closeValve(
  sequence: SequenceRecord,
  step: StepRecord,
  { outputs }: SequenceContext,
): SequenceStep {
  const valve = outputs.get(step.deviceId);
  const isCloseNeeded = valve?.state.newestCommandId === step.startCommandId && isStopNeeded(valve);
  return {
    sequence: updateStep(sequence, { isOpen: false }, sequence.steps.indexOf(step)),
    command: isCloseNeeded ? { deviceId: step.deviceId, action: 'off' } : undefined,
  };
}

function isCloseOutstanding(
  { deviceId, stopCommandId }: StepRecord,
  context: SequenceContext,
): boolean {
  const state = context.outputs.get(deviceId)?.state;
  return stopCommandId !== null && state?.newestCommandId === stopCommandId && state.isOn;
}

/** A person's start of the pump stands, but only while the sequence's valve is open for it. */
function canPumpContinue(step: StepRecord, context: SequenceContext): boolean {
  const valve = context.outputs.get(step.deviceId);
  return (
    !context.cancellation &&
    valve?.status === 'online' &&
    valve.state.isOn &&
    valve.state.newestCommandId === step.startCommandId &&
    context.now < getPumpDeadline(step, context)
  );
}
