import { z } from 'zod';
import { idSchema, instantSchema } from '../http/schemas.js';

export const MAX_DURATION_MIN = 720;

export const durationMinSchema = z.int().min(1).max(MAX_DURATION_MIN);

export const commandSchema = z
  .object({
    id: idSchema,
    deviceId: idSchema,
    action: z.enum(['on', 'off', 'on_for', 'estop', 'clear_estop']).meta({ id: 'CommandAction' }),
    durationMin: z.int().nullable(),
    source: z.enum(['manual', 'routine', 'failsafe']).meta({ id: 'CommandSource' }),
    userId: idSchema.nullable(),
    routineId: idSchema.nullable(),
    status: z.enum(['sent', 'acked', 'failed', 'timeout']).meta({ id: 'CommandStatus' }),
    failure: z
      .enum(['rejected_by_device', 'cancelled_by_stop', 'broker_unavailable'])
      .nullable()
      .describe('Why the status is failed'),
    sentAt: instantSchema,
    ackAt: instantSchema.nullable(),
  })
  .meta({ id: 'Command' });

export const commandRequestSchema = z
  .object({
    action: z.enum(['on', 'off', 'on_for', 'clear_estop']),
    durationMin: durationMinSchema.optional(),
  })
  .refine(({ action, durationMin }) => (action === 'on_for') === (durationMin !== undefined), {
    path: ['durationMin'],
    message: 'durationMin is required for action on_for, and not allowed for other actions',
  });
