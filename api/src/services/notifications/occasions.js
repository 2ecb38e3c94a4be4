// Records notifications inside the transaction that causes them. These run on the busiest routes, so they read nothing and do not wait.
import { findingOf } from '@teamcase/domain/checklists';
import { NOTIFICATION_KINDS } from '@teamcase/domain/notifications';
import { beforeCommit, currentScope } from '../../db/scope.js';
import { deleteNotifications, insertNotification, keepTasksOfGivenCase, Notification, removeFromFolded } from '../../models/notification.js';
import { announce } from '../common/changes.js';

/** Tells one member's open devices to collect their notifications. */
export const announceNotifications = (memberId) => announce({ type: 'notification', id: memberId, onlyFor: memberId });

/** One row for several occasions of a type, with what they all share. */
function fold(occasions) {
  const shared = Object.entries(occasions[0]).filter(([field, value]) => occasions.every((other) => other[field] === value));
  const taskIds = occasions.flatMap(({ taskId }) => taskId ?? []);
  return { ...Object.fromEntries(shared), count: occasions.length, taskIds: taskIds.length > 1 ? taskIds : null };
}

/** A transaction is one act. Of the kinds that concern the same cases, a person gets only the first that they want. */
function store(recipientId, occasions) {
  const prefsByCases = new Map();
  for (const [type, { pref, mailed }] of Object.entries(NOTIFICATION_KINDS)) {
    const alike = occasions.filter((occasion) => occasion.type === type);
    if (alike.length === 0) continue;
    const cases = [...new Set(alike.map(({ caseId }) => caseId))].sort().join();
    const unlessOn = prefsByCases.get(cases) ?? [];
    insertNotification(recipientId, { pref, unlessOn, awaitsMail: Boolean(mailed) }, fold(alike));
    prefsByCases.set(cases, [...unlessOn, pref]);
  }
  announceNotifications(recipientId);
}

/** The occasions of this transaction, by recipient. */
const gathered = () =>
  beforeCommit(`notifications ${currentScope().orgId}`, (byRecipient) => {
    for (const [recipientId, occasions] of Object.entries(byRecipient)) store(recipientId, occasions);
  });

/** Nobody is told of their own act or of an import. What a schedule does is nobody's act. */
function notify(member, recipientIds, occasion) {
  if (member.via === 'import') return;
  const actorMemberId = member.via ? null : member.id;
  for (const id of new Set(recipientIds)) {
    if (id && id !== actorMemberId) (gathered()[id] ??= []).push({ actorMemberId, ...occasion });
  }
}

/** Takes back what is no longer true, so that it cannot stand twice if it becomes true again. */
function withdraw(recipientId, about) {
  if (!recipientId) return;
  deleteNotifications(about);
  if (about.taskId) removeFromFolded(recipientId, about);
  announceNotifications(recipientId);
}

/** `before` is missing for a new task. */
export function notifyOfTask(member, task, before) {
  const about = { caseId: task.caseId, taskId: task.id };
  if (task.assigneeMemberId !== before?.assigneeMemberId) {
    withdraw(before?.assigneeMemberId, { type: 'task_assigned', ...about });
    if (task.pending) notify(member, [task.assigneeMemberId], { type: 'task_assigned', ...about });
  }
  if (!before || task.status === before.status) return;
  if (before.status === 'done') withdraw(task.createdBy, { type: 'task_done', ...about });
  if (task.status === 'done' && task.assigneeMemberId !== task.createdBy) notify(member, [task.createdBy], { type: 'task_done', ...about });
}

/** `before` is missing for a new case. A change of status goes to those whose "Mine" holds the case. */
export function notifyOfCase(member, { id: caseId, status, ownerMemberId, openAssigneeMemberIds }, before) {
  if (ownerMemberId !== before?.ownerMemberId) {
    if (before?.ownerMemberId) keepTasksOfGivenCase(before.ownerMemberId, caseId);
    withdraw(before?.ownerMemberId, { type: 'case_assigned', caseId });
    notify(member, [ownerMemberId], { type: 'case_assigned', caseId });
  }
  if (before && status !== before.status) notify(member, [ownerMemberId, ...openAssigneeMemberIds], { type: 'case_status', caseId, status });
}

/** `before` is missing for a new note. */
export function notifyOfMentions(member, { id: noteId, caseId, mentionedAs }, before) {
  const about = { type: 'mention', caseId, noteId };
  const earlier = before?.mentionedAs ?? {};
  for (const memberId of Object.keys(earlier)) if (!mentionedAs[memberId]) withdraw(memberId, { ...about, memberId });
  const added = Object.keys(mentionedAs).filter((memberId) => !earlier[memberId]);
  notify(member, added, about);
}

export function notifyOfNote(member, note, holderIds) {
  notifyOfMentions(member, note);
  notify(member, holderIds, { type: 'note_added', caseId: note.caseId, noteId: note.id });
}

export function notifyOfAnswer(member, { ownerMemberId }, item, before) {
  const about = { type: 'finding', caseId: item.caseId, checklistItemId: item.id };
  if (findingOf(item) && !findingOf(before)) notify(member, [ownerMemberId], about);
  if (findingOf(before) && !findingOf(item)) withdraw(ownerMemberId, about);
}

export const notifyOfHandover = (member, leaver, receiverId) => notify(member, [receiverId], { type: 'work_handed_over', actorMemberId: leaver.id });

/** A job's, so it may read. One cause stops all of a person's schedules, and one unread row stands for them all. */
export async function notifyOfStuckSchedule({ ownerMemberId }) {
  const type = 'schedule_stuck';
  if (!(await Notification.findOne({ where: { memberId: ownerMemberId, type, readAt: null } })))
    notify({ via: 'schedule' }, [ownerMemberId], { type });
}
