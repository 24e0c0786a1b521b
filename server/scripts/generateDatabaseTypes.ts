import { execFileSync } from 'node:child_process';
import { pino } from 'pino';
import { getDatabaseUrl, runMaintenanceQuery } from '../dev/databaseUrl.js';
import { runMigrations } from '../src/database/migrations.js';

const databaseName = `steading_codegen_${process.pid}`;
const databaseUrl = getDatabaseUrl(databaseName);

await runMaintenanceQuery(`CREATE DATABASE ${databaseName}`);
try {
  await runMigrations(databaseUrl, pino({ level: 'warn' }));
  execFileSync('npx', ['kysely-codegen', '--url', databaseUrl], { stdio: 'inherit' });
} finally {
  await runMaintenanceQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`);
}
