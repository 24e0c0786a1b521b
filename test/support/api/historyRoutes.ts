import type { FakeRoutes } from './routes';

export function createHistoryState() {
  return {};
}

export function createHistoryRoutes(state): FakeRoutes {
  return {};
}
