import { itemsOf } from '@teamcase/domain/checklists';
import { ignore } from '../../utils/ignore';
import { changeMediaList } from '../media/mediaList';
import { thumbnailsOf } from '../media/thumbnails';
import { keys } from './keys';
import { recordsOf, updateLists } from './lists';

const without = (records, { id }) => records.filter((record) => record.id !== id);
const merged = (records, changed) => records.map((record) => (record.id === changed.id ? { ...record, ...changed } : record));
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
  const outdateSummaries = (caseId) => void outdate(keys.allCases(), keys.case(caseId), keys.activity(caseId), keys.allTasks());

  function changeTasks(caseId, change) {
    const queryKey = keys.caseTasks(caseId);
    queryClient.setQueryData(queryKey, (tasks) => tasks && change(tasks));
    // A read that set out before the write would bring the old tasks back.
    queryClient.invalidateQueries({ queryKey, refetchType: queryClient.isFetching({ queryKey }) ? 'all' : 'none' });
  }

  function changePages(queryKey, caseId, change) {
    updateLists(queryClient, queryKey, change);
    outdate(queryKey);
    outdateSummaries(caseId);
  }

  const put = {
    case(record) {
      queryClient.setQueryData(keys.case(record.id), record);
      updateLists(queryClient, keys.caseList(), (cases) => merged(cases, record));
      outdateSummaries(record.id);
    },
    task(task) {
      changeTasks(task.caseId, (tasks) => (holds(tasks, task) ? merged(tasks, task) : [...tasks, task]));
      updateLists(queryClient, keys.openTasks(), (tasks) => merged(tasks, task));
      outdateSummaries(task.caseId);
    },
    taskOrder: ({ id, caseId, afterTaskId }) => changeTasks(caseId, (tasks) => placeAfter(tasks, id, afterTaskId)),
    note(note) {
      const unpinned = (other) => (note.pinned && other.pinned ? { ...other, pinned: false } : other);
      // It goes into every page, since joining the pages keeps one copy.
      changePages(keys.notes(note.caseId), note.caseId, (notes) => [note, ...without(notes, note).map(unpinned)]);
    },
    checklist({ caseId, checklist }) {
      queryClient.setQueryData(keys.checklist(caseId), (shown) => withNewer(checklist, itemsOf(shown)));
      outdateSummaries(caseId);
    },
    answers({ caseId, items }) {
      queryClient.setQueryData(keys.checklist(caseId), (checklist) => withNewer(checklist, items));
      // For its count of unanswered items. Refetching every list at each tap would slow the next one, so live updates do that.
      outdate(keys.case(caseId));
    },
    media: (item) => changeMediaList(queryClient, item.caseId, (items) => merged(items, item)),
    mediaFolder({ caseId, mediaIds, folderId }) {
      const moved = new Set(mediaIds);
      changeMediaList(queryClient, caseId, (items) => items.map((item) => (moved.has(item.id) ? { ...item, folderId } : item)));
    },
    folder: ({ caseId }) => outdate(keys.folders(caseId)),
    shareLink: (link) =>
      changePages(keys.shareLinks(link.caseId), link.caseId, (links) => (holds(links, link) ? merged(links, link) : [link, ...links])),
    template(template) {
      queryClient.setQueryData(keys.template(template.id), template);
      outdate(keys.templates());
    },
    notificationPrefs: (prefs) => queryClient.setQueryData(keys.notificationPrefs(), prefs),
  };

  const removeThumbnail = (id) => thumbnailsOf(memberId).remove(id).catch(ignore);

  const remove = {
    case({ id, coverMediaId }) {
      [coverMediaId ?? [], recordsOf(queryClient.getQueryData(keys.media(id))).map((item) => item.id)].flat().forEach(removeThumbnail);
      updateLists(queryClient, keys.caseList(), (cases) => without(cases, { id }));
      updateLists(queryClient, keys.openTasks(), (tasks) => tasks.filter((task) => task.caseId !== id));
      queryClient.removeQueries({ predicate: ({ meta }) => meta?.caseId === id });
      outdateSummaries(id);
    },
    task(task) {
      changeTasks(task.caseId, (tasks) => without(tasks, task));
      outdateSummaries(task.caseId);
    },
    note: (note) => changePages(keys.notes(note.caseId), note.caseId, (notes) => without(notes, note)),
    media(item) {
      changeMediaList(queryClient, item.caseId, (items) => without(items, item));
      removeThumbnail(item.id);
      outdateSummaries(item.caseId);
    },
    folder: put.folder,
    template: () => outdate(keys.templates()),
  };

  const refresh = {
    cases(caseIds) {
      queryClient.invalidateQueries({ predicate: ({ meta }) => caseIds.includes(meta?.caseId) });
      return outdate(keys.allCases(), keys.allTasks());
    },
    team: () => outdate(keys.members(), keys.invites()),
    everything: () => queryClient.invalidateQueries(),
  };

  return { put, remove, refresh };
}
