import { join } from 'node:path';
import { replaceFile } from '../certificates/certificateFiles.js';
import {
  createDeviceCertificate,
  deleteDeviceCertificate,
  replaceDeviceCertificate,
  revokeDeviceCertificate,
  type CertificateStore,
} from '../certificates/certificateStore.js';
import type { Database } from '../database/database.js';
import { matchAny } from '../database/sqlFragments.js';
import { addInventoryItems, type InventoryItem } from '../devices/inventory.js';
import { renderLabelSheet } from './labelSheet.js';

export interface ProvisioningContext {
  database: Database;
  store: CertificateStore;
}

async function findInventorySerials(database: Database, serials: string[]): Promise<string[]> {
  const rows = await database
    .selectFrom('inventory')
    .select('serial')
    .where(matchAny('serial', serials))
    .execute();
  return rows.map((row) => row.serial);
}

/** Provisions all of `items` or none. Returns the path of their label sheet. */
export async function provisionDevices(
  { database, store }: ProvisioningContext,
  items: InventoryItem[],
): Promise<string> {
  const serials = items.map((item) => item.serial);
  const existingSerials = await findInventorySerials(database, serials);
  if (existingSerials.length > 0) {
    throw new Error(`Already in the inventory: ${existingSerials.join(', ')}`);
  }

  const createdSerials: string[] = [];
  try {
    for (const serial of serials) {
      await createDeviceCertificate(store, serial);
      createdSerials.push(serial);
    }
    await addInventoryItems(database, items);
  } catch (error) {
    await Promise.all(createdSerials.map((serial) => deleteDeviceCertificate(store, serial)));
    throw error;
  }

  const labelSheetPath = join(store.directory, 'devices', `labels-${serials[0]}.html`);
  await replaceFile(labelSheetPath, await renderLabelSheet(items));
  return labelSheetPath;
}

async function setRevokedAt(database: Database, serial: string, at: Date | null): Promise<void> {
  await database
    .updateTable('inventory')
    .set({ revokedAt: at })
    .where('serial', '=', serial)
    .execute();
}

async function checkSerialExists(database: Database, serial: string): Promise<void> {
  const serials = await findInventorySerials(database, [serial]);
  if (serials.length === 0) throw new Error(`Serial ${serial} is not in the inventory`);
}

/**
 * The broker checks the revocation list only when a client connects, so the inventory row is
 * marked too, which makes the server ignore a device that is still connected.
 */
export async function revokeDevice(
  { database, store }: ProvisioningContext,
  serial: string,
  now: Date,
): Promise<void> {
  await checkSerialExists(database, serial);
  await setRevokedAt(database, serial, now);
  await revokeDeviceCertificate(store, serial);
}

/** The device keeps its serial, its site and its history. A revoked device is reinstated. */
export async function reissueDevice(
  { database, store }: ProvisioningContext,
  serial: string,
): Promise<void> {
  await checkSerialExists(database, serial);
  await replaceDeviceCertificate(store, serial);
  await setRevokedAt(database, serial, null);
}
