import { randomUUID } from 'node:crypto';
import { now } from '../../db/scope.js';
import { activityOfCase, appendActivity } from '../../models/activityEntry.js';
import { Case, touchCase } from '../../models/case.js';
import { announce } from '../common/changes.js';
import { cursorOf, cursorParts, readCursor, toPage } from '../common/paging.js';

const CURSOR = cursorOf(cursorParts.count);

/**
 * Logs what a member did in a locked case, moves its `updatedAt`, and tells other devices. `domain/activity.js` lists the types. For work
 * that is done in someone's name, give `member` a `via`: 'import' or 'schedule'.
 */
export function recordActivity(member, caseId, type, payload = {}) {
  appendActivity({ id: randomUUID(), caseId, actorMemberId: member.id, via: member.via, type, payload, at: now() });
  touchCase(caseId);
  announce({ type: 'case', id: caseId, caseId });
  announce({ type: 'activity', id: caseId, caseId });
}

/**
 * Logs an edit. A field named in `ownTypes` gets an entry of that type, such as `status_changed`; the other fields share one entry
 * of `restType`.
 */
export function recordChanges(member, caseId, changes, { ownTypes, restType, payload }) {
  const rest = Object.entries(changes).filter(([field]) => !ownTypes[field]);
  if (rest.length > 0) recordActivity(member, caseId, restType, { ...payload, changes: Object.fromEntries(rest) });
  for (const [field, type] of Object.entries(ownTypes)) {
    if (changes[field]) recordActivity(member, caseId, type, { ...payload, changes: { [field]: changes[field] } });
  }
}

export async function listActivity(caseId, { cursor, limit }) {
  const [before] = readCursor(cursor, CURSOR) ?? [];
  const [, entries] = await Promise.all([Case.get(caseId), activityOfCase(caseId, { before, limit: limit + 1 })]);
  return toPage(entries, limit, (entry) => [entry.ordinal]);
}
