import { placeAfter } from '../sync/confirmed';
import { kindOf } from './kinds';

/** What the entries would do to records of one type: `{ id, state, set?, add?, after? }` each. What was refused changes nothing. */
export function previewsOf(entries, type) {
  return entries.flatMap((entry) => {
    const { of, ...preview } = kindOf(entry).preview?.(entry.input, entry) || {};
    if (of !== type) return [];
    return entry.state === 'refused' ? { id: preview.id, add: preview.add, state: 'refused' } : { ...preview, state: entry.state };
  });
}

/** A record as it will stand, with the state of its entry as `unsent`. */
export const recordWith = (previews, record) =>
  previews.reduce((shown, { id, set, state }) => (id === record.id ? { ...shown, ...set, unsent: state } : shown), record);

/** A list as it will stand. The new records of `caseId` come last, marked `isNew`. */
export function listWith(previews, records, caseId) {
  if (previews.length === 0) return records;
  const touched = new Set(previews.map(({ id }) => id));
  const marked = records.map((record) => (touched.has(record.id) ? recordWith(previews, record) : record));
  return previews.reduce((list, { id, add, after, state }) => {
    if (add && add.caseId === caseId && !list.some((record) => record.id === id)) return [...list, { ...add, unsent: state, isNew: true }];
    return after !== undefined && caseId ? placeAfter(list, id, after) : list;
  }, marked);
}
