// A mention is shown under its member's present name, but the note's text holds the name as it was typed.
import { noteText } from '@teamcase/domain/mentions';
import { seeingTrash } from '../../db/scope.js';
import { Case, CASE_LOCK } from '../../models/case.js';
import { Note, notesAfter } from '../../models/note.js';
import { trashEntriesOf, TrashEntry } from '../../models/trash.js';
import { announce } from '../common/changes.js';
import { announceTrash } from '../trash/moveToTrash.js';
import { nameInTrash } from './notes.js';

const NOTES_AT_ONCE = 1000;

async function renameIn({ id, caseId }, memberId, name) {
  await seeingTrash(() => Case.find(caseId, { lock: CASE_LOCK }));
  const before = await seeingTrash(() => Note.find(id));
  if (!before?.mentionedAs[memberId]) return;
  const body = noteText(before, (mentionedId) => mentionedId === memberId && name);
  const note = seeingTrash(() =>
    Note.update(before, { body, mentionedAs: { ...before.mentionedAs, [memberId]: name }, version: before.version + 1 })
  );
  announce({ type: 'note', id, caseId });
  for (const entry of await seeingTrash(() => trashEntriesOf(note))) {
    seeingTrash(() => TrashEntry.update(entry, { name: nameInTrash(note) }));
    announceTrash();
  }
}

/** Writes `name` over each mention of a member, in the trash too. Mentions are sealed, so it reads all of the organisation's notes. */
export async function renameMentions(memberId, name) {
  let notes = [];
  do {
    notes = await notesAfter(notes.at(-1)?.id, NOTES_AT_ONCE);
    for (const note of notes) if (note.mentionedAs[memberId]) await renameIn(note, memberId, name);
  } while (notes.length === NOTES_AT_ONCE);
}
