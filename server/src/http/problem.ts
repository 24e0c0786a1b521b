import { z } from 'zod';
import { ACCOUNT_PROBLEMS } from './problems/accounts.js';
import { COMMON_PROBLEMS } from './problems/common.js';
import { DEVICE_PROBLEMS } from './problems/devices.js';
import { HISTORY_PROBLEMS } from './problems/history.js';
import { ROUTINE_PROBLEMS } from './problems/routines.js';
import { THRESHOLD_PROBLEMS } from './problems/thresholds.js';

const PROBLEM_TYPES = {
  ...COMMON_PROBLEMS,
  ...ACCOUNT_PROBLEMS,
  ...DEVICE_PROBLEMS,
  ...THRESHOLD_PROBLEMS,
  ...ROUTINE_PROBLEMS,
  ...HISTORY_PROBLEMS,
};

export type ProblemCode = keyof typeof PROBLEM_TYPES;

const problemCodeSchema = z
  .enum(Object.keys(PROBLEM_TYPES) as ProblemCode[])
  .meta({ id: 'ProblemCode' });

const fieldErrorSchema = z
  .object({
    path: z.string().describe('Dotted path of the field, such as actions.0.durationMin'),
    code: z.string().describe('A problem code, or a validation code such as too_small or too_big'),
    message: z.string(),
  })
  .meta({ id: 'FieldError' });

export type FieldError = z.infer<typeof fieldErrorSchema>;

export const problemDocumentSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: problemCodeSchema,
    detail: z.string(),
    errors: z.array(fieldErrorSchema).optional(),
    params: z.record(z.string(), z.unknown()).optional().describe('Values for the user message'),
  })
  .meta({ id: 'Problem' });

type ProblemDocument = z.infer<typeof problemDocumentSchema>;

interface ProblemOptions {
  detail?: string;
  /** The one request field that caused the problem. */
  path?: string;
  errors?: FieldError[];
  params?: Record<string, unknown>;
}

/** A refusal that reaches the client as an RFC 9457 problem document. */
export class Problem extends Error {
  readonly document: ProblemDocument;

  constructor(code: ProblemCode, options: ProblemOptions = {}) {
    const { status, title } = PROBLEM_TYPES[code];
    const { detail = title, path, params } = options;
    super(detail);
    const errors = path === undefined ? options.errors : [{ path, code, message: detail }];
    this.document = {
      type: `urn:steading:problem:${code}`,
      title,
      status,
      code,
      detail,
      errors,
      params,
    };
  }
}

/** For Kysely's `executeTakeFirstOrThrow`. */
export function createNotFoundProblem(): Problem {
  return new Problem('not_found');
}
