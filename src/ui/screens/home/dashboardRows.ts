import type { Dashboard, DashboardZone, Device } from '../../../app/dashboard';
import { isRunning, needsAttention } from '../../../app/deviceState';
import { matchesSearch } from '../../../format/search';

export type DeviceFilter = 'favourites' | 'running' | 'attention';

export interface DeviceSelection {
  filter: DeviceFilter | null;
  searchText: string;
}

/** A zone card is split into list rows, so that a zone of any size is virtualised. */
export type DashboardRow = { key: string; isCardEnd: boolean } & (
  { type: 'header'; zone: DashboardZone } | { type: 'tiles'; devices: Device[] }
);

interface RowOptions extends DeviceSelection {
  favouriteIds: string[];
  columnCount: number;
}

function isSelected(device: Device, zone: DashboardZone, options: RowOptions): boolean {
  const { filter, searchText, favouriteIds } = options;
  if (filter === 'favourites' && !favouriteIds.includes(device.id)) return false;
  if (filter === 'running' && !isRunning(device)) return false;
  if (filter === 'attention' && !needsAttention(device)) return false;
  if (searchText === '') return true;
  // Only a whole serial matches, or the "3" of "Valve 3" would match most serials.
  const isSerialMatch = searchText.trim().toUpperCase() === device.serial;
  return isSerialMatch || matchesSearch(`${device.name} ${zone.name}`, searchText);
}

export function buildDashboardRows({ zones }: Dashboard, options: RowOptions): DashboardRow[] {
  const { columnCount } = options;
  const isFiltered = options.filter !== null || options.searchText.trim() !== '';
  return zones.flatMap((zone): DashboardRow[] => {
    const devices = zone.devices.filter((device) => isSelected(device, zone, options));
    if (isFiltered && devices.length === 0) return [];
    const rowCount = Math.ceil(devices.length / columnCount);
    const tileRows = Array.from({ length: rowCount }, (_, index): DashboardRow => ({
      type: 'tiles',
      key: `${zone.id}:${index}`,
      devices: devices.slice(index * columnCount, (index + 1) * columnCount),
      isCardEnd: index === rowCount - 1,
    }));
    return [{ type: 'header', key: zone.id, zone, isCardEnd: rowCount === 0 }, ...tileRows];
  });
}
