/** How the demo farm reacts to its outputs. The seeded history and the live devices share it. */
import type { Readings } from '../simulatedDevice.js';
import { getTypicalReadings } from '../typicalReadings.js';
import { DEVICES, type DemoDevice } from './layout.js';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Twenty minutes of pumping replace what the soil loses in twenty hours. */
const SOIL_GAIN_PER_MIN = 0.4;
const SOIL_LOSS_PER_MIN = SOIL_GAIN_PER_MIN / 60;
const SOIL_MOISTURE_RANGE = { min: 8, max: 55 };

export interface FarmState {
  atMs: number;
  soilMoisture: number;
  tankLevel: number;
  greenhouseTempC: number;
  houseTempC: number;
}

type IsOutputOn = (device: DemoDevice) => boolean;

/** From -1 to 1, highest at `peakHour` UTC. */
function getDailyWave(atMs: number, peakHour: number): number {
  return Math.cos(2 * Math.PI * (atMs / DAY_MS - peakHour / 24));
}

function getOutdoorTempC(atMs: number): number {
  const weatherWave = Math.sin((2 * Math.PI * atMs) / (5.3 * DAY_MS));
  return 14 + 5 * getDailyWave(atMs, 15) + 1.5 * weatherWave + 0.3 * Math.sin(atMs / 1_700_000);
}

export function advanceFarm(state: FarmState, isOn: IsOutputOn, atMs: number): FarmState {
  const elapsedMin = (atMs - state.atMs) / MINUTE_MS;
  const approach = (value: number, target: number, timeConstantMin: number): number =>
    target + (value - target) * Math.exp(-elapsedMin / timeConstantMin);
  const whileOn = (device: DemoDevice, effect: number): number => (isOn(device) ? effect : 0);

  const outdoorTempC = getOutdoorTempC(atMs);
  const solarGainC = 4 + 9 * Math.max(0, getDailyWave(atMs, 13));
  const equipmentGainC = whileOn(DEVICES.heater, 16) + whileOn(DEVICES.roofFan, -4);
  const soilRate = whileOn(DEVICES.northPump, SOIL_GAIN_PER_MIN) - SOIL_LOSS_PER_MIN;
  const soilMoisture = state.soilMoisture + soilRate * elapsedMin;
  const isPumping = [DEVICES.northPump, DEVICES.southPump, DEVICES.orchardPump].some(isOn);

  return {
    atMs,
    soilMoisture: Math.min(
      Math.max(soilMoisture, SOIL_MOISTURE_RANGE.min),
      SOIL_MOISTURE_RANGE.max,
    ),
    tankLevel: isPumping ? approach(state.tankLevel, 10, 110) : approach(state.tankLevel, 88, 300),
    greenhouseTempC: approach(
      state.greenhouseTempC,
      outdoorTempC + solarGainC + equipmentGainC,
      20,
    ),
    houseTempC: approach(
      state.houseTempC,
      15 + outdoorTempC / 4 + whileOn(DEVICES.thermostat, 3),
      60,
    ),
  };
}

function getClimate(temperature: number): Readings {
  return { temperature, humidity: Math.min(Math.max(98 - 1.5 * temperature, 20), 95) };
}

function getEnvironmentValues(device: DemoDevice, state: FarmState): Readings | undefined {
  switch (device) {
    case DEVICES.soilProbe:
      return {
        soil_moisture: state.soilMoisture,
        temperature: 10 + getOutdoorTempC(state.atMs) / 3,
      };
    case DEVICES.headerTank:
      return { water_level: state.tankLevel };
    case DEVICES.airSensor:
      return getClimate(state.greenhouseTempC);
    case DEVICES.coopSensor:
      return getClimate(9 + 0.7 * getOutdoorTempC(state.atMs));
    case DEVICES.thermostat:
      return { temperature: state.houseTempC, humidity: 85 - 1.8 * state.houseTempC };
    default:
      return device.nominalValues;
  }
}

export function readFarmSensors(device: DemoDevice, state: FarmState, isOn: boolean): Readings {
  const nominalValues = getEnvironmentValues(device, state);
  return getTypicalReadings({ ...device, nominalValues }, isOn, state.atMs);
}
