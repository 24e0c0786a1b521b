import { AxiosError, create } from 'axios';
import { createAccountRoutes, createAccountState } from './accountRoutes';
import { createDeviceRoutes, createDeviceState } from './deviceRoutes';
import { createHistoryRoutes, createHistoryState } from './historyRoutes';
import { FakeProblem, type FakeRoutes } from './routes';
import { createRoutineRoutes, createRoutineState } from './routineRoutes';

/** A route without parameters wins over one that has a parameter in the same position. */
function matchRoute(routeKeys, requestLine) {
  if (routeKeys.includes(requestLine)) return { route: requestLine, path: {} };
  for (const route of routeKeys) {
    const match = new RegExp(`^${route.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
    if (match) return { route, path: { ...match.groups } };
  }
  console.error(`The fake API has no route for ${requestLine}`);
  throw new FakeProblem(500, 'internal_error');
}

/**
 * The in-memory API. It holds state and no business rules: a test scripts a refusal with
 * `refuse`. `role` is the user's role on the default site; other options replace initial state.
 */
export function createFakeApi({ role = 'owner', ...stateOverrides } = {}) {
  const state = {
    ...createAccountState(role),
    ...createDeviceState(),
    ...createRoutineState(),
    ...createHistoryState(),
    ...stateOverrides,
  };
  const routes: FakeRoutes = {
    ...createAccountRoutes(state),
    ...createDeviceRoutes(state),
    ...createRoutineRoutes(state),
    ...createHistoryRoutes(state),
  };
  const requests = [];
  const networkListeners = new Set();
  let isReachable = true;

  async function handleRequest(config) {
    if (!isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    try {
      const requestLine = `${config.method.toUpperCase()} ${config.url}`;
      const { route, path } = matchRoute(Object.keys(routes), requestLine);
      const body = config.data ? JSON.parse(config.data) : undefined;
      const request = { route, path, query: config.params ?? {}, headers: config.headers, body };
      requests.push(request);
      return { status: 200, data: JSON.stringify(await routes[route](request)), config };
    } catch (error) {
      if (!(error instanceof FakeProblem)) {
        console.error(error);
        throw error;
      }
      const response = { status: error.document.status, data: error.document, config };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
  }

  return {
    state,
    /** Assign to an entry to replace its handler. A handler may return a promise. */
    routes,
    http: create({ baseURL: 'https://api.example.com', adapter: handleRequest }),
    network: {
      onChange(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
    getRequests: (route) => requests.filter((request) => request.route === route),
    refuse(route, status, code, details) {
      routes[route] = () => {
        throw new FakeProblem(status, code, details);
      };
    },
    /** Also reports a network change, so that the app notices without waiting for a poll. */
    setReachable(value) {
      isReachable = value;
      networkListeners.forEach((listener) => listener());
    },
  };
}
