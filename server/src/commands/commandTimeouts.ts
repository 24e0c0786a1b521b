import type { Database } from '../database/database.js';

export async function timeOutCommands(database: Database, now: Date): Promise<void> {
  await database
    .updateTable('commands')
    .set({ status: 'timeout' })
    .where('status', '=', 'sent')
    .where('deadlineAt', '<=', now)
    .execute();
}
