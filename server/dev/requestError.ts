import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

export class DevRequestError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** Dev routes answer a failure with `{error}`. */
export const sendDevError: ErrorRequestHandler = (
  error: Error & { status?: number },
  _request,
  response,
  next,
) => {
  if (response.headersSent) next(error);
  else if (error instanceof z.ZodError)
    response.status(400).json({ error: z.prettifyError(error) });
  else response.status(error.status ?? 500).json({ error: error.message });
};
