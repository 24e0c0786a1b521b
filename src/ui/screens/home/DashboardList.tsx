import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePendingDeviceIds } from '../../../app/commands';
import { listDevices, type Dashboard, type Device } from '../../../app/dashboard';
import { getDeviceState, getRemainingMin } from '../../../app/deviceState';
import { useFavourites } from '../../../app/favourites';
import { useDeviceControl } from '../../hooks/useDeviceControl';
import { useIsCached } from '../../hooks/useIsCached';
import { useNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { createStyles } from '../../theme/theme';
import { EDGE_HEIGHT, radius, spacing } from '../../theme/tokens';
import { RefreshFailedNotice } from '../devices/RefreshFailedNotice';
import { DashboardFilters } from './DashboardFilters';
import { buildDashboardRows, type DashboardRow, type DeviceSelection } from './dashboardRows';
import { DeviceTile } from './DeviceTile';
import { NoMatchesView } from './NoMatchesView';
import { ZoneHeader } from './ZoneHeader';

const COUNTDOWN_INTERVAL_MS = 5_000;
const MAX_TWO_COLUMN_FONT_SCALE = 1.4;
const ALL_DEVICES: DeviceSelection = { filter: null, searchText: '' };

interface DashboardListProps {
  dashboard: Dashboard;
  query: UseQueryResult<Dashboard>;
}

export function DashboardList({ dashboard, query }: DashboardListProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const [selection, setSelection] = useState(ALL_DEVICES);
  const { favouriteIds } = useFavourites();
  const isCached = useIsCached(query);
  const nowMs = useNow(COUNTDOWN_INTERVAL_MS);
  const pendingDeviceIds = usePendingDeviceIds();
  const controlDevice = useDeviceControl();
  const refreshControl = useRefreshControl(query.refetch);
  const columnCount = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;
  const openDevice = useCallback(
    ({ id }: Device) => navigation.navigate('DeviceDetail', { deviceId: id }),
    [navigation],
  );

  // Every prop is stable or primitive, so a tile renders again only when its own device changes.
  function renderTile(device: Device): ReactElement {
    const isRequestPending = pendingDeviceIds.includes(device.id);
    return (
      <DeviceTile
        device={device}
        state={getDeviceState(device, { isCached, isRequestPending })}
        remainingMin={getRemainingMin(device, nowMs)}
        onOpen={openDevice}
        onControl={controlDevice}
      />
    );
  }

  function renderRow({ item: row }: { item: DashboardRow }): ReactElement {
    return (
      <View
        style={[styles.row, row.type === 'header' && styles.start, row.isCardEnd && styles.end]}
      >
        {row.type === 'header' ? (
          <ZoneHeader zone={row.zone} isCached={isCached} />
        ) : (
          <View style={styles.tiles}>
            {Array.from({ length: columnCount }, (_, index) => (
              <View key={index} style={styles.cell}>
                {row.devices[index] && renderTile(row.devices[index])}
              </View>
            ))}
          </View>
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={buildDashboardRows(dashboard, { ...selection, favouriteIds, columnCount })}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={styles.header}>
          <DashboardFilters
            devices={listDevices(dashboard)}
            isCached={isCached}
            selection={selection}
            onChange={setSelection}
          />
          <RefreshFailedNotice query={query} />
        </View>
      }
      ListEmptyComponent={
        <NoMatchesView selection={selection} onReset={() => setSelection(ALL_DEVICES)} />
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  header: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: 6 },
  row: {
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
  },
  start: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  end: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  tiles: { flexDirection: 'row', gap: 10, paddingBottom: 10 + EDGE_HEIGHT },
  cell: { flex: 1 },
}));
