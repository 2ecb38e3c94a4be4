import { useQuery } from '@tanstack/react-query';
import { http } from '../services/network/http';
import { cancelInvite, changeRole, removeMember, resendInvite } from '../services/outbox/kinds/team';
import { reloadSessionQuietly } from '../services/session/session';
import { useConfirmed } from './confirmed';
import { useOutbox } from './outbox';
import { useMember } from './session';
import { useRead } from './useRead';

export const useInvites = () => useRead('invites');

/** `{ cases, tasks }` that would be handed over if this member left now. */
export const useOpenWork = (memberId) => useRead('openWork', memberId, { gcTime: 0 });

export const useTimeZones = () =>
  useQuery({ queryKey: ['timeZones'], queryFn: ({ signal }) => http.get('/time-zones', undefined, { signal }), staleTime: Infinity });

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
