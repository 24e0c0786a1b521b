import { t } from 'i18next';
import type { Device } from '../app/dashboard';
import { getReportedState, type DeviceState } from '../app/deviceState';
import type { SiteTime } from '../app/siteTime';
import { joinDetails } from './details';
import { formatDuration } from './time';

interface StateContext {
  state: DeviceState;
  remainingMin: number | null;
  formatMoment: SiteTime['formatMoment'];
}

/** "Online", "Offline since 05:12", "Fault" or "Not connected yet". */
function formatConnection(device: Device, formatMoment: SiteTime['formatMoment']): string {
  return device.status === 'offline' && device.lastSeenAt
    ? t('devices.state.offlineSince', { time: formatMoment(device.lastSeenAt) })
    : t(`devices.status.${device.status}`);
}

function formatCachedState(device: Device, context: StateContext): string {
  const state = getReportedState(device);
  if (state === 'stop_unconfirmed') return t('devices.state.stop_unconfirmed');
  if (device.status === 'offline' || !device.lastSeenAt) {
    return formatConnection(device, context.formatMoment);
  }
  const time = context.formatMoment(device.lastSeenAt);
  if (state === 'fault') return t('devices.cachedState.fault', { time });
  if (device.hasOutput) return t(`devices.cachedState.${device.outputState}`, { time });
  const readingAt = device.latestReadings[0]?.at ?? device.lastSeenAt;
  return t('devices.cachedState.sensor', { time: context.formatMoment(readingAt) });
}

/** The state in a few words, such as "On · 14 min left". */
export function formatDeviceState(device: Device, context: StateContext): string {
  const { state, remainingMin, formatMoment } = context;
  switch (state) {
    case 'cached':
      return formatCachedState(device, context);
    case 'pending':
    case 'offline':
    case 'fault':
    case 'online':
      return formatConnection(device, formatMoment);
    case 'no_answer':
      return t(`devices.commandFailure.${device.unconfirmedCommand?.failure ?? 'timeout'}`);
    case 'timed_run':
      return remainingMin
        ? t('devices.state.timed_run', { duration: formatDuration(remainingMin) })
        : t('devices.state.runEnding');
    case 'on':
      return device.run
        ? t('devices.state.onSince', { time: formatMoment(device.run.startedAt) })
        : t('devices.state.on');
    default:
      return t(`devices.state.${state}`);
  }
}

/** One sentence under the state: who started the run, or what the state means for the output. */
export function formatStateDetail(device: Device, context: StateContext): string | undefined {
  const { run, emergencyStop, unconfirmedCommand: command } = device;
  const { state, formatMoment } = context;
  if (state === 'cached' || !device.hasOutput) return undefined;
  if (command?.status === 'sent') return t(`devices.awaitingAck.${command.action}`);
  if (emergencyStop) {
    const key = emergencyStop.isConfirmed ? 'stoppedAt' : 'stopSentAt';
    return t(`devices.${key}`, { time: formatMoment(emergencyStop.at) });
  }
  if (state === 'pending' || state === 'sending') return undefined;
  if (state === 'off') return t('devices.runHint');
  if (run && (state === 'on' || state === 'timed_run')) {
    const time = formatMoment(run.startedAt);
    if (run.source === 'device') return t('devices.startedBy.device', { time });
    if (run.startedByName === null) return t('devices.startedBy.unknown', { time });
    return t(`devices.startedBy.${run.source}`, { time, name: run.startedByName });
  }
  return t(device.outputState === 'on' ? 'devices.lastReportedOn' : 'devices.lastReportedOff');
}

/** The tile's last line: the connection unless the state names it, then the output and readings. */
export function formatTileDetail(
  device: Device,
  context: StateContext,
  readings: string[],
): string {
  const { state, formatMoment } = context;
  const isConnectionShown = ['cached', 'pending', 'offline', 'fault', 'online'].includes(state);
  const connection = !isConnectionShown && t(`devices.status.${device.status}`);
  if (state === 'stop_unconfirmed') return joinDetails(t('devices.mayBeRunning'), ...readings);
  if (state === 'stopped' && device.emergencyStop) {
    const time = formatMoment(device.emergencyStop.at);
    return joinDetails(connection, t('devices.stoppedAtShort', { time }), ...readings);
  }
  const isOnUnstated = ['no_answer', 'offline', 'fault', 'locked_out'].includes(state);
  const output =
    isOnUnstated &&
    device.outputState === 'on' &&
    t(device.status === 'offline' ? 'devices.mayBeOn' : 'devices.stillOn');
  return joinDetails(output, connection, ...readings);
}
