// Which records of a case reach a client. Shared pages, their files, reports and ZIPs all ask `seenByClient`, and the app marks
// records by the same reasons.
import { itemsOf } from './checklists.js';

const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** What makes a record internal: its own mark, or the place that it is in. */
export const INTERNAL_REASONS = {
  marked: 'Internal',
  folder: 'Internal, with its folder',
  task: 'Internal, with its task',
  checklist: 'Internal, with the checklist',
};

/** Given a case's places, a function that gives the key in `INTERNAL_REASONS` for a task, folder, file or note, or null. */
export function internalReasons({ checklist, tasks = [], folders = [] }) {
  const [tasksById, foldersById] = [byId(tasks), byId(folders)];
  const internalItems = byId(checklist?.shared ? [] : itemsOf(checklist));
  return function whyInternal(record) {
    if (record.internal) return 'marked';
    if (foldersById.get(record.folderId)?.internal) return 'folder';
    if (internalItems.has(record.checklistItemId)) return 'checklist';
    return tasksById.has(record.taskId) && whyInternal(tasksById.get(record.taskId)) ? 'task' : null;
  };
}

/** An item whose photos are all hidden is `onFile`, so that it does not read as unanswered. */
function withoutCounting(checklist, hiddenMedia) {
  const hidden = new Map();
  for (const { kind, checklistItemId: id } of hiddenMedia) if (kind === 'image') hidden.set(id, (hidden.get(id) ?? 0) + 1);
  function recount(item) {
    if (!item.photoCount || !hidden.has(item.id)) return item;
    const photoCount = Math.max(0, item.photoCount - hidden.get(item.id));
    return { ...item, photoCount, ...(item.type === 'photo' && photoCount === 0 && { onFile: true }) };
  }
  return { ...checklist, sections: checklist.sections.map((section) => ({ ...section, items: section.items.map(recount) })) };
}

/** The same parts of a case, less all that a client must not get. They need to hold every place that one of their records is in. */
export function seenByClient({ checklist = null, tasks = [], notes = [], folders = [], media = [], signatures = [] }) {
  const whyInternal = internalReasons({ checklist, tasks, folders });
  const isOpen = (record) => !whyInternal(record);
  const openTasks = tasks.filter(isOpen);
  const openTasksById = byId(openTasks);
  const openMedia = media.filter(isOpen);
  const usedFolderIds = new Set(openMedia.map(({ folderId }) => folderId));
  const signsWhatIsShown = ({ statement }) =>
    statement.checklist ? checklist?.shared && statement.checklist.id === checklist.id : statement.tasks.some(({ id }) => openTasksById.has(id));
  return {
    checklist: checklist?.shared ? withoutCounting(checklist, media.filter(whyInternal)) : null,
    tasks: openTasks,
    notes: notes.filter((note) => note.shared && isOpen(note)),
    folders: folders.filter(({ id }) => usedFolderIds.has(id)),
    media: openMedia,
    signatures: signatures.filter((signature) => signature.state !== 'unmatched' && signsWhatIsShown(signature)),
  };
}
