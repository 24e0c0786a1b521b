import pg from 'pg';

const DEADLOCK_DETECTED = '40P01';
/**
 * SQLSTATE classes: connection, authorization, database name, transaction rollback, resources,
 * object state, operator action, system.
 */
const TRANSIENT_SQLSTATE_CLASSES = ['08', '28', '3D', '40', '53', '55', '57', '58'];
/** A read-only standby during a failover, and a missing privilege. */
const TRANSIENT_SQLSTATES = ['25006', '42501'];
/** The pg driver reports these failures without a code. */
const DRIVER_CONNECTION_MESSAGES = [
  'Connection terminated',
  'timeout exceeded when trying to connect',
  'Client has encountered a connection error',
  'Query read timeout',
];

export function isDeadlockError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

/** Whether the same statement can succeed later, because the failure is not caused by its data. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    const code = error.code ?? '';
    return (
      TRANSIENT_SQLSTATE_CLASSES.includes(code.slice(0, 2)) || TRANSIENT_SQLSTATES.includes(code)
    );
  }
  if (error instanceof AggregateError) return error.errors.some(isTransientDatabaseError);
  if (!(error instanceof Error)) return false;
  const isSocketError = 'syscall' in error;
  return isSocketError || DRIVER_CONNECTION_MESSAGES.some((text) => error.message.startsWith(text));
}
