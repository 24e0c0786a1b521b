import type { FakeRoutes } from './routes';

export function createRoutineState() {
  return {};
}

export function createRoutineRoutes(state): FakeRoutes {
  return {};
}
