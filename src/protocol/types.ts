import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];
export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathOf<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends PathOf<Method>> = paths[Path][Method];
type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

/** The JSON body of an operation's successful response. */
export type ResponseOf<Method extends HttpMethod, Path extends PathOf<Method>> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

export type BodyOf<Method extends HttpMethod, Path extends PathOf<Method>> =
  Operation<Method, Path> extends { requestBody?: infer Body } ? JsonOf<Body> : undefined;

/** The `path`, `query` and `header` parameters of an operation. */
export type ParametersOf<Method extends HttpMethod, Path extends PathOf<Method>> =
  Operation<Method, Path> extends { parameters: infer Parameters } ? Parameters : never;

export type User = ResponseOf<'get', '/account'>;
export type Site = ResponseOf<'get', '/sites'>['items'][number];
export type Role = Site['role'];
export type MetricDefinition = ResponseOf<'get', '/metric-catalog'>['items'][number];
export type Metric = MetricDefinition['metric'];
