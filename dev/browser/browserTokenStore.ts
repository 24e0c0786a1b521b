import type { Credentials, TokenStore } from '../../src/app/services';

const CREDENTIALS_KEY = 'steading.credentials';

export const browserTokenStore: TokenStore = {
  read: async () =>
    JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null') as Credentials | null,
  write: async (credentials) => localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem(CREDENTIALS_KEY),
};
