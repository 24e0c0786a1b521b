import { getChart } from '../history/chartQueries.js';
import { generateCsv } from '../history/csvExport.js';
import { createExportLimiter } from '../history/exportLimiter.js';
import { planExport } from '../history/exportPlan.js';
import { listLogEntries } from '../history/listLogEntries.js';
import type { LogFilter } from '../history/logFilter.js';
import { getRunTime } from '../history/runTime.js';
import {
  chartQuerySchema,
  chartSchema,
  dateRangeSchema,
  exportQuerySchema,
  logEntrySchema,
  logQuerySchema,
  runTimeSchema,
  type DateRange,
  type EntryType,
} from '../history/schemas.js';
import { resolveDateRange } from '../history/timeRange.js';
import { pageQuerySchema } from '../http/pagination.js';
import { createListSchema } from '../http/schemas.js';
import type { AuthorizedSite } from './access.js';
import { defineRoute, type Route } from './defineRoute.js';

interface LogRequest {
  id: string;
  query: DateRange & { types: EntryType[] };
  site: AuthorizedSite;
  now: Date;
}

const exportLimiter = createExportLimiter();

/** A device and a site have the same log and export routes. */
function defineLogRoutes(resource: 'devices' | 'sites', resourceName: string): Route[] {
  const createFilter = ({ id, query, site, now }: LogRequest): LogFilter => ({
    siteId: site.id,
    deviceId: resource === 'devices' ? id : undefined,
    types: query.types,
    ...resolveDateRange(query, site.timezone, now),
  });

  return [
    defineRoute({
      operationId: `list${resourceName}History`,
      summary: 'List readings, commands and alerts, newest first',
      method: 'get',
      path: `/${resource}/:id/history`,
      access: { role: 'viewer', resource },
      query: logQuerySchema.extend(pageQuerySchema.shape),
      response: { status: 200, schema: createListSchema(logEntrySchema) },
      handle: (request, { reportDatabase }) =>
        listLogEntries(reportDatabase, createFilter(request), request.query, request.reader),
    }),

    defineRoute({
      operationId: `export${resourceName}History`,
      summary: 'Stream the history as CSV, oldest first; X-Estimated-Row-Count gives its size',
      method: 'get',
      path: `/${resource}/:id/history.csv`,
      access: { role: 'viewer', resource },
      query: exportQuerySchema,
      response: { status: 200, contentType: 'text/csv' },
      handle: (request, { reportDatabase }) =>
        exportLimiter.startExport(request.caller.userId, async () => {
          const { query, reader } = request;
          const filter = createFilter(request);
          const { windows, estimatedRowCount } = await planExport(reportDatabase, filter);
          const hasNulTerminator = query.terminator === 'nul';
          return {
            fileName: 'history.csv',
            headers: { 'X-Estimated-Row-Count': String(estimatedRowCount) },
            chunks: generateCsv(reportDatabase, { filter, windows, reader, hasNulTerminator }),
          };
        }),
    }),
  ];
}

export const historyRoutes: Route[] = [
  defineRoute({
    operationId: 'getChart',
    summary: 'Get the readings of one metric, downsampled to at most 300 points',
    method: 'get',
    path: '/devices/:id/readings',
    access: { role: 'viewer', resource: 'devices' },
    query: chartQuerySchema,
    response: { status: 200, schema: chartSchema },
    handle: ({ id, query, now }, { reportDatabase }) => getChart(reportDatabase, id, query, now),
  }),

  defineRoute({
    operationId: 'getRunTime',
    summary: 'Get how long the output was on, per local day and in the last 24 hours',
    method: 'get',
    path: '/devices/:id/run-time',
    access: { role: 'viewer', resource: 'devices' },
    query: dateRangeSchema,
    response: { status: 200, schema: runTimeSchema },
    handle({ id, query, site: { timezone }, now }, { reportDatabase }) {
      const range = resolveDateRange(query, timezone, now);
      return getRunTime(reportDatabase, { deviceId: id, range, timezone }, now);
    },
  }),

  ...defineLogRoutes('devices', 'Device'),
  ...defineLogRoutes('sites', 'Site'),
];
