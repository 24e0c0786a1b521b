import type { ZonedDevice } from '../../../format/routines/context';
import type { Action } from '../../../protocol/routineTypes';
import { MAX_STEP_COUNT } from './limits';

/** Leaves out life support, which the end of a timed run would switch off. */
export function listTimedRunCandidates(
  devices: ZonedDevice[],
  kind: ZonedDevice['kind'],
): ZonedDevice[] {
  return devices.filter(
    (device) => device.hasOutput && device.kind === kind && !device.isLifeSupport,
  );
}

/** Prefers a device that is online. */
export function pickDevice(candidates: ZonedDevice[]): ZonedDevice | undefined {
  return candidates.find(({ status }) => status === 'online') ?? candidates[0];
}

/** The first sensor that shares its zone with one of `outputs`, or else any sensor. */
export function pickSensor(
  sensors: ZonedDevice[],
  outputs: ZonedDevice[],
): ZonedDevice | undefined {
  const zoneIds = new Set(outputs.map(({ zoneId }) => zoneId));
  return pickDevice(sensors.filter(({ zoneId }) => zoneIds.has(zoneId))) ?? pickDevice(sensors);
}

export function filterByZone(devices: ZonedDevice[], zoneId: string | undefined): ZonedDevice[] {
  return devices.filter((device) => device.zoneId === zoneId);
}

function limitDuration(device: ZonedDevice, durationMin: number): number {
  return Math.min(durationMin, device.maxRunDurationMin ?? Infinity);
}

/** A timed run within the device's maximum run, or no action without a device. */
export function createTimedRun(device: ZonedDevice | undefined, durationMin: number): Action[] {
  if (!device) return [];
  const limitedMin = limitDuration(device, durationMin);
  return [{ type: 'command', deviceId: device.id, action: 'on_for', durationMin: limitedMin }];
}

/**
 * Waters one zone. A zone with valves gets a sequence, so that its pump never runs against them
 * closed. A pump from another zone is chosen only when it is the site's only one.
 */
export function createWatering(
  devices: ZonedDevice[],
  zoneId: string | undefined,
  durationMin: number,
): Action[] {
  const pumps = listTimedRunCandidates(devices, 'pump');
  const allValves = listTimedRunCandidates(devices, 'valve');
  const valves = filterByZone(allValves, zoneId).slice(0, MAX_STEP_COUNT);
  const isSharedPumpUsable = pumps.length === 1 && (valves.length > 0 || allValves.length === 0);
  const pump =
    pickDevice(filterByZone(pumps, zoneId)) ?? (isSharedPumpUsable ? pumps[0] : undefined);
  if (valves.length === 0) return createTimedRun(pump, durationMin);
  const pumpShareMin = Math.floor((pump?.maxRunDurationMin ?? Infinity) / valves.length);
  const stepMin = Math.max(1, Math.min(durationMin, pumpShareMin));
  const steps = valves.map((valve) => ({
    deviceId: valve.id,
    durationMin: limitDuration(valve, stepMin),
  }));
  return [{ type: 'sequence', ...(pump && { pumpDeviceId: pump.id }), steps }];
}
