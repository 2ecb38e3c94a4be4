import { formatRefCode } from '@teamcase/domain/cases';
import { authorise, can } from '@teamcase/domain/permissions';
import { purgeCutOff, purgeTime } from '@teamcase/domain/trash';
import { inOrganisation } from '../../db/scope.js';
import { casesOfEntries, destroyEntries, locateEntriesBefore, setTrashed, trashedRecord, trashEntries, TrashEntry } from '../../models/trash.js';
import { reviveCase } from '../cases/caseRemoval.js';
import { reviveNote } from '../cases/notes.js';
import { cursorOf, cursorParts, readCursor, toPage } from '../common/paging.js';
import { discardFiles, reviveMedia } from '../media/removal.js';
import { reviveTask } from '../tasks/taskRemoval.js';
import { announceTrash } from './moveToTrash.js';

const CURSOR = cursorOf(cursorParts.time, cursorParts.id);

/** Entries that go in one transaction: few enough that other requests barely wait. */
const PURGE_BATCH = 100;

// Each gets `(member, caseRecord, record, entry)` once the record is visible again, and fits it into its case as that now stands.
const REVIVERS = { case: reviveCase, task: reviveTask, media: reviveMedia, note: reviveNote };

function presentEntry({ attached, ...entry }, cases) {
  const { id, refNumber, title, status } = cases.get(entry.caseId);
  return { ...entry, purgeAt: purgeTime(entry.deletedAt), case: { id, refCode: formatRefCode(refNumber), title, status } };
}

/** Admins see all of the trash, and others what they deleted themselves. */
export async function listTrash(member, { recordId, cursor, limit }) {
  const deletedBy = can(member, 'manageTrash') ? undefined : member.id;
  const entries = await trashEntries({ deletedBy, recordId, after: readCursor(cursor, CURSOR), limit: limit + 1 });
  const { data, nextCursor } = toPage(entries, limit, (entry) => [entry.deletedAt, entry.id]);
  const cases = await casesOfEntries(data);
  return { data: data.map((entry) => presentEntry(entry, cases)), nextCursor };
}

/** Locks an entry's case, and reads the entry as it then stands: `[cases, entry]`. */
async function lockEntry(entryId) {
  const cases = await casesOfEntries([await TrashEntry.get(entryId)], { lock: true });
  return [cases, await TrashEntry.get(entryId)];
}

export async function restoreFromTrash(member, entryId) {
  const [cases, entry] = await lockEntry(entryId);
  const { type, caseId } = entry;
  // An archived case is read-only: it can come back as a whole, but nothing can come back into it.
  authorise(member, 'restoreFromTrash', type === 'case' ? undefined : cases.get(caseId), entry);
  TrashEntry.remove(entryId);
  const record = await trashedRecord(entry);
  setTrashed(type, [record], false);
  await REVIVERS[type](member, cases.get(caseId), record, entry);
  announceTrash();
  return presentEntry(entry, cases);
}

/** Resolves to how many went. One that was restored while this waited for its case is passed over. */
async function purge(entries) {
  await casesOfEntries(entries, { lock: true });
  const { count, storageKeys } = await destroyEntries(entries.map(({ id }) => id));
  await discardFiles(storageKeys);
  announceTrash();
  return count;
}

export async function deleteForGood(member, entryId) {
  const [cases, entry] = await lockEntry(entryId);
  authorise(member, 'manageTrash');
  await purge([entry]);
  return presentEntry(entry, cases);
}

/** `until` keeps what was deleted after the admin last looked. */
export async function emptyTrash(asMember, { until }) {
  async function purgeSome(member) {
    authorise(member, 'manageTrash');
    return purge(await trashEntries({ until, limit: PURGE_BATCH }));
  }
  let count = 0;
  for (let purged; (purged = await asMember(purgeSome)) > 0;) count += purged;
  return { count };
}

export async function purgeOldTrash({ signal }) {
  while (!signal.aborted) {
    const due = await locateEntriesBefore(purgeCutOff(new Date()), PURGE_BATCH);
    if (due.length === 0) return;
    for (const orgId of new Set(due.map((entry) => entry.orgId))) {
      await inOrganisation(orgId, () => purge(due.filter((entry) => entry.orgId === orgId)));
    }
  }
}
