import { writeFile } from 'node:fs/promises';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import packageManifest from '../package.json' with { type: 'json' };
import { problemDocumentSchema } from '../src/http/problem.js';
import { idParamsSchema } from '../src/http/schemas.js';
import type { Route } from '../src/routes/defineRoute.js';
import { routes } from '../src/routes/routeTable.js';

function describeSuccess({ response }: Route): ResponseConfig {
  const description = 'Success';
  if ('schema' in response) {
    return { description, content: { 'application/json': { schema: response.schema } } };
  }
  if ('contentType' in response) {
    return { description, content: { [response.contentType]: { schema: { type: 'string' } } } };
  }
  return { description };
}

function describeRoute(route: Route): RouteConfig {
  const { operationId, summary, method, path, access, query, body, headers } = route;
  return {
    operationId,
    summary,
    method,
    path: path.replace(':id', '{id}'),
    description:
      typeof access === 'object' ? `Minimum role on the site: ${access.role}.` : undefined,
    security: access === 'public' ? [] : [{ sessionToken: [] }],
    request: {
      params: path.includes(':id') ? idParamsSchema : undefined,
      query,
      headers,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: {
      [route.response.status]: describeSuccess(route),
      default: {
        description: 'Refusal or failure',
        content: { 'application/problem+json': { schema: problemDocumentSchema } },
      },
    },
  };
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
for (const route of routes) registry.registerPath(describeRoute(route));

const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Steading API', version: packageManifest.version },
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
