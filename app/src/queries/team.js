import { useQuery } from '@tanstack/react-query';
import { http } from '../services/network/http';
import { cancelInvite, changeRole, removeMember, resendInvite } from '../services/outbox/kinds/team';
import { reloadSessionQuietly } from '../services/session/session';
import { keys } from '../services/sync/keys';
import { useConfirmed } from './confirmed';
import { useOutbox } from './outbox';
import { useMember } from './session';

const invitesQuery = {
  queryKey: keys.invites(),
  queryFn: ({ signal }) => http.get('/invites', undefined, { signal }),
  meta: { watches: ['invite'] },
};

export const useInvites = () => useQuery(invitesQuery);

/** `{ cases, tasks }` that would be handed over if this member left now. */
export const useOpenWork = (memberId) =>
  useQuery({
    queryKey: keys.openWork(memberId),
    queryFn: ({ signal }) => http.get(`/members/${memberId}/open-work`, undefined, { signal }),
    gcTime: 0,
    meta: { saved: false },
  });

export const useTimeZones = () =>
  useQuery({ queryKey: keys.timeZones(), queryFn: ({ signal }) => http.get('/time-zones', undefined, { signal }), staleTime: Infinity });

/** Each resolves once the lists show its result. They are read again after a refusal too, which mostly means that they were out of date. */
export function useTeamActions() {
  const outbox = useOutbox();
  const confirmed = useConfirmed();
  const me = useMember();
  const refresh = () => Promise.all([confirmed.refresh.team(), reloadSessionQuietly()]);
  const run = (kind, input) =>
    outbox.run(kind, input).catch((error) => {
      refresh();
      throw error;
    });

  return {
    refresh,
    resendInvite: (id) => run(resendInvite, { id }),
    cancelInvite: (id) => run(cancelInvite, { id }),
    changeRole: (id, role) => run(changeRole, { id, values: { role } }),
    removeMember: (id, reassignTo) => run(removeMember, { id, reassignTo, isMe: id === me.id }),
  };
}

export const signOutElsewhere = () => http.post('/auth/sign-out-elsewhere');
