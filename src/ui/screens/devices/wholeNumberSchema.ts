import { t } from 'i18next';
import type { NumberSchema } from 'yup';
import { createDecimalSchema } from '../../../format/numbers';

export function createWholeNumberSchema(range: { min: number; max: number }): NumberSchema<number> {
  const getMessage = (): string => t('devices.wholeNumberRange', range);
  return createDecimalSchema()
    .typeError(getMessage)
    .required(getMessage)
    .integer(getMessage)
    .min(range.min, getMessage)
    .max(range.max, getMessage);
}
