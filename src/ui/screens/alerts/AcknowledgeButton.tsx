import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAcknowledgeAlert, type Alert } from '../../../app/alerts';
import { useIsOffline } from '../../../app/connectivity';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { Site } from '../../../protocol/types';
import { Button, type ButtonVariant } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';

interface AcknowledgeButtonProps {
  alert: Alert;
  site: Site;
  variant: ButtonVariant;
  onAcknowledged?: () => void;
}

/** Renders nothing for a Viewer, or once the alert is acknowledged. */
export function AcknowledgeButton(props: AcknowledgeButtonProps): ReactNode {
  const { alert, site, variant, onAcknowledged } = props;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { mutate, isPending, error, variables } = useAcknowledgeAlert();
  if (alert.acknowledgedAt || site.role === 'viewer') return null;
  // A list recycles this component for other alerts.
  const isOwnRequest = variables === alert.id;
  return (
    <>
      <ErrorText message={isOwnRequest && error ? getErrorMessage(error) : undefined} />
      <Button
        variant={variant}
        icon="check"
        label={t('alerts.acknowledge')}
        accessibleLabel={t('alerts.acknowledgeAlert', { title: alert.title })}
        isBusy={isOwnRequest && isPending}
        isDisabled={isOffline}
        onPress={() => mutate(alert.id, { onSuccess: onAcknowledged })}
      />
    </>
  );
}
