import type { Metric } from '../../src/devices/metricCatalog.js';
import { DEVICES, type DemoDevice } from './layout.js';
import { advanceFarm, readFarmSensors, type FarmState } from './physics.js';
import { listOutputRuns, type Outage, type Timeline } from './timeline.js';

const MINUTE_MS = 60_000;
const DAY_MIN = 24 * 60;

export interface PastReading {
  serial: string;
  metric: Metric;
  atMs: number;
  value: number;
}

/**
 * Older readings are sparser, which keeps seeding quick: each chart range gets the density that it
 * can show. The routine preview treats three missed heartbeats as a gap, so sensors stay dense for
 * its seven days.
 */
function getSampleIntervalMin(device: DemoDevice, ageMin: number): number {
  if (ageMin <= 120) return 1;
  if (ageMin <= DAY_MIN) return 2;
  return !device.hasOutput && ageMin <= 7 * DAY_MIN ? 2 : 30;
}

/** Returns a test for whether one of `intervals` covers a device at a whole minute. */
function indexIntervals(
  intervals: Outage[],
  endedAt: Date,
): (device: DemoDevice, atMs: number) => boolean {
  const minutesByDevice = new Map<DemoDevice, Set<number>>();
  for (const interval of intervals) {
    const minutes = minutesByDevice.get(interval.device) ?? new Set<number>();
    const endMs = interval.endedAt?.getTime() ?? endedAt.getTime() + MINUTE_MS;
    for (let atMs = interval.startedAt.getTime(); atMs < endMs; atMs += MINUTE_MS)
      minutes.add(atMs);
    minutesByDevice.set(interval.device, minutes);
  }
  return (device, atMs) => minutesByDevice.get(device)?.has(atMs) ?? false;
}

/** Runs the farm's physics through `timeline`, minute by minute. Readings are oldest first. */
export function simulatePastReadings(timeline: Timeline): PastReading[] {
  const isOnAt = indexIntervals(listOutputRuns(timeline), timeline.endedAt);
  const isOfflineAt = indexIntervals(timeline.outages, timeline.endedAt);
  const devices = Object.values(DEVICES);
  const endMs = timeline.endedAt.getTime();
  const readings: PastReading[] = [];
  let state: FarmState = {
    atMs: timeline.startedAt.getTime(),
    soilMoisture: 24.88,
    tankLevel: 82,
    greenhouseTempC: 20,
    houseTempC: 18.5,
  };

  while (state.atMs < endMs) {
    const { atMs } = state;
    const ageMin = (endMs - atMs) / MINUTE_MS;
    const isSwitching = (device: DemoDevice): boolean =>
      isOnAt(device, atMs - MINUTE_MS) !== isOnAt(device, atMs + MINUTE_MS);

    for (const device of devices) {
      const isDue = ageMin % getSampleIntervalMin(device, ageMin) === 0;
      const isSwitchRelevant = isSwitching(device === DEVICES.airSensor ? DEVICES.heater : device);
      if (!(isDue || isSwitchRelevant) || isOfflineAt(device, atMs)) continue;
      const values = readFarmSensors(device, state, isOnAt(device, atMs));
      for (const [metric, value] of Object.entries(values)) {
        readings.push({ serial: device.serial, metric: metric as Metric, atMs, value });
      }
    }
    state = advanceFarm(state, (device) => isOnAt(device, atMs), atMs + MINUTE_MS);
  }
  return readings;
}
