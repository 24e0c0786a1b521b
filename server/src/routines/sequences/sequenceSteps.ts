import { findRefusal, listActionDeviceIds } from '../runs/runState.js';
import type { Outcome, SequenceRecord } from '../schemas/run.js';
import { findInterruption } from './interruptions.js';
import { isRunning } from './outputChecks.js';
import type { SequenceContext, SequenceStep } from './sequenceState.js';
import { awaitPumpStart, awaitStepEnd, awaitValveOpen, openNextValve } from './startingPhases.js';
import { awaitPumpStop, awaitValvesClosed, endEarly, isValveClosing } from './stoppingPhases.js';

/**
 * The sequence's next change, or null while it has to wait. Each valve goes through
 * opening → starting_pump → watering, and then either straight to the next valve's opening, with
 * the pump running, or through stopping_pump → closing. Every early end takes that second path.
 */
export function findSequenceStep(
  sequence: SequenceRecord,
  context: SequenceContext,
): SequenceStep | null {
  if (sequence.status === 'pending') return { sequence: beginSequence(sequence, context) };
  const hasStepsLeft = sequence.steps.some(({ status }) => status === 'pending');
  const isWindingDown = sequence.phase === 'stopping_pump' || sequence.phase === 'closing';
  if (sequence.reason === null && (hasStepsLeft || !isWindingDown)) {
    const interruption = findInterruption(sequence, context);
    if (interruption) return { sequence: endEarly(sequence, interruption, context.now) };
  }

  switch (sequence.phase) {
    case 'opening':
      return awaitValveOpen(sequence, context);
    case 'starting_pump':
      return awaitPumpStart(sequence, context);
    case 'watering':
      return awaitStepEnd(sequence, context);
    case 'stopping_pump':
      return awaitPumpStop(sequence, context);
    case 'closing': {
      const step = awaitValvesClosed(sequence, context);
      if (step || isValveClosing(sequence, context)) return step;
      if (hasStepsLeft && sequence.reason === null) return openNextValve(sequence, context);
      return { sequence: finishSequence(sequence, getFinalStatus(sequence)) };
    }
  }
}

function beginSequence(sequence: SequenceRecord, context: SequenceContext): SequenceRecord {
  const { pumpDeviceId, pumpName } = sequence;
  const { outputs, otherSequences, cancellation } = context;
  if (cancellation) return finishSequence({ ...sequence, reason: cancellation }, 'skipped');

  const refusal = pumpDeviceId && findRefusal({ deviceId: pumpDeviceId, action: 'on' }, context);
  if (refusal) {
    const refused = { ...sequence, reason: refusal.reason, reasonDeviceName: pumpName };
    return finishSequence(refused, refusal.status);
  }
  const reservedIds = otherSequences.flatMap(listActionDeviceIds);
  const busyOutput = listActionDeviceIds(sequence)
    .flatMap((deviceId) => outputs.get(deviceId) ?? [])
    .find((output) => isRunning(output) || reservedIds.includes(output.deviceId));
  if (busyOutput) {
    const reason = isRunning(busyOutput) ? 'already_running' : 'in_sequence';
    return finishSequence({ ...sequence, reason, reasonDeviceName: busyOutput.name }, 'failed');
  }
  const pumpLastCommandId = outputs.get(pumpDeviceId ?? '')?.state.newestCommandId ?? null;
  return { ...sequence, status: 'running', pumpLastCommandId };
}

function getFinalStatus({ steps, reason }: SequenceRecord): Outcome['status'] {
  if (reason === null && steps.every(({ status }) => status === 'ok')) return 'ok';
  if (steps.every(({ status }) => status === 'blocked')) return 'blocked';
  return steps.some(({ status }) => status === 'ok' || status === 'partial') ? 'partial' : 'failed';
}

function finishSequence(sequence: SequenceRecord, status: Outcome['status']): SequenceRecord {
  const steps = sequence.steps.map((step) =>
    step.status === 'pending' ? { ...step, status: 'skipped' as const } : step,
  );
  return { ...sequence, status, steps };
}
