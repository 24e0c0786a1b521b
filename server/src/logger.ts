import { pino, type Logger } from 'pino';

/** Errors keep these fields only: driver errors also carry row values and whole client objects. */
function serializeError(error: unknown): object {
  const { name, message, code, stack } = error as NodeJS.ErrnoException;
  return { name, message, code, stack };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
