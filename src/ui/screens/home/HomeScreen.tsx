import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listDevices, useDashboardQuery } from '../../../app/dashboard';
import { QueryView } from '../../components/QueryView';
import { ScreenBody } from '../../components/ScreenBody';
import { Skeleton } from '../../components/Skeleton';
import { EmergencyStopButton } from '../devices/EmergencyStopButton';
import { DashboardList } from './DashboardList';
import { NoDevicesView } from './NoDevicesView';
import { SiteStopSheet } from './SiteStopSheet';
import { StoppedDevicesBanner } from './StoppedDevicesBanner';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDashboardQuery();
  const [isStopSheetOpen, setIsStopSheetOpen] = useState(false);
  const devices = listDevices(query.data);
  const hasDevices = devices.length > 0;
  const outputs = devices.filter((device) => device.hasOutput);
  const stoppedDevices = outputs.filter((device) => device.emergencyStop);
  // A dashboard that fails to load must not take the stop away.
  const isStopOffered = outputs.length > 0 || query.isLoadingError;

  return (
    <ScreenBody
      isScrollable={!hasDevices}
      onRefresh={query.refetch}
      footer={
        isStopOffered && (
          <EmergencyStopButton
            label={t('devices.emergencyStop')}
            onPress={() => setIsStopSheetOpen(true)}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<Skeleton cardCount={3} cardHeight={190} />}>
        {(dashboard) =>
          hasDevices ? <DashboardList dashboard={dashboard} query={query} /> : <NoDevicesView />
        }
      </QueryView>
      {stoppedDevices.length > 0 && <StoppedDevicesBanner stoppedDevices={stoppedDevices} />}
      {isStopSheetOpen && (
        <SiteStopSheet outputs={outputs} onClose={() => setIsStopSheetOpen(false)} />
      )}
    </ScreenBody>
  );
}
