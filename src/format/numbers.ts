import { t } from 'i18next';
import { number, type NumberSchema } from 'yup';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const MAX_EXACT_DECIMAL_COUNT = 4;

/** Reads a typed number with a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.').replace(/^[−–]/, '-');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}

/** Formats with exactly `decimalCount` decimals, and never as negative zero. */
export function formatFixedNumber(value: number, decimalCount: number): string {
  return Number(value.toFixed(decimalCount)).toFixed(decimalCount);
}

/** Formats without trailing zeros or floating-point noise, as a user would type the number. */
export function formatExactNumber(value: number): string {
  return String(Number(value.toFixed(MAX_EXACT_DECIMAL_COUNT)));
}

/** A yup schema for the text of a NumberField. Empty text is undefined. */
export function createDecimalSchema(): NumberSchema {
  return number()
    .transform((value: number, original: unknown) => {
      if (typeof original !== 'string') return value;
      return original.trim() === '' ? undefined : (parseDecimal(original) ?? NaN);
    })
    .typeError(() => t('common.invalidNumber'));
}
