import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { listenOnLoopback } from '../../dev/listen.js';
import { createPushRelay } from '../../src/notifications/pushRelay.js';

const MESSAGE = {
  token: 'phone-token',
  platform: 'android',
  title: 'Hen House reached 37 °C',
  body: 'Temperature is above its limit.',
  severity: 'critical',
  data: { alertId: 'alert-1' },
};

async function startRelay(respond, timeoutMs) {
  const requests = [];
  const httpServer = createServer(async (request, response) => {
    const { method, headers } = request;
    requests.push({ method, authorization: headers.authorization, body: await text(request) });
    respond(response);
  });
  const url = `http://127.0.0.1:${await listenOnLoopback(httpServer, 0)}/push`;
  onTestFinished(() => httpServer.close().closeAllConnections());
  return { requests, sender: createPushRelay({ url, secret: 'relay-secret', timeoutMs }) };
}

test('a message is posted as JSON with the bearer secret', async () => {
  const { sender, requests } = await startRelay((response) => response.writeHead(204).end());

  expect(await sender.sendPush(MESSAGE)).toBe('delivered');
  expect(requests).toEqual([
    { method: 'POST', authorization: 'Bearer relay-secret', body: JSON.stringify(MESSAGE) },
  ]);
});

test('status 410 reports an unregistered token', async () => {
  const { sender } = await startRelay((response) => response.writeHead(410).end());

  expect(await sender.sendPush(MESSAGE)).toBe('unregistered');
});

test.each([401, 429, 500])('status %d is a failure', async (status) => {
  const { sender } = await startRelay((response) => response.writeHead(status).end('No'));

  await expect(sender.sendPush(MESSAGE)).rejects.toThrow(`status ${status}`);
});

test('a redirect is a failure, and is not followed', async () => {
  const { sender, requests } = await startRelay((response) =>
    response.writeHead(302, { Location: '/sign-in' }).end(),
  );

  await expect(sender.sendPush(MESSAGE)).rejects.toThrow();
  expect(requests).toHaveLength(1);
});

test('a dropped connection is a failure', async () => {
  const { sender } = await startRelay((response) => response.destroy());

  await expect(sender.sendPush(MESSAGE)).rejects.toThrow();
});

test('a relay that does not answer times out', async () => {
  const { sender } = await startRelay(() => undefined, 50);

  await expect(sender.sendPush(MESSAGE)).rejects.toMatchObject({ name: 'TimeoutError' });
});
