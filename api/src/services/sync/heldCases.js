import { SYNC_LIMITS } from '@teamcase/domain/sync';
import { asSystem, inOrganisation } from '../../db/scope.js';
import { cachedCases, Case, readTally } from '../../models/case.js';
import { openCaseIdsOf, revisionsOf } from '../../models/caseRevision.js';
import { standingSessions } from '../../models/standingSessions.js';
import { presentCase } from '../cases/caseAccess.js';

const withRevisions = (cases, revisions) => cases.map((record) => ({ ...presentCase(record), revision: revisions.get(record.id) }));

/** A member's open cases and those named in `also`, each with its revision, in the order of their references. */
export async function listHeldCases(member, { also = [] }) {
  const ids = [...(await openCaseIdsOf(member.id, SYNC_LIMITS.myOpenCases)), ...also];
  const [cases, revisions] = await Promise.all([cachedCases(ids), revisionsOf(ids)]);
  return withRevisions(cases, revisions).sort((a, b) => a.refNumber - b.refNumber);
}

/** What a live message shows of some cases, read once for all devices, and `mayHear(caller)`, which says whose access still stands. */
export const readChangedCases = (orgId, caseIds, callers) =>
  inOrganisation(orgId, async () => {
    // Revisions first: a write may commit between the two, and an old record must not go out under the new revision.
    const [revisions, cases, counts] = await Promise.all([revisionsOf(caseIds), Case.findEach(caseIds), readTally()]);
    const sessionIds = callers.map(({ sessionId }) => sessionId);
    const standing = await asSystem(() => standingSessions(orgId, sessionIds));
    return { cases: withRevisions([...cases.values()], revisions), counts, mayHear: ({ sessionId }) => standing.has(sessionId) };
  });
