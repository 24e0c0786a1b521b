import { runTransaction } from '../database/database.js';
import { createListSchema } from '../http/schemas.js';
import { removeSite } from '../operations/removeSite.js';
import { rescheduleSiteRoutines } from '../routines/routineHooks.js';
import { lockSiteAsOwner } from '../sites/ownership.js';
import { siteRequestSchema, siteSchema } from '../sites/schemas.js';
import { createSite, updateSite } from '../sites/siteChanges.js';
import { getSite, listSites } from '../sites/siteQueries.js';
import { defineRoute } from './defineRoute.js';

const SCHEDULE_FIELDS = ['lat', 'lon', 'timezone'] as const;

export const siteRoutes = [
  defineRoute({
    operationId: 'listSites',
    summary: 'List the sites of the caller, each with the caller’s role',
    method: 'get',
    path: '/sites',
    access: 'signed_in',
    response: { status: 200, schema: createListSchema(siteSchema) },
    handle: async ({ caller }, { database }) => ({
      items: await listSites(database, caller.userId),
      nextCursor: null,
    }),
  }),

  defineRoute({
    operationId: 'createSite',
    summary: 'Create a site that the caller owns',
    method: 'post',
    path: '/sites',
    access: 'signed_in',
    body: siteRequestSchema,
    response: { status: 201, schema: siteSchema },
    handle: ({ body, caller, now }, { database }) =>
      runTransaction(database, async (transaction) => {
        const siteId = await createSite(transaction, caller, body, now);
        return getSite(transaction, caller.userId, siteId);
      }),
  }),

  defineRoute({
    operationId: 'getSite',
    summary: 'Get a site',
    method: 'get',
    path: '/sites/:id',
    access: { role: 'viewer', resource: 'sites' },
    response: { status: 200, schema: siteSchema },
    handle: ({ site, caller }, { database }) => getSite(database, caller.userId, site.id),
  }),

  defineRoute({
    operationId: 'updateSite',
    summary: 'Change a site; a new location or time zone reschedules its routines',
    method: 'patch',
    path: '/sites/:id',
    access: { role: 'owner', resource: 'sites' },
    body: siteRequestSchema.partial(),
    response: { status: 200, schema: siteSchema },
    handle: ({ site, body, caller, now }, { database }) =>
      runTransaction(database, async (transaction) => {
        await updateSite(transaction, site.id, body);
        const updatedSite = await getSite(transaction, caller.userId, site.id);
        if (SCHEDULE_FIELDS.some((field) => updatedSite[field] !== site[field])) {
          await rescheduleSiteRoutines(transaction, site.id, now);
        }
        return updatedSite;
      }),
  }),

  defineRoute({
    operationId: 'deleteSite',
    summary: 'Delete a site and all its data, switching its devices off first',
    method: 'delete',
    path: '/sites/:id',
    access: { role: 'owner', resource: 'sites' },
    response: { status: 204 },
    handle: ({ site, caller, now }, { database, isBrokerConnected }) =>
      runTransaction(database, async (transaction) => {
        await lockSiteAsOwner(transaction, { siteId: site.id, userId: caller.userId });
        await removeSite(transaction, site.id, { now, isBrokerConnected });
      }),
  }),
];
