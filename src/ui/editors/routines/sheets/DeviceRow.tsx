import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoutineContext } from '../../../../app/routineContext';
import { joinDetails } from '../../../../format/details';
import { getDeviceIcon } from '../../../components/deviceIcons';
import { ListRow } from '../../../components/ListRow';

interface DeviceRowProps {
  /** What is read from the device, shown before its zone. */
  detail?: string;
  deviceId: string;
  error?: string;
  onPress: () => void;
}

/** Shows the chosen device and opens the device list. */
export function DeviceRow({ detail, deviceId, error, onPress }: DeviceRowProps): ReactNode {
  const { t } = useTranslation();
  const device = useRoutineContext().devicesById.get(deviceId);
  return (
    <ListRow
      hasIconTile
      icon={device ? getDeviceIcon(device) : 'help'}
      title={device?.name ?? t('routines.fields.chooseDevice')}
      subtitle={device && joinDetails(detail, device.zoneName)}
      error={error}
      onPress={onPress}
    />
  );
}
