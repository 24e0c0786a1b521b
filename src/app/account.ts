import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { User } from '../protocol/types';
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
