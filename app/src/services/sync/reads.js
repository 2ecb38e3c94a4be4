import { PAGE_SIZE } from '@teamcase/domain/fields';
import { SYNC_LIMITS } from '@teamcase/domain/sync';
import { withoutAddresses } from '../media/signedAddresses';

const PAGE = PAGE_SIZE.default;
const ALL = SYNC_LIMITS.rows;
// The bell is always on screen, so a run of notifications would otherwise be most of a device's requests.
const BELL = { ahead: true, gapMs: 4000 };

/** A task list changes with the tasks of a case that it shows or may now show, and with what its rows say of their case. */
function concernsTaskList({ assignee }, rows, { record, types, member }) {
  const shown = rows.find(({ caseId }) => caseId === record.id)?.case;
  if (shown && Object.keys(shown).some((field) => shown[field] !== record[field])) return true;
  return types.includes('task') && (!!shown || assignee !== 'me' || record.openAssigneeMemberIds.includes(member.id));
}

const concernsInbox = (_query, rows, { record }) => rows.some(({ caseId, noteId }) => noteId && caseId === record.id);

/**
 * All that the app reads. One entry makes a member's GET route a read that is saved on the device, follows live changes and fetches only
 * what differs: `useRead(name, argument)`. The argument is the route's `:id`, or else its query.
 *
 * - `watches`: the types of live change that put it out of date. Under `/cases/:id`, only that case's changes do.
 * - `rows`: for a paged route, how many to fetch at first. Its data is `{ rows, more }`.
 * - `ahead`: saved before it is needed. Under `/cases/:id` that makes it a part of each case that is kept for offline work.
 * - `saved: false`: never stored. Nor is a read whose query has a search, `q`.
 * - `concerns(query, rows, { record, types, member })`: whether a change within the case `record` can alter it. By default any can.
 * - `gapMs`: the least time between two fetches while changes keep coming, if not the usual.
 * - `ofDeleted`: its rows stay when their case is deleted.
 * - `ofOtherCases`: a part of a case whose rows are other cases, and follow their changes.
 * - `toRecord`: what to keep of each record of a list.
 * - `search`: the source in `SEARCH_TEXTS` by which a part of a case is searched offline.
 */
export const READS = {
  caseList: { route: '/cases', rows: PAGE, watches: ['case'] },
  caseCounts: { route: '/cases/counts', watches: ['case'] },
  suggestions: { route: '/sites/suggestions', watches: [] },
  heldCases: { route: '/cases/for-offline', watches: ['case'] },
  openTasks: { route: '/tasks', rows: PAGE, watches: ['task', 'case'], concerns: concernsTaskList, ahead: { assignee: 'me' } },
  overview: { route: '/overview', watches: ['task', 'case'], saved: false },
  doneTasks: { route: '/tasks/done', rows: PAGE, watches: ['task', 'case'], saved: false },
  workload: { route: '/tasks/workload', watches: ['task'] },
  plannedTasks: { route: '/planner/tasks', watches: ['task', 'case'], concerns: concernsTaskList },
  comingWork: { route: '/planner/coming', watches: ['schedule'] },
  schedules: { route: '/schedules', rows: PAGE, watches: ['schedule'] },
  schedule: { route: '/schedules/:id', watches: ['schedule'] },
  scheduleCases: { route: '/schedules/:id/cases', watches: ['schedule', 'case'], saved: false },

  // Its saved copy is the one among the held cases.
  case: { route: '/cases/:id', watches: ['case'], saved: false },
  activity: { route: '/cases/:id/activity', rows: 15, watches: ['activity'], ahead: true },
  caseTasks: { route: '/cases/:id/tasks', watches: ['task'], ahead: true, search: 'task' },
  notes: { route: '/cases/:id/notes', rows: ALL, watches: ['note'], ahead: true, search: 'note' },
  checklist: { route: '/cases/:id/checklist', watches: ['checklist'], ahead: true, search: 'checklist' },
  signatures: { route: '/cases/:id/signatures', watches: ['signature'], ahead: true },
  media: { route: '/cases/:id/media', rows: ALL, watches: ['media', 'folder'], ahead: true, search: 'media', toRecord: withoutAddresses },
  folders: { route: '/cases/:id/folders', watches: ['folder', 'media'], ahead: true },
  siteHistory: { route: '/cases/:id/site-history', watches: ['case'], ahead: true, ofOtherCases: true },
  shareLinks: { route: '/cases/:id/share-links', rows: PAGE, watches: ['shareLink'] },

  members: { route: '/members', watches: ['member'], ahead: true },
  logo: { route: '/organisation/logo', watches: ['organisation'] },
  invites: { route: '/invites', watches: ['invite'] },
  openWork: { route: '/members/:id/open-work', watches: ['case'], saved: false },
  templates: { route: '/templates', watches: ['template'], ahead: true },
  template: { route: '/templates/:id', watches: ['template'] },
  trash: { route: '/trash', rows: PAGE, watches: ['trash', 'case'], saved: false, ofDeleted: true },
  inbox: { route: '/inbox', rows: PAGE, watches: ['notification', 'trash', 'note', 'member'], concerns: concernsInbox, ...BELL },
  unread: { route: '/inbox/unread', watches: ['notification', 'trash'], ...BELL },
  // A saved list is kept fresh even while nobody looks at it, and everything changes this one.
  feed: { route: '/activity', rows: 2 * PAGE, watches: ['activity'], saved: false },
  notificationPrefs: { route: '/notifications/prefs', watches: ['notificationPrefs'] },
};

export const takesId = (name) => READS[name].route.includes(':id');

export const isOfCase = (name) => READS[name].route.startsWith('/cases/:id');

// The form for a new record holds such a read, which it never makes.
const lacksId = (name, argument) => takesId(name) && !argument;

export const isSaved = ([name, argument]) => READS[name].saved !== false && !argument?.q && !lacksId(name, argument);

/** The names of the reads that make up a case on the device. */
export const CASE_PARTS = Object.keys(READS).filter((name) => isOfCase(name) && READS[name].ahead);
