import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { Schemas, User } from '../protocol/types';
import { persistedQuery } from './queryOptions';
import { useApi } from './session';

const ACCOUNT_QUERY_KEY = ['account'];

export const UserContext = createContext<User | null>(null);

export function useAccountQuery(): UseQueryResult<User> {
  const api = useApi();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => api.get('/account'),
    ...persistedQuery,
  });
}

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser requires an AccountProvider ancestor');
  return user;
}

export function useUpdateAccount(): UseMutationResult<User, Error, Schemas['UserChanges']> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.patch('/account', { body }),
    onSuccess(user, changes) {
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, user);
      // The server words alerts and logs in the user's units and with the user's name.
      if (changes.units || changes.displayName) void queryClient.invalidateQueries();
    },
  });
}
