import { t } from 'i18next';
import { ApiError, type FieldError } from '../protocol/ApiError';

function translateCode(code: string, error: ApiError, defaultValue: string): string {
  return t(`problems.${code}`, { replace: error.params, defaultValue });
}

/** The user's wording for any thrown value. A problem's `params` fill its placeholders. */
export function getErrorMessage(error: unknown): string {
  const genericMessage = t('common.unexpectedError');
  if (!(error instanceof ApiError)) return genericMessage;
  const problemMessage = translateCode(error.code, error, genericMessage);
  const [fieldError] = error.fieldErrors;
  return error.code === 'validation_failed' && fieldError
    ? translateCode(fieldError.code, error, problemMessage)
    : problemMessage;
}

export function getFieldErrorMessage(fieldError: FieldError, error: ApiError): string {
  return translateCode(fieldError.code, error, t('common.invalidValue'));
}
