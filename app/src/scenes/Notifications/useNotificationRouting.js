import { useEffect } from 'react';
import { useToast } from '../../components/Toast';
import { useMarkRead } from '../../queries/inbox';
import { useMember } from '../../queries/session';
import { useStore } from '../../queries/useStore';
import { inAppNotice } from '../../services/notifications/delivery';
import { tappedNotification } from '../../services/notifications/notifications';
import { session, switchMembership } from '../../services/session/session';
import { openNotification } from './openNotification';

/** Shows the notifications that the system may not, and opens what a tapped one is about. */
export function useNotificationRouting(navigation) {
  const toast = useToast();
  const { id: memberId } = useMember();
  const markRead = useMarkRead();
  const notice = useStore(inAppNotice);
  const tapped = useStore(tappedNotification);

  useEffect(() => {
    if (!notice) return;
    const { notification, others } = notice;
    inAppNotice.set(null);
    const target = others > 0 ? { memberId: notification.target.memberId } : notification.target;
    const open = { label: others > 0 ? 'Inbox' : 'Open', onPress: () => tappedNotification.set(target) };
    toast(`${notification.title}\n${others > 0 ? `and ${others} more` : notification.body}`, open, { unasked: true });
  }, [notice, toast]);

  useEffect(() => {
    if (!tapped) return undefined;
    // Waits a moment, since a navigator that has only just been drawn does not take actions yet.
    const timer = setTimeout(() => {
      const isMine = session.get().memberships.some(({ id }) => id === tapped.memberId);
      // The other organisation's screens then find the tap still waiting.
      if (isMine && tapped.memberId !== memberId) return void switchMembership(tapped.memberId);
      tappedNotification.set(null);
      if (!isMine) return;
      if (tapped.id) markRead({ ids: [tapped.id] });
      openNotification(navigation, tapped);
    });
    return () => clearTimeout(timer);
  }, [tapped, memberId, navigation, markRead]);
}
