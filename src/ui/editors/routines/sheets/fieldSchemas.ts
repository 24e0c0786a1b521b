import { t } from 'i18next';
import { array, string, type AnySchema } from 'yup';
import { createWholeNumberSchema } from '../../numberFields';
import { MAX_FORECAST_WINDOW_HOURS } from '../limits';

export const forecastWindowSchema = createWholeNumberSchema(1, MAX_FORECAST_WINDOW_HOURS);
export const deviceIdSchema = string().required(() => t('routines.fields.deviceRequired'));
export const weekdaysSchema: AnySchema = array().min(1, () => t('routines.fields.weekdayRequired'));
