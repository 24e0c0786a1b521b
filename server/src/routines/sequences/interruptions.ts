import { addSeconds } from '../../clock.js';
import type { DeviceOutput } from '../../commands/outputQueries.js';
import type { OutcomeReason, SequenceRecord } from '../schemas/run.js';
import { getCurrentStep, listOpenSteps, type SequenceContext } from './sequenceState.js';
import { HANDOVER_LEAD_SEC } from './timers.js';

export interface Interruption {
  reason: OutcomeReason;
  deviceName: string | null;
}

/** Why a running sequence must end now, if anything has happened to its pump or an open valve. */
export function findInterruption(
  sequence: SequenceRecord,
  context: SequenceContext,
): Interruption | null {
  if (context.cancellation) return { reason: context.cancellation, deviceName: null };
  const { pumpDeviceId, pumpLastCommandId, pumpName, phase } = sequence;
  const pump = context.outputs.get(pumpDeviceId ?? '');

  for (const step of listOpenSteps(sequence)) {
    const start = context.commands.get(step.startCommandId ?? '');
    // A valve that fails to open is skipped; it does not end the sequence.
    if (start && start.status !== 'acked') continue;
    const valve = context.outputs.get(step.deviceId);
    const reason = findDeviceProblem(valve, step.startCommandId);
    if (reason) return { reason, deviceName: step.deviceName };
    const isPumpDependent = step !== getCurrentStep(sequence) && pump?.state.isOn === true;
    if (valve && !valve.state.isOn && (isPumpDependent || isOffEarly(valve, step.endsAt))) {
      return { reason: 'switched_off', deviceName: step.deviceName };
    }
  }

  if (!pumpDeviceId) return null;
  const reason = findDeviceProblem(pump, pumpLastCommandId);
  if (reason) return { reason, deviceName: pumpName };
  const hasPumpStopped =
    phase === 'watering' && pump && isOffEarly(pump, getCurrentStep(sequence).endsAt);
  return hasPumpStopped ? { reason: 'switched_off', deviceName: pumpName } : null;
}

function findDeviceProblem(
  output: DeviceOutput | undefined,
  expectedCommandId: string | null,
): OutcomeReason | null {
  if (!output) return 'device_removed';
  if (output.state.latchedAt !== null) return 'estopped';
  if (output.lockoutAlertId !== null) return 'locked_out';
  if (output.status === 'offline' || output.status === 'fault') return output.status;
  return output.state.newestCommandId === expectedCommandId ? null : 'interrupted';
}

/** An `off` in the last seconds of a step is the device's own timer. */
function isOffEarly({ state }: DeviceOutput, stepEndsAt: string | null): boolean {
  if (state.isOn || !state.changedAt || !stepEndsAt) return false;
  return state.changedAt < addSeconds(new Date(stepEndsAt), -HANDOVER_LEAD_SEC);
}
