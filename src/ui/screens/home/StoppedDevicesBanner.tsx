import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useSiteStop } from '../../../app/commands';
import { useIsOffline } from '../../../app/connectivity';
import { usePermissions } from '../../../app/currentSite';
import type { Device } from '../../../app/dashboard';
import { formatDeviceNames } from '../../../format/deviceNames';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { TextButton } from '../../components/TextButton';

function describeStops(stoppedDevices: Device[]): { title: string; message: string } {
  const unconfirmedDevices = stoppedDevices.filter((device) => !device.emergencyStop?.isConfirmed);
  if (unconfirmedDevices.length > 0) {
    return {
      title: t('home.stop.unconfirmedCount', { count: unconfirmedDevices.length }),
      message: t('home.stop.unconfirmedMessage', { names: formatDeviceNames(unconfirmedDevices) }),
    };
  }
  const title = t('home.stop.stoppedCount', { count: stoppedDevices.length });
  const unclearedDevices = stoppedDevices.filter(
    (device) => device.unconfirmedCommand?.action === 'clear_estop',
  );
  if (unclearedDevices.length === 0) return { title, message: formatDeviceNames(stoppedDevices) };
  const message = unclearedDevices.some((device) => device.unconfirmedCommand?.status === 'sent')
    ? t('home.stop.clearingMessage')
    : t('home.stop.clearFailedMessage', { names: formatDeviceNames(unclearedDevices) });
  return { title, message };
}

/** Sits under the list, so that it is always in view and never moves a tile. */
export function StoppedDevicesBanner({ stoppedDevices }: { stoppedDevices: Device[] }): ReactNode {
  const { canControl } = usePermissions();
  const isOffline = useIsOffline();
  const { clearSiteStop } = useSiteStop();
  const [isConfirming, setIsConfirming] = useState(false);
  const count = stoppedDevices.length;
  return (
    <Banner
      icon="alert-octagon"
      iconColor="critical"
      backgroundColor="criticalSurface"
      {...describeStops(stoppedDevices)}
    >
      {canControl && (
        <TextButton
          label={t('home.stop.clear')}
          color="text"
          isDisabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('home.stop.clearTitle', { count })}
          message={t('home.stop.clearMessage', { count, names: formatDeviceNames(stoppedDevices) })}
          confirmLabel={t('home.stop.clearConfirm', { count })}
          onConfirm={clearSiteStop}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Banner>
  );
}
