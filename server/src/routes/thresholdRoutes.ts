import { runTransaction, type Database, type Transaction } from '../database/database.js';
import { createListSchema } from '../http/schemas.js';
import { enforceLockouts } from '../operations/enforceLockouts.js';
import {
  createThreshold,
  deleteThreshold,
  replaceThreshold,
  type SavedThreshold,
} from '../safety/thresholdChanges.js';
import { getThreshold, listFailSafeLinks, listThresholds } from '../safety/thresholdQueries.js';
import {
  failSafeLinkSchema,
  thresholdRequestSchema,
  thresholdSchema,
  type Threshold,
} from '../safety/thresholdSchemas.js';
import { defineRoute } from './defineRoute.js';

export const thresholdRoutes = [
  defineRoute({
    operationId: 'listThresholds',
    summary: 'List the thresholds of a device',
    method: 'get',
    path: '/devices/:id/thresholds',
    access: { role: 'viewer', resource: 'devices' },
    response: { status: 200, schema: createListSchema(thresholdSchema) },
    handle: async ({ id }, { database }) => ({
      items: await listThresholds(database, id),
      nextCursor: null,
    }),
  }),

  defineRoute({
    operationId: 'createThreshold',
    summary: 'Add a threshold, and apply it to the latest reading',
    method: 'post',
    path: '/devices/:id/thresholds',
    access: { role: 'operator', resource: 'devices' },
    body: thresholdRequestSchema,
    response: { status: 201, schema: thresholdSchema },
    handle: ({ id, site, body, now }, { database }) =>
      saveThreshold(database, now, (transaction) =>
        createThreshold(transaction, { siteId: site.id, deviceId: id }, body, now),
      ),
  }),

  defineRoute({
    operationId: 'replaceThreshold',
    summary: 'Replace a threshold, and apply it to the latest reading',
    method: 'put',
    path: '/thresholds/:id',
    access: { role: 'operator', resource: 'thresholds' },
    body: thresholdRequestSchema,
    response: { status: 200, schema: thresholdSchema },
    handle: ({ id, body, now }, { database }) =>
      saveThreshold(database, now, (transaction) => replaceThreshold(transaction, id, body, now)),
  }),

  defineRoute({
    operationId: 'deleteThreshold',
    summary: 'Delete a threshold, which resolves its alerts and lifts its lockouts',
    method: 'delete',
    path: '/thresholds/:id',
    access: { role: 'operator', resource: 'thresholds' },
    response: { status: 204 },
    handle: ({ id, now }, { database }) =>
      runTransaction(database, (transaction) => deleteThreshold(transaction, id, now)),
  }),

  defineRoute({
    operationId: 'listFailSafeLinks',
    summary: 'List the fail-safe links in which a device has the threshold or follows it',
    method: 'get',
    path: '/devices/:id/fail-safe-links',
    access: { role: 'viewer', resource: 'devices' },
    response: { status: 200, schema: createListSchema(failSafeLinkSchema) },
    handle: async ({ id }, { database }) => ({
      items: await listFailSafeLinks(database, id),
      nextCursor: null,
    }),
  }),
];

function saveThreshold(
  database: Database,
  now: Date,
  applyChange: (transaction: Transaction) => Promise<SavedThreshold>,
): Promise<Threshold> {
  return runTransaction(database, async (transaction) => {
    const { thresholdId, lockouts } = await applyChange(transaction);
    await enforceLockouts(transaction, lockouts, now);
    return getThreshold(transaction, thresholdId);
  });
}
