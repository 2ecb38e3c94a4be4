import { useCallback } from 'react';
import { useRead } from './useRead';

/** Former members are included, with `active: false`, so that their names stay on what they did. */
export const useMembers = () => useRead('members');

export function useMemberName() {
  const { data: members } = useMembers();
  return useCallback((memberId) => members?.find(({ id }) => id === memberId)?.displayName ?? '', [members]);
}
