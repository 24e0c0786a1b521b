import type { Socket } from 'node:net';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { isDeadlockError } from './errors.js';
import type { DB } from './schema.generated.js';

export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

const CONNECTION_TIMEOUT_MS = 5000;
const MAX_TRANSACTION_ATTEMPTS = 3;

// Sequence numbers and counts stay far below Number.MAX_SAFE_INTEGER.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(
  databaseUrl: string,
  maxConnections: number,
  logger: Logger,
  createSocket?: () => Socket,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    stream: createSocket,
    // JIT compilation takes longer than any of this server's queries run.
    options: '-c timezone=UTC -c jit=off',
  });
  // Without listeners, a lost connection would end the process.
  const logError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Runs `execute` in a transaction, and again after a deadlock, so it must only touch the database. */
export async function runTransaction<Result>(
  database: Database,
  execute: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await database.transaction().execute(execute);
    } catch (error) {
      if (!isDeadlockError(error) || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
    }
  }
}
