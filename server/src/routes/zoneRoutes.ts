import { runTransaction } from '../database/database.js';
import { createListSchema } from '../http/schemas.js';
import { zoneRequestSchema, zoneSchema } from '../sites/schemas.js';
import { createZone, deleteZone, listZones, updateZone } from '../sites/zones.js';
import { defineRoute } from './defineRoute.js';

export const zoneRoutes = [
  defineRoute({
    operationId: 'listZones',
    summary: 'List the zones of a site with their device counts',
    method: 'get',
    path: '/sites/:id/zones',
    access: { role: 'viewer', resource: 'sites' },
    response: { status: 200, schema: createListSchema(zoneSchema) },
    handle: async ({ site }, { database }) => ({
      items: await listZones(database, site.id),
      nextCursor: null,
    }),
  }),

  defineRoute({
    operationId: 'createZone',
    summary: 'Add a zone to a site',
    method: 'post',
    path: '/sites/:id/zones',
    access: { role: 'operator', resource: 'sites' },
    body: zoneRequestSchema,
    response: { status: 201, schema: zoneSchema },
    handle: ({ site, body }, { database }) =>
      runTransaction(database, (transaction) => createZone(transaction, site.id, body)),
  }),

  defineRoute({
    operationId: 'updateZone',
    summary: 'Change the name or kind of a zone',
    method: 'patch',
    path: '/zones/:id',
    access: { role: 'operator', resource: 'zones' },
    body: zoneRequestSchema.partial(),
    response: { status: 200, schema: zoneSchema },
    handle: ({ id, body }, { database }) => updateZone(database, id, body),
  }),

  defineRoute({
    operationId: 'deleteZone',
    summary: 'Delete a zone that holds no device',
    method: 'delete',
    path: '/zones/:id',
    access: { role: 'operator', resource: 'zones' },
    response: { status: 204 },
    handle: ({ id }, { database }) => deleteZone(database, id),
  }),
];
