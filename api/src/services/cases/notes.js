import { randomUUID } from 'node:crypto';
import { diff } from '@teamcase/domain/activity';
import { invalidField } from '@teamcase/domain/errors';
import { mentionsIn } from '@teamcase/domain/mentions';
import { NOTE_ACTIONS, NOTE_LIMITS, noteErrors } from '@teamcase/domain/notes';
import { authorise, can } from '@teamcase/domain/permissions';
import * as z from 'zod';
import { now } from '../../db/scope.js';
import { Case } from '../../models/case.js';
import { Member } from '../../models/member.js';
import { Note, noteExtent, notesOfCase } from '../../models/note.js';
import { Task } from '../../models/task.js';
import { notifyOfMentions, notifyOfNote } from '../notifications/occasions.js';
import { moveToTrash } from '../trash/moveToTrash.js';
import { recordActivity } from './activity.js';
import { findRepeat, lockCase, lockCaseOf, requireVersion } from './caseAccess.js';
import { announce } from '../common/changes.js';
import { requireInCase } from '../common/lookUps.js';
import { cursorOf, cursorParts, readCursor, toPage } from '../common/paging.js';
import { timeWritten } from '../common/timeWritten.js';

const CURSOR = cursorOf(z.boolean(), cursorParts.count);
/** How much of a note the trash shows. */
const NAME_LENGTH = 200;

export const nameInTrash = ({ body }) => [...body].slice(0, NAME_LENGTH).join('');

const presentNote = (note) => ({ ...note, shared: note.sharedBy !== null, mentionedMemberIds: Object.keys(note.mentionedAs) });

/** A note's `mentionedAs`. Someone who left while the note waited on a device stays mentioned, and is not told. */
async function readMentions({ mentionedMemberIds = [], mentionedAs = {} }) {
  const members = await Member.findEach(mentionedMemberIds);
  if (mentionedMemberIds.some((id) => !members.has(id))) throw invalidField('mentionedMemberIds', 'Mention only people who are in your team.');
  return Object.fromEntries(mentionedMemberIds.map((id) => [id, mentionedAs[id] ?? members.get(id).displayName]));
}

// The log never quotes a note, so that one that is deleted for good leaves none of its text behind.
function logNote(member, { id, caseId }, type, payload) {
  recordActivity(member, caseId, type, { noteId: id, ...payload });
  announce({ type: 'note', id, caseId });
}

/** Every note of a case, the pinned one first and then from the newest. */
export const allNotes = async (caseId) => (await notesOfCase(caseId)).map(presentNote);

export const getNote = async (noteId) => presentNote(await Note.get(noteId));

export async function listNotes(caseId, { cursor, limit, taskId }) {
  const after = readCursor(cursor, CURSOR);
  const [, notes] = await Promise.all([Case.get(caseId), notesOfCase(caseId, { taskId, after, limit: limit + 1 })]);
  return toPage(notes.map(presentNote), limit, (note) => [note.pinned, note.ordinal]);
}

export async function createNote(member, caseId, { id = randomUUID(), taskId = null, body, writtenAt, ...mentions }) {
  const [caseRecord, earlier, { count, lastOrdinal }] = await Promise.all([lockCase(caseId), findRepeat(Note, id, caseId), noteExtent(caseId)]);
  if (earlier) return presentNote(earlier);
  authorise(member, 'addToCase', caseRecord);
  const task = await requireInCase(Task, 'taskId', taskId, caseId);
  if (count >= NOTE_LIMITS.perCase) throw noteErrors.tooManyNotes();

  const note = Note.insert({
    id,
    caseId,
    taskId,
    body,
    mentionedAs: await readMentions(mentions),
    ordinal: lastOrdinal + 1,
    createdBy: member.id,
    createdAt: now(),
    writtenAt: timeWritten(writtenAt),
  });
  logNote(member, note, 'note_added', task && { taskId, subject: task.title });
  notifyOfNote(member, note, [caseRecord.ownerMemberId, task?.assigneeMemberId]);
  return presentNote(note);
}

/** A name that the text already held still means the same member, even if someone else is called so now. */
function withAdded(kept, added) {
  const isFree = ([, name]) => !Object.values(kept).includes(name);
  return { ...Object.fromEntries(Object.entries(added).filter(isFree)), ...kept };
}

/** Outsiders only ever read words that were chosen for them, so anyone else's edit takes a note off the shared pages. */
function sharerAfter(member, caseRecord, note, { body, shared }) {
  if (shared === false) return null;
  if (shared) return member.id;
  const stillVouchedFor = body === note.body || (note.sharedBy === member.id && can(member, 'shareCase', caseRecord));
  return stillVouchedFor ? note.sharedBy : null;
}

/** The version counts changes to the text alone: pinning or sharing a note does not get in the way of its author's edit. */
export async function updateNote(member, noteId, { version, mentionedMemberIds, mentionedAs, ...asked }) {
  const [caseRecord, before] = await lockCaseOf(Note, noteId);
  for (const field of Object.keys(asked)) authorise(member, NOTE_ACTIONS[field], caseRecord, before);
  requireVersion(before, version, presentNote);

  const { shared, ...values } = asked;
  const { body = before.body } = values;
  const changes = diff(before, values);
  // Mentions change only with the text. Those that it still holds stay.
  const rewritten = changes.body && {
    mentionedAs: withAdded(mentionsIn(body, before.mentionedAs), await readMentions({ mentionedMemberIds, mentionedAs })),
    editedAt: now(),
    editedBy: member.id,
    version: before.version + 1,
  };
  if (changes.pinned) await Note.updateWhere({ pinned: false }, { where: { caseId: before.caseId, pinned: true } });
  const note = presentNote(
    Note.update(before, {
      ...values,
      ...rewritten,
      sharedBy: sharerAfter(member, caseRecord, before, { body, shared }),
    })
  );
  notifyOfMentions(member, note, before);
  if (changes.body) logNote(member, note, 'note_edited');
  if (changes.pinned) logNote(member, note, note.pinned ? 'note_pinned' : 'note_unpinned');
  if (note.shared !== presentNote(before).shared) logNote(member, note, note.shared ? 'note_shared' : 'note_unshared');
  return note;
}

export async function deleteNote(member, noteId) {
  const [caseRecord, note] = await lockCaseOf(Note, noteId);
  authorise(member, 'editNote', caseRecord, note);
  moveToTrash(member, 'note', [{ record: note, name: nameInTrash(note) }]);
  logNote(member, note, 'note_deleted');
  return presentNote(note);
}

/** A note that was pinned meanwhile stays the pinned one. */
export async function reviveNote(member, caseRecord, note) {
  const { caseId } = note;
  if ((await noteExtent(caseId)).count > NOTE_LIMITS.perCase) throw noteErrors.tooManyNotes();
  if ((await Note.count({ where: { caseId, pinned: true } })) > 1) Note.update(note, { pinned: false });
  logNote(member, note, 'note_restored');
}
