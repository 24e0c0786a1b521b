import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAcknowledgeResolvedAlerts } from '../../../app/alerts';
import { useIsOffline } from '../../../app/connectivity';
import { Button } from '../../components/Button';
import { useToast } from '../../components/Toast';

/** Saves one tap per device after an outage, and never silences a problem that is still going on. */
export function AcknowledgeResolvedButton({ resolvedCount }: { resolvedCount: number }): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const isOffline = useIsOffline();
  const { mutate, isPending } = useAcknowledgeResolvedAlerts();
  return (
    <Button
      variant="secondary"
      icon="check-all"
      label={t('alerts.acknowledgeResolved', { count: resolvedCount })}
      isBusy={isPending}
      isDisabled={isOffline}
      onPress={() => mutate(undefined, { onError: showError })}
    />
  );
}
