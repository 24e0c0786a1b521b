import type { InventoryItem } from '../src/devices/inventory.js';
import { METRIC_CATALOG, type Metric } from '../src/devices/metricCatalog.js';
import type { Readings } from './simulatedDevice.js';

const TYPICAL_VALUES: Record<Metric, number> = {
  temperature: 18.5,
  humidity: 62,
  soil_moisture: 31.5,
  water_level: 78,
  battery: 87,
  current: 3.2,
  voltage: 231,
  power: 740,
  pressure: 310,
  flow_rate: 42,
  illuminance: 12_000,
  co2: 520,
};

/** On a device with an output, these read zero while the output is off. */
const LOAD_METRICS: Metric[] = ['current', 'power', 'pressure', 'flow_rate'];
const JITTER_RATIO = 0.03;

export interface SensorProfile extends Pick<InventoryItem, 'metrics' | 'hasOutput'> {
  /** Replaces the typical value of a metric. */
  nominalValues?: Readings;
}

function roundToPrecision(metric: Metric, value: number): number {
  return Number(value.toFixed(METRIC_CATALOG[metric].precision));
}

/** Plausible readings at `atMs`. Loads fluctuate slightly; the same input gives the same result. */
export function getTypicalReadings(profile: SensorProfile, isOn: boolean, atMs: number): Readings {
  const jitter = 1 + JITTER_RATIO * Math.sin(atMs / 7919);
  const loadFactor = isOn || !profile.hasOutput ? jitter : 0;
  return Object.fromEntries(
    profile.metrics.map((metric) => {
      const value = profile.nominalValues?.[metric] ?? TYPICAL_VALUES[metric];
      const factor = LOAD_METRICS.includes(metric) ? loadFactor : 1;
      return [metric, roundToPrecision(metric, value * factor)];
    }),
  );
}
