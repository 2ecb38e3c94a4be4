// A site has no table: it is the cases that share a "siteId".
import { CASE_COMPARATORS } from '@teamcase/domain/cases';
import { SITE_LIMITS } from '@teamcase/domain/sites';
import { ownRows, sql } from '../db/sql.js';
import { Case } from './case.js';
import { Note } from './note.js';
import { earlierAtSite, LAST_FEW } from './siteOrder.js';

export const casesBefore = (caseRecord) => Case.cachedWhere(earlierAtSite(caseRecord));

export const lastCasesAt = (siteId) => Case.cachedWhere(sql`"siteId" = ${siteId} ${LAST_FEW}`);

export const pinnedNotesOf = (caseIds) => Note.where(sql`"caseId" = ANY(${caseIds}) AND pinned`);

/** The cases with these references, newest first. With `oneForEachSite`, the others at a site are not fetched. */
export async function casesAmong(refNumbers, { oneForEachSite }) {
  const chosen = sql`(SELECT id, "siteId", "refNumber" FROM cases WHERE ${ownRows()} AND "refNumber" = ANY(${`{${refNumbers}}`}) OFFSET 0) chosen`;
  const newest = sql`(SELECT DISTINCT ON ("siteId") id, "refNumber" FROM ${chosen} ORDER BY "siteId", "refNumber" DESC) newest`;
  const ids = oneForEachSite
    ? sql`SELECT id FROM ${newest} ORDER BY "refNumber" DESC LIMIT ${SITE_LIMITS.suggestions}`
    : sql`SELECT id FROM ${chosen}`;
  // With an ORDER BY, the planner could walk every reference to find these few.
  return (await Case.cachedWhere(sql`id = ANY(ARRAY(${ids}))`)).toSorted(CASE_COMPARATORS.created);
}
