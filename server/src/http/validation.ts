import type { z } from 'zod';
import { Problem, type FieldError } from './problem.js';

/** Parses one part of a request. A refinement names its own error code with `params: { code }`. */
export function parseRequestPart<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const errors = result.error.issues.map(toFieldError);
  const detail = errors.map(({ path, message }) => `${path || 'body'}: ${message}`).join('; ');
  throw new Problem('validation_failed', { detail, errors });
}

function toFieldError(issue: z.core.$ZodIssue): FieldError {
  const customCode: unknown = issue.code === 'custom' ? issue.params?.code : undefined;
  return {
    path: issue.path.join('.'),
    code: typeof customCode === 'string' ? customCode : issue.code,
    message: issue.message,
  };
}
