import { t } from 'i18next';
import { string, type StringSchema } from 'yup';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
export const MAX_NAME_LENGTH = 60;

export const emailSchema = string()
  .trim()
  .lowercase()
  .required(() => t('entry.emailRequired'))
  .matches(EMAIL_PATTERN, { message: () => t('entry.emailInvalid'), excludeEmptyString: true });

/** The rule for the name of a user, site, zone, device or routine. */
export function createNameSchema(getRequiredMessage: () => string): StringSchema<string> {
  return string()
    .trim()
    .required(getRequiredMessage)
    .max(MAX_NAME_LENGTH, ({ max }) => t('common.tooLong', { max }));
}
