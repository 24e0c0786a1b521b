import { findById, type FakeRoutes } from './routes';

const DAY_MS = 86_400_000;

export function createHistoryState() {
  return {
    /** Newest first, like `logEntries`. */
    alerts: [],
    logEntries: [],
    chartPoints: [],
    runTime: { last24HoursSec: 0, days: [] },
    pageSize: 50,
  };
}

export function createHistoryRoutes(state): FakeRoutes {
  function getPage(items, { cursor }) {
    const endIndex = Number(cursor ?? 0) + state.pageSize;
    return {
      items: items.slice(endIndex - state.pageSize, endIndex),
      nextCursor: endIndex < items.length ? String(endIndex) : null,
    };
  }

  const listLogEntries = ({ types }) => state.logEntries.filter(({ type }) => types.includes(type));

  return {
    'GET /alerts': ({ query }) =>
      getPage(
        state.alerts.filter(
          ({ siteId, severity }) =>
            siteId === query.siteId && severity === (query.severity ?? severity),
        ),
        query,
      ),
    'POST /alerts/{id}/ack': ({ path }) =>
      Object.assign(findById(state.alerts, path.id), {
        acknowledgedAt: new Date().toISOString(),
        acknowledgedBy: state.user.id,
        acknowledgedByName: state.user.displayName,
      }),
    'POST /sites/{id}/ack-resolved-alerts': () => {
      for (const alert of state.alerts) alert.acknowledgedAt ??= alert.resolvedAt;
    },
    'GET /sites/{id}/alert-summary': ({ path }) => {
      const alerts = state.alerts.filter(
        ({ siteId, acknowledgedAt }) => siteId === path.id && !acknowledgedAt,
      );
      return {
        unacknowledgedCount: alerts.filter(({ severity }) => severity !== 'info').length,
        resolvedCount: alerts.filter(
          ({ severity, resolvedAt }) => severity !== 'info' && resolvedAt,
        ).length,
        criticalAlert: alerts.find(({ severity }) => severity === 'critical') ?? null,
        recentAlerts: alerts,
      };
    },
    'GET /devices/{id}/readings': ({ query }) => ({
      metric: query.metric,
      startAt: new Date(Date.now() - DAY_MS).toISOString(),
      endAt: new Date().toISOString(),
      points: state.chartPoints,
    }),
    'PUT /account/push-token': () => undefined,
    'POST /account/test-alert': () => ({ push: 'sent', email: 'sent' }),
    'GET /devices/{id}/run-time': () => state.runTime,
    'GET /sites/{id}/history': ({ query }) => getPage(listLogEntries(query), query),
    'GET /devices/{id}/history': ({ path, query }) =>
      getPage(
        listLogEntries(query).filter(({ deviceId }) => deviceId === path.id),
        query,
      ),
  };
}
