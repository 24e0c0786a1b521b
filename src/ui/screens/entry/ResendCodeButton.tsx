import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../../app/auth';
import { useIsOffline } from '../../../app/connectivity';
import { TextButton } from '../../components/TextButton';
import { useToast } from '../../components/Toast';

const RESEND_DELAY_SEC = 30;

export function ResendCodeButton({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const { requestCode } = useAuth();
  const { showToast, showError } = useToast();
  const isOffline = useIsOffline();
  const [remainingSec, setRemainingSec] = useState(RESEND_DELAY_SEC);
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onError: showError,
    onSuccess() {
      setRemainingSec(RESEND_DELAY_SEC);
      showToast(t('entry.resent'));
    },
  });

  const isWaiting = remainingSec > 0;
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setRemainingSec((seconds) => seconds - 1), 1_000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  return (
    <TextButton
      label={isWaiting ? t('entry.resendIn', { seconds: remainingSec }) : t('entry.resend')}
      isDisabled={isWaiting || isOffline || resend.isPending}
      onPress={() => resend.mutate()}
    />
  );
}
