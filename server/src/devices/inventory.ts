import type { Database } from '../database/database.js';
import type { DeviceKind } from '../database/schema.generated.js';
import { Problem } from '../http/problem.js';
import type { Metric } from './metricCatalog.js';

export interface InventoryItem {
  serial: string;
  kind: DeviceKind;
  metrics: Metric[];
  hasOutput: boolean;
}

export async function addInventoryItems(database: Database, items: InventoryItem[]): Promise<void> {
  await database.insertInto('inventory').values(items).execute();
}

export async function getClaimableItem(database: Database, serial: string): Promise<InventoryItem> {
  const item = await database
    .selectFrom('inventory')
    .leftJoin('devices', 'devices.serial', 'inventory.serial')
    .select([
      'inventory.serial',
      'inventory.kind',
      'inventory.metrics',
      'inventory.hasOutput',
      'devices.id as deviceId',
    ])
    .where('inventory.serial', '=', serial)
    .where('revokedAt', 'is', null)
    .$narrowType<{ metrics: Metric[] }>()
    .executeTakeFirst();
  if (!item) throw new Problem('serial_not_recognised', { path: 'serial' });
  const { deviceId, ...claimableItem } = item;
  if (deviceId !== null) throw new Problem('device_already_registered', { path: 'serial' });
  return claimableItem;
}
