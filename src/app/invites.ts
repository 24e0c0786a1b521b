import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Schemas } from '../protocol/types';
import { useApi } from './session';
import { useSiteActions } from './sites';

export type Invite = Schemas['Invite'];

const INVITES_QUERY_KEY = ['invites'];
const INVITES_POLL_INTERVAL_MS = 30_000;

/** The pending invites to the user's own address. */
export function useInvitesQuery(): UseQueryResult<Invite[]> {
  const api = useApi();
  return useQuery({
    queryKey: INVITES_QUERY_KEY,
    queryFn: async () => (await api.get('/invites')).items,
    refetchInterval: INVITES_POLL_INTERVAL_MS,
  });
}

export function useAnswerInvite(
  id: string,
  onJoined?: () => void,
): UseMutationResult<void, Error, 'accept' | 'decline'> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { enterSite } = useSiteActions();
  return useMutation({
    async mutationFn(answer) {
      if (answer === 'decline') return api.post('/members/{id}/decline', { path: { id } });
      await enterSite(await api.post('/members/{id}/accept', { path: { id } }));
      onJoined?.();
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INVITES_QUERY_KEY }),
  });
}
