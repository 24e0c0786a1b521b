import { z } from 'zod';
import { idSchema, instantSchema, nameSchema } from '../http/schemas.js';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Expected six digits')
    .describe('Spaces and hyphens are ignored'),
});

const channelsSchema = z
  .object({ push: z.boolean(), email: z.boolean() })
  .meta({ id: 'NotificationChannels' });

const notificationPreferencesSchema = z
  .object({
    critical: channelsSchema,
    warning: channelsSchema,
    info: channelsSchema,
    routineMessages: z.boolean().describe('Whether the notify actions of routines are pushed'),
  })
  .meta({ id: 'NotificationPreferences' });

export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

const unitSystemSchema = z.enum(['metric', 'imperial']).meta({ id: 'UnitSystem' });

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    units: unitSystemSchema,
    pushToken: z.string().nullable().describe('The latest token of any of the user’s sessions'),
    notificationPreferences: notificationPreferencesSchema,
    hasPushRelay: z
      .boolean()
      .describe('When false, the server e-mails the alerts that it would otherwise push'),
    createdAt: instantSchema,
    deletionRequestedAt: instantSchema.nullable(),
  })
  .meta({ id: 'User' });

export type User = z.infer<typeof userSchema>;

export const userChangesSchema = z
  .object({
    displayName: nameSchema,
    units: unitSystemSchema,
    notificationPreferences: notificationPreferencesSchema.partial(),
  })
  .partial()
  .meta({ id: 'UserChanges' });

export type UserChanges = z.infer<typeof userChangesSchema>;

export const pushRegistrationSchema = z.object({
  token: z
    .string()
    .regex(/^[!-~]{1,1024}$/, 'Expected 1 to 1024 printable ASCII characters')
    .nullable()
    .describe('Null removes the token of this session'),
  platform: z.enum(['ios', 'android']),
});

export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
