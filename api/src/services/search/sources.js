// Where a case's words come from. They are always read through the tables, so search knows only what the row policy shows.
import { INDEXED_SOURCES, SEARCH_TEXTS } from '@teamcase/domain/search';
import { indexWords } from '@teamcase/domain/searchWords';
import { SUGGESTED_FIELDS } from '@teamcase/domain/sites';
import { Case } from '../../models/case.js';
import { ChecklistItem } from '../../models/checklist.js';
import { MediaItem } from '../../models/mediaItem.js';
import { Note } from '../../models/note.js';
import { caseIdOf, caseIdsByReference, recordsOfCases } from '../../models/searchBacklog.js';
import { Task } from '../../models/task.js';

export const SOURCE_TABLES = { case: Case, task: Task, note: Note, media: MediaItem, checklist: ChecklistItem };

const ownerOf = (source) => (SUGGESTED_FIELDS.includes(source) ? 'case' : source);

async function updatesOfSource(source, entries, caseIds) {
  const updates = new Map();
  for (const { refNumber, addedId } of entries) {
    if (!updates.has(refNumber)) updates.set(refNumber, { refNumber, source, replaces: false });
    updates.get(refNumber).replaces ||= !addedId;
  }
  const replacedIds = [...updates.values()].flatMap(({ refNumber, replaces }) => (replaces && caseIds.get(refNumber)) || []);
  const addedIds = entries.flatMap(({ refNumber, addedId }) => (updates.get(refNumber).replaces ? [] : addedId));
  const table = SOURCE_TABLES[ownerOf(source)];
  const [ofReplaced, added] = await Promise.all([recordsOfCases(table, replacedIds), table.findEach(addedIds)]);

  const texts = new Map([...caseIds.values()].map((id) => [id, []]));
  for (const record of [...ofReplaced, ...added.values()]) texts.get(caseIdOf(record))?.push(SEARCH_TEXTS[source](record));
  return [...updates.values()].map((update) => ({ ...update, words: indexWords(texts.get(caseIds.get(update.refNumber)) ?? []) }));
}

/** What entries of the backlog mean for the index: `{ refNumber, source, words, replaces }`, once for each case and source. */
export async function readUpdates(entries, sources = INDEXED_SOURCES) {
  if (entries.length === 0) return [];
  const caseIds = await caseIdsByReference(entries.map(({ refNumber }) => refNumber));
  const entriesOf = (source) => entries.filter((entry) => !entry.source || entry.source === ownerOf(source));
  return (await Promise.all(sources.map((source) => updatesOfSource(source, entriesOf(source), caseIds)))).flat();
}
