import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { http } from '../services/network/http';
import { notificationPermission } from '../services/notifications/notifications';
import { useStore } from './useStore';

const PREFS = ['notificationPrefs'];

/** A toggle moves at once, and moves back by itself if its write fails. */
export function useNotificationPrefs() {
  const query = useQuery({
    queryKey: PREFS,
    queryFn: ({ signal }) => http.get('/notifications/prefs', undefined, { signal }),
    meta: { watches: ['notification'] },
  });
  const writes = useMutationState({ filters: { mutationKey: PREFS, status: 'pending' }, select: ({ state }) => state.variables });
  return { ...query, data: query.data && Object.assign({}, query.data, ...writes) };
}

export function useChangeNotificationPrefs() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: PREFS,
    // One after the other, so that two quick taps on a toggle arrive in order.
    scope: { id: 'notificationPrefs' },
    mutationFn: (changes) => http.patch('/notifications/prefs', changes),
    onSuccess: (prefs) => queryClient.setQueryData(PREFS, prefs),
  });
}

export const useNotificationPermission = () => useStore(notificationPermission);
