import { openSection } from '../../utils/openSection';

// Where one act led that concerned several cases.
const SECTIONS = { task_assigned: 'MyTasks', work_handed_over: 'MyTasks', case_assigned: 'Cases', case_status: 'Cases' };

/** The screen that shows what a notification is about, as `[name, params]`; or null if that lies in no one case. */
export function placeOf({ type, caseId, taskId, noteId, checklistItemId }) {
  if (!caseId) return null;
  if (type === 'finding') return ['Checklist', { caseId, itemId: checklistItemId ?? undefined }];
  if (taskId) return ['Task', { caseId, taskId, noteId: noteId ?? undefined }];
  return ['CaseDetail', { caseId, tab: type?.startsWith('task') ? 'tasks' : 'info', noteId: noteId ?? undefined }];
}

/** One without a `type` stands for several, and opens the inbox. */
export function openNotification(navigation, notification) {
  const place = placeOf(notification);
  if (place) navigation.navigate(...place);
  else if (notification.type === 'schedule_stuck') navigation.navigate('Schedules');
  else if (SECTIONS[notification.type]) openSection(navigation, SECTIONS[notification.type]);
  else navigation.navigate('Inbox', { view: notification.type && 'feed' });
}
