import { randomUUID } from 'node:crypto';
import { getDatabaseUrl, runMaintenanceQuery } from '../../server/dev/databaseUrl';

/** A database with a random name on the PostgreSQL server of DATABASE_URL. */
export async function createDatabase(templateName = 'template1') {
  const name = `steading_e2e_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceQuery(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
