import { createDatabase, createPool } from '../database/database.js';
import { runMigrations } from '../database/migrations.js';
import { createLogger } from '../logger.js';
import { loadPlaces } from '../sites/loadPlaces.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error('DATABASE_URL is not set');
  const logger = createLogger('warn');
  await runMigrations(databaseUrl, logger);
  const database = createDatabase(createPool(databaseUrl, 1, logger));
  await loadPlaces(database).finally(() => database.destroy());
  console.log('The database is up to date');
});
