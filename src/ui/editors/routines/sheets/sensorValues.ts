import { number, object, type AnySchema } from 'yup';
import { findLatestReading } from '../../../../app/deviceState';
import type { MetricFormatter } from '../../../../format/metrics';
import type { ZonedDevice } from '../../../../format/routines/context';
import type { TriggerOf } from '../../../../protocol/routineTypes';
import type { Metric } from '../../../../protocol/types';
import {
  createRangeSchema,
  createWholeNumberSchema,
  readNumber,
  readQuantity,
} from '../../numberFields';
import { MAX_HOLD_MIN } from '../limits';
import { deviceIdSchema } from './fieldSchemas';

type SensorTrigger = TriggerOf<'sensor'>;

const DEFAULT_HOLD_MIN = 10;

interface SensorValues {
  deviceId: string;
  metric: Metric | undefined;
  comparison: '<' | '>' | '=';
  isCrossing: boolean;
  limit: string;
  holdMin: string;
}

const comparisonsByOperator = {
  '<': '<',
  '>': '>',
  '=': '=',
  crosses_below: '<',
  crosses_above: '>',
} as const;
const crossingOperators = { '<': 'crosses_below', '>': 'crosses_above', '=': '=' } as const;

export function toSensorValues(
  metrics: MetricFormatter,
  trigger: SensorTrigger | undefined,
): SensorValues {
  return {
    deviceId: trigger?.deviceId ?? '',
    metric: trigger?.metric,
    comparison: comparisonsByOperator[trigger?.operator ?? '<'],
    isCrossing: trigger?.operator.startsWith('crosses') ?? false,
    limit: trigger ? metrics.formatInput(trigger.metric, trigger.value) : '',
    holdMin: String(trigger?.holdMin ?? DEFAULT_HOLD_MIN),
  };
}

/** A limit belongs to its metric, so another metric starts from the device's current reading. */
export function selectMetric(
  metrics: MetricFormatter,
  values: SensorValues,
  device: ZonedDevice,
  metric: Metric,
): SensorValues {
  const reading = findLatestReading(device, metric);
  const initialLimit = reading
    ? String(Math.round(metrics.toDisplayValue(metric, reading.value)))
    : '';
  const limit = metric === values.metric ? values.limit : initialLimit;
  return { ...values, deviceId: device.id, metric, limit };
}

export function createSensorSchema(metrics: MetricFormatter): AnySchema {
  return object({
    deviceId: deviceIdSchema,
    limit: number().when('metric', ([metric]: (Metric | undefined)[], schema) => {
      if (!metric) return schema;
      const { min, max } = metrics.getDisplayRange(metric);
      return createRangeSchema(min, max);
    }),
    holdMin: createWholeNumberSchema(0, MAX_HOLD_MIN),
  });
}

/** `values` must have passed `createSensorSchema`, which guarantees a device and so a metric. */
export function toSensorTrigger(
  metrics: MetricFormatter,
  values: SensorValues,
  storedTrigger: SensorTrigger | undefined,
): SensorTrigger {
  const metric = values.metric!;
  const storedValue = storedTrigger?.metric === metric ? storedTrigger.value : undefined;
  return {
    type: 'sensor',
    deviceId: values.deviceId,
    metric,
    operator: values.isCrossing ? crossingOperators[values.comparison] : values.comparison,
    value: readQuantity(metrics, metric, values.limit, storedValue),
    holdMin: readNumber(values.holdMin),
  };
}
