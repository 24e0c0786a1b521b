import type {
  Action,
  Condition,
  RoutineDefinition,
} from '../../src/routines/schemas/definition.js';
import { DEVICES, type DemoDevice } from './layout.js';
import type { SeededSite } from './seedSite.js';
import { ORCHARD_VALVES, RUN_DURATIONS_MIN, type RoutineKey } from './timeline.js';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const UNLESS_RAIN_IS_DUE: Condition = {
  type: 'rain',
  forecastWindowHours: 12,
  minPrecipMm: 5,
  isNegated: true,
};

export interface DemoRoutine extends RoutineDefinition {
  key: RoutineKey;
  name: string;
  enabled: boolean;
}

export function defineRoutines(site: SeededSite): DemoRoutine[] {
  const createTimedRun = (device: DemoDevice, durationMin: number): Action => ({
    type: 'command',
    deviceId: site.getDeviceId(device),
    action: 'on_for',
    durationMin,
  });

  return [
    {
      key: 'waterWhenDry',
      name: 'Water when dry',
      enabled: true,
      trigger: {
        type: 'sensor',
        deviceId: site.getDeviceId(DEVICES.soilProbe),
        metric: 'soil_moisture',
        operator: '<',
        value: 25,
        holdMin: 10,
      },
      conditions: [UNLESS_RAIN_IS_DUE],
      actions: [createTimedRun(DEVICES.northPump, RUN_DURATIONS_MIN.waterWhenDry)],
    },
    {
      key: 'dawnIrrigation',
      name: 'Dawn irrigation',
      enabled: true,
      trigger: { type: 'sun', weekdays: EVERY_DAY, event: 'sunrise', offsetMin: -30 },
      conditions: [UNLESS_RAIN_IS_DUE],
      actions: [
        {
          type: 'sequence',
          pumpDeviceId: site.getDeviceId(DEVICES.orchardPump),
          steps: ORCHARD_VALVES.map((valve) => ({
            deviceId: site.getDeviceId(valve),
            durationMin: RUN_DURATIONS_MIN.dawnIrrigation,
          })),
        },
      ],
    },
    {
      key: 'feedHens',
      name: 'Feed the hens',
      enabled: true,
      trigger: { type: 'time', weekdays: EVERY_DAY, localTime: '07:00' },
      conditions: [],
      actions: [DEVICES.firstFeeder, DEVICES.secondFeeder].map((feeder) =>
        createTimedRun(feeder, RUN_DURATIONS_MIN.feedHens),
      ),
    },
    {
      key: 'frostWatch',
      name: 'Frost watch',
      enabled: false,
      trigger: { type: 'forecast_temperature', forecastWindowHours: 6, operator: '<', tempC: 2 },
      conditions: [],
      actions: [
        createTimedRun(DEVICES.heater, RUN_DURATIONS_MIN.frostWatch),
        { type: 'notify', message: 'Frost is due. The greenhouse heater is on.' },
      ],
    },
    {
      key: 'sunsetLights',
      name: 'Lights at sunset',
      enabled: true,
      trigger: { type: 'sun', weekdays: EVERY_DAY, event: 'sunset', offsetMin: 0 },
      conditions: [],
      actions: [createTimedRun(DEVICES.porchLight, RUN_DURATIONS_MIN.sunsetLights)],
    },
  ];
}
