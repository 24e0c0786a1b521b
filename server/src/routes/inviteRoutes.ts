import { runTransaction, type Transaction } from '../database/database.js';
import type { Dependencies } from '../dependencies.js';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit.js';
import { createListSchema } from '../http/schemas.js';
import { enqueueDeliveries } from '../notifications/deliveryJobs.js';
import {
  inviteRequestSchema,
  inviteSchema,
  membershipSchema,
  type Membership,
} from '../sites/memberSchemas.js';
import { acceptInvite, declineInvite, listOpenInvites } from '../sites/receivedInvites.js';
import { siteSchema } from '../sites/schemas.js';
import { createInvite, renewInvite } from '../sites/sentInvites.js';
import { getSite } from '../sites/siteQueries.js';
import { defineRoute } from './defineRoute.js';

const INVITE_LIMIT: RateLimit = { name: 'invites', maxCount: 50, windowSec: 24 * 60 * 60 };

/** Stores an invite of `userId` with `saveInvite`, and enqueues its mail in the same transaction. */
async function sendInvite(
  { database, pool }: Dependencies,
  userId: string,
  saveInvite: (transaction: Transaction) => Promise<Membership>,
): Promise<Membership> {
  await consumeRateLimit(pool, INVITE_LIMIT, userId);
  return runTransaction(database, async (transaction) => {
    const membership = await saveInvite(transaction);
    await enqueueDeliveries(transaction, [{ type: 'invite_mail', membershipId: membership.id }]);
    return membership;
  });
}

export const inviteRoutes = [
  defineRoute({
    operationId: 'inviteMember',
    summary: 'Invite an e-mail address to a site for 7 days',
    method: 'post',
    path: '/members/invite',
    access: { role: 'owner', resource: 'sites' },
    body: inviteRequestSchema,
    response: { status: 201, schema: membershipSchema },
    handle: ({ body, caller: { userId }, now }, dependencies) =>
      sendInvite(dependencies, userId, (transaction) =>
        createInvite(transaction, body, userId, now),
      ),
  }),

  defineRoute({
    operationId: 'resendInvite',
    summary: 'Send a pending or expired invite again, for another 7 days',
    method: 'post',
    path: '/members/:id/resend',
    access: { role: 'owner', resource: 'memberships' },
    response: { status: 200, schema: membershipSchema },
    handle: ({ id, site, caller: { userId }, now }, dependencies) =>
      sendInvite(dependencies, userId, (transaction) =>
        renewInvite(transaction, { siteId: site.id, membershipId: id }, userId, now),
      ),
  }),

  defineRoute({
    operationId: 'listInvites',
    summary: 'List the pending invites to the caller’s address',
    method: 'get',
    path: '/invites',
    access: 'signed_in',
    response: { status: 200, schema: createListSchema(inviteSchema) },
    handle: async ({ caller, now }, { database }) => ({
      items: await listOpenInvites(database, { inviteEmail: caller.email }, now),
      nextCursor: null,
    }),
  }),

  defineRoute({
    operationId: 'acceptInvite',
    summary: 'Accept an invite to the caller’s address, and get its site',
    method: 'post',
    path: '/members/:id/accept',
    access: 'signed_in',
    response: { status: 200, schema: siteSchema },
    handle: ({ id, caller, now }, { database }) =>
      runTransaction(database, async (transaction) => {
        const siteId = await acceptInvite(transaction, { ...caller, membershipId: id }, now);
        return getSite(transaction, caller.userId, siteId);
      }),
  }),

  defineRoute({
    operationId: 'declineInvite',
    summary: 'Decline an invite to the caller’s address',
    method: 'post',
    path: '/members/:id/decline',
    access: 'signed_in',
    response: { status: 204 },
    handle: ({ id, caller }, { database }) =>
      declineInvite(database, { ...caller, membershipId: id }),
  }),
];
