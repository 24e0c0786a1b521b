import { z } from 'zod';
import { idSchema, nameSchema } from '../http/schemas.js';

const MIN_HEARTBEAT_SEC = 10;
const MAX_HEARTBEAT_SEC = 3600;
const MAX_RUN_LIMIT_MIN = 24 * 60;

export const deviceKindSchema = z
  .enum([
    'pump',
    'motor',
    'sensor',
    'light',
    'thermostat',
    'feeder',
    'valve',
    'fan',
    'heater',
    'other',
  ])
  .meta({ id: 'DeviceKind' });

export const failSafeSchema = z.enum(['off_on_loss', 'hold']).meta({ id: 'FailSafe' });

export const serialSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\p{Pd}]/gu, '').toUpperCase())
  .refine((serial) => /^[A-Z0-9]{8,24}$/.test(serial), 'Expected 8 to 24 letters or digits')
  .describe('8 to 24 letters or digits; letter case, spaces and hyphens are ignored');

export const claimRequestSchema = z.object({
  siteId: idSchema,
  zoneId: idSchema,
  serial: serialSchema,
  name: nameSchema,
});

export type ClaimRequest = z.infer<typeof claimRequestSchema>;

export const deviceChangesSchema = z
  .object({
    name: nameSchema,
    zoneId: idSchema,
    failSafe: failSafeSchema,
    isLifeSupport: z.boolean(),
    heartbeatSec: z.int().min(MIN_HEARTBEAT_SEC).max(MAX_HEARTBEAT_SEC),
    maxRunDurationMin: z.int().min(1).max(MAX_RUN_LIMIT_MIN).nullable(),
  })
  .partial();

export type DeviceChanges = z.infer<typeof deviceChangesSchema>;
