import pg from 'pg';
import type { Logger } from 'pino';
import { createDatabase, createPool } from '../src/database/database.js';
import { runMigrations } from '../src/database/migrations.js';
import { loadPlaces } from '../src/sites/loadPlaces.js';
import { runMaintenanceQuery } from './databaseUrl.js';
import { seedDatabase } from './demo/seedDatabase.js';
import type { DevSettings } from './settings.js';

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rowCount === 0) await runMaintenanceQuery(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

/** Creates, migrates and seeds the database, skipping whatever an earlier start has done. */
export async function prepareDatabase(
  settings: DevSettings,
  now: Date,
  logger: Logger,
): Promise<void> {
  await createDatabaseIfMissing(settings.DATABASE_URL);
  await runMigrations(settings.DATABASE_URL, logger);
  const database = createDatabase(createPool(settings.DATABASE_URL, 2, logger));
  try {
    await Promise.all([loadPlaces(database), seedDatabase(database, settings.DEV_SEED, now)]);
  } finally {
    await database.destroy();
  }
}
