import { AxiosError, create } from 'axios';
import { createApiClient } from '../../src/protocol/apiClient';
import { getServerNow } from '../../src/protocol/serverClock';

function createClient(response) {
  const adapter = jest.fn(async (config) => {
    if (response?.status < 400) return response;
    throw new AxiosError('Request failed', undefined, config, null, response);
  });
  const callbacks = { onUnauthenticated: jest.fn(), onReachability: jest.fn() };
  const http = create({ baseURL: 'https://api.example.com', adapter });
  return { api: createApiClient({ http, token: 'secret', ...callbacks }), adapter, ...callbacks };
}

function buildProblemResponse(status, code, details = {}) {
  return { status, data: { status, code, detail: code, ...details } };
}

test('sends the bearer token', async () => {
  const { api, adapter } = createClient({ status: 200 });

  await api.get('/sites');

  expect(adapter.mock.calls[0][0].headers.Authorization).toBe('Bearer secret');
});

test('encodes path and query parameters', () => {
  const { api } = createClient();

  const { url } = api.describeRequest('/devices/{id}', { path: { id: 'a/b' }, query: { n: 1 } });

  expect(url).toBe('https://api.example.com/devices/a%2Fb?n=1');
});

test('turns a problem document into an ApiError', async () => {
  const errors = [{ path: 'name', code: 'too_big', message: 'Too big' }];
  const { api } = createClient(buildProblemResponse(400, 'validation_failed', { errors }));

  await expect(api.get('/sites')).rejects.toMatchObject({
    code: 'validation_failed',
    status: 400,
    fieldErrors: errors,
  });
});

test('reports a 401', async () => {
  const { api, onUnauthenticated } = createClient(buildProblemResponse(401, 'unauthenticated'));

  await expect(api.get('/sites')).rejects.toThrow();

  expect(onUnauthenticated).toHaveBeenCalled();
});

test.each([
  ['no response', undefined, false],
  ['a proxy error page', { status: 502, data: '<html>Bad Gateway</html>' }, false],
  ['a 503 problem', buildProblemResponse(503, 'service_unavailable'), false],
  ['a disconnected broker', buildProblemResponse(503, 'broker_unavailable'), true],
  ['a 403 problem', buildProblemResponse(403, 'role_required'), true],
])('judges reachability after %s', async (_description, response, expected) => {
  const { api, onReachability } = createClient(response);

  await expect(api.get('/sites')).rejects.toThrow();

  expect(onReachability.mock.calls).toEqual([[expected]]);
});

test('ignores the timeout of a request once a later request has been answered', async () => {
  const { api, adapter, onReachability } = createClient({ status: 200, headers: {} });
  let failRequest;
  adapter.mockImplementationOnce(() => new Promise((_resolve, reject) => (failRequest = reject)));
  const stalledRequest = api.get('/sites');
  await api.get('/account');

  failRequest(new AxiosError('Timeout', AxiosError.ECONNABORTED));
  await expect(stalledRequest).rejects.toThrow();

  expect(onReachability.mock.calls).toEqual([[true]]);
});

test("adopts the server's clock from the Date header", async () => {
  const { api } = createClient({ status: 200, headers: { date: 'Tue, 01 Jan 2002 12:00:00 GMT' } });

  await api.get('/sites');

  expect(new Date(getServerNow()).getUTCFullYear()).toBe(2002);
});
