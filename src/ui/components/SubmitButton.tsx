import type { ReactNode } from 'react';
import { useIsOffline } from '../../app/connectivity';
import { Button } from './Button';
import { ErrorText } from './ErrorText';

interface SubmitButtonProps {
  label: string;
  form: { submit: () => void; isSubmitting: boolean; formError: string | undefined };
}

/** A form's button, below the failure that no field shows. Disabled while offline. */
export function SubmitButton({ label, form }: SubmitButtonProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <>
      <ErrorText message={form.formError} />
      <Button
        label={label}
        isBusy={form.isSubmitting}
        isDisabled={isOffline}
        onPress={form.submit}
      />
    </>
  );
}
