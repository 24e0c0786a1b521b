import {
  acknowledgeAlert,
  acknowledgeResolvedAlerts,
  getAlert,
  getAlertSummary,
  listAlerts,
} from '../alerts/alertQueries.js';
import { alertSchema, alertSeveritySchema, alertSummarySchema } from '../alerts/schemas.js';
import { runTransaction } from '../database/database.js';
import { pageQuerySchema } from '../http/pagination.js';
import { createListSchema, idSchema } from '../http/schemas.js';
import { resolveAcknowledgedDryRunAlert } from '../safety/thresholdRecovery.js';
import { defineRoute } from './defineRoute.js';

export const alertRoutes = [
  defineRoute({
    operationId: 'listAlerts',
    summary: 'List the alerts of a site, newest first',
    method: 'get',
    path: '/alerts',
    access: { role: 'viewer', resource: 'sites' },
    query: pageQuerySchema.extend({ siteId: idSchema, severity: alertSeveritySchema.optional() }),
    response: { status: 200, schema: createListSchema(alertSchema) },
    handle: ({ query, reader }, { database }) => listAlerts(database, query, reader),
  }),

  defineRoute({
    operationId: 'getAlertSummary',
    summary: 'Get what the alert badge and banner show',
    method: 'get',
    path: '/sites/:id/alert-summary',
    access: { role: 'viewer', resource: 'sites' },
    response: { status: 200, schema: alertSummarySchema },
    handle: ({ site, reader, now }, { database }) =>
      getAlertSummary(database, { siteId: site.id, now }, reader),
  }),

  defineRoute({
    operationId: 'acknowledgeAlert',
    summary: 'Acknowledge an alert, which ends its repeats',
    method: 'post',
    path: '/alerts/:id/ack',
    access: { role: 'operator', resource: 'alerts' },
    response: { status: 200, schema: alertSchema },
    handle: ({ id, caller, reader, now }, { database }) =>
      runTransaction(database, async (transaction) => {
        await acknowledgeAlert(transaction, id, caller.userId, now);
        await resolveAcknowledgedDryRunAlert(transaction, id, now);
        return getAlert(transaction, id, reader);
      }),
  }),

  defineRoute({
    operationId: 'acknowledgeResolvedAlerts',
    summary: 'Acknowledge every resolved warning and critical alert of a site',
    method: 'post',
    path: '/sites/:id/ack-resolved-alerts',
    access: { role: 'operator', resource: 'sites' },
    response: { status: 204 },
    handle: ({ site, caller, now }, { database }) =>
      acknowledgeResolvedAlerts(database, site.id, caller.userId, now),
  }),
];
