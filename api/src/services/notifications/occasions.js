// Records notifications inside the transaction that causes them. These run on the busiest routes, so they read nothing and do not wait.
import { insertNotification } from '../../models/notification.js';
import { announce } from '../common/changes.js';

/** Tells one member's open devices to collect their notifications. */
export const announceNotifications = (memberId) => announce({ type: 'notification', id: memberId, onlyFor: memberId });

function notify(member, recipientId, pref, notification) {
  if (!recipientId || recipientId === member.id) return;
  insertNotification(recipientId, pref, { actorMemberId: member.id, ...notification });
  announceNotifications(recipientId);
}

export function notifyOfAssignment(member, task) {
  if (task.pending) notify(member, task.assigneeMemberId, 'assignedToMe', { type: 'task_assigned', caseId: task.caseId, taskId: task.id });
}

/** Goes to those whose "Mine" holds the case. */
export function notifyOfCaseStatus(member, { id: caseId, status, ownerMemberId, openAssigneeMemberIds }) {
  for (const recipientId of new Set([ownerMemberId, ...openAssigneeMemberIds])) {
    notify(member, recipientId, 'caseStatusChange', { type: 'case_status', caseId, status });
  }
}

export const notifyOfHandover = (member, leaver, receiverId) =>
  notify(member, receiverId, 'assignedToMe', { type: 'work_handed_over', actorMemberId: leaver.id });
