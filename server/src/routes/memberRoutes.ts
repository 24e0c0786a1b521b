import { z } from 'zod';
import { runTransaction } from '../database/database.js';
import { createListSchema } from '../http/schemas.js';
import { changeRole, leaveSite, listMemberships, removeMembership } from '../sites/members.js';
import { assignableRoleSchema, membershipSchema } from '../sites/memberSchemas.js';
import { handOverSite } from '../sites/ownership.js';
import { defineRoute } from './defineRoute.js';

export const memberRoutes = [
  defineRoute({
    operationId: 'listMembers',
    summary: 'List the members of a site, then its pending and expired invites',
    method: 'get',
    path: '/sites/:id/members',
    access: { role: 'owner', resource: 'sites' },
    response: { status: 200, schema: createListSchema(membershipSchema) },
    handle: async ({ site, now }, { database }) => ({
      items: await listMemberships(database, site.id, now),
      nextCursor: null,
    }),
  }),

  defineRoute({
    operationId: 'changeMemberRole',
    summary: 'Change the role of a member or an invite',
    method: 'patch',
    path: '/members/:id',
    access: { role: 'owner', resource: 'memberships' },
    body: z.object({ role: assignableRoleSchema }),
    response: { status: 200, schema: membershipSchema },
    handle: ({ id, site, body, now }, { database }) =>
      runTransaction(database, (transaction) =>
        changeRole(transaction, { siteId: site.id, membershipId: id }, body.role, now),
      ),
  }),

  defineRoute({
    operationId: 'removeMember',
    summary: 'Remove a member, or revoke an invite',
    method: 'delete',
    path: '/members/:id',
    access: { role: 'owner', resource: 'memberships' },
    response: { status: 204 },
    handle: ({ id, site, now }, { database }) =>
      runTransaction(database, (transaction) =>
        removeMembership(transaction, { siteId: site.id, membershipId: id }, now),
      ),
  }),

  defineRoute({
    operationId: 'handOverSite',
    summary: 'Make a member the Owner; the caller becomes an Operator',
    method: 'post',
    path: '/members/:id/hand-over',
    access: { role: 'owner', resource: 'memberships' },
    response: { status: 204 },
    handle: ({ id, site, caller: { userId }, now }, { database }) =>
      runTransaction(database, (transaction) =>
        handOverSite(transaction, { siteId: site.id, membershipId: id, userId }, now),
      ),
  }),

  defineRoute({
    operationId: 'leaveSite',
    summary: 'End the caller’s membership; the Owner must hand the site over first',
    method: 'post',
    path: '/sites/:id/leave',
    access: { role: 'viewer', resource: 'sites' },
    response: { status: 204 },
    handle: ({ site, caller: { userId }, now }, { database }) =>
      runTransaction(database, (transaction) =>
        leaveSite(transaction, { siteId: site.id, userId }, now),
      ),
  }),
];
