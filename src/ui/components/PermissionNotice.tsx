import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionRefusal } from '../../app/permissions';
import { useServices } from '../../app/services';
import type { IconName } from './Icon';
import { Notice } from './Notice';

interface PermissionNoticeProps {
  status: PermissionRefusal;
  message: string;
  icon?: IconName;
  onRequestAgain: () => void;
}

/** Explains a refused permission, and offers to ask again or to open the phone's settings. */
export function PermissionNotice(props: PermissionNoticeProps): ReactNode {
  const { status, message, icon, onRequestAgain } = props;
  const { t } = useTranslation();
  const services = useServices();
  const action =
    status === 'blocked'
      ? { label: t('common.openPhoneSettings'), onPress: () => void services.openPhoneSettings() }
      : { label: t('common.allowAccess'), onPress: onRequestAgain };
  return <Notice icon={icon} message={message} action={action} />;
}
