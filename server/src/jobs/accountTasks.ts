import { z } from 'zod';
import { eraseAccount } from '../accounts/accountDeletion.js';
import { deleteExpiredSessions } from '../accounts/sessions.js';
import { deleteExpiredSignInCodes } from '../accounts/signInCodes.js';
import { deleteExpiredRateLimits } from '../http/rateLimit.js';
import { idSchema } from '../http/schemas.js';
import { deleteOldInactiveMemberships } from '../sites/sentInvites.js';
import type { BackgroundTasks, ScheduledTask } from './tasks.js';

const erasurePayloadSchema = z.object({ userId: idSchema });

export const accountSchedule: ScheduledTask[] = [
  {
    name: 'delete_expired_account_data',
    intervalSec: 60 * 60,
    async run({ database, pool }, { now }): Promise<void> {
      await deleteExpiredSignInCodes(database, now);
      await deleteExpiredSessions(database, now);
      await deleteOldInactiveMemberships(database, now);
      await deleteExpiredRateLimits(pool);
    },
  },
];

export const accountJobs: BackgroundTasks = {
  erase_account: (payload, { database }) =>
    eraseAccount(database, erasurePayloadSchema.parse(payload).userId),
};
