import { formatDay } from './describeMedia';

const FILTERS = ['caseId', 'kind', 'taskId', 'checklistItemId'];
const UNFILED = { key: 'unfiled', title: 'Not in a folder' };

/** Whether an item or a queued file has each of the values that `filter` names. */
export const matches = (entry, filter) => FILTERS.every((name) => !filter[name] || entry[name] === filter[name]);

const byNewestCapture = (a, b) => (a.capturedAt < b.capturedAt) - (a.capturedAt > b.capturedAt);

export const newestFirst = (items) => [...items].sort(byNewestCapture);

/** A queued file in the shape of an item. */
export const asEntry = (upload) => ({ ...upload, ...upload.edits, id: upload.mediaId, hasThumbnail: false, upload });

/** A case's `items` as my rows of the upload queue leave them, and those rows that are still `unsent`, newest first. */
export function withUploads(items, uploads) {
  if (uploads.length === 0) return { items, unsent: [] };
  const rows = new Map(uploads.map((upload) => [upload.mediaId, upload]));
  const listed = new Set(items.map(({ id }) => id));
  const withEdits = (item, upload) => (upload && !upload.failure ? { ...item, ...upload.edits, upload } : item);
  return {
    items: items.filter(({ id }) => !rows.get(id)?.cancelled).map((item) => withEdits(item, rows.get(item.id))),
    unsent: uploads
      .filter(({ mediaId, cancelled, arrived }) => !listed.has(mediaId) && !cancelled && !arrived)
      .map(asEntry)
      .reverse(),
  };
}

/** Sections are `{ key, title, entries, folder? }`. Unsent files come first, wherever their day is. */
export function sectionsByDay(items, unsent = []) {
  const days = new Map();
  for (const item of newestFirst(items)) {
    const key = new Date(item.capturedAt).toDateString();
    if (!days.has(key)) days.set(key, { key, title: formatDay(item.capturedAt), entries: [] });
    days.get(key).entries.push(item);
  }
  return [...(unsent.length ? [{ key: 'unsent', title: 'Not sent yet', entries: unsent }] : []), ...days.values()];
}

export function sectionsByFolder(items, folders, unsent = []) {
  const sections = new Map(folders.map((folder) => [folder.id, { key: folder.id, title: folder.name, folder, entries: [] }]));
  const unfiled = { ...UNFILED, entries: [] };
  for (const entry of [...unsent, ...newestFirst(items)]) (sections.get(entry.folderId) ?? unfiled).entries.push(entry);
  return [...sections.values(), ...(unfiled.entries.length ? [unfiled] : [])];
}

/** A list's rows: each section's heading, then its entries `columns` at a time, unless it is `collapsed`. */
export function toRows(sections, columns, collapsed) {
  return sections.flatMap((section) => {
    const shown = collapsed.has(section.key) ? 0 : section.entries.length;
    const lines = Array.from({ length: Math.ceil(shown / columns) }, (_, line) => ({
      key: `${section.key}/${line}`,
      entries: section.entries.slice(line * columns, (line + 1) * columns),
    }));
    return [{ key: section.key, section }, ...lines];
  });
}
