import type { Device } from '../../app/dashboard';
import type { Metric } from '../../protocol/types';
import type { IconName } from './Icon';

const kindIcons: Record<Device['kind'], IconName> = {
  pump: 'pump',
  motor: 'engine',
  sensor: 'access-point',
  light: 'lightbulb-outline',
  thermostat: 'thermostat',
  feeder: 'barley',
  valve: 'pipe-valve',
  fan: 'fan',
  heater: 'radiator',
  other: 'power-plug',
};

const metricIcons: Record<Metric, IconName> = {
  temperature: 'thermometer',
  humidity: 'cloud-percent',
  soil_moisture: 'water-percent',
  water_level: 'storage-tank',
  battery: 'battery-70',
  current: 'current-ac',
  voltage: 'flash-triangle',
  power: 'lightning-bolt',
  pressure: 'gauge',
  flow_rate: 'waves-arrow-right',
  illuminance: 'white-balance-sunny',
  co2: 'molecule-co2',
};

export function getMetricIcon(metric: Metric): IconName {
  return metricIcons[metric];
}

/** A sensor is drawn as its first metric, any other device as its kind. */
export function getDeviceIcon(device: { kind: Device['kind']; metrics?: Metric[] }): IconName {
  const mainMetric = device.metrics?.[0];
  return device.kind === 'sensor' && mainMetric ? metricIcons[mainMetric] : kindIcons[device.kind];
}

export function getZoneIcon(kind: 'room' | 'field'): IconName {
  return kind === 'field' ? 'sprout' : 'greenhouse';
}
