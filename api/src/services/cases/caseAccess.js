// What every service that works inside a case needs. All writes to a case or its contents lock the case first, so they happen one at a
// time, and a permission or version that was checked still holds at the commit.
import { formatRefCode } from '@teamcase/domain/cases';
import { errors } from '@teamcase/domain/errors';
import { currentScope } from '../../db/scope.js';
import { Case } from '../../models/case.js';
import { withExtras } from '../../http/replyJson.js';
import { signAddress } from '../common/signedAddresses.js';

const LOCK = 'NO KEY UPDATE';

export const lockCase = (caseId) => Case.get(caseId, { lock: LOCK });

/** Locks the case that a record belongs to, and reads the record as it then stands: `[caseRecord, record]`. */
export async function lockCaseOf(table, id) {
  const [[caseRecord], record] = await Promise.all([
    Case.select(`id = (SELECT "caseId" FROM ${table.name} WHERE "orgId" = $1 AND id = $2) FOR ${LOCK}`, [id]),
    table.get(id),
  ]);
  if (!caseRecord) throw errors.notFound();
  return [caseRecord, record];
}

/** Locks the cases of several records. Everyone does so in the same order, so that two who want the same cases cannot deadlock. */
export const lockCasesOf = (table, ids) =>
  Case.select(`id = ANY(ARRAY(SELECT "caseId" FROM ${table.name} WHERE "orgId" = $1 AND id = ANY($2))) ORDER BY id FOR ${LOCK}`, [ids]);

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

/** The case with what a reply shows beside its columns. `matchedIn` is for search results. */
export function presentCase(caseRecord, matchedIn) {
  const { refNumber, coverMediaId: mediaId } = caseRecord;
  const cover = mediaId && currentScope().member ? { mediaId, thumbnailUrl: signAddress(`/files/${mediaId}/thumbnail`).url } : null;
  return withExtras(caseRecord, { refCode: formatRefCode(refNumber), cover, matchedIn });
}
