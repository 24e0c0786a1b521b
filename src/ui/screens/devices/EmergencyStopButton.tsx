import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../app/connectivity';
import { StopButton } from '../../components/StopButton';

interface EmergencyStopButtonProps {
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

export function EmergencyStopButton(props: EmergencyStopButtonProps): ReactNode {
  const { label, onPress, isBusy } = props;
  const { t } = useTranslation();

  const isOffline = useIsOffline();
  return (
    <StopButton
      icon="alert-octagon"
      label={isOffline ? t('devices.stopAtDevice') : label}
      isDisabled={isOffline}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
