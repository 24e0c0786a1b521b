import { addMinutes } from '../clock.js';
import { isStartAction, isStopAction, type StoredCommand } from '../commands/outputState.js';
import { getDeviceStatus } from '../devices/deviceStatus.js';
import { isReadingFresh } from '../devices/freshness.js';
import { METRIC_CATALOG } from '../devices/metricCatalog.js';
import { getTopicPrefix } from '../mqtt/topics.js';
import type { DeviceRow } from './deviceRows.js';
import type { Device } from './schemas.js';

/** How long a start or a clear that did not take effect stays on the tile. */
const FAILED_COMMAND_DISPLAY_MIN = 10;

interface RelatedRecords {
  unackedCommand: StoredCommand | undefined;
  lockout: Device['lockout'];
}

export function toDevice(
  row: DeviceRow,
  { unackedCommand, lockout }: RelatedRecords,
  now: Date,
): Device {
  const reportedState = row.isOn ? 'on' : 'off';
  const lastSeenAt = row.lastSeenEpochSec === null ? null : new Date(row.lastSeenEpochSec * 1000);
  // Listed one by one: spreading a row of this width is the slowest step of a large dashboard.
  return {
    id: row.id,
    siteId: row.siteId,
    zoneId: row.zoneId,
    serial: row.serial,
    name: row.name,
    kind: row.kind,
    metrics: row.metrics,
    hasOutput: row.hasOutput,
    isLifeSupport: row.isLifeSupport,
    failSafe: row.failSafe,
    heartbeatSec: row.heartbeatSec,
    maxRunDurationMin: row.maxRunDurationMin,
    isConfigConfirmed: row.isConfigConfirmed,
    fault: row.fault,
    alertSeverity: row.alertSeverity,
    lastSeenAt,
    topicPrefix: getTopicPrefix(row.serial),
    status: getDeviceStatus({ lastSeenAt, isOffline: row.isOffline, fault: row.fault }),
    outputState: row.latchedAt ? 'estopped' : reportedState,
    run: getRun(row),
    emergencyStop: row.latchedAt && { at: row.latchedAt, isConfirmed: row.isLatchConfirmed },
    lockout,
    unconfirmedCommand:
      unackedCommand && isStillRelevant(unackedCommand, row, now) ? unackedCommand : null,
    latestReadings: getLatestReadings(row, now),
  };
}

function getRun(row: DeviceRow): Device['run'] {
  const { isOn, changedAt, runEndsAt, maxRunDurationMin, runSource, runSentAt, startedByName } =
    row;
  if (!isOn || changedAt === null) return null;
  const maxRunEndsAt = maxRunDurationMin === null ? null : addMinutes(changedAt, maxRunDurationMin);
  const isCutShort = maxRunEndsAt !== null && (runEndsAt === null || maxRunEndsAt < runEndsAt);
  return {
    startedAt: runSentAt ?? changedAt,
    endsAt: isCutShort ? maxRunEndsAt : runEndsAt,
    source: runSource === 'manual' || runSource === 'routine' ? runSource : 'device',
    startedByName,
  };
}

/** An unanswered stop stays visible for as long as the run that it was to end goes on. */
function isStillRelevant(command: StoredCommand, row: DeviceRow, now: Date): boolean {
  if (command.status === 'sent') return true;
  if (isStopAction(command.action)) {
    const run = getRun(row);
    return run !== null && run.startedAt < command.deadlineAt;
  }
  const hasOutputChangedSince = row.changedAt !== null && row.changedAt > command.sentAt;
  const hasStarted =
    isStartAction(command.action) &&
    row.isOn &&
    row.runSentAt?.getTime() === command.sentAt.getTime();
  return (
    !hasOutputChangedSince &&
    !hasStarted &&
    now < addMinutes(command.sentAt, FAILED_COMMAND_DISPLAY_MIN)
  );
}

/** In the order of the device's `metrics`, so that a tile's main value stays the same one. */
function getLatestReadings(
  { metrics, readings, heartbeatSec }: DeviceRow,
  now: Date,
): Device['latestReadings'] {
  return metrics.flatMap((metric) => {
    const reading = readings?.find(([name]) => name === metric);
    if (!reading) return [];
    const at = new Date(Math.round(reading[2]));
    return {
      metric,
      value: reading[1],
      unit: METRIC_CATALOG[metric].unit,
      at,
      isStale: !isReadingFresh(at, heartbeatSec, now),
    };
  });
}
