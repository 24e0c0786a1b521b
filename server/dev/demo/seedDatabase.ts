import { addDays, addMinutes } from '../../src/clock.js';
import { runTransaction, type Database, type Transaction } from '../../src/database/database.js';
import { advanceLatestReadings } from '../../src/readings/latestReadings.js';
import { createReadingPartitions } from '../../src/readings/partitions.js';
import { storeReadings } from '../../src/readings/storeReadings.js';
import { createInvite } from '../../src/sites/sentInvites.js';
import type { DevSettings } from '../settings.js';
import { LARGE_SITE, LARGE_SITE_PROBLEMS, LARGE_ZONES } from './largeLayout.js';
import { DEMO_SITE, DEMO_ZONES, DEVICES, INVITED_EMAIL, UNCLAIMED_DEVICES } from './layout.js';
import { simulatePastReadings, type PastReading } from './pastReadings.js';
import { createOfflineAlert, createOverheatAlert, seedAlerts } from './seedAlerts.js';
import { seedCommands } from './seedCommands.js';
import { seedRoutines } from './seedRoutines.js';
import { addDemoInventory, seedSite, type SeededSite } from './seedSite.js';
import { seedThresholds } from './seedThresholds.js';
import { planTimeline, type Timeline } from './timeline.js';

async function seedReadings(
  transaction: Transaction,
  site: SeededSite,
  pastReadings: PastReading[],
): Promise<void> {
  const readings = pastReadings.map(({ serial, metric, value, atMs }) => ({
    deviceId: site.getDeviceId({ serial }),
    metric,
    value,
    at: new Date(atMs),
  }));
  await storeReadings(transaction, readings);
  await advanceLatestReadings(transaction, readings);
}

async function seedDemoFarm(
  transaction: Transaction,
  timeline: Timeline,
  now: Date,
): Promise<void> {
  const readings = simulatePastReadings(timeline);
  const site = await seedSite(
    transaction,
    { site: DEMO_SITE, zones: DEMO_ZONES },
    timeline.startedAt,
  );
  await addDemoInventory(transaction, UNCLAIMED_DEVICES);
  const invite = { siteId: site.siteId, email: INVITED_EMAIL, role: 'viewer' } as const;
  await createInvite(transaction, invite, site.getUserId('owner'), addDays(now, -2));
  await seedThresholds(transaction, site, now);

  await seedReadings(transaction, site, readings);
  const routineIds = await seedRoutines(transaction, site, timeline, now);
  await seedCommands(transaction, site, timeline, routineIds);
  await seedAlerts(transaction, site, [
    createOverheatAlert(site, timeline, readings),
    ...timeline.outages.map((outage) => createOfflineAlert(site, outage)),
  ]);
}

async function seedLargeSite(transaction: Transaction, now: Date): Promise<void> {
  const site = await seedSite(
    transaction,
    { site: LARGE_SITE, zones: LARGE_ZONES },
    addDays(now, -1),
  );
  const outages = LARGE_SITE_PROBLEMS.offlineDevices.map((device, index) => ({
    device,
    startedAt: addMinutes(now, -40 * (index + 1)),
    endedAt: null,
  }));
  await seedAlerts(
    transaction,
    site,
    outages.map((outage) => createOfflineAlert(site, outage)),
  );
}

/** Inventory rows outlive a deleted site, so a site that was seeded once is never seeded again. */
async function isInInventory(database: Database, serial: string): Promise<boolean> {
  const rows = await database
    .selectFrom('inventory')
    .select('serial')
    .where('serial', '=', serial)
    .execute();
  return rows.length > 0;
}

/** Each site is seeded in one transaction, so an interrupted start leaves no partial site. */
export async function seedDatabase(
  database: Database,
  seed: DevSettings['DEV_SEED'],
  now: Date,
): Promise<void> {
  if (seed !== 'none' && !(await isInInventory(database, DEVICES.northPump.serial))) {
    const timeline = planTimeline(now);
    await createReadingPartitions(database, timeline.startedAt, now);
    await runTransaction(database, (transaction) => seedDemoFarm(transaction, timeline, now));
  }
  if (seed === 'large' && !(await isInInventory(database, LARGE_SITE_PROBLEMS.faultySerial))) {
    await runTransaction(database, (transaction) => seedLargeSite(transaction, now));
  }
}
