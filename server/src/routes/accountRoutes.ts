import { closeAccount } from '../accounts/accountDeletion.js';
import { userChangesSchema, userSchema } from '../accounts/schemas.js';
import { getUser, updateUser } from '../accounts/users.js';
import { runTransaction } from '../database/database.js';
import { Problem } from '../http/problem.js';
import { removeSite } from '../operations/removeSite.js';
import { lockOwnedSites } from '../sites/siteChanges.js';
import { defineRoute } from './defineRoute.js';

export const accountRoutes = [
  defineRoute({
    operationId: 'getAccount',
    summary: 'Get the signed-in user',
    method: 'get',
    path: '/account',
    access: 'signed_in',
    response: { status: 200, schema: userSchema },
    handle: async ({ caller }, { database, pushSender }) => ({
      ...(await getUser(database, caller.userId)),
      hasPushRelay: pushSender !== null,
    }),
  }),

  defineRoute({
    operationId: 'updateAccount',
    summary: 'Change the display name, units or notification preferences',
    method: 'patch',
    path: '/account',
    access: 'signed_in',
    body: userChangesSchema,
    response: { status: 200, schema: userSchema },
    async handle({ body, caller }, { database, pushSender }) {
      await updateUser(database, caller.userId, body);
      return { ...(await getUser(database, caller.userId)), hasPushRelay: pushSender !== null };
    },
  }),

  defineRoute({
    operationId: 'deleteAccount',
    summary: 'Delete the account and the sites that have no other member',
    method: 'post',
    path: '/account/delete',
    access: 'signed_in',
    response: { status: 202 },
    handle: ({ caller, now }, { database, isBrokerConnected }) =>
      runTransaction(database, async (transaction) => {
        const ownedSites = await lockOwnedSites(transaction, caller.userId);
        const sharedSites = ownedSites.filter(({ memberCount }) => memberCount > 1);
        if (sharedSites.length > 0) {
          const sites = sharedSites.map(({ id, name }) => ({ id, name }));
          throw new Problem('account_owns_shared_sites', { params: { sites } });
        }
        for (const site of ownedSites)
          await removeSite(transaction, site.id, { now, isBrokerConnected });
        await closeAccount(transaction, caller, now);
      }),
  }),
];
