import { addMinutes, addSeconds } from '../../clock.js';
import { findCommandFailure, findRefusal, type DeviceCommand } from '../runs/runState.js';
import type { Outcome, SequenceRecord } from '../schemas/run.js';
import { isRunning } from './outputChecks.js';
import {
  getCurrentStep,
  listOpenSteps,
  updateStep,
  type SequenceContext,
  type SequenceStep,
} from './sequenceState.js';
import { closeValve, endEarly, endStep } from './stoppingPhases.js';
import {
  getPumpDeadline,
  getPumpTimerMin,
  getValveTimerMin,
  HANDOVER_LEAD_SEC,
  VALVE_MARGIN_MIN,
} from './timers.js';

/** Opens the valve of the first pending step, or records why it cannot open. */
export function openNextValve(sequence: SequenceRecord, context: SequenceContext): SequenceStep {
  const stepIndex = sequence.steps.findIndex(({ status }) => status === 'pending');
  const step = sequence.steps[stepIndex]!;
  const hasPump = sequence.pumpDeviceId !== null;
  const durationMin = getValveTimerMin(step, hasPump, context);
  const command: DeviceCommand = { deviceId: step.deviceId, action: 'on_for', durationMin };
  const refusal: Outcome | null =
    hasPump && durationMin <= VALVE_MARGIN_MIN
      ? { status: 'failed', reason: 'max_run_too_short' }
      : findValveRefusal(command, context);
  if (refusal) return { sequence: updateStep(sequence, refusal, stepIndex) };

  const runMin = Math.min(step.durationMin, durationMin);
  // During a handover, the step that is still running has had its time.
  const steps = sequence.steps.map((other) =>
    other.status === 'running' ? { ...other, status: 'ok' as const } : other,
  );
  const opening = updateStep(
    { ...sequence, steps, phase: 'opening', stepIndex },
    {
      status: 'running',
      reason: runMin < step.durationMin ? 'shortened' : null,
      isOpen: true,
      startedAt: context.now.toISOString(),
      endsAt: addMinutes(context.now, runMin).toISOString(),
    },
  );
  return { sequence: opening, command };
}

export function awaitValveOpen(
  sequence: SequenceRecord,
  context: SequenceContext,
): SequenceStep | null {
  const { now, commands, outputs } = context;
  const step = getCurrentStep(sequence);
  const start = commands.get(step.startCommandId ?? '');
  if (start?.status === 'sent') return null;
  const failure = findCommandFailure(start);
  if (failure) return { sequence: endStep(sequence, { status: 'failed', reason: failure }, now) };
  if (!sequence.pumpDeviceId) return { sequence: { ...sequence, phase: 'watering' } };

  // After a server outage, little or nothing may be left of the valve's time.
  const durationMin = getPumpTimerMin(step, context);
  if (durationMin < 1 || !outputs.get(step.deviceId)?.state.isOn) {
    return { sequence: endStep(sequence, { status: 'failed', reason: 'missed' }, now) };
  }
  const command: DeviceCommand = { deviceId: sequence.pumpDeviceId, action: 'on_for', durationMin };
  const reason = findRefusal(command, context)?.reason;
  if (reason)
    return { sequence: endEarly(sequence, { reason, deviceName: sequence.pumpName }, now) };
  const starting = updateStep(
    { ...sequence, phase: 'starting_pump' },
    {
      reason: durationMin < step.durationMin ? 'shortened' : null,
      endsAt: addMinutes(now, durationMin).toISOString(),
    },
  );
  return { sequence: starting, command };
}

export function awaitPumpStart(
  sequence: SequenceRecord,
  context: SequenceContext,
): SequenceStep | null {
  const start = context.commands.get(sequence.pumpStartCommandId ?? '');
  if (start?.status === 'sent') return null;
  const reason = findCommandFailure(start);
  if (!reason) return { sequence: { ...sequence, phase: 'watering' } };
  return { sequence: endEarly(sequence, { reason, deviceName: sequence.pumpName }, context.now) };
}

export function awaitStepEnd(
  sequence: SequenceRecord,
  context: SequenceContext,
): SequenceStep | null {
  const { now, outputs } = context;
  const step = getCurrentStep(sequence);
  const previousStep = listOpenSteps(sequence).find((openStep) => openStep !== step);
  if (previousStep) return closeValve(sequence, previousStep, context);

  const { pumpDeviceId } = sequence;
  const endsAt = new Date(step.endsAt!);
  const deviceIds = pumpDeviceId ? [step.deviceId, pumpDeviceId] : [step.deviceId];
  const hasTimerEnded = deviceIds.some((deviceId) => !outputs.get(deviceId)?.state.isOn);
  if (now >= endsAt || hasTimerEnded) {
    return { sequence: endStep(sequence, { status: 'ok', reason: step.reason }, now) };
  }
  if (!pumpDeviceId) return null;
  if (now >= getPumpDeadline(step, context)) {
    return { sequence: endStep(sequence, { status: 'ok', reason: 'shortened' }, now) };
  }
  const hasStepsLeft = sequence.steps.some(({ status }) => status === 'pending');
  const isHandoverDue = hasStepsLeft && now >= addSeconds(endsAt, -HANDOVER_LEAD_SEC);
  return isHandoverDue ? openNextValve(sequence, context) : null;
}

function findValveRefusal(command: DeviceCommand, context: SequenceContext): Outcome | null {
  const valve = context.outputs.get(command.deviceId);
  return valve && isRunning(valve)
    ? { status: 'failed', reason: 'already_running' }
    : findRefusal(command, context);
}
