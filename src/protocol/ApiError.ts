import type { Schemas } from './types';

/** `unreachable` is the client's own code for a timeout or a network failure. */
export type ProblemCode = Schemas['ProblemCode'] | 'unreachable';
export type FieldError = Schemas['FieldError'];

type Problem = Omit<Schemas['Problem'], 'type' | 'title' | 'code'> & { code: ProblemCode };

/** The one error type of a failed API request. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  readonly code: ProblemCode;
  readonly status: number;
  readonly fieldErrors: FieldError[];
  readonly params: Record<string, unknown>;

  constructor(problem: Problem) {
    super(problem.detail);
    this.name = 'ApiError';
    this.code = problem.code;
    this.status = problem.status;
    this.fieldErrors = problem.errors ?? [];
    this.params = problem.params ?? {};
  }
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unreachable';
}

/** True for a 4xx answer. After any other failure, the request may or may not have taken effect. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}
