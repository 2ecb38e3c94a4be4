import { useEffect } from 'react';
import { useToast } from '../../components/Toast';
import { useMember } from '../../queries/session';
import { useStore } from '../../queries/useStore';
import { inAppNotice } from '../../services/notifications/delivery';
import { tappedNotification } from '../../services/notifications/notifications';
import { session, switchMembership } from '../../services/session/session';
import { openSection } from '../../utils/openSection';

/** Shows the notifications that the system may not, and opens the case of one that is tapped. */
export function useNotificationRouting(navigation) {
  const toast = useToast();
  const { id: memberId } = useMember();
  const notice = useStore(inAppNotice);
  const tapped = useStore(tappedNotification);

  useEffect(() => {
    if (!notice) return;
    const { notification, others } = notice;
    inAppNotice.set(null);
    const open = { label: 'Open', onPress: () => tappedNotification.set(notification) };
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
      if (tapped.caseId) navigation.navigate('CaseDetail', { caseId: tapped.caseId, tab: tapped.taskId ? 'tasks' : 'info' });
      else openSection(navigation, 'MyTasks');
    });
    return () => clearTimeout(timer);
  }, [tapped, memberId, navigation]);
}
