import { useMemo } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { confirmedReads } from '../services/sync/confirmed';
import { useMember } from './session';

export function useConfirmed() {
  const queryClient = useQueryClient();
  const memberId = useMember().id;
  return useMemo(() => confirmedReads(queryClient, memberId), [queryClient, memberId]);
}
