import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { BodyOf, Schemas } from '../protocol/types';
import { persistedQuery, usePolling } from './queryOptions';
import { useApi } from './session';
import { SITES_QUERY_KEY } from './sites';

export type Membership = Schemas['Membership'];
export type AssignableRole = Schemas['AssignableRole'];

const MEMBERS_QUERY_KEY = ['members'];

export function getMemberName(member: Membership): string {
  return member.displayName ?? member.inviteEmail;
}

export function useMembersQuery(siteId: string): UseQueryResult<Membership[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...MEMBERS_QUERY_KEY, siteId],
    queryFn: async () => (await api.get('/sites/{id}/members', { path: { id: siteId } })).items,
    ...usePolling(),
    ...persistedQuery,
  });
}

interface MemberActions {
  inviteMember: (body: BodyOf<'post', '/members/invite'>) => Promise<void>;
  resendInvite: (id: string) => Promise<void>;
  changeRole: (id: string, role: AssignableRole) => Promise<void>;
  /** Also revokes an invite. */
  removeMember: (id: string) => Promise<void>;
  handOverSite: (id: string) => Promise<void>;
}

/** Each action resolves once the lists that it affects show the change. */
export function useMemberActions(): MemberActions {
  const api = useApi();
  const queryClient = useQueryClient();

  const refreshSites = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: SITES_QUERY_KEY, exact: true });

  async function refreshLists(): Promise<void> {
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: MEMBERS_QUERY_KEY }),
      refreshSites(),
    ]);
  }

  return {
    inviteMember: (body) => api.post('/members/invite', { body }).then(refreshLists),
    resendInvite: (id) => api.post('/members/{id}/resend', { path: { id } }).then(refreshLists),
    changeRole: (id, role) =>
      api.patch('/members/{id}', { path: { id }, body: { role } }).then(refreshLists),
    removeMember: (id) => api.delete('/members/{id}', { path: { id } }).then(refreshLists),
    // The former Owner may no longer list the members.
    handOverSite: (id) => api.post('/members/{id}/hand-over', { path: { id } }).then(refreshSites),
  };
}
