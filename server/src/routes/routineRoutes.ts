import { z } from 'zod';
import { addDays } from '../clock.js';
import { runTransaction } from '../database/database.js';
import { createListSchema, idSchema } from '../http/schemas.js';
import {
  createRoutine,
  deleteRoutine,
  setRoutinePause,
  updateRoutine,
} from '../routines/editRoutines.js';
import { getRoutine, listRoutines } from '../routines/routineViews.js';
import {
  routineChangesSchema,
  routineRequestSchema,
  routineSchema,
} from '../routines/schemas/routine.js';
import { defineRoute } from './defineRoute.js';

export const routineRoutes = [
  defineRoute({
    operationId: 'listRoutines',
    summary: 'List the routines of a site, or those that use one device, oldest first',
    method: 'get',
    path: '/routines',
    access: { role: 'viewer', resource: 'sites' },
    query: z.object({ siteId: idSchema, deviceId: idSchema.optional() }),
    response: { status: 200, schema: createListSchema(routineSchema) },
    handle: async ({ query, now }, { database }) => ({
      items: await listRoutines(database, query, now),
      nextCursor: null,
    }),
  }),

  defineRoute({
    operationId: 'createRoutine',
    summary: 'Create a routine',
    method: 'post',
    path: '/routines',
    access: { role: 'operator', resource: 'sites' },
    body: routineRequestSchema,
    response: { status: 201, schema: routineSchema },
    handle: ({ body, caller, now }, { database }) =>
      runTransaction(database, async (transaction) => {
        const id = await createRoutine(transaction, { ...body, createdBy: caller.userId }, now);
        return getRoutine(transaction, id, now);
      }),
  }),

  defineRoute({
    operationId: 'getRoutine',
    summary: 'Get a routine with its last run and what it waits for',
    method: 'get',
    path: '/routines/:id',
    access: { role: 'viewer', resource: 'routines' },
    response: { status: 200, schema: routineSchema },
    handle: ({ id, now }, { database }) => getRoutine(database, id, now),
  }),

  defineRoute({
    operationId: 'updateRoutine',
    summary: 'Edit, enable or disable a routine; disabling stops its sequence',
    method: 'patch',
    path: '/routines/:id',
    access: { role: 'operator', resource: 'routines' },
    body: routineChangesSchema,
    response: { status: 200, schema: routineSchema },
    handle: ({ id, site, body, now }, { database }) =>
      runTransaction(database, async (transaction) => {
        await updateRoutine(transaction, { id, siteId: site.id, changes: body }, now);
        return getRoutine(transaction, id, now);
      }),
  }),

  defineRoute({
    operationId: 'pauseRoutine',
    summary: 'Pause a routine and stop its sequence; it resumes by itself',
    method: 'post',
    path: '/routines/:id/pause',
    access: { role: 'operator', resource: 'routines' },
    body: z.object({ days: z.union([z.literal(1), z.literal(2), z.literal(7)]) }),
    response: { status: 200, schema: routineSchema },
    handle: ({ id, body, now }, { database }) =>
      runTransaction(database, async (transaction) => {
        await setRoutinePause(transaction, { id, pausedUntil: addDays(now, body.days) }, now);
        return getRoutine(transaction, id, now);
      }),
  }),

  defineRoute({
    operationId: 'resumeRoutine',
    summary: 'End the pause of a routine',
    method: 'post',
    path: '/routines/:id/resume',
    access: { role: 'operator', resource: 'routines' },
    response: { status: 200, schema: routineSchema },
    handle: ({ id, now }, { database }) =>
      runTransaction(database, async (transaction) => {
        await setRoutinePause(transaction, { id, pausedUntil: null }, now);
        return getRoutine(transaction, id, now);
      }),
  }),

  defineRoute({
    operationId: 'deleteRoutine',
    summary: 'Delete a routine and its run log, stopping its sequence',
    method: 'delete',
    path: '/routines/:id',
    access: { role: 'operator', resource: 'routines' },
    response: { status: 204 },
    handle: ({ id, now }, { database }) =>
      runTransaction(database, (transaction) => deleteRoutine(transaction, id, now)),
  }),
];
