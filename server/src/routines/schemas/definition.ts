import { z } from 'zod';
import { durationMinSchema } from '../../commands/schemas.js';
import { metricSchema } from '../../devices/metricCatalog.js';
import { createTextSchema, idSchema } from '../../http/schemas.js';

const MAX_OFFSET_MIN = 720;
const MAX_HOLD_MIN = 1440;
const MAX_FORECAST_WINDOW_HOURS = 48;
const MAX_MESSAGE_LENGTH = 200;
const MAX_STEP_COUNT = 24;

const weekdaysSchema = z.array(z.int().min(1).max(7)).min(1).max(7).describe('Monday is 1');
const localTimeSchema = z.iso.time({ precision: -1 }).describe('HH:MM in the site’s time zone');
const forecastWindowHours = z.int().min(1).max(MAX_FORECAST_WINDOW_HOURS);

const sensorFields = {
  type: z.literal('sensor'),
  deviceId: idSchema,
  metric: metricSchema,
  value: z.number(),
};

const rainFields = {
  type: z.literal('rain'),
  forecastWindowHours,
  minPrecipMm: z.number().positive().max(500),
};

const forecastTemperatureSchema = z
  .object({
    type: z.literal('forecast_temperature'),
    forecastWindowHours,
    operator: z.enum(['<', '>']),
    tempC: z.number().min(-80).max(70),
  })
  .meta({ id: 'ForecastTemperatureTest' });

export const triggerSchema = z
  .discriminatedUnion('type', [
    z
      .object({ type: z.literal('time'), weekdays: weekdaysSchema, localTime: localTimeSchema })
      .meta({ id: 'TimeTrigger' }),
    z
      .object({
        type: z.literal('sun'),
        weekdays: weekdaysSchema,
        event: z.enum(['sunrise', 'sunset']),
        offsetMin: z.int().min(-MAX_OFFSET_MIN).max(MAX_OFFSET_MIN),
      })
      .meta({ id: 'SunTrigger' }),
    z
      .object({
        ...sensorFields,
        operator: z.enum(['<', '>', '=', 'crosses_above', 'crosses_below']),
        holdMin: z.int().min(0).max(MAX_HOLD_MIN),
      })
      .meta({ id: 'SensorTrigger' }),
    z.object(rainFields).meta({ id: 'RainTrigger' }),
    forecastTemperatureSchema,
  ])
  .meta({ id: 'RoutineTrigger' });

export const conditionSchema = z
  .discriminatedUnion('type', [
    z
      .object({ ...sensorFields, operator: z.enum(['<', '>', '=']) })
      .meta({ id: 'SensorCondition' }),
    z.object({ ...rainFields, isNegated: z.boolean().optional() }).meta({ id: 'RainCondition' }),
    forecastTemperatureSchema,
    z
      .object({
        type: z.literal('time_window'),
        startTime: localTimeSchema,
        endTime: localTimeSchema,
      })
      .refine(({ startTime, endTime }) => startTime !== endTime, {
        path: ['endTime'],
        message: 'endTime must differ from startTime',
        params: { code: 'empty_time_window' },
      })
      .meta({ id: 'TimeWindowCondition' }),
    z
      .object({ type: z.literal('output_state'), deviceId: idSchema, state: z.enum(['on', 'off']) })
      .meta({ id: 'OutputStateCondition' }),
  ])
  .meta({ id: 'RoutineCondition' });

export const routineCommandSchema = z.enum(['on', 'off', 'on_for']);

const commandActionSchema = z
  .object({
    type: z.literal('command'),
    deviceId: idSchema,
    action: routineCommandSchema,
    durationMin: durationMinSchema.optional(),
  })
  .refine(({ action, durationMin }) => (action === 'on_for') === (durationMin !== undefined), {
    path: ['durationMin'],
    message: 'durationMin is required for action on_for, and not allowed for other actions',
    params: { code: 'duration_mismatch' },
  })
  .meta({ id: 'DeviceAction' });

const sequenceActionSchema = z
  .object({
    type: z.literal('sequence'),
    pumpDeviceId: idSchema.optional(),
    steps: z
      .array(z.object({ deviceId: idSchema, durationMin: durationMinSchema }))
      .min(1)
      .max(MAX_STEP_COUNT),
  })
  .superRefine(({ pumpDeviceId, steps }, context) => {
    const seenIds = new Set([pumpDeviceId]);
    for (const [index, { deviceId }] of steps.entries()) {
      if (seenIds.has(deviceId)) {
        context.addIssue({
          code: 'custom',
          path: ['steps', index, 'deviceId'],
          message: `Device ${deviceId} appears more than once in the sequence`,
          params: { code: 'duplicate_device' },
        });
      }
      seenIds.add(deviceId);
    }
  })
  .meta({ id: 'SequenceAction' });

export const actionSchema = z
  .discriminatedUnion('type', [
    commandActionSchema,
    z
      .object({ type: z.literal('notify'), message: createTextSchema(MAX_MESSAGE_LENGTH) })
      .meta({ id: 'NotifyAction' }),
    sequenceActionSchema,
  ])
  .meta({ id: 'RoutineAction' });

export type Trigger = z.infer<typeof triggerSchema>;
export type ClockTrigger = Extract<Trigger, { type: 'time' | 'sun' }>;
export type SensorTrigger = Extract<Trigger, { type: 'sensor' }>;
export type WeatherTest = Extract<Trigger, { type: 'rain' | 'forecast_temperature' }>;
export type Condition = z.infer<typeof conditionSchema>;
export type Action = z.infer<typeof actionSchema>;

export interface RoutineDefinition {
  trigger: Trigger;
  conditions: Condition[];
  actions: Action[];
}

export function isClockTrigger(trigger: Trigger): trigger is ClockTrigger {
  return trigger.type === 'time' || trigger.type === 'sun';
}

export function isWeatherTest(part: Trigger | Condition): part is WeatherTest {
  return part.type === 'rain' || part.type === 'forecast_temperature';
}
