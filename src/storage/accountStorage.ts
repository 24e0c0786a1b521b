import type { KeyValueStorage } from '../app/services';

const ACCOUNT_KEY_PREFIX = 'account:';

export function getAccountKey(userId: string, name: string): string {
  return `${ACCOUNT_KEY_PREFIX}${userId}:${name}`;
}

/** Removes every entry whose key came from `getAccountKey`. */
export async function clearAccountStorage(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX)));
}
