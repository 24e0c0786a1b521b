import { z } from 'zod';
import { emailSchema } from '../accounts/schemas.js';
import { idSchema, instantSchema } from '../http/schemas.js';

export const memberRoleSchema = z.enum(['owner', 'operator', 'viewer']).meta({ id: 'MemberRole' });

/** Ownership is never assigned; it is handed over. */
export const assignableRoleSchema = z.enum(['operator', 'viewer']).meta({ id: 'AssignableRole' });

export type AssignableRole = z.infer<typeof assignableRoleSchema>;

export const inviteRequestSchema = z.object({
  siteId: idSchema,
  email: emailSchema,
  role: assignableRoleSchema,
});

export type InviteRequest = z.infer<typeof inviteRequestSchema>;

export const membershipSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    userId: idSchema.nullable(),
    displayName: z.string().nullable().describe('Null until the invite is accepted'),
    inviteEmail: z.string(),
    role: memberRoleSchema,
    status: z.enum(['pending', 'active', 'expired', 'removed']),
    invitedAt: instantSchema,
    expiresAt: instantSchema.nullable(),
  })
  .meta({ id: 'Membership' });

export type Membership = z.infer<typeof membershipSchema>;

export const inviteSchema = z
  .object({
    id: idSchema.describe('The id of the membership'),
    siteId: idSchema,
    siteName: z.string(),
    inviteEmail: z.string(),
    invitedByName: z.string().nullable().describe('Null for a former member'),
    role: assignableRoleSchema,
    invitedAt: instantSchema,
    expiresAt: instantSchema,
  })
  .meta({ id: 'Invite' });

export type Invite = z.infer<typeof inviteSchema>;
