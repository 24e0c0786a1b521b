import { createJsonClient } from './jsonClient';

/** Each method resolves to a user, with their `token` and an `api` client that sends it. */
export function createAccounts(apiUrl, devConsole) {
  const anonymousApi = createJsonClient(apiUrl);
  const toAccount = ({ user, token }) => ({ ...user, token, api: createJsonClient(apiUrl, token) });

  return {
    /** Signs in with the mailed code, which creates the account if it is new. */
    async signIn(email) {
      await anonymousApi.post('/auth/request-code', { email });
      const code = await devConsole.getSignInCode(email);
      return toAccount(await anonymousApi.post('/auth/verify', { email, code }));
    },
    signInToDemo: async (role) => toAccount(await anonymousApi.post('/dev/sign-in', { role })),
  };
}
