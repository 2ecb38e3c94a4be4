import { CASE_FIELD_LABELS, CASE_STATUS_LABELS } from './cases.js';
import { formatPlainDate } from './dates.js';
import { TASK_FIELD_LABELS, TASK_STATUS_LABELS } from './tasks.js';

const FIELD_LABELS = { ...CASE_FIELD_LABELS, ...TASK_FIELD_LABELS, caption: 'Caption', name: 'Name', answer: 'Answer', remark: 'Remark' };
export const STATUS_LABELS = { ...CASE_STATUS_LABELS, ...TASK_STATUS_LABELS };

export const SCHEDULE_ACTOR = 'A schedule';

const quoted = ({ subject }) => `“${subject}”`;
const items = ({ count }) => (count === 1 ? '1 item' : `${count} items`);
const taskVerb = ({ changes }) => ({ done: 'completed', cancelled: 'cancelled', in_progress: 'started', todo: 'reopened' })[changes.status.to];

// What follows the actor's name. A payload holds `subject`, the name of the thing, and `changes`, as `{ field: { from, to } }`.
const PHRASES = {
  case_created: () => 'created the case',
  case_updated: () => 'edited the case',
  case_duplicated: ({ subject }) => `copied it from ${subject}`,
  case_repeated: ({ subject }) => `set it to repeat ${subject}`,
  case_deleted: () => 'deleted the case',
  case_restored: () => 'brought the case back from the trash',
  owner_changed: ({ changes }, nameOf) => `handed the case to ${nameOf(changes.ownerMemberId.to)}`,
  status_changed: ({ changes: { status } }) => {
    if (status.from === 'archived') return 'restored the case';
    return { archived: 'archived the case', closed: 'closed the case' }[status.to] ?? 'changed the status';
  },
  task_created: (payload) => `added the task ${quoted(payload)}`,
  task_updated: (payload) => `edited the task ${quoted(payload)}`,
  task_assigned: (payload, nameOf) => {
    const { to } = payload.changes.assigneeMemberId;
    return to ? `assigned ${quoted(payload)} to ${nameOf(to)}` : `unassigned ${quoted(payload)}`;
  },
  task_status_changed: (payload) => `${taskVerb(payload)} ${quoted(payload)}`,
  task_deleted: (payload) => (payload.subject ? `deleted the task ${quoted(payload)}` : 'deleted a task'),
  task_restored: (payload) => `restored the task ${quoted(payload)}`,
  media_added: (payload) => `added ${quoted(payload)}`,
  media_updated: (payload) => `edited ${quoted(payload)}`,
  media_marked: (payload) => `${payload.cleared ? 'removed the markup of' : 'marked up'} ${quoted(payload)}`,
  media_moved: (payload) => (payload.subject ? `moved ${items(payload)} to ${quoted(payload)}` : `took ${items(payload)} out of their folder`),
  media_deleted: (payload) => (payload.subject ? `deleted ${quoted(payload)}` : 'deleted a file'),
  media_restored: (payload) => `restored ${quoted(payload)}`,
  folder_created: (payload) => `added the folder ${quoted(payload)}`,
  folder_renamed: () => 'renamed a folder',
  folder_deleted: (payload) => `deleted the folder ${quoted(payload)}`,
  note_added: (payload) => (payload.subject ? `added a note to ${quoted(payload)}` : 'added a note'),
  note_edited: () => 'edited a note',
  note_pinned: () => 'pinned a note',
  note_unpinned: () => 'unpinned a note',
  note_shared: () => 'put a note on shared pages',
  note_unshared: () => 'took a note off shared pages',
  note_deleted: () => 'deleted a note',
  note_restored: () => 'restored a note',
  checklist_added: (payload) => `added the checklist ${quoted(payload)}`,
  checklist_removed: (payload) => `removed the checklist ${quoted(payload)}`,
  checklist_answered: (payload) => `answered ${quoted(payload)}`,
  checklist_remarked: (payload) => `wrote a remark on ${quoted(payload)}`,
  checklist_shared: () => 'put the checklist on shared pages',
  checklist_unshared: () => 'took the checklist off shared pages',
  signature_added: (payload) => `collected the signature of ${quoted(payload)}`,
  sign_off_reopened: (payload) => `reopened the sign-off, voiding its signatures: ${quoted(payload)}`,
  marked_internal: (payload) => `marked ${payload.subject ? quoted(payload) : items(payload)} internal`,
  unmarked_internal: (payload) => `took the internal mark off ${payload.subject ? quoted(payload) : items(payload)}`,
  link_created: () => 'created a share link',
  link_revoked: () => 'revoked a share link',
};

// What the feed says for several entries, with # for how many things they were about. Entries fold when this is the same for them.
const RUNS = {
  case_updated: () => 'edited the case # times',
  task_created: () => 'added # tasks',
  task_updated: () => 'edited # tasks',
  task_assigned: ({ changes: { assigneeMemberId } }, nameOf) =>
    assigneeMemberId.to ? `assigned # tasks to ${nameOf(assigneeMemberId.to)}` : 'unassigned # tasks',
  task_status_changed: (payload) => `${taskVerb(payload)} # tasks`,
  task_deleted: () => 'deleted # tasks',
  media_added: ({ kind }) => `added # ${{ image: 'photos', video: 'videos' }[kind] ?? 'files'}`,
  media_updated: () => 'edited # files',
  media_marked: ({ cleared }) => (cleared ? 'removed the markup of # photos' : 'marked up # photos'),
  media_deleted: () => 'deleted # files',
  note_added: () => 'added # notes',
  note_deleted: () => 'deleted # notes',
  checklist_answered: () => 'answered # checklist items',
  checklist_remarked: () => 'wrote remarks on # checklist items',
};

/** The same for entries that fold into one line, and undefined for one that stands alone. */
export const runOf = ({ type, payload }, nameOf = String) => RUNS[type]?.(payload, nameOf);

/** One field's value as people read it. `nameOf` turns a member's id into their name. */
export function describeValue(field, value, nameOf) {
  if (field.endsWith('MemberId')) return value ? nameOf(value) : 'Nobody';
  if (value == null || value === '') return 'None';
  if (field === 'markup') return value.shapes.length === 1 ? '1 mark' : `${value.shapes.length} marks`;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (field === 'status') return STATUS_LABELS[value];
  return field === 'dueDate' ? formatPlainDate(value) : String(value);
}

/** `{ actor, phrase, changes: [{ label, from, to }] }`, where actor and phrase make a sentence. */
export function describeActivity({ type, actorMemberId, via, payload }, nameOf) {
  return {
    actor: via === 'schedule' ? SCHEDULE_ACTOR : nameOf(actorMemberId),
    // An app can be older than its server, and then meets types that it does not know.
    phrase: via === 'import' && type === 'case_created' ? 'imported the case' : (PHRASES[type]?.(payload, nameOf) ?? 'changed the case'),
    changes: Object.entries(payload.changes ?? {}).map(([field, { from, to }]) => ({
      label: FIELD_LABELS[field] ?? field,
      from: describeValue(field, from, nameOf),
      to: describeValue(field, to, nameOf),
    })),
  };
}

/** Like `describeActivity`, for the entries of a run, newest first. Several about one thing read as the newest. */
export function describeRun(entries, nameOf) {
  const newest = describeActivity(entries[0], nameOf);
  const things = new Set(entries.map(({ id, payload }) => payload.mediaId ?? payload.noteId ?? payload.checklistItemId ?? payload.taskId ?? id));
  return things.size > 1 ? { ...newest, phrase: runOf(entries[0], nameOf).replace('#', things.size), changes: [] } : newest;
}

const isSame = (a, b) => a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

/** The fields of `values` that differ from `record`, as `{ field: { from, to } }`. */
export function diff(record, values) {
  const changed = Object.entries(values).filter(([field, value]) => value !== undefined && !isSame(value, record[field]));
  return Object.fromEntries(changed.map(([field, to]) => [field, { from: record[field], to }]));
}
