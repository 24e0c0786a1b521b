import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../../app/currentSite';
import type { Device } from '../../../app/dashboard';
import { hasSeriousAlert } from '../../../app/deviceState';
import { useSiteTime } from '../../../app/siteTime';
import { Notice } from '../../components/Notice';

/** Explains everything that is wrong with the device; the state card names only the worst. */
export function DeviceNotices({ device }: { device: Device }): ReactNode {
  const { emergencyStop, lockout, fault, status, unconfirmedCommand: command } = device;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canControl } = usePermissions();
  const { formatMoment } = useSiteTime();
  const isAlertExplained = emergencyStop || lockout || fault !== null || status === 'offline';
  const viewAlerts = {
    label: t('devices.notices.viewAlerts'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true }),
  };

  return (
    <>
      {emergencyStop?.isConfirmed === false && (
        <Notice tone="critical" message={t('devices.notices.stopUnconfirmed')} />
      )}
      {emergencyStop?.isConfirmed && (
        <Notice
          message={t(canControl ? 'devices.notices.stopped' : 'devices.notices.stoppedForViewer')}
        />
      )}
      {command?.action === 'clear_estop' && command.status !== 'sent' && (
        <Notice tone="warning" message={t('devices.notices.clearFailed')} />
      )}
      {command?.status === 'timeout' && !emergencyStop && (
        <Notice
          tone="warning"
          message={t('devices.notices.timeout', { time: formatMoment(command.sentAt) })}
        />
      )}
      {lockout && (
        <Notice
          tone="critical"
          icon="lock"
          title={lockout.alertTitle}
          message={t('devices.notices.lockout')}
          action={viewAlerts}
        />
      )}
      {fault !== null && (
        <Notice
          tone="critical"
          icon="alert-circle"
          title={t('devices.notices.faultTitle', { fault: fault.replaceAll('_', ' ') })}
          message={t('devices.notices.fault')}
        />
      )}
      {status === 'offline' && (
        <Notice
          tone="warning"
          icon="wifi-off"
          message={t(`devices.notices.offline.${device.hasOutput ? device.failSafe : 'sensor'}`)}
        />
      )}
      {status === 'pending' && (
        <Notice icon="progress-clock" message={t('devices.notices.pending')} />
      )}
      {hasSeriousAlert(device) && !isAlertExplained && (
        <Notice
          tone={device.alertSeverity === 'critical' ? 'critical' : 'warning'}
          message={t('devices.notices.unresolvedAlert')}
          action={viewAlerts}
        />
      )}
    </>
  );
}
