// What every service that works inside a case needs. All writes to a case or its contents lock the case first, so they happen one at a
// time, and a permission or version that was checked still holds at the commit.
import { formatRefCode } from '@teamcase/domain/cases';
import { errors } from '@teamcase/domain/errors';
import { Case, CASE_LOCK, lockParentCase } from '../../models/case.js';
import { signAddress } from '../common/signedAddresses.js';

export const lockCase = (caseId) => Case.get(caseId, { lock: CASE_LOCK });

/** Locks the case that a record belongs to, and reads the record as it then stands: `[caseRecord, record]`. */
export async function lockCaseOf(table, id) {
  const [caseRecord, record] = await Promise.all([lockParentCase(table, id), table.get(id)]);
  if (!caseRecord) throw errors.notFound();
  return [caseRecord, record];
}

/** The record that an earlier try of this create made, if the client sent an `id`. Call it once the case is locked. */
export async function findRepeat(table, id, caseId) {
  const earlier = id && (await table.find(id));
  if (earlier && earlier.caseId !== caseId) throw errors.idInUse();
  return earlier;
}

/** Refuses an edit that was made from an older version. `present` shapes the record for the reply. */
export function requireVersion(record, version, present = (value) => value) {
  if (record.version !== version) throw errors.versionConflict({ current: present(record) });
}

/** What a reply shows of a case beside its columns. `matchedIn` is for search results. */
export function extrasOfCase({ refNumber, coverMediaId: mediaId }, matchedIn) {
  const cover = mediaId ? { mediaId, thumbnailUrl: signAddress(`/files/${mediaId}/thumbnail`).url } : null;
  return { refCode: formatRefCode(refNumber), cover, matchedIn };
}

export const presentCase = (caseRecord) => ({ ...caseRecord, ...extrasOfCase(caseRecord) });
