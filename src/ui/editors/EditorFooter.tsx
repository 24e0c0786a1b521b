import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '../components/ErrorText';
import { SubmitButton } from '../components/SubmitButton';
import type { Form } from '../hooks/useForm';

/** Save for a long form, whose invalid field may be scrolled out of view. */
export function EditorFooter<Values>({ form }: { form: Form<Values> }): ReactNode {
  const { t } = useTranslation();
  const isRefused = form.submitCount > 0 && !form.isValid;
  return (
    <>
      <ErrorText message={isRefused ? t('problems.validation_failed') : undefined} />
      <SubmitButton form={form} label={t('common.save')} />
    </>
  );
}
