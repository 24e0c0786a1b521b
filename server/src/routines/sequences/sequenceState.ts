import { isStartAction, type StoredCommand } from '../../commands/outputState.js';
import type { Cancellation, DeviceCommand, RunContext } from '../runs/runState.js';
import type { SequenceRecord, StepRecord } from '../schemas/run.js';

export type SequenceContext = RunContext & { cancellation: Cancellation | null };

/** One change of a sequence, with the command that has to be sent along with it. */
export interface SequenceStep {
  sequence: SequenceRecord;
  command?: DeviceCommand;
}

/** The step whose valve was opened last. The sequence has opened one. */
export function getCurrentStep(sequence: SequenceRecord): StepRecord {
  return sequence.steps[sequence.stepIndex]!;
}

export function updateStep(
  sequence: SequenceRecord,
  changes: Partial<StepRecord>,
  stepIndex = sequence.stepIndex,
): SequenceRecord {
  const step = { ...sequence.steps[stepIndex]!, ...changes };
  return { ...sequence, steps: sequence.steps.with(stepIndex, step) };
}

/** One step, or two while a valve takes over from the previous one. */
export function listOpenSteps({ steps }: SequenceRecord): StepRecord[] {
  return steps.filter(({ isOpen }) => isOpen);
}

export function listEngagedDeviceIds(sequence: SequenceRecord): string[] {
  const valveIds = listOpenSteps(sequence).map(({ deviceId }) => deviceId);
  return sequence.pumpDeviceId ? [sequence.pumpDeviceId, ...valveIds] : valveIds;
}

export function recordSequenceCommand(
  sequence: SequenceRecord,
  { id, deviceId, action }: Pick<StoredCommand, 'id' | 'deviceId' | 'action'>,
): SequenceRecord {
  const isStart = isStartAction(action);
  if (deviceId === sequence.pumpDeviceId) {
    const pumpStartCommandId = isStart ? id : sequence.pumpStartCommandId;
    return { ...sequence, pumpStartCommandId, pumpLastCommandId: id };
  }
  const stepIndex = sequence.steps.findIndex((step) => step.deviceId === deviceId);
  return updateStep(sequence, isStart ? { startCommandId: id } : { stopCommandId: id }, stepIndex);
}
