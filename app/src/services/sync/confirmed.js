import { itemsOf } from '@teamcase/domain/checklists';
import { withRead } from '@teamcase/domain/notifications';
import { ignore } from '../../utils/ignore';
import { thumbnailsOf } from '../media/thumbnails';
import { forgetCases } from './forgetCases';
import { keys } from './keys';
import { editReads, newer, updateLists } from './lists';
import { readOptions } from './readOptions';
import { isOfCase } from './reads';

const TASK_LISTS = [keys.openTasks(), keys.plannedTasks()];

const without = (records, { id }) => records.filter((record) => record.id !== id);
const merged = (records, changed) => records.map((record) => (record.id === changed.id ? newer(record, changed) : record));
const holds = (records, { id }) => records.some((record) => record.id === id);

export function placeAfter(tasks, taskId, afterTaskId) {
  const moved = tasks.find(({ id }) => id === taskId);
  if (!moved) return tasks;
  const others = without(tasks, moved);
  others.splice(others.findIndex(({ id }) => id === afterTaskId) + 1, 0, moved);
  return others;
}

/** The checklist, with those of `items` that are newer than its own. */
export function withNewer(checklist, items) {
  const byId = new Map(items.map((item) => [item.id, item]));
  const newest = (item) => (byId.get(item.id)?.version > item.version ? byId.get(item.id) : item);
  return checklist && { ...checklist, sections: checklist.sections.map((section) => ({ ...section, items: section.items.map(newest) })) };
}

/**
 * The one way by which a write reaches the reads: `put` takes the record that the server answered with, `remove` one that it deleted, and
 * `refresh` fetches what a write changed without returning it. Live updates do the same, but a network may block them.
 */
export function confirmedReads(queryClient, memberId) {
  const outdate = (...queryKeys) => Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
  const sumsUpCases = ({ meta }) => meta?.read && !isOfCase(meta.read) && ['case', 'task'].some((type) => meta.watches.includes(type));

  function outdateSummaries(caseId) {
    queryClient.invalidateQueries({ predicate: sumsUpCases });
    outdate(keys.case(caseId), keys.activity(caseId));
  }

  function changePart(name, caseId, change) {
    updateLists(queryClient, keys[name](caseId), change);
    queryClient.invalidateQueries({ queryKey: keys[name](caseId), refetchType: 'none' });
    outdateSummaries(caseId);
  }

  /** For a read that a screen may be about to show for the first time. */
  function putWhole(name, argument, change) {
    const query = queryClient.getQueryCache().build(queryClient, readOptions(name, argument));
    if (query.state.data === undefined) query.setData(change(), { manual: true });
    editReads(queryClient, query.queryKey, change);
  }

  const put = {
    case(record) {
      putWhole('case', record.id, (shown) => newer(shown, record));
      for (const queryKey of [keys.caseList(), keys.heldCases()]) updateLists(queryClient, queryKey, (cases) => merged(cases, record));
      outdateSummaries(record.id);
    },
    task(task) {
      for (const queryKey of TASK_LISTS) updateLists(queryClient, queryKey, (tasks) => merged(tasks, task));
      changePart('caseTasks', task.caseId, (tasks) => (holds(tasks, task) ? merged(tasks, task) : [...tasks, task]));
    },
    taskOrder: ({ id, caseId, afterTaskId }) => changePart('caseTasks', caseId, (tasks) => placeAfter(tasks, id, afterTaskId)),
    note(note) {
      const unpinned = (other) => (note.pinned && other.pinned && other.id !== note.id ? { ...other, pinned: false } : other);
      const inOrder = (notes) => notes.map(unpinned).sort((a, b) => b.pinned - a.pinned || b.ordinal - a.ordinal);
      changePart('notes', note.caseId, (notes) => inOrder(holds(notes, note) ? merged(notes, note) : [note, ...notes]));
    },
    checklist({ caseId, checklist }) {
      putWhole('checklist', caseId, (shown) => withNewer(checklist, itemsOf(shown)));
      outdateSummaries(caseId);
    },
    answers({ caseId, items }) {
      editReads(queryClient, keys.checklist(caseId), (checklist) => withNewer(checklist, items));
      // For its count of unanswered items. Refetching every list at each tap would slow the next one, so live updates do that.
      outdate(keys.case(caseId));
    },
    // Voiding is final, and any other reply may be older than what a live update has brought.
    signature(signature) {
      const updated = (others) => (signature.state === 'voided' ? merged(others, signature) : others);
      changePart('signatures', signature.caseId, (others) => (holds(others, signature) ? updated(others) : [...others, signature]));
    },
    media: (item) => changePart('media', item.caseId, (items) => merged(items, item)),
    mediaFolder({ caseId, mediaIds, folderId }) {
      const moved = new Set(mediaIds);
      changePart('media', caseId, (items) => items.map((item) => (moved.has(item.id) ? { ...item, folderId } : item)));
    },
    folder: ({ caseId }) => outdate(keys.folders(caseId), keys.media(caseId)),
    shareLink: (link) => changePart('shareLinks', link.caseId, (links) => (holds(links, link) ? merged(links, link) : [link, ...links])),
    schedule(schedule) {
      putWhole('schedule', schedule.id, (shown) => newer(shown, schedule));
      outdate(keys.schedules(), keys.comingWork());
    },
    template(template) {
      putWhole('template', template.id, (shown) => newer(shown, template));
      outdate(keys.templates());
    },
    inboxRead(which, unread) {
      updateLists(queryClient, keys.inbox(), (rows) => withRead(rows, which));
      // Not through `editReads`: a count that is being fetched may already hold something newer.
      queryClient.setQueryData(keys.unread(), unread);
    },
    notificationPrefs: (prefs) => putWhole('notificationPrefs', undefined, () => prefs),
  };

  const remove = {
    case({ id }) {
      forgetCases(queryClient, memberId, [id]);
      queryClient.invalidateQueries({ predicate: sumsUpCases });
    },
    task(task) {
      for (const queryKey of TASK_LISTS) updateLists(queryClient, queryKey, (tasks) => without(tasks, task));
      changePart('caseTasks', task.caseId, (tasks) => without(tasks, task));
    },
    note: (note) => changePart('notes', note.caseId, (notes) => without(notes, note)),
    media(item) {
      changePart('media', item.caseId, (items) => without(items, item));
      thumbnailsOf(memberId).remove(item.id).catch(ignore);
    },
    folder: put.folder,
    template: () => outdate(keys.templates()),
  };

  const refresh = {
    cases: (caseIds) => queryClient.invalidateQueries({ predicate: (query) => caseIds.includes(query.meta?.caseId) || sumsUpCases(query) }),
    team: () => outdate(keys.members(), keys.invites()),
    everything: () => queryClient.invalidateQueries(),
  };

  return { put, remove, refresh };
}
