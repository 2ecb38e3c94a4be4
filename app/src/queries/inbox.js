import { useCallback, useMemo } from 'react';
import { useQueries } from '@tanstack/react-query';
import { v4 as uuid } from 'uuid';
import { withRead } from '@teamcase/domain/notifications';
import { http } from '../services/network/http';
import { markRead } from '../services/outbox/kinds/inbox';
import { useOutbox, usePreviews } from './outbox';
import { useMember, useSession } from './session';
import { usePagedRead, useRead } from './useRead';

const unreadIn = (rows = []) => rows.filter(({ readAt }) => !readAt).length;

/** What was read on this device counts as read at once, with or without a connection. */
export function useInbox() {
  const query = usePagedRead('inbox');
  const marks = usePreviews('notification');
  const data = useMemo(() => query.data && marks.reduce(withRead, query.data), [query.data, marks]);
  return { ...query, data };
}

export function useUnreadCount() {
  const count = useRead('unread').data?.count ?? 0;
  const { data: saved = [] } = usePagedRead('inbox');
  const marks = usePreviews('notification');
  const left = unreadIn(marks.reduce(withRead, saved));
  return marks.some(({ until }) => until) ? left : Math.max(0, count - unreadIn(saved) + left);
}

/** A function of `{ ids }` or `{ until }`. */
export function useMarkRead() {
  const outbox = useOutbox();
  return useCallback((which) => void outbox.send(markRead, { id: uuid(), ...which }), [outbox]);
}

/** The unread counts of my other organisations, by membership. The live connection does not cover them, so they are asked for. */
export function useUnreadElsewhere({ subscribed }) {
  const me = useMember();
  const others = useSession().memberships.filter(({ id }) => id !== me.id);
  const queryOf = ({ id: memberId }) => ({
    queryKey: ['unreadElsewhere', memberId],
    queryFn: () => http.get('/inbox/unread', undefined, { memberId }),
    staleTime: 0,
    refetchInterval: 60_000,
  });
  const answers = useQueries({ queries: others.map(queryOf), subscribed });
  return Object.fromEntries(others.map(({ id }, at) => [id, answers[at].data?.count ?? 0]));
}

/** `subscribed` is false while it is out of sight, since everything that the team does changes it. */
export const useFeed = (member, { subscribed }) => usePagedRead('feed', { member }, { subscribed });
