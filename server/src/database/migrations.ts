import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';
import { createJobLogger } from './jobLogger.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations to the application's tables and the job queue's. */
export async function runMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    log: (message) => logger.debug(message),
  });
  await runJobQueueMigrations({ connectionString: databaseUrl, logger: createJobLogger(logger) });
}

/** Throws when the database cannot be reached. */
export async function findPendingMigrations(databaseUrl: string): Promise<string[]> {
  const names = (await readdir(MIGRATIONS_DIRECTORY)).map((file) => basename(file, '.sql'));
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const address = `${client.host}:${client.port}/${client.database}`;
    throw new Error(
      `Cannot connect to PostgreSQL at ${address} (${error.message || error.code}); check DATABASE_URL`,
    );
  });
  try {
    const table = await client.query("SELECT FROM pg_tables WHERE tablename = 'schema_migrations'");
    if (table.rowCount === 0) return names;
    const { rows } = await client.query<{ name: string }>('SELECT name FROM schema_migrations');
    return names.filter((name) => !rows.some((row) => row.name === name));
  } finally {
    await client.end();
  }
}
