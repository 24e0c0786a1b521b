/** The device's side of docs/device-protocol.md, as pure functions of state, input and time. */

const MINUTE_MS = 60_000;
const MAX_DURATION_MIN = 720;
const REMEMBERED_COMMAND_COUNT = 32;

export type OutputState = 'on' | 'off' | 'estopped';

export interface DeviceCommand {
  id: string;
  action: 'on' | 'off' | 'on_for' | 'estop' | 'clear_estop';
  durationMin?: number;
  /** Unix time in seconds. */
  expiresAt?: number;
}

export interface DeviceConfig {
  version?: number;
  failSafe: 'off_on_loss' | 'hold';
  heartbeatSec: number;
  maxRunDurationMin: number | null;
}

interface CommandAck {
  id: string;
  ok: boolean;
  error?: string;
}

export interface FirmwareState {
  outputState: OutputState;
  /** Set exactly while the output is on. `endsAtMs` is null for a run without a duration. */
  run: { startedAtMs: number; endsAtMs: number | null } | null;
  fault: string | null;
  config: DeviceConfig;
  recentCommandIds: string[];
}

export const FACTORY_STATE: FirmwareState = {
  outputState: 'off',
  run: null,
  fault: null,
  config: { failSafe: 'off_on_loss', heartbeatSec: 60, maxRunDurationMin: null },
  recentCommandIds: [],
};

/** Has no effect while the stop is latched. A run in progress keeps its start time. */
export function switchOn(state: FirmwareState, nowMs: number, durationMin?: number): FirmwareState {
  if (state.outputState === 'estopped') return state;
  const startedAtMs = state.run?.startedAtMs ?? nowMs;
  const endsAtMs = durationMin === undefined ? null : nowMs + durationMin * MINUTE_MS;
  return { ...state, outputState: 'on', run: { startedAtMs, endsAtMs } };
}

export function switchOff(state: FirmwareState): FirmwareState {
  return state.outputState === 'on' ? { ...state, outputState: 'off', run: null } : state;
}

/** Ends a run at the end of its duration or at `maxRunDurationMin`, whichever is earlier. */
export function applyTimers(state: FirmwareState, nowMs: number): FirmwareState {
  if (!state.run) return state;
  const limitMs = state.run.startedAtMs + (state.config.maxRunDurationMin ?? Infinity) * MINUTE_MS;
  return nowMs >= Math.min(state.run.endsAtMs ?? Infinity, limitMs) ? switchOff(state) : state;
}

export function applyConnectionLoss(state: FirmwareState): FirmwareState {
  return state.config.failSafe === 'off_on_loss' ? switchOff(state) : state;
}

function findRefusalReason(
  state: FirmwareState,
  { action, durationMin = 0, expiresAt = Infinity }: DeviceCommand,
  nowMs: number,
): string | undefined {
  if (action === 'off' || action === 'estop') return undefined;
  if (nowMs > expiresAt * 1000) return 'expired';
  if (action === 'clear_estop') return undefined;
  if (state.outputState === 'estopped') return 'estopped';
  const isDurationValid = durationMin >= 1 && durationMin <= MAX_DURATION_MIN;
  return action === 'on_for' && !isDurationValid ? 'invalid_duration' : undefined;
}

function executeCommand(
  state: FirmwareState,
  command: DeviceCommand,
  nowMs: number,
): FirmwareState {
  switch (command.action) {
    case 'on':
      return switchOn(state, nowMs);
    case 'on_for':
      return switchOn(state, nowMs, command.durationMin);
    case 'off':
      return switchOff(state);
    case 'estop':
      return { ...state, outputState: 'estopped', run: null };
    case 'clear_estop':
      return { ...state, outputState: 'off', run: null };
  }
}

/** A repeated id is ignored and gets no ack. A refused command changes no output. */
export function applyCommand(
  state: FirmwareState,
  command: DeviceCommand,
  nowMs: number,
): { state: FirmwareState; ack: CommandAck | null } {
  const { id } = command;
  if (state.recentCommandIds.includes(id)) return { state, ack: null };

  const recentCommandIds = [id, ...state.recentCommandIds].slice(0, REMEMBERED_COMMAND_COUNT);
  const current = { ...applyTimers(state, nowMs), recentCommandIds };
  const error = findRefusalReason(current, command, nowMs);
  if (error) return { state: current, ack: { id, ok: false, error } };
  return { state: executeCommand(current, command, nowMs), ack: { id, ok: true } };
}

export function getStatusPayload(state: FirmwareState): object {
  return { state: state.outputState, fault: state.fault, configVersion: state.config.version };
}
