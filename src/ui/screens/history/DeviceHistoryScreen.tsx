import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listDevices, useDashboardQuery } from '../../../app/dashboard';
import { EmptyView } from '../../components/EmptyView';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/stack';
import { HistoryView } from './HistoryView';

export function DeviceHistoryScreen({ route }: ScreenProps<'DeviceHistory'>): ReactNode {
  const { t } = useTranslation();
  const query = useDashboardQuery();
  const device = listDevices(query.data).find(({ id }) => id === route.params.deviceId);
  return (
    <Screen title={t('history.title')} subtitle={device?.name} isScrollable={!device}>
      <QueryView query={query}>
        {() =>
          device ? (
            <HistoryView device={device} />
          ) : (
            <EmptyView icon="history" title={t('problems.not_found')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
