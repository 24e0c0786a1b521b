import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/steading_dev';

/** The PostgreSQL address for development, tests and code generation. */
export const developmentDatabaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

/** The address of another database on the development PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(developmentDatabaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement, such as CREATE DATABASE, in the server's maintenance database. */
export async function runMaintenanceQuery(
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(describeConnectionFailure(error as NodeJS.ErrnoException));
  }
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

function describeConnectionFailure(error: NodeJS.ErrnoException): string {
  const url = new URL(developmentDatabaseUrl);
  if (url.password) url.password = '***';
  return [
    `Cannot connect to PostgreSQL at ${url.href} (${error.message || error.code}).`,
    'Start PostgreSQL, or set DATABASE_URL to a role that may create databases, for example:',
    '  export DATABASE_URL=postgres://user:password@localhost:5432/steading_dev',
  ].join('\n');
}
