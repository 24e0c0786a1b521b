import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ApiError } from '../protocol/ApiError';
import { getClockOffset, updateClockOffset } from '../protocol/serverClock';
import { getAccountKey } from '../storage/accountStorage';
import { useServices, type KeyValueStorage } from './services';
import { SITES_QUERY_KEY } from './sites';

function createQueryClient(): QueryClient {
  // A 403 or 404 may mean that the member's role changed or that the member was removed.
  function refreshSitesOnRefusal(error: Error): void {
    if (error instanceof ApiError && (error.status === 403 || error.status === 404)) {
      void queryClient.refetchQueries({ queryKey: SITES_QUERY_KEY }, { cancelRefetch: false });
    }
  }
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: refreshSitesOnRefusal }),
    mutationCache: new MutationCache({ onError: refreshSitesOnRefusal }),
    // In any other network mode an offline mutation is queued, and would switch a device later.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', retry: false },
    },
  });
  return queryClient;
}

/** The cache's update times are the phone's, so an offline start needs the clock offset too. */
function serializeCache(client: PersistedClient): string {
  return JSON.stringify({ ...client, clockOffsetMs: getClockOffset() });
}

function deserializeCache(json: string): PersistedClient {
  const { clockOffsetMs, ...client } = JSON.parse(json) as PersistedClient & {
    clockOffsetMs: number;
  };
  updateClockOffset(clockOffsetMs);
  return client;
}

interface Persistence {
  options: Omit<PersistQueryClientOptions, 'queryClient'>;
  setWritable: (isWritable: boolean) => void;
}

function createPersistence(storage: KeyValueStorage, userId: string): Persistence {
  // The persister throttles writes, so one can be due after sign-out has cleared the storage.
  let isStorageWritable = true;
  const persister = createAsyncStoragePersister({
    key: getAccountKey(userId, 'queries'),
    storage: {
      getItem: (key) => storage.getItem(key),
      setItem: async (key, value) => isStorageWritable && storage.setItem(key, value),
      removeItem: (key) => storage.multiRemove([key]),
    },
    serialize: serializeCache,
    deserialize: deserializeCache,
  });
  return {
    setWritable: (isWritable) => {
      isStorageWritable = isWritable;
    },
    options: {
      persister,
      maxAge: Infinity,
      buster: Constants.expoConfig?.version,
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
      dehydrateOptions: {
        // A failed refresh keeps its previous data, which is what an offline start shows.
        shouldDehydrateQuery: ({ meta, state }) =>
          meta?.isPersisted === true && state.data !== undefined && state.status !== 'pending',
        shouldDehydrateMutation: () => false,
      },
    },
  };
}

/** Holds one account's server state. Give it `userId` as its key, so that no two share a cache. */
export function QueryProvider({
  userId,
  children,
}: PropsWithChildren<{ userId: string | null }>): ReactNode {
  const { storage } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistence] = useState(() => (userId ? createPersistence(storage, userId) : null));

  useEffect(() => {
    persistence?.setWritable(true);
    return () => {
      persistence?.setWritable(false);
      queryClient.clear();
    };
  }, [persistence, queryClient]);

  return persistence ? (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistence.options}>
      {children}
    </PersistQueryClientProvider>
  ) : (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
