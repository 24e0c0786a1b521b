import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.js';
import type { DB } from '../../database/schema.generated.js';
import { matchAny } from '../../database/sqlFragments.js';
import { createPage, type Page, type PageQuery } from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import type { SequenceRecord } from '../schemas/run.js';
import type { StoredRun } from './runState.js';

type LoggedRun = StoredRun & { userName: string | null };

export interface RunningSequence {
  runId: string;
  routineId: string | null;
  sequence: SequenceRecord;
}

function selectLoggedRuns(database: Database): SelectQueryBuilder<DB, 'routineRuns', LoggedRun> {
  return database
    .selectFrom('routineRuns')
    .selectAll()
    .select(sql`(SELECT display_name FROM users WHERE users.id = user_id)`.as('userName'))
    .$castTo<LoggedRun>();
}

export function getRun(database: Database, id: string): Promise<LoggedRun> {
  return selectLoggedRuns(database)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundProblem);
}

export async function listRuns(
  database: Database,
  routineId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<LoggedRun>> {
  let query = selectLoggedRuns(database).where('routineId', '=', routineId);
  if (cursor) {
    query = query.where(
      sql<boolean>`(at, sequence_number) < (${cursor.at}, ${cursor.sequenceNumber})`,
    );
  }
  const runs = await query
    .orderBy('at', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();
  return createPage(runs, limit);
}

/** The newest run of each routine that is not a test, keyed by routine id. */
export async function getLastRuns(
  database: Database,
  routineIds: string[],
): Promise<Map<string | null, LoggedRun>> {
  const runs = await selectLoggedRuns(database)
    .where(
      sql<boolean>`id = ANY(ARRAY(
        SELECT (
          SELECT id FROM routine_runs WHERE routine_id = routine.id AND source <> 'test'
          ORDER BY at DESC, sequence_number DESC LIMIT 1
        )
        FROM unnest(${routineIds}::uuid[]) AS routine(id)
      ))`,
    )
    .execute();
  return new Map(runs.map((run) => [run.routineId, run]));
}

/** In the order in which they were due. */
export function selectUnfinishedRuns(
  database: Database,
): SelectQueryBuilder<DB, 'routineRuns', StoredRun> {
  return database
    .selectFrom('routineRuns')
    .selectAll()
    .where('result', 'is', null)
    .orderBy('at')
    .orderBy('sequenceNumber')
    .$castTo<StoredRun>();
}

export async function listRunningSequences(
  database: Database,
  siteIds: string[],
): Promise<RunningSequence[]> {
  const runs = await selectUnfinishedRuns(database).where(matchAny('siteId', siteIds)).execute();
  return runs.flatMap(findRunningSequences);
}

export function findRunningSequences({ id, routineId, actions }: StoredRun): RunningSequence[] {
  return actions.flatMap((action) =>
    action.type === 'sequence' && action.status === 'running'
      ? { runId: id, routineId, sequence: action }
      : [],
  );
}

export async function deleteExpiredRuns(database: Database, cutoff: Date): Promise<void> {
  await database
    .deleteFrom('routineRuns')
    .where('at', '<', cutoff)
    .where('result', 'is not', null)
    .execute();
}
