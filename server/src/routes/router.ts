import { pipeline } from 'node:stream/promises';
import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import { authenticateToken, type Caller } from '../accounts/sessions.js';
import type { Dependencies } from '../dependencies.js';
import { Problem } from '../http/problem.js';
import { idSchema } from '../http/schemas.js';
import { parseRequestPart } from '../http/validation.js';
import { authorizeSite } from './access.js';
import type { Download, Route } from './defineRoute.js';

const siteIdSchema = z.object({ siteId: idSchema });

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, async (request, response) => {
      response.locals.operationId = route.operationId;
      await sendResult(route, await executeRoute(route, request, dependencies), response);
    });
  }
  return router;
}

/** Access is checked before validation, so that a refused caller learns nothing from field errors. */
async function executeRoute(
  route: Route,
  request: Request,
  dependencies: Dependencies,
): Promise<unknown> {
  const { access } = route;
  const now = dependencies.clock.now();
  const caller =
    access === 'public' ? undefined : await authenticateRequest(request, dependencies, now);
  const id = parseResourceId(route, request);
  const site =
    caller && typeof access === 'object'
      ? await authorizeSite(dependencies.database, access, {
          userId: caller.userId,
          resourceId: id,
        })
      : undefined;
  return route.handle(
    {
      id,
      query: route.query ? parseRequestPart(route.query, request.query) : {},
      body: route.body && parseRequestPart(route.body, request.body ?? {}),
      headers: route.headers ? parseRequestPart(route.headers, request.headers) : {},
      caller,
      site,
      reader: caller && site && { units: caller.units, timezone: site.timezone },
      clientAddress: request.ip ?? '',
      now,
    },
    dependencies,
  );
}

async function authenticateRequest(
  request: Request,
  { database }: Dependencies,
  now: Date,
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = token && (await authenticateToken(database, token, now));
  if (!caller) throw new Problem('unauthenticated');
  return caller;
}

function parseResourceId(route: Route, request: Request): string {
  if (route.path.includes(':id')) {
    const result = idSchema.safeParse(request.params.id);
    if (!result.success) throw new Problem('not_found');
    return result.data;
  }
  if (typeof route.access !== 'object') return '';
  return parseRequestPart(siteIdSchema, route.body ? (request.body ?? {}) : request.query).siteId;
}

async function sendResult(
  { response: definition }: Route,
  result: unknown,
  response: Response,
): Promise<void> {
  response.status(definition.status);
  if ('schema' in definition) {
    // Parsing strips every column that the schema does not declare.
    response.json(definition.schema.parse(result));
  } else if ('contentType' in definition) {
    const { fileName, stream, headers } = result as Download;
    response
      .attachment(fileName)
      .type(definition.contentType)
      .set(headers ?? {});
    await pipeline(stream, response).catch((error: NodeJS.ErrnoException) => {
      const isCancelledByClient = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
      if (!isCancelledByClient) throw error;
    });
  } else {
    response.end();
  }
}
