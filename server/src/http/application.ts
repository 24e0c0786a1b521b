import compression from 'compression';
import express, { type Express, type RequestHandler, type Router } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Clock } from '../clock.js';
import type { Metrics } from '../metrics.js';
import { createErrorHandler } from './errorHandler.js';
import { Problem } from './problem.js';

const MAX_BODY_SIZE = '64kb';

interface ApplicationOptions {
  router: Router;
  clock: Clock;
  logger: Logger;
  metrics: Metrics;
  /** Addresses or subnets of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  isActive: () => boolean;
}

export function createApplication(options: ApplicationOptions): Express {
  const { router, clock, logger, metrics, trustedProxies, isActive } = options;
  const application = express();
  application.set('trust proxy', trustedProxies);
  application.set('etag', false);
  application.use(createRequestRecorder(logger, metrics), helmet(), compression());
  application.use((_request, response, next) => {
    // The app measures countdowns against this header, so a wrong phone clock does not skew them.
    response.set({ Date: clock.now().toUTCString(), 'Cache-Control': 'no-store' });
    if (!isActive())
      throw new Problem('service_unavailable', { detail: 'This server is not active' });
    next();
  });
  application.use(express.json({ limit: MAX_BODY_SIZE }), router);
  application.use(() => {
    throw new Problem('not_found');
  });
  application.use(createErrorHandler(logger));
  return application;
}

/** Logs and times each request. Headers, queries and bodies are left out: they can hold secrets. */
function createRequestRecorder(logger: Logger, metrics: Metrics): RequestHandler {
  return (request, response, next) => {
    const stopTimer = metrics.requestDuration.startTimer();
    const { method, path, ip } = request;
    response.on('finish', () => {
      const status = response.statusCode;
      const operation = (response.locals.operationId as string | undefined) ?? 'unmatched';
      const durationMs = Math.round(stopTimer({ operation, status }) * 1000);
      const level = method === 'GET' && status < 400 ? 'debug' : 'info';
      logger[level]({ method, path, status, durationMs, ip }, 'Request completed');
    });
    next();
  };
}
