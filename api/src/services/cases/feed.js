import { formatRefCode } from '@teamcase/domain/cases';
import { activityOfTeam, stillShown } from '../../models/activityEntry.js';
import { cachedCases } from '../../models/case.js';
import { MediaItem } from '../../models/mediaItem.js';
import { Member } from '../../models/member.js';
import { Note } from '../../models/note.js';
import { Task } from '../../models/task.js';
import { cursorOf, cursorParts, readCursor, toPage } from '../common/paging.js';

const CURSOR = cursorOf(cursorParts.time, cursorParts.id, cursorParts.count);

/** An entry's payload without a word of any record that has since been deleted, or null if nothing is left to say. */
function payloadToShow({ type, payload }, { mediaKinds, notes, tasks }) {
  const { mediaId, noteId, taskId } = payload;
  const taskIsGone = taskId && !tasks.has(taskId);
  if (mediaKinds.has(mediaId)) return { ...payload, kind: mediaKinds.get(mediaId) };
  if (notes.has(noteId)) return taskIsGone ? { noteId } : payload;
  if (!mediaId && !noteId && !taskIsGone) return payload;
  return type.endsWith('_deleted') ? {} : null;
}

/** What the team did, across cases. A page is short of `limit` by the entries about deleted records. */
export async function listFeed({ member: actorMemberId, cursor, limit }) {
  const after = readCursor(cursor, CURSOR);
  const [entries] = await Promise.all([activityOfTeam({ actorMemberId, after, limit: limit + 1 }), actorMemberId && Member.get(actorMemberId)]);
  const { data, nextCursor } = toPage(entries, limit, (entry) => [entry.at, entry.caseId, entry.ordinal]);
  const idsOf = (field) => data.flatMap(({ payload }) => payload[field] ?? []);
  const [cases, mediaKinds, notes, tasks] = await Promise.all([
    cachedCases(data.map(({ caseId }) => caseId)),
    stillShown(MediaItem, idsOf('mediaId'), 'kind'),
    stillShown(Note, idsOf('noteId')),
    stillShown(Task, idsOf('taskId')),
  ]);
  const named = new Map(cases.map(({ id, refNumber, title }) => [id, { id, refCode: formatRefCode(refNumber), title }]));
  const shown = data.map((entry) => ({ ...entry, payload: payloadToShow(entry, { mediaKinds, notes, tasks }), case: named.get(entry.caseId) }));
  return { data: shown.filter(({ payload }) => payload), nextCursor };
}
