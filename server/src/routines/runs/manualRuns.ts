import { getOutputs } from '../../commands/outputQueries.js';
import type { Transaction } from '../../database/database.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { listDeviceIds } from '../deviceUses.js';
import { lockRoutine } from '../routineQueries.js';
import type { Action } from '../schemas/definition.js';
import { validateDefinition } from '../validateDefinition.js';
import { advanceRun } from './advanceRuns.js';
import { insertRun, type NewRun } from './insertRun.js';
import { getRun, selectUnfinishedRuns } from './runQueries.js';
import { isUnfinished } from './runState.js';

/** Runs a routine's saved actions, and returns the run's id. */
export async function startManualRun(
  transaction: Transaction,
  { routineId, userId }: { routineId: string; userId: string },
  now: Date,
): Promise<string> {
  const { siteId, name: routineName, actions } = await lockRoutine(transaction, routineId);
  const run = { siteId, routineId, routineName, userId, actions };
  return startRun(transaction, { ...run, source: 'manual', at: now });
}

/** Runs a draft's actions, and returns the run's id. */
export async function startTestRun(
  transaction: Transaction,
  draft: { siteId: string; routineId?: string; name: string; actions: Action[]; userId: string },
  now: Date,
): Promise<string> {
  const { name: routineName, ...run } = draft;
  if (run.routineId && (await lockRoutine(transaction, run.routineId)).siteId !== run.siteId) {
    throw createNotFoundProblem();
  }
  return startRun(transaction, { ...run, routineName, source: 'test', at: now });
}

/** Ends the sequences of the matching runs and cancels their remaining starts. `off` actions still go out. */
export async function stopRuns(
  transaction: Transaction,
  filter: { id: string } | { routineId: string },
  now: Date,
): Promise<void> {
  const runs = await selectUnfinishedRuns(transaction)
    .where((expression) => expression.and(filter))
    .forUpdate()
    .execute();
  for (const run of runs) {
    const hasWorkLeft = run.actions.some((action) =>
      action.type === 'sequence' ? isUnfinished(action) : action.status === 'pending',
    );
    if (!hasWorkLeft) continue;
    await advanceRun(transaction, { ...run, cancellation: run.cancellation ?? 'stopped' }, now);
  }
}

async function startRun(transaction: Transaction, run: NewRun): Promise<string> {
  const { siteId, actions, at } = run;
  await validateDefinition(transaction, siteId, { actions });
  const devices = await getOutputs(transaction, listDeviceIds({ actions }));
  const runId = (await insertRun(transaction, run, devices))!;
  await advanceRun(transaction, await getRun(transaction, runId), at);
  return runId;
}
