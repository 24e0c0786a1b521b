import { sql } from 'kysely';
import { runTransaction, type Database } from '../database/database.js';

/** Weeks keep a year to 53 partitions, each of which a query must plan for and lock. */
const PARTITION_DURATION_MS = 7 * 24 * 60 * 60 * 1000;

interface Partition {
  /** Such as `readings_20260528`, after its first UTC day. */
  name: string;
  startAt: Date;
  endAt: Date;
}

function getPartition(instant: Date): Partition {
  const startMs = getPartitionIndex(instant) * PARTITION_DURATION_MS;
  const startAt = new Date(startMs);
  return {
    name: `readings_${startAt.toISOString().slice(0, 10).replaceAll('-', '')}`,
    startAt,
    endAt: new Date(startMs + PARTITION_DURATION_MS),
  };
}

export function getPartitionIndex(instant: Date): number {
  return Math.floor(instant.getTime() / PARTITION_DURATION_MS);
}

/** Creates the missing partitions for `from` to `to`, inclusive. Call it outside a transaction. */
export async function createReadingPartitions(
  database: Database,
  from: Date,
  to: Date,
): Promise<void> {
  let partition = getPartition(from);
  while (partition.startAt <= to) {
    await createPartition(database, partition);
    partition = getPartition(partition.endAt);
  }
}

/** Unlike `CREATE TABLE ... PARTITION OF`, attaching does not conflict with running queries. */
async function createPartition(
  database: Database,
  { name, startAt, endAt }: Partition,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    // Serialises concurrent creators. Reads and writes do not wait for this lock mode.
    await sql`LOCK TABLE ONLY readings IN SHARE UPDATE EXCLUSIVE MODE`.execute(transaction);
    const { rows } = await sql`SELECT FROM pg_tables WHERE tablename = ${name}`.execute(
      transaction,
    );
    if (rows.length > 0) return;
    await sql`CREATE TABLE ${sql.table(name)} (LIKE readings)`.execute(transaction);
    await sql`
      ALTER TABLE readings ATTACH PARTITION ${sql.table(name)}
      FOR VALUES FROM (${sql.lit(startAt.toISOString())}) TO (${sql.lit(endAt.toISOString())})
    `.execute(transaction);
  });
}

/**
 * Removes the readings from before `cutoff`, also after an interrupted attempt. It waits for
 * running queries without blocking ingestion. Call it outside a transaction.
 */
export async function removeReadingsBefore(database: Database, cutoff: Date): Promise<void> {
  const { rows } = await sql<{ name: string; isDetachPending: boolean | null }>`
    SELECT relname AS name, inhdetachpending AS is_detach_pending
    FROM pg_class LEFT JOIN pg_inherits ON inhrelid = pg_class.oid
    WHERE relname ~ '^readings_[0-9]{8}$' AND relname < ${getPartition(cutoff).name}
    ORDER BY inhdetachpending DESC, relname`.execute(database);
  for (const { name, isDetachPending } of rows) {
    if (isDetachPending !== null) {
      const mode = isDetachPending ? sql`FINALIZE` : sql`CONCURRENTLY`;
      await sql`ALTER TABLE readings DETACH PARTITION ${sql.table(name)} ${mode}`.execute(database);
    }
    await sql`DROP TABLE ${sql.table(name)}`.execute(database);
  }
  await database.deleteFrom('readings').where('at', '<', cutoff).execute();
}
