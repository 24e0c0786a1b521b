import { t } from 'i18next';
import type { NumberSchema } from 'yup';
import type { MetricFormatter } from '../../format/metrics';
import { createDecimalSchema, parseDecimal } from '../../format/numbers';

const MAX_DURATION_MIN = 720;

export function createRangeSchema(min: number, max: number): NumberSchema {
  const getMessage = (): string => t('common.outOfRange', { min, max });
  return createDecimalSchema().required(getMessage).min(min, getMessage).max(max, getMessage);
}

export function createWholeNumberSchema(min: number, max: number): NumberSchema {
  return createRangeSchema(min, max).integer(() => t('common.notWholeNumber'));
}

/** The minutes of a timed run. */
export const durationSchema = createWholeNumberSchema(1, MAX_DURATION_MIN);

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
