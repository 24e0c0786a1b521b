import { getDatabaseUrl, runMaintenanceQuery } from '../../dev/databaseUrl.js';
import { runMigrations } from '../../src/database/migrations.js';
import { createLogger } from '../../src/logger.js';

/** Migrates one database, which each test then clones. */
export default async function createTemplateDatabase(project) {
  const templateName = `steading_test_template_${process.pid}`;
  const dropTemplate = () =>
    runMaintenanceQuery(`DROP DATABASE IF EXISTS ${templateName} WITH (FORCE)`);
  await dropTemplate();
  await runMaintenanceQuery(`CREATE DATABASE ${templateName}`);
  await runMigrations(getDatabaseUrl(templateName), createLogger('warn'));
  project.provide('templateDatabaseName', templateName);
  return dropTemplate;
}
