import { z } from 'zod';
import { publishDeviceConfigs } from '../commands/deviceConfig.js';
import { getDashboard, getDevice } from '../dashboard/dashboardQueries.js';
import { dashboardSchema, deviceSchema } from '../dashboard/schemas.js';
import { runTransaction } from '../database/database.js';
import { claimDevice } from '../devices/claimDevice.js';
import { getClaimableItem } from '../devices/inventory.js';
import {
  METRIC_CATALOG,
  metricDefinitionSchema,
  METRICS,
  metricSchema,
} from '../devices/metricCatalog.js';
import { claimRequestSchema, deviceChangesSchema, deviceKindSchema } from '../devices/schemas.js';
import { updateDevice } from '../devices/updateDevice.js';
import { limitFailedAttempts, type RateLimit } from '../http/rateLimit.js';
import { createListSchema } from '../http/schemas.js';
import { removeDevices } from '../operations/removeDevices.js';
import { removeCrossZoneTargets } from '../safety/crossZoneTargets.js';
import { defineRoute } from './defineRoute.js';

const FAILED_CLAIM_LIMIT: RateLimit = { name: 'failed_claims', maxCount: 20, windowSec: 15 * 60 };

export const deviceRoutes = [
  defineRoute({
    operationId: 'getMetricCatalog',
    summary: 'List the metrics with their units, conversions and plausible ranges',
    method: 'get',
    path: '/metric-catalog',
    access: 'signed_in',
    response: {
      status: 200,
      schema: createListSchema(
        metricDefinitionSchema.extend({ metric: metricSchema }).meta({ id: 'MetricDefinition' }),
      ),
    },
    handle: () => ({
      items: METRICS.map((metric) => ({ metric, ...METRIC_CATALOG[metric] })),
      nextCursor: null,
    }),
  }),

  defineRoute({
    operationId: 'getDashboard',
    summary: 'Get the zones of a site with their devices and latest readings',
    method: 'get',
    path: '/sites/:id/dashboard',
    access: { role: 'viewer', resource: 'sites' },
    response: { status: 200, schema: dashboardSchema },
    handle: ({ site, reader, now }, { database }) => getDashboard(database, site.id, reader, now),
  }),

  defineRoute({
    operationId: 'checkSerial',
    summary: 'Check that a serial can be claimed, without claiming it',
    method: 'post',
    path: '/devices/check-serial',
    access: { role: 'owner', resource: 'sites' },
    body: claimRequestSchema.pick({ siteId: true, serial: true }),
    response: { status: 200, schema: z.object({ serial: z.string(), kind: deviceKindSchema }) },
    handle: ({ body, caller }, { database, pool }) =>
      limitFailedAttempts(pool, FAILED_CLAIM_LIMIT, caller.userId, () =>
        getClaimableItem(database, body.serial),
      ),
  }),

  defineRoute({
    operationId: 'claimDevice',
    summary: 'Add a provisioned device to a site',
    method: 'post',
    path: '/devices/claim',
    access: { role: 'owner', resource: 'sites' },
    body: claimRequestSchema,
    response: { status: 201, schema: deviceSchema },
    handle: ({ body, caller, reader, now }, { database, pool }) =>
      limitFailedAttempts(pool, FAILED_CLAIM_LIMIT, caller.userId, () =>
        runTransaction(database, async (transaction) => {
          const deviceId = await claimDevice(transaction, body, now);
          await publishDeviceConfigs(transaction, [deviceId]);
          return getDevice(transaction, deviceId, reader, now);
        }),
      ),
  }),

  defineRoute({
    operationId: 'getDevice',
    summary: 'Get a device with its latest readings',
    method: 'get',
    path: '/devices/:id',
    access: { role: 'viewer', resource: 'devices' },
    response: { status: 200, schema: deviceSchema },
    handle: ({ id, reader, now }, { database }) => getDevice(database, id, reader, now),
  }),

  defineRoute({
    operationId: 'updateDevice',
    summary: 'Change the name, zone or fail-safe settings of a device',
    method: 'patch',
    path: '/devices/:id',
    access: { role: 'operator', resource: 'devices' },
    body: deviceChangesSchema,
    response: { status: 200, schema: deviceSchema },
    handle: ({ id, body, reader, now }, { database }) =>
      runTransaction(database, async (transaction) => {
        const { isConfigChanged, isZoneChanged } = await updateDevice(transaction, id, body, now);
        if (isConfigChanged) await publishDeviceConfigs(transaction, [id]);
        if (isZoneChanged) await removeCrossZoneTargets(transaction, id, now);
        return getDevice(transaction, id, reader, now);
      }),
  }),

  defineRoute({
    operationId: 'removeDevice',
    summary: 'Remove a device and its history, switching it off first',
    method: 'delete',
    path: '/devices/:id',
    access: { role: 'owner', resource: 'devices' },
    response: { status: 204 },
    handle: ({ id, now }, { database, isBrokerConnected }) =>
      runTransaction(database, (transaction) =>
        removeDevices(transaction, [id], { now, isBrokerConnected }),
      ),
  }),
];
