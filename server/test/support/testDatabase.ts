import { randomUUID } from 'node:crypto';
import { inject } from 'vitest';
import { getDatabaseUrl, runMaintenanceQuery } from '../../dev/databaseUrl.js';

export async function createTestDatabase() {
  const name = `steading_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceQuery(`CREATE DATABASE ${name} TEMPLATE ${inject('templateDatabaseName')}`);
  return {
    url: getDatabaseUrl(name),
    drop: () => runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
