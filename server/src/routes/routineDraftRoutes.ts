import { z } from 'zod';
import { runTransaction } from '../database/database.js';
import { checkDraftConditions } from '../routines/conditionContext.js';
import { previewTrigger } from '../routines/preview.js';
import { startTestRun } from '../routines/runs/manualRuns.js';
import { getRun } from '../routines/runs/runQueries.js';
import {
  previewSchema,
  routineRequestSchema,
  testRequestSchema,
} from '../routines/schemas/routine.js';
import { conditionCheckSchema, runSchema } from '../routines/schemas/run.js';
import { defineRoute } from './defineRoute.js';

/** What the editor asks about a routine that is not saved yet. */
export const routineDraftRoutes = [
  defineRoute({
    operationId: 'getRoutineCapabilities',
    summary: 'Get whether this server can evaluate weather triggers and conditions',
    method: 'get',
    path: '/routine-capabilities',
    access: 'signed_in',
    response: { status: 200, schema: z.object({ hasForecasts: z.boolean() }) },
    handle: (_input, { weatherProvider }) => ({ hasForecasts: weatherProvider !== null }),
  }),

  defineRoute({
    operationId: 'previewRoutine',
    summary: 'Replay a sensor trigger over 7 days, or list the next runs of a time or sun trigger',
    method: 'post',
    path: '/routines/preview',
    access: { role: 'viewer', resource: 'sites' },
    body: routineRequestSchema.pick({ siteId: true, trigger: true, cooldownMin: true }),
    response: { status: 200, schema: previewSchema },
    handle: ({ site, body, now }, { reportDatabase }) =>
      previewTrigger(reportDatabase, { ...body, site }, now),
  }),

  defineRoute({
    operationId: 'checkRoutineConditions',
    summary: 'Evaluate conditions now, without running anything',
    method: 'post',
    path: '/routines/check-conditions',
    access: { role: 'operator', resource: 'sites' },
    body: routineRequestSchema.pick({ siteId: true, conditions: true }),
    response: {
      status: 200,
      schema: z.object({ wouldSkip: z.boolean(), conditions: z.array(conditionCheckSchema) }),
    },
    async handle({ site, body, now }, { database }) {
      const draft = { ...body, timezone: site.timezone };
      const conditions = await checkDraftConditions(database, draft, now);
      return { wouldSkip: conditions.some(({ isMet }) => !isMet), conditions };
    },
  }),

  defineRoute({
    operationId: 'testRoutine',
    summary: 'Run actions once; poll the run until it has a result',
    method: 'post',
    path: '/routines/test',
    access: { role: 'operator', resource: 'sites' },
    body: testRequestSchema,
    response: { status: 202, schema: runSchema },
    handle: ({ body, caller, now }, { database }) =>
      runTransaction(database, async (transaction) => {
        const runId = await startTestRun(transaction, { ...body, userId: caller.userId }, now);
        return getRun(transaction, runId);
      }),
  }),
];
