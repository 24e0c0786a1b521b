import { isTransientDatabaseError } from '../database/errors.js';

export interface RoutineFailure {
  routineId: string | null;
  error: unknown;
}

/**
 * Calls `handle` for each item in turn, and returns the errors so that one routine cannot stop the
 * others. An error of the database as a whole is thrown.
 */
export async function collectFailures<Item>(
  items: Item[],
  getRoutineId: (item: Item) => string | null,
  handle: (item: Item) => Promise<void> | void,
): Promise<RoutineFailure[]> {
  const failures: RoutineFailure[] = [];
  for (const item of items) {
    try {
      await handle(item);
    } catch (error) {
      if (isTransientDatabaseError(error)) throw error;
      failures.push({ routineId: getRoutineId(item), error });
    }
  }
  return failures;
}
