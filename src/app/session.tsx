import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { createApiClient, type ApiClient } from '../protocol/apiClient';
import { clearAccountStorage } from '../storage/accountStorage';
import { useServices, type Credentials } from './services';

interface Session {
  /** Null while signed out. */
  userId: string | null;
  api: ApiClient;
  startSession: (credentials: Credentials) => Promise<void>;
  /** Removes the token and the account's cached data from the phone. */
  endSession: () => void;
}

const SessionContext = createContext<Session | null>(null);

/** True while the API is unreachable or slower than the request timeout. */
export const OfflineContext = createContext(false);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { http, tokenStore, storage } = useServices();
  // Undefined until the token store has been read.
  const [credentials, setCredentials] = useState<Credentials | null>();
  const [isOffline, setIsOffline] = useState(false);

  useEffect(() => {
    tokenStore.read().then(setCredentials, () => setCredentials(null));
  }, [tokenStore]);

  // Runs after the signed-in tree has unmounted, so that nothing writes to the cache again.
  useEffect(() => {
    if (credentials !== null) return;
    void tokenStore.clear();
    void clearAccountStorage(storage);
  }, [credentials, tokenStore, storage]);

  const startSession = useCallback(
    async (newCredentials: Credentials) => {
      await tokenStore.write(newCredentials);
      setCredentials(newCredentials);
    },
    [tokenStore],
  );

  const session = useMemo<Session>(() => {
    // A late 401 for a previous token must not end the session that replaced it.
    const endSession = (): void =>
      setCredentials((current) => (current === credentials ? null : current));
    const api = createApiClient({
      http,
      token: credentials?.token,
      onUnauthenticated: endSession,
      onReachability: (isReachable) => setIsOffline(!isReachable),
    });
    return { userId: credentials?.userId ?? null, api, startSession, endSession };
  }, [credentials, http, startSession]);

  if (credentials === undefined) return null;
  return (
    <SessionContext value={session}>
      <OfflineContext value={isOffline}>{children}</OfflineContext>
    </SessionContext>
  );
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider ancestor');
  return session;
}

export function useApi(): ApiClient {
  return useSession().api;
}
