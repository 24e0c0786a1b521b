import type { Metric } from '../protocol/types';
import type { Device } from './dashboard';

/** What the server last knew about a device. */
type ReportedState =
  | 'stop_unconfirmed'
  | 'stopped'
  | 'sending'
  | 'no_answer'
  | 'pending'
  | 'offline'
  | 'fault'
  | 'locked_out'
  | 'timed_run'
  | 'on'
  | 'off'
  | 'online';

export type DeviceState = ReportedState | 'cached';

interface PhoneState {
  /** The dashboard could not be refreshed, so `device` may be out of date. */
  isCached: boolean;
  /** This phone's command request for the device has not been answered yet. */
  isRequestPending: boolean;
}

const NORMAL_STATES: DeviceState[] = ['sending', 'timed_run', 'on', 'off', 'online'];

function hasFailedCommand({ unconfirmedCommand: command }: Device): boolean {
  return command !== null && command.status !== 'sent' && command.failure !== 'cancelled_by_stop';
}

/** The checks are ordered by precedence: the first match is the most important fact. */
export function getReportedState(device: Device): ReportedState {
  if (device.emergencyStop)
    return device.emergencyStop.isConfirmed ? 'stopped' : 'stop_unconfirmed';
  if (device.unconfirmedCommand?.status === 'sent') return 'sending';
  if (hasFailedCommand(device)) return 'no_answer';
  if (device.status !== 'online') return device.status;
  if (!device.hasOutput) return 'online';
  if (device.lockout) return 'locked_out';
  if (device.outputState !== 'on') return 'off';
  return device.run?.endsAt ? 'timed_run' : 'on';
}

/** The state that a tile and the device's state card show. */
export function getDeviceState(device: Device, phone: PhoneState): DeviceState {
  if (phone.isCached) return 'cached';
  if (phone.isRequestPending && !device.emergencyStop) return 'sending';
  return getReportedState(device);
}

export function isReachable({ status }: Device): boolean {
  return status === 'online' || status === 'fault';
}

export function isRunning(device: Device): boolean {
  return device.outputState === 'on' && isReachable(device);
}

export function hasSeriousAlert({ alertSeverity }: Device): boolean {
  return alertSeverity === 'warning' || alertSeverity === 'critical';
}

export function findLatestReading(
  device: Device | undefined,
  metric: Metric,
): Device['latestReadings'][number] | undefined {
  return device?.latestReadings.find((reading) => reading.metric === metric);
}

export function needsAttention(device: Device): boolean {
  return (
    hasSeriousAlert(device) ||
    device.status !== 'online' ||
    device.lockout !== null ||
    !NORMAL_STATES.includes(getReportedState(device))
  );
}

export function canStart(device: Device): boolean {
  return device.hasOutput && isReachable(device) && !device.emergencyStop && !device.lockout;
}

/** Whether the newest command is a start that has the given status and has not taken effect. */
export function hasUnconfirmedStart(device: Device, status: 'sent' | 'timeout'): boolean {
  const command = device.unconfirmedCommand;
  return command?.status === status && (command.action === 'on' || command.action === 'on_for');
}

/** Whether an output that was last reported off may nevertheless be on. */
export function isOffUncertain(device: Device): boolean {
  return (
    device.hasOutput &&
    device.outputState === 'off' &&
    (device.status === 'offline' || hasUnconfirmedStart(device, 'timeout'))
  );
}

/** Whole minutes, rounded up; null unless the output is in a timed run. */
export function getRemainingMin({ run }: Device, nowMs: number): number | null {
  if (!run?.endsAt) return null;
  // `nowMs` comes from a periodic timer, so it can precede a run that has just started.
  const remainingMs = Date.parse(run.endsAt) - Math.max(nowMs, Date.parse(run.startedAt));
  return Math.max(0, Math.ceil(remainingMs / 60_000));
}
