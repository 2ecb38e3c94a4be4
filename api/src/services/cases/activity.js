import { randomUUID } from 'node:crypto';
import { activityOfCase, appendActivity } from '../../models/activityEntry.js';
import { Case, touchCase } from '../../models/case.js';
import { announce } from '../common/changes.js';
import { cursorOf, cursorParts, readCursor, toPage } from '../common/paging.js';

const CURSOR = cursorOf(cursorParts.count);

/**
 * Logs what a member did in a locked case, each `{ type, payload? }`, moves its `updatedAt`, and tells other devices. `domain/activity.js` lists the types. For work
 * that is done in someone's name, give `member` a `via`: 'import' or 'schedule'.
 */
export function recordActivities(member, caseId, entries) {
  if (entries.length === 0) return;
  appendActivity(
    caseId,
    entries.map(({ type, payload = {} }) => ({ id: randomUUID(), actorMemberId: member.id, via: member.via, type, payload }))
  );
  touchCase(caseId);
  announce({ type: 'case', id: caseId, caseId });
  announce({ type: 'activity', id: caseId, caseId });
}

export const recordActivity = (member, caseId, type, payload) => recordActivities(member, caseId, [{ type, payload }]);

/** An edit's entries. A field named in `ownTypes` gets one of that type, such as `status_changed`; the others share one of `restType`. */
export function entriesOfEdit(changes, { ownTypes, restType }, about) {
  const entryOf = (type, fields) => ({ type, payload: { changes: Object.fromEntries(fields.map((field) => [field, changes[field]])), ...about } });
  const rest = Object.keys(changes).filter((field) => !ownTypes[field]);
  const own = Object.keys(ownTypes).filter((field) => changes[field]);
  return [...(rest.length > 0 ? [entryOf(restType, rest)] : []), ...own.map((field) => entryOf(ownTypes[field], [field]))];
}

export async function listActivity(caseId, { cursor, limit }) {
  const [before] = readCursor(cursor, CURSOR) ?? [];
  const [, entries] = await Promise.all([Case.get(caseId), activityOfCase(caseId, { before, limit: limit + 1 })]);
  return toPage(entries, limit, (entry) => [entry.ordinal]);
}
