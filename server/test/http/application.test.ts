import { expect } from 'vitest';
import { test } from '../support/fixtures.js';

const postJson = (farm, text) => farm.owner.api.post('/devices/claim').type('json').send(text);

test('malformed JSON gives a problem document', async ({ farm }) => {
  expect(await postJson(farm, '{"serial":')).toMatchObject({
    status: 400,
    type: 'application/problem+json',
    body: { code: 'malformed_request' },
  });
});

test('a body over 64 KiB is refused', async ({ farm }) => {
  const response = await postJson(farm, JSON.stringify({ name: 'x'.repeat(70_000) }));

  expect(response.body.code).toBe('payload_too_large');
});

test.for(['/unknown', '/devices/not-a-uuid'])('%s gives 404', async (path, { farm }) => {
  expect((await farm.owner.api.get(path)).body.code).toBe('not_found');
});

test('a response holds only the declared fields', async ({ farm }) => {
  const response = await farm.sendCommand(await farm.claimDevice(), { action: 'off' });

  expect(Object.keys(response.body)).not.toContain('idempotencyKey');
});

test('the Date header is the time of the server clock', async ({ server }) => {
  const response = await server.createClient().get('/health').expect(200);

  expect(new Date(response.headers.date)).toEqual(server.clock.now());
});
