import { runTransaction } from '../database/database.js';
import { pageQuerySchema } from '../http/pagination.js';
import { createListSchema } from '../http/schemas.js';
import { startManualRun, stopRuns } from '../routines/runs/manualRuns.js';
import { getRun, listRuns } from '../routines/runs/runQueries.js';
import { runSchema } from '../routines/schemas/run.js';
import { defineRoute } from './defineRoute.js';

export const routineRunRoutes = [
  defineRoute({
    operationId: 'listRoutineRuns',
    summary: 'List the runs of a routine, newest first',
    method: 'get',
    path: '/routines/:id/runs',
    access: { role: 'viewer', resource: 'routines' },
    query: pageQuerySchema,
    response: { status: 200, schema: createListSchema(runSchema) },
    handle: ({ id, query }, { database }) => listRuns(database, id, query),
  }),

  defineRoute({
    operationId: 'runRoutine',
    summary: 'Run the saved actions of a routine now, ignoring its trigger and conditions',
    method: 'post',
    path: '/routines/:id/run',
    access: { role: 'operator', resource: 'routines' },
    response: { status: 202, schema: runSchema },
    handle: ({ id, caller, now }, { database }) =>
      runTransaction(database, async (transaction) => {
        const request = { routineId: id, userId: caller.userId };
        return getRun(transaction, await startManualRun(transaction, request, now));
      }),
  }),

  defineRoute({
    operationId: 'getRoutineRun',
    summary: 'Get a run with the outcome of each action',
    method: 'get',
    path: '/routine-runs/:id',
    access: { role: 'viewer', resource: 'routineRuns' },
    response: { status: 200, schema: runSchema },
    handle: ({ id }, { database }) => getRun(database, id),
  }),

  defineRoute({
    operationId: 'stopRoutineRun',
    summary: 'End the sequence of a run, pump first, and cancel its remaining starts',
    method: 'post',
    path: '/routine-runs/:id/stop',
    access: { role: 'operator', resource: 'routineRuns' },
    response: { status: 202, schema: runSchema },
    handle: ({ id, now }, { database }) =>
      runTransaction(database, async (transaction) => {
        await stopRuns(transaction, { id }, now);
        return getRun(transaction, id);
      }),
  }),
];
