import { t } from 'i18next';
import { array, string, type AnySchema, type NumberSchema } from 'yup';
import type { MetricFormatter } from '../../../../format/metrics';
import { createDecimalSchema, parseDecimal } from '../../../../format/numbers';
import type { Metric } from '../../../../protocol/types';
import { MAX_DURATION_MIN, MAX_FORECAST_WINDOW_HOURS } from '../limits';

export function createRangeSchema(min: number, max: number): NumberSchema {
  const getMessage = (): string => t('routines.fields.outOfRange', { min, max });
  return createDecimalSchema().required(getMessage).min(min, getMessage).max(max, getMessage);
}

export function createWholeNumberSchema(min: number, max: number): NumberSchema {
  return createRangeSchema(min, max).integer(() => t('routines.fields.notWhole'));
}

export function createLimitSchema(metrics: MetricFormatter, metric: Metric): NumberSchema {
  const { min, max } = metrics.getDisplayRange(metric);
  return createRangeSchema(min, max);
}

export const durationSchema = createWholeNumberSchema(1, MAX_DURATION_MIN);
export const forecastWindowSchema = createWholeNumberSchema(1, MAX_FORECAST_WINDOW_HOURS);
export const deviceIdSchema = string().required(() => t('routines.fields.deviceRequired'));
export const weekdaysSchema: AnySchema = array().min(1, () => t('routines.fields.weekdayRequired'));

/** Reads text that a schema has already accepted. */
export function readNumber(text: string): number {
  return parseDecimal(text) ?? NaN;
}

/**
 * Converts accepted `text` to API units. Unedited text gives `storedValue` itself, so that the
 * rounding of one member's units never changes the value that another member typed.
 */
export function readQuantity(
  metrics: MetricFormatter,
  quantity: Parameters<MetricFormatter['formatInput']>[0],
  text: string,
  storedValue: number | undefined,
): number {
  return storedValue !== undefined && metrics.formatInput(quantity, storedValue) === text
    ? storedValue
    : metrics.fromDisplayValue(quantity, readNumber(text));
}
