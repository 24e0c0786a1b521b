import { findOrCreateUser, updateUser } from '../../src/accounts/users.js';
import type { Transaction } from '../../src/database/database.js';
import type { MemberRole } from '../../src/database/schema.generated.js';
import { claimDevice } from '../../src/devices/claimDevice.js';
import { addInventoryItems } from '../../src/devices/inventory.js';
import type { SiteRequest } from '../../src/sites/schemas.js';
import { createSite } from '../../src/sites/siteChanges.js';
import { createZone } from '../../src/sites/zones.js';
import { DEMO_USERS, type DemoDevice, type DemoZone } from './layout.js';

const ROLES: MemberRole[] = ['owner', 'operator', 'viewer'];

export interface SeededSite {
  siteId: string;
  getUserId(role: MemberRole): string;
  getDeviceId(device: Pick<DemoDevice, 'serial'>): string;
}

export function getRequired<Key, Value>(map: Map<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`The demo data has no entry for ${String(key)}`);
  return value;
}

export function addDemoInventory(transaction: Transaction, devices: DemoDevice[]): Promise<void> {
  const items = devices.map(({ serial, kind, metrics, hasOutput }) => ({
    serial,
    kind,
    metrics,
    hasOutput,
  }));
  return addInventoryItems(transaction, items);
}

async function seedUsers(
  transaction: Transaction,
  createdAt: Date,
): Promise<Map<MemberRole, string>> {
  const userIds = new Map<MemberRole, string>();
  for (const role of ROLES) {
    const { email, displayName } = DEMO_USERS[role];
    const userId = await findOrCreateUser(transaction, email, createdAt);
    await updateUser(transaction, userId, { displayName });
    userIds.set(role, userId);
  }
  return userIds;
}

/** Creates a site with one member per role, its zones and its claimed devices. */
export async function seedSite(
  transaction: Transaction,
  { site, zones }: { site: SiteRequest; zones: DemoZone[] },
  createdAt: Date,
): Promise<SeededSite> {
  const userIds = await seedUsers(transaction, createdAt);
  const getUserId = (role: MemberRole): string => getRequired(userIds, role);
  const owner = { userId: getUserId('owner'), email: DEMO_USERS.owner.email };
  const siteId = await createSite(transaction, owner, site, createdAt);
  const memberships = ROLES.filter((role) => role !== 'owner').map((role) => ({
    siteId,
    role,
    userId: getUserId(role),
    inviteEmail: DEMO_USERS[role].email,
    status: 'active' as const,
    invitedAt: createdAt,
  }));
  await transaction.insertInto('memberships').values(memberships).execute();

  const deviceIds = new Map<string, string>();
  for (const { devices, ...zone } of zones) {
    const { id: zoneId } = await createZone(transaction, siteId, zone);
    await addDemoInventory(transaction, devices);
    for (const { serial, name } of devices) {
      deviceIds.set(
        serial,
        await claimDevice(transaction, { siteId, zoneId, serial, name }, createdAt),
      );
    }
  }
  await transaction
    .updateTable('devices')
    .set((builder) => ({ appliedConfigVersion: builder.ref('configVersion') }))
    .where('siteId', '=', siteId)
    .execute();
  return { siteId, getUserId, getDeviceId: ({ serial }) => getRequired(deviceIds, serial) };
}
