// A case's revision is drawn anew by any change within it, so a device can tell from one number whether what it holds is current.
import { createRequire } from 'node:module';
import { OPEN_CASE_STATUSES } from '@teamcase/domain/cases';
import { beforeCommit, query, write } from '../db/scope.js';
import { ownRows, sql } from '../db/sql.js';
import { earlierAtSite } from './siteOrder.js';

// Another release may show the same case with other fields.
const { version } = createRequire(import.meta.url)('../../../package.json');
const present = (revision) => `${revision.toString(36)}-${version}`;

function reviseDue({ due, revised }) {
  const ids = [...due].filter((id) => !revised.has(id));
  if (ids.length > 0) write(sql`UPDATE cases SET revision = DEFAULT WHERE ${ownRows()} AND id = ANY(${ids})`);
}

function owed() {
  const notes = beforeCommit('revisions', reviseDue);
  notes.due ??= new Set();
  notes.revised ??= new Set();
  return notes;
}

/** Gives a locked case a new revision at the commit. However many cases there are, they share one statement. */
export const reviseCase = (caseId) => owed().due.add(caseId);

/** Says that another statement of this transaction sets `revision = DEFAULT`. */
export const noteRevised = (caseId) => owed().revised.add(caseId);

const OUTER_CASE = { siteId: sql`c."siteId"`, createdAt: sql`c."createdAt"`, refNumber: sql`c."refNumber"` };

/** A Map by id, of those that exist. A case shows the earlier ones at its site, so their revisions count towards its own. */
export async function revisionsOf(caseIds) {
  const earlier = sql`SELECT revision FROM cases WHERE ${ownRows()} AND ${earlierAtSite(OUTER_CASE)}`;
  const rows = await query(sql`
    SELECT id, revision # (SELECT coalesce(bit_xor(revision), 0) FROM (${earlier}) earlier) AS revision
    FROM cases c WHERE ${ownRows()} AND id = ANY(${`{${caseIds}}`})`);
  return new Map(rows.map(({ id, revision }) => [id, present(revision)]));
}

/** The ids of the open cases that a member owns or holds an open task in, the last changed first. */
export async function openCaseIdsOf(memberId, limit) {
  const rows = await query(sql`
    SELECT id FROM (
      SELECT id, "updatedAt" FROM cases WHERE ${ownRows()} AND "ownerMemberId" = ${memberId} AND status = ANY(${OPEN_CASE_STATUSES})
      UNION
      SELECT id, "updatedAt" FROM cases WHERE ${ownRows()} AND status = ANY(${OPEN_CASE_STATUSES})
        AND id = ANY(ARRAY(SELECT "caseId" FROM tasks WHERE ${ownRows()} AND pending AND "assigneeMemberId" = ${memberId}))
    ) mine ORDER BY "updatedAt" DESC, id LIMIT ${limit}`);
  return rows.map(({ id }) => id);
}
