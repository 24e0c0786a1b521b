import type { Server } from 'node:http';
import express from 'express';
import { collectDefaultMetrics, type Registry } from 'prom-client';

/** Serves /metrics on a loopback port of its own, so that the API's proxy cannot expose it. */
export function startMetricsServer(registry: Registry, port: number): Server {
  collectDefaultMetrics({ register: registry });
  return express()
    .get('/metrics', async (_request, response) => {
      response.type(registry.contentType).send(await registry.metrics());
    })
    .listen(port, '127.0.0.1');
}
