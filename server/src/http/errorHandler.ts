import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isTransientDatabaseError } from '../database/errors.js';
import { Problem } from './problem.js';

/** The one place that maps errors to HTTP responses. */
export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  return (error: unknown, request, response, _next) => {
    const { document } = toProblem(error);
    if (document.status >= 500 && !(error instanceof Problem)) {
      logger.error({ err: error, method: request.method, path: request.path }, 'Request failed');
    }
    if (response.headersSent) {
      // Destroying the socket keeps a truncated stream from looking complete.
      response.destroy();
      return;
    }
    const retryAfterSec = document.params?.retryAfterSec;
    if (typeof retryAfterSec === 'number') response.set('Retry-After', String(retryAfterSec));
    response.status(document.status).type('application/problem+json').json(document);
  };
}

function toProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  // Express and its body parser put the HTTP status on the errors that they raise.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new Problem('payload_too_large');
  if (status < 500) return new Problem('malformed_request');
  return new Problem(isTransientDatabaseError(error) ? 'service_unavailable' : 'internal_error');
}
