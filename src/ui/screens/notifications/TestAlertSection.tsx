import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../app/account';
import { useIsOffline } from '../../../app/connectivity';
import { useTestAlert, type TestAlertResult } from '../../../app/notifications';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

export function TestAlertSection(): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const isOffline = useIsOffline();
  const { mutate, isPending, error, data: result } = useTestAlert();
  return (
    <ListCard aria-live="polite">
      <ListRow
        icon="bell-ring-outline"
        tone="action"
        title={t('notifications.test.title')}
        subtitle={t(isPending ? 'notifications.test.sending' : 'notifications.test.hint')}
        error={error ? getErrorMessage(error) : undefined}
        isDisabled={isOffline || isPending}
        onPress={() => mutate()}
      />
      {result && (
        <OutcomeRow outcome={result.push} text={t(`notifications.test.push.${result.push}`)} />
      )}
      {result && (
        <OutcomeRow
          outcome={result.email}
          text={t(`notifications.test.email.${result.email}`, { email })}
        />
      )}
    </ListCard>
  );
}

interface OutcomeRowProps {
  outcome: TestAlertResult[keyof TestAlertResult];
  text: string;
}

function OutcomeRow({ outcome, text }: OutcomeRowProps): ReactNode {
  const isSent = outcome === 'sent';
  return (
    <ListRow
      icon={isSent ? 'check-circle' : 'alert'}
      iconColor={isSent ? 'ok' : 'warning'}
      title={text}
    />
  );
}
