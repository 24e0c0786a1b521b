import type { BodyOf, HttpMethod, PathOf, ResponseOf } from '../../../src/protocol/types';

interface FakeRequest<Body> {
  path: Record<string, string>;
  query: Record<string, string>;
  headers: Record<string, string>;
  body: Body;
}

/** Handlers keyed like `'GET /devices/{id}'`, typed by the generated API types. */
export type FakeRoutes = {
  [
    Route in {
      [Method in HttpMethod]: {
        [Path in PathOf<Method>]: {
          key: `${Uppercase<Method>} ${Path}`;
          handler: (request: FakeRequest<BodyOf<Method, Path>>) => ResponseOf<Method, Path>;
        };
      }[PathOf<Method>];
    }[HttpMethod] as Route['key']
  ]?: Route['handler'];
};

/** Thrown by a handler to answer with a problem document. */
export class FakeProblem extends Error {
  constructor(status, code, details = {}) {
    super(code);
    this.document = { type: 'about:blank', title: code, detail: code, status, code, ...details };
  }
}

export function findById(items, id) {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new FakeProblem(404, 'not_found');
  return item;
}

export function toPage(items) {
  return { items, nextCursor: null };
}
