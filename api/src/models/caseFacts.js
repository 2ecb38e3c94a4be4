// What a case's row says in the clear about its sealed contents, so that SQL can filter on it: its site, its findings and its closing.
import { findingOf } from '@teamcase/domain/checklists';
import { siteSpelling } from '@teamcase/domain/sites';
import { currentScope, query, write } from '../db/scope.js';
import { ownRows, raw, sql } from '../db/sql.js';
import { ActivityEntry } from './activityEntry.js';
import { Case, CASE_LOCK } from './case.js';

/** Null for a case without a location. */
export function siteIdOf(locationText) {
  const spelling = siteSpelling(locationText);
  return spelling ? currentScope().keyring.hash('site', spelling).slice(0, 22) : null;
}

/** Follows a write to a checklist item. The count of a case whose facts are pending starts at 0, whatever it holds. */
export function shiftFindings(before, after) {
  const shift = Number(Boolean(findingOf(after))) - Number(Boolean(before && findingOf(before)));
  if (shift) write(sql`UPDATE cases SET "findingCount" = greatest(0, "findingCount" + ${shift}) WHERE ${ownRows()} AND id = ${after.caseId}`);
}

/** It looks at every organisation, so it needs the system's scope. */
export const organisationsWithFactsPending = async () =>
  (await query(sql`SELECT DISTINCT "orgId" FROM cases WHERE "factsPending" AND trashed IS NULL`)).map(({ orgId }) => orgId);

/** Locks the newest `most` of them. */
export const lockCasesWithFactsPending = (most) =>
  Case.where(sql`
    id = ANY(ARRAY(SELECT id FROM cases WHERE ${ownRows()} AND "factsPending" ORDER BY "refNumber" DESC LIMIT ${most}))
    ORDER BY id FOR ${raw(CASE_LOCK)}`);

/** Oldest first. */
export const statusChangesOf = (caseIds) => ActivityEntry.where(sql`"caseId" = ANY(${caseIds}) AND type = 'status_changed' ORDER BY ordinal`);

/** Stores each `{ id, closedAt, findingCount, siteId }` of locked cases. */
export const storeFacts = (facts) =>
  write(sql`
    UPDATE cases c SET "closedAt" = f."closedAt", "findingCount" = f."findingCount", "siteId" = f."siteId", "factsPending" = false, revision = DEFAULT
    FROM json_to_recordset(${JSON.stringify(facts)}) AS f (id uuid, "closedAt" timestamptz, "findingCount" integer, "siteId" text)
    WHERE ${ownRows()} AND c.id = f.id AND c.id = ANY(${facts.map(({ id }) => id)})`);
