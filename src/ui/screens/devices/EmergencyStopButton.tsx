import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../app/connectivity';
import { useServices } from '../../../app/services';
import { Button } from '../../components/Button';

interface EmergencyStopButtonProps {
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

export function EmergencyStopButton(props: EmergencyStopButtonProps): ReactNode {
  const { label, onPress, isBusy } = props;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isOffline = useIsOffline();
  return (
    <Button
      variant="stop"
      icon="alert-octagon"
      label={isOffline ? t('devices.stopAtDevice') : label}
      isDisabled={isOffline}
      isBusy={isBusy}
      onPress={() => {
        haptics.playStop();
        onPress();
      }}
    />
  );
}
