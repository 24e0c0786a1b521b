import type { Selectable } from 'kysely';
import { addMinutes } from '../../clock.js';
import { findRefusalReason, type CommandRequest } from '../../commands/commandRules.js';
import type { DeviceOutput } from '../../commands/outputQueries.js';
import type { StoredCommand } from '../../commands/outputState.js';
import type { RoutineRuns } from '../../database/schema.generated.js';
import type {
  ActionRecord,
  ConditionCheck,
  Outcome,
  OutcomeReason,
  SequenceRecord,
  TriggerRecord,
} from '../schemas/run.js';

const MAX_DELAY_MIN = 5;

export type Cancellation = 'missed' | 'stopped';

export interface StoredRun extends Selectable<RoutineRuns> {
  trigger: TriggerRecord | null;
  conditions: ConditionCheck[];
  actions: ActionRecord[];
  cancellation: Cancellation | null;
}

/** The stored state that the next step of a run is decided on. Maps are keyed by id. */
export interface RunContext {
  outputs: Map<string, DeviceOutput>;
  commands: Map<string, StoredCommand>;
  maxRunDurations: Map<string, number | null>;
  /** The running sequences of the site's other runs. */
  otherSequences: SequenceRecord[];
  now: Date;
}

export type DeviceCommand = Pick<CommandRequest, 'deviceId' | 'action' | 'durationMin'>;

export function isTooLate(dueAt: Date, now: Date): boolean {
  return now > addMinutes(dueAt, MAX_DELAY_MIN);
}

export function isUnfinished({ status }: Outcome): boolean {
  return status === 'pending' || status === 'running';
}

export function listActionDeviceIds(action: ActionRecord): string[] {
  if (action.type === 'notify') return [];
  if (action.type === 'command') return [action.deviceId];
  const valveIds = action.steps.map(({ deviceId }) => deviceId);
  return action.pumpDeviceId ? [action.pumpDeviceId, ...valveIds] : valveIds;
}

/** The outcome of a command that `issueCommands` would refuse; null when it would issue it. */
export function findRefusal(command: DeviceCommand, { outputs, now }: RunContext): Outcome | null {
  const output = outputs.get(command.deviceId);
  if (!output) return { status: 'failed', reason: 'device_removed' };
  const reason = findRefusalReason(output, { ...command, source: 'routine' }, now);
  switch (reason) {
    case null:
      return null;
    case 'estopped':
    case 'locked_out':
      return { status: 'blocked', reason };
    case 'longer_run_in_progress':
      return { status: 'ok', reason };
    case 'offline':
    case 'fault':
    case 'device_removed':
      return { status: 'failed', reason };
    case 'no_output':
    case 'not_estopped':
      throw new Error(`Unexpected refusal ${reason} of ${command.action} on ${command.deviceId}`);
  }
}

/** `command` is undefined once its device is removed. Null while it is unanswered, and once acked. */
export function findCommandFailure(command: StoredCommand | undefined): OutcomeReason | null {
  if (!command) return 'device_removed';
  return command.status === 'timeout' ? 'timeout' : command.failure;
}
