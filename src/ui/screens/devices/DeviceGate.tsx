import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSite } from '../../../app/currentSite';
import {
  useDashboardQuery,
  type Dashboard,
  type DashboardZone,
  type Device,
} from '../../../app/dashboard';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';

export interface DeviceContext {
  device: Device;
  zone: DashboardZone;
  query: UseQueryResult<Dashboard>;
}

interface DeviceGateProps {
  deviceId: string;
  isChangeExpected?: boolean;
  children: (context: DeviceContext) => ReactNode;
}

/**
 * Renders a device's screen, or else its loading, error or removed state. The device comes from
 * the dashboard, so that every screen agrees with Home and works from the same offline cache.
 */
export function DeviceGate({ deviceId, isChangeExpected, children }: DeviceGateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useSite();
  const query = useDashboardQuery({ isChangeExpected });

  for (const zone of query.data?.zones ?? []) {
    const device = zone.devices.find(({ id }) => id === deviceId);
    if (device) return children({ device, zone, query });
  }

  // A cached dashboard can predate the device, so only a fresh one proves the removal.
  const isRemoved = query.isFetchedAfterMount && query.isSuccess;
  return (
    <Screen title={t('devices.title')}>
      <QueryView
        query={{ data: isRemoved || undefined, error: query.error, refetch: query.refetch }}
      >
        {() => (
          <EmptyView
            icon="power-plug-off-outline"
            title={t('devices.removedTitle')}
            message={t('devices.removedMessage', { siteName: site.name })}
          >
            <Button
              variant="secondary"
              label={t('devices.backToHome')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
            />
          </EmptyView>
        )}
      </QueryView>
    </Screen>
  );
}
