import { useQuery, useQueryClient } from '@tanstack/react-query';
import { http } from '../services/network/http';
import { reloadSession } from '../services/session/session';
import { ignore } from '../utils/ignore';
import { membersQuery } from './members';
import { useMember } from './session';

const invitesQuery = {
  queryKey: ['invites'],
  queryFn: ({ signal }) => http.get('/invites', undefined, { signal }),
  meta: { watches: ['invite'] },
};

// A reload that is already under way may predate the write, so this one shares with none. If it fails, the next connection repeats it.
const reloadAccount = () => reloadSession().catch(ignore);

export const useInvites = () => useQuery(invitesQuery);

/** `{ cases, tasks }` that would be handed over if this member left now. */
export const useOpenWork = (memberId) =>
  useQuery({
    queryKey: ['openWork', memberId],
    queryFn: ({ signal }) => http.get(`/members/${memberId}/open-work`, undefined, { signal }),
    gcTime: 0,
    meta: { saved: false },
  });

export const useTimeZones = () =>
  useQuery({ queryKey: ['timeZones'], queryFn: ({ signal }) => http.get('/time-zones', undefined, { signal }), staleTime: Infinity });

/** Each resolves once the lists show its result. They are read again after a refusal too, which mostly means that they were out of date. */
export function useTeamActions() {
  const queryClient = useQueryClient();
  const me = useMember();
  const refetch = ({ queryKey }) => queryClient.invalidateQueries({ queryKey });
  const refresh = () => Promise.all([refetch(membersQuery), refetch(invitesQuery), reloadAccount()]);

  async function andRefresh(write) {
    try {
      const result = await write;
      await refresh();
      return result;
    } catch (error) {
      refresh();
      throw error;
    }
  }

  return {
    refresh,
    invite: (invite) => andRefresh(http.post('/invites', invite)),
    resendInvite: (id) => andRefresh(http.post(`/invites/${id}/resend`)),
    cancelInvite: (id) => andRefresh(http.delete(`/invites/${id}`)),
    changeRole: (id, role) => andRefresh(http.patch(`/members/${id}`, { role })),
    updateProfile: (profile) => andRefresh(http.patch('/members/me', profile)),
    updateOrganisation: (changes) => andRefresh(http.patch('/organisation', changes)),
    async removeMember(id, reassignTo) {
      const handedOver = await http.delete(`/members/${id}`, { reassignTo });
      // Cases and tasks anywhere may have changed hands.
      await (id === me.id ? reloadAccount() : queryClient.invalidateQueries());
      return handedOver;
    },
  };
}

export const signOutElsewhere = () => http.post('/auth/sign-out-elsewhere');
