import type { FakeRoutes } from './routes';

export function createDeviceState() {
  return {};
}

export function createDeviceRoutes(state): FakeRoutes {
  return {};
}
