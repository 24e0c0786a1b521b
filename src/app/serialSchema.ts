import { t } from 'i18next';
import { string } from 'yup';

/** Ignores letter case, spaces, and the hyphens and dashes that keyboards substitute. */
export const serialSchema = string()
  .transform((text: string) => text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
  .defined(() => t('devices.add.serialInvalid'))
  .matches(/^[A-Z0-9]{8,24}$/, () => t('devices.add.serialInvalid'));
