import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../app/account';
import { useIsOffline } from '../../../app/connectivity';
import { usePushRegistration } from '../../../app/notifications';
import { Notice } from '../../components/Notice';
import { PermissionNotice } from '../../components/PermissionNotice';

/** Says why this phone will not ring, if it will not. */
export function PushStatusNotice(): ReactNode {
  const { t } = useTranslation();
  const { hasPushRelay } = useUser();
  const isOffline = useIsOffline();
  const { permission, hasFailed, requestPermission } = usePushRegistration();

  if (!hasPushRelay) return <Notice icon="email-outline" message={t('notifications.noRelay')} />;
  if (hasFailed && !isOffline) {
    return (
      <Notice
        tone="warning"
        message={t('notifications.registrationFailed')}
        action={{ label: t('common.tryAgain'), onPress: requestPermission }}
      />
    );
  }
  if (permission === undefined || permission === 'granted') return null;
  return (
    <PermissionNotice
      status={permission}
      icon="bell-off-outline"
      message={t('notifications.permissionDenied')}
      onRequestAgain={requestPermission}
    />
  );
}
