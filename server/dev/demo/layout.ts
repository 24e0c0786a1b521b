import type { MemberRole, ZoneKind } from '../../src/database/schema.generated.js';
import type { InventoryItem } from '../../src/devices/inventory.js';
import type { Metric } from '../../src/devices/metricCatalog.js';
import type { SensorProfile } from '../typicalReadings.js';

export const DEMO_SITE = {
  name: 'Willow Creek',
  type: 'farm',
  lat: 52.06,
  lon: -2.72,
  timezone: 'Europe/London',
} as const;

export const DEMO_USERS: Record<MemberRole, { email: string; displayName: string }> = {
  owner: { email: 'owner@example.com', displayName: 'Maggie Holt' },
  operator: { email: 'operator@example.com', displayName: 'Tom Reyes' },
  viewer: { email: 'viewer@example.com', displayName: 'Priya Nair' },
};

export const INVITED_EMAIL = 'sam@example.com';

export interface DemoDevice extends InventoryItem, SensorProfile {
  name: string;
}

export function defineDevice(
  serial: string,
  name: string,
  kind: InventoryItem['kind'],
  nominalValues: Partial<Record<Metric, number>>,
): DemoDevice {
  const metrics = Object.keys(nominalValues) as Metric[];
  return { serial, name, kind, metrics, hasOutput: kind !== 'sensor', nominalValues };
}

const CLIMATE = { temperature: 19, humidity: 60 };

export const DEVICES = {
  northPump: defineDevice('NP7K42XMQ9RT', 'North Pump', 'pump', { current: 3.2 }),
  soilProbe: defineDevice('SP3H86WDV2JC', 'Soil probe', 'sensor', {
    soil_moisture: 31,
    temperature: 16,
  }),
  headerTank: defineDevice('HT5B29FGY4ZE', 'Header tank', 'sensor', { water_level: 78 }),
  southPump: defineDevice('SP8M63TNA7KD', 'South Pump', 'pump', { current: 2.9 }),
  heater: defineDevice('GH2C75RPE8VW', 'Heater', 'heater', { current: 8.7 }),
  roofFan: defineDevice('RF6D34JSU5XB', 'Roof fan', 'fan', { current: 0.8 }),
  airSensor: defineDevice('AS9E58KHZ3MG', 'Air sensor', 'sensor', CLIMATE),
  orchardPump: defineDevice('DP4F97QAC6NY', 'Orchard pump', 'pump', {
    current: 4.1,
    pressure: 310,
  }),
  appleValve: defineDevice('VA7G23MWB9HS', 'Apple rows', 'valve', { flow_rate: 46 }),
  pearValve: defineDevice('VP5J48XED2TK', 'Pear rows', 'valve', { flow_rate: 38 }),
  plumValve: defineDevice('VM3K62ZRF7UC', 'Plum rows', 'valve', { flow_rate: 31 }),
  firstFeeder: defineDevice('FD8N35BTG4WA', 'Feeder 1', 'feeder', { current: 1.4 }),
  secondFeeder: defineDevice('FD2P79CVH6EX', 'Feeder 2', 'feeder', { current: 1.3 }),
  coopSensor: defineDevice('CS6Q84DYJ5RM', 'Coop sensor', 'sensor', CLIMATE),
  grainAuger: defineDevice('GA9R26EKN8PZ', 'Grain auger', 'motor', { current: 5.6 }),
  porchLight: defineDevice('PT4S53GUM2DF', 'Porch light', 'light', { power: 18 }),
  thermostat: defineDevice('TH7T92HXP3BQ', 'Thermostat', 'thermostat', CLIMATE),
};

export interface DemoZone {
  name: string;
  kind: ZoneKind;
  devices: DemoDevice[];
}

export const DEMO_ZONES: DemoZone[] = [
  {
    name: 'Field A',
    kind: 'field',
    devices: [DEVICES.northPump, DEVICES.soilProbe, DEVICES.headerTank, DEVICES.southPump],
  },
  {
    name: 'Greenhouse',
    kind: 'room',
    devices: [DEVICES.heater, DEVICES.roofFan, DEVICES.airSensor],
  },
  {
    name: 'Orchard',
    kind: 'field',
    devices: [DEVICES.orchardPump, DEVICES.appleValve, DEVICES.pearValve, DEVICES.plumValve],
  },
  {
    name: 'Hen house',
    kind: 'room',
    devices: [DEVICES.firstFeeder, DEVICES.secondFeeder, DEVICES.coopSensor, DEVICES.grainAuger],
  },
  { name: 'House', kind: 'room', devices: [DEVICES.porchLight, DEVICES.thermostat] },
];

/** In the inventory and connected, ready for Add Device. */
export const UNCLAIMED_DEVICES = [
  defineDevice('AB12CD34', 'Spare pump', 'pump', { soil_moisture: 21.5, current: 3.2 }),
  defineDevice('EF56GH78', 'Spare sensor', 'sensor', CLIMATE),
  defineDevice('JK23MN45', 'Spare fan', 'fan', { current: 0.8 }),
  defineDevice('PQ67RS89', 'Spare heater', 'heater', { current: 8.7 }),
];
