import { raiseAlerts } from '../../alerts/raiseAlerts.js';
import type { Clock } from '../../clock.js';
import { issueCommand } from '../../commands/issueCommands.js';
import { getCommands, getOutputs, lockOutputs } from '../../commands/outputQueries.js';
import { runTransaction, type Database, type Transaction } from '../../database/database.js';
import { matchAny, toJsonb } from '../../database/sqlFragments.js';
import { collectFailures, type RoutineFailure } from '../failures.js';
import type { ActionRecord } from '../schemas/run.js';
import { interruptSequences } from '../sequences/interruptSequences.js';
import { recordSequenceCommand } from '../sequences/sequenceState.js';
import { findRunningSequences, listRunningSequences, selectUnfinishedRuns } from './runQueries.js';
import { listActionDeviceIds, type RunContext, type StoredRun } from './runState.js';
import { findRunStep, type RunStep } from './runSteps.js';

/** Sequences wait while `isControlCurrent` is false, since a valve's stored state may be outdated. */
export async function advanceRuns(
  database: Database,
  clock: Clock,
  isControlCurrent: boolean,
): Promise<RoutineFailure[]> {
  const runs = (await selectUnfinishedRuns(database).execute()).filter(
    (run) => isControlCurrent || findRunningSequences(run).length === 0,
  );
  if (runs.length === 0) return [];
  // Most runs are only waiting, which one read without locks shows for all of them.
  const context = await loadRunContext(database, runs, clock.now());
  return collectFailures(
    runs,
    ({ routineId }) => routineId,
    async (candidate) => {
      if (!findRunStep(candidate, context)) return;
      await runTransaction(database, async (transaction) => {
        const run = await selectUnfinishedRuns(transaction)
          .where('id', '=', candidate.id)
          .forUpdate()
          .executeTakeFirst();
        if (run) await advanceRun(transaction, run, clock.now());
      });
    },
  );
}

/** Takes every step that is possible now. The caller holds the run's row lock. */
export async function advanceRun(
  transaction: Transaction,
  storedRun: StoredRun,
  now: Date,
): Promise<void> {
  await lockOutputs(transaction, storedRun.actions.flatMap(listActionDeviceIds));
  let run = storedRun;
  let context = await loadRunContext(transaction, [run], now);
  for (let step = findRunStep(run, context); step; step = findRunStep(run, context)) {
    run = step.run;
    if (step.alert) await raiseAlerts(transaction, [step.alert], now);
    if (step.command) {
      run = await sendRunCommand(transaction, run, step.command, now);
      context = await loadRunContext(transaction, [run], now);
    }
  }
  const { id, actions, cancellation, isAlerted, result, finishedAt } = run;
  await transaction
    .updateTable('routineRuns')
    .set({ actions: toJsonb(actions), cancellation, isAlerted, result, finishedAt })
    .where('id', '=', id)
    .execute();
}

/** Returns the run with the command's id recorded. */
async function sendRunCommand(
  transaction: Transaction,
  run: StoredRun,
  { actionIndex, ...request }: NonNullable<RunStep['command']>,
  now: Date,
): Promise<StoredRun> {
  const action = run.actions[actionIndex]!;
  if (action.type === 'command' && request.action === 'off') {
    await interruptSequences(transaction, [request.deviceId], now);
  }
  const author = { routineId: run.routineId ?? undefined, userId: run.userId ?? undefined };
  const outcome = await issueCommand(
    transaction,
    { ...request, ...author, source: 'routine' },
    now,
  );
  if (outcome.type === 'refused') {
    throw new Error(`Run ${run.id}: ${request.action} was refused with reason ${outcome.reason}`);
  }
  const recorded =
    action.type === 'sequence'
      ? recordSequenceCommand(action, outcome.command)
      : { ...action, commandId: outcome.command.id };
  return { ...run, actions: run.actions.with(actionIndex, recorded) };
}

async function loadRunContext(
  database: Database,
  runs: StoredRun[],
  now: Date,
): Promise<RunContext> {
  const actions = runs.flatMap((run) => run.actions);
  const deviceIds = actions.flatMap(listActionDeviceIds);
  const devices = await database
    .selectFrom('devices')
    .select(['id', 'maxRunDurationMin'])
    .where(matchAny('id', deviceIds))
    .execute();
  const sequences = await listRunningSequences(
    database,
    runs.map(({ siteId }) => siteId),
  );
  const runIds = new Set(runs.map(({ id }) => id));
  return {
    outputs: await getOutputs(database, deviceIds),
    commands: await getCommands(
      database,
      actions.flatMap(listCommandIds).filter((id) => id !== null),
    ),
    maxRunDurations: new Map(devices.map(({ id, maxRunDurationMin }) => [id, maxRunDurationMin])),
    otherSequences: sequences.flatMap(({ runId, sequence }) => (runIds.has(runId) ? [] : sequence)),
    now,
  };
}

function listCommandIds(action: ActionRecord): (string | null)[] {
  if (action.type === 'notify') return [];
  if (action.type === 'command') return [action.commandId];
  const valveCommandIds = action.steps.flatMap((step) => [step.startCommandId, step.stopCommandId]);
  return [action.pumpStartCommandId, ...valveCommandIds];
}
