import { useQuery } from '@tanstack/react-query';
import { http } from '../services/network/http';
import { notificationPermission } from '../services/notifications/notifications';
import { keys } from '../services/sync/keys';
import { useWithUnsent } from './outbox';
import { useStore } from './useStore';

/** A toggle moves at once, and moves back by itself if its write fails. */
export function useNotificationPrefs() {
  const query = useQuery({
    queryKey: keys.notificationPrefs(),
    queryFn: ({ signal }) => http.get('/notifications/prefs', undefined, { signal }),
    meta: { watches: ['notification'] },
  });
  return useWithUnsent('notificationPrefs', query);
}

export const useNotificationPermission = () => useStore(notificationPermission);
