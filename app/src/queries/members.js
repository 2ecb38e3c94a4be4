import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { http } from '../services/network/http';
import { keys } from '../services/sync/keys';

export const membersQuery = {
  queryKey: keys.members(),
  queryFn: ({ signal }) => http.get('/members', undefined, { signal }),
  meta: { watches: ['member'] },
};

/** Former members are included, with `active: false`, so that their names stay on what they did. */
export const useMembers = () => useQuery(membersQuery);

export function useMemberName() {
  const { data: members } = useMembers();
  return useCallback((memberId) => members?.find(({ id }) => id === memberId)?.displayName ?? '', [members]);
}
