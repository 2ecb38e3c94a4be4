import { randomUUID } from 'node:crypto';
import { currentScope, now } from '../../db/scope.js';
import { setTrashed, TrashEntry } from '../../models/trash.js';
import { announce } from '../common/changes.js';

export const announceTrash = () => announce({ type: 'trash', id: currentScope().orgId });

/**
 * Takes records of one type, in locked cases, out of everyone's sight. Each of `entries` is `{ record, name, attached? }`, where
 * `name` is what the trash calls it. Nothing can read or change them afterwards, so whatever needs to must come first.
 */
export function moveToTrash(member, type, entries) {
  const records = entries.map(({ record }) => record);
  setTrashed(type, records, true);
  // Only now, or a case would take its own entry along.
  for (const { record, ...entry } of entries) {
    const subject = { type, recordId: record.id, caseId: record.caseId ?? record.id };
    TrashEntry.insert({ ...entry, ...subject, id: randomUUID(), deletedBy: member.id, deletedAt: now() });
  }
  announceTrash();
}
