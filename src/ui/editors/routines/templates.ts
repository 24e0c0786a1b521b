import { t } from 'i18next';
import type { ZonedDevice } from '../../../format/routines/context';
import { ALL_WEEKDAYS } from '../../../format/routines/triggers';
import type { Action, Condition, RoutineDraft } from '../../../protocol/routineTypes';
import type { Metric, User } from '../../../protocol/types';
import type { IconName } from '../../components/Icon';
import { getDefaultPrecipMm, getFrostTempC, getHeatTempC } from './defaultLimits';
import { createDraft } from './drafts';
import {
  createTimedRun,
  createWatering,
  filterByZone,
  listTimedRunCandidates,
  pickDevice,
  pickSensor,
} from './templateDevices';

interface TemplateInput {
  devices: ZonedDevice[];
  units: User['units'];
  hasForecasts: boolean;
}

type Requirement =
  'soilSensor' | 'thermometer' | 'watering' | 'feeder' | 'fan' | 'light' | 'forecasts';

interface TemplateFields extends Partial<RoutineDraft> {
  /** True for each requirement that the site does not meet. */
  missing: Partial<Record<Requirement, boolean>>;
}

function listSensors(devices: ZonedDevice[], metric: Metric): ZonedDevice[] {
  return devices.filter((device) => device.metrics.includes(metric));
}

function listWateringDevices(devices: ZonedDevice[]): ZonedDevice[] {
  return [...listTimedRunCandidates(devices, 'valve'), ...listTimedRunCandidates(devices, 'pump')];
}

function createRainSkip({ units, hasForecasts }: TemplateInput): Condition[] {
  const minPrecipMm = getDefaultPrecipMm(units);
  return hasForecasts
    ? [{ type: 'rain', forecastWindowHours: 12, minPrecipMm, isNegated: true }]
    : [];
}

function buildWaterWhenDry(input: TemplateInput): TemplateFields {
  const { devices } = input;
  const outputs = listWateringDevices(devices);
  const sensor = pickSensor(listSensors(devices, 'soil_moisture'), outputs);
  const actions = createWatering(devices, (sensor ?? outputs[0])?.zoneId, 20);
  const test = { metric: 'soil_moisture', operator: '<', value: 25, holdMin: 10 } as const;
  return {
    trigger: sensor ? { type: 'sensor', deviceId: sensor.id, ...test } : null,
    conditions: createRainSkip(input),
    actions,
    missing: { soilSensor: !sensor, watering: actions.length === 0 },
  };
}

function buildDawnIrrigation(input: TemplateInput): TemplateFields {
  const { devices } = input;
  const actions = createWatering(devices, pickDevice(listWateringDevices(devices))?.zoneId, 15);
  return {
    trigger: { type: 'sun', weekdays: ALL_WEEKDAYS, event: 'sunrise', offsetMin: -30 },
    conditions: createRainSkip(input),
    actions,
    missing: { watering: actions.length === 0, forecasts: !input.hasForecasts },
  };
}

function buildFeedDaily({ devices }: TemplateInput): TemplateFields {
  const feeder = pickDevice(listTimedRunCandidates(devices, 'feeder'));
  return {
    trigger: { type: 'time', weekdays: ALL_WEEKDAYS, localTime: '07:00' },
    actions: createTimedRun(feeder, 2),
    missing: { feeder: !feeder },
  };
}

/** Without a heater it still warns. */
function buildFrostWatch({ devices, units, hasForecasts }: TemplateInput): TemplateFields {
  const heater = pickDevice(listTimedRunCandidates(devices, 'heater'));
  const tempC = getFrostTempC(units);
  return {
    trigger: { type: 'forecast_temperature', forecastWindowHours: 3, operator: '<', tempC },
    actions: [
      ...createTimedRun(heater, 720),
      { type: 'notify', message: t('routines.templates.frostMessage') },
    ],
    missing: { forecasts: !hasForecasts },
  };
}

/**
 * A sensor trigger fires once for as long as it stays hot, so a timer could stop a fan that stock
 * depends on during the heat. Such a fan is left on instead, and the message says so.
 */
function createVentilation(fan: ZonedDevice): Action[] {
  const names = { zone: fan.zoneName, name: fan.name };
  return fan.isLifeSupport
    ? [
        { type: 'command', deviceId: fan.id, action: 'on' },
        { type: 'notify', message: t('routines.templates.heatMessageWithFanOn', names) },
      ]
    : [
        ...createTimedRun(fan, 240),
        { type: 'notify', message: t('routines.templates.heatMessage', names) },
      ];
}

function buildVentilateWhenHot({ devices, units }: TemplateInput): TemplateFields {
  const fans = devices.filter(({ hasOutput, kind }) => hasOutput && kind === 'fan');
  const thermometers = listSensors(devices, 'temperature').filter(
    ({ metrics }) => !metrics.includes('soil_moisture'),
  );
  const sensor = pickSensor(thermometers, fans);
  const fan = pickDevice(sensor ? filterByZone(fans, sensor.zoneId) : fans);
  const test = { metric: 'temperature', operator: '>', holdMin: 5 } as const;
  return {
    trigger: sensor
      ? { type: 'sensor', deviceId: sensor.id, value: getHeatTempC(units), ...test }
      : null,
    actions: fan ? createVentilation(fan) : [],
    missing: { thermometer: !sensor, fan: !fan },
  };
}

function buildLightsAtSunset({ devices }: TemplateInput): TemplateFields {
  const light = pickDevice(listTimedRunCandidates(devices, 'light'));
  return {
    trigger: { type: 'sun', weekdays: ALL_WEEKDAYS, event: 'sunset', offsetMin: 0 },
    actions: createTimedRun(light, 240),
    missing: { light: !light },
  };
}

const definitions = [
  { id: 'waterWhenDry', icon: 'water-percent', build: buildWaterWhenDry },
  { id: 'dawnIrrigation', icon: 'weather-sunset-up', build: buildDawnIrrigation },
  { id: 'feedDaily', icon: 'barley', build: buildFeedDaily },
  { id: 'frostWatch', icon: 'snowflake', build: buildFrostWatch },
  { id: 'ventilateWhenHot', icon: 'fan', build: buildVentilateWhenHot },
  { id: 'lightsAtSunset', icon: 'lightbulb-outline', build: buildLightsAtSunset },
] as const;

interface Template {
  icon: IconName;
  hint: string;
  draft: RoutineDraft;
  /** What the site lacks for this template, or undefined. The draft leaves those parts empty. */
  warning: string | undefined;
}

export function listTemplates(input: TemplateInput): Template[] {
  return definitions.map(({ id, icon, build }) => {
    const { missing, ...fields } = build(input);
    const warnings = (Object.keys(missing) as Requirement[])
      .filter((requirement) => missing[requirement])
      .map((requirement) => t(`routines.templates.missing.${requirement}`));
    return {
      icon,
      hint: t(`routines.templates.${id}.hint`),
      draft: createDraft({ name: t(`routines.templates.${id}.name`), ...fields }),
      warning: warnings.join(' ') || undefined,
    };
  });
}
