import type { Readable } from 'node:stream';
import type { z } from 'zod';
import type { Caller } from '../accounts/sessions.js';
import type { AlertReader } from '../alerts/alertText.js';
import type { Dependencies } from '../dependencies.js';
import type { AuthorizedSite, SiteAccess } from './access.js';

type Access = 'public' | 'signed_in' | SiteAccess;

/** The result of a route whose response has a `contentType`. */
export interface Download {
  fileName: string;
  stream: Readable;
  headers?: Record<string, string>;
}

type ResponseDefinition =
  | { status: 200 | 201 | 202; schema: z.ZodType }
  | { status: 200; contentType: string }
  | { status: 202 | 204 };

type HandlerResult<Response> = Response extends { schema: infer Schema extends z.ZodType }
  ? z.input<Schema>
  : Response extends { contentType: string }
    ? Download
    : void;

export interface RouteInput<RouteAccess, Query, Body, Headers> {
  /** The path's `:id`, or `siteId` for a site route without one. */
  id: string;
  query: z.output<Query>;
  body: z.output<Body>;
  headers: z.output<Headers>;
  caller: RouteAccess extends 'public' ? undefined : Caller;
  site: RouteAccess extends SiteAccess ? AuthorizedSite : undefined;
  /** The caller's units and the site's time zone, for text that the server renders. */
  reader: RouteAccess extends SiteAccess ? AlertReader : undefined;
  clientAddress: string;
  now: Date;
}

/** One definition gives a route's validation, access rule, handler types and OpenAPI entry. */
export interface Route<
  RouteAccess extends Access = Access,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Headers extends z.ZodObject = z.ZodObject,
  Response extends ResponseDefinition = ResponseDefinition,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** The only path parameter is `:id`, a UUID. */
  path: string;
  access: RouteAccess;
  query?: Query;
  body?: Body;
  /** Keys are lower-case header names. */
  headers?: Headers;
  response: Response;
  handle(
    input: RouteInput<RouteAccess, Query, Body, Headers>,
    dependencies: Dependencies,
  ): HandlerResult<Response> | Promise<HandlerResult<Response>>;
}

/** Infers the handler's types from the definition, then erases them so that routes form a list. */
export function defineRoute<
  const RouteAccess extends Access,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Headers extends z.ZodObject,
  const Response extends ResponseDefinition,
>(route: Route<RouteAccess, Query, Body, Headers, Response>): Route {
  return route;
}
