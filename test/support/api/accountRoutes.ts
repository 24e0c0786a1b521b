import { metricCatalog } from './metricCatalog';
import { toPage, type FakeRoutes } from './routes';

export function buildSite(overrides = {}) {
  return {
    id: 'site-1',
    name: 'Willow Creek',
    type: 'farm',
    lat: 52.52,
    lon: 13.41,
    timezone: 'Europe/Berlin',
    ownerId: 'user-1',
    role: 'owner',
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function createAccountState(role) {
  return {
    user: { id: 'user-1', email: 'alex@example.com', displayName: 'Alex', units: 'metric' },
    sites: [buildSite({ role })],
  };
}

export function createAccountRoutes(state): FakeRoutes {
  return {
    'GET /health': () => ({ status: 'ok' }),
    'GET /metric-catalog': () => toPage(metricCatalog),
    'GET /account': () => state.user,
    'GET /sites': () => toPage(state.sites),
  };
}
