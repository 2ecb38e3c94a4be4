// What the search index has yet to take in: see the table's migration. Writers only add rows, so they never wait for each other.
import { isDeepStrictEqual } from 'node:util';
import { NO_TEXTS, SEARCH_TEXTS } from '@teamcase/domain/search';
import { query, write } from '../db/scope.js';
import { currentOrg, ownRows, raw, sql } from '../db/sql.js';

const ENTRY = raw('changed, "refNumber", source, "addedId"');

export const caseIdOf = (record) => record.caseId ?? record.id;

/**
 * Tells search of a write to a record of one of the domain's `SOURCES`, in a case that is visible. Its table calls it on `insert` and
 * `update`. There is no `before` for a record that is new or restored, and no `after` for one that is deleted.
 */
export function updateSearch(source, before, after) {
  const [was, is] = [before, after].map((record) => (record ? SEARCH_TEXTS[source](record) : NO_TEXTS));
  // A text that moves from a case's location to its reference is found as before, but suggested differently.
  if (isDeepStrictEqual(was, is) && before?.locationText === after?.locationText) return;
  write(sql`
    INSERT INTO search_backlog ("orgId", ${ENTRY})
    SELECT "orgId", true, "refNumber", ${source}, ${isDeepStrictEqual(was, NO_TEXTS) ? after.id : null}
    FROM cases WHERE ${ownRows()} AND id = ${caseIdOf(before ?? after)}`);
}

/** A table's `onWrite`. */
export const searchedAs = (source) => (before, after) => updateSearch(source, before, after);

/** Tells search that whole cases were deleted or restored, or were stored in bulk. */
export const updateSearchOfCases = (refNumbers) =>
  write(sql`INSERT INTO search_backlog ("orgId", changed, "refNumber") SELECT ${currentOrg()}, true, unnest(${refNumbers}::int[])`);

/** The entries for text that has changed, and the highest of the others if there are any. */
export const readBacklog = () =>
  query(sql`
    SELECT ${ENTRY} FROM search_backlog WHERE ${ownRows()} AND changed = true
    UNION (SELECT ${ENTRY} FROM search_backlog WHERE ${ownRows()} AND changed = false ORDER BY "refNumber" DESC LIMIT 1)`);

/** The next `most` different `{ changed, refNumber }` that follow `after`: changes first, then the newest cases. */
export const nextInBacklog = (most, after = { changed: true, refNumber: 2 ** 31 - 1 }) =>
  query(sql`
    SELECT DISTINCT changed, "refNumber" FROM search_backlog WHERE ${ownRows()} AND (changed, "refNumber") < (${after.changed}, ${after.refNumber})
    ORDER BY changed DESC, "refNumber" DESC LIMIT ${most}`);

/** Removes and returns every entry of these cases. */
export const takeFromBacklog = (refNumbers) =>
  query(sql`DELETE FROM search_backlog WHERE ${ownRows()} AND changed IN (false, true) AND "refNumber" = ANY(${refNumbers}) RETURNING ${ENTRY}`);

/** It looks at every organisation, so it needs the system's scope. */
export const organisationsWithBacklog = async () => (await query(sql`SELECT DISTINCT "orgId" FROM search_backlog`)).map(({ orgId }) => orgId);

/** A Map of those cases that are visible. */
export async function caseIdsByReference(refNumbers) {
  const rows = await query(sql`SELECT "refNumber", id FROM cases WHERE ${ownRows()} AND "refNumber" = ANY(${refNumbers})`);
  return new Map(rows.map(({ refNumber, id }) => [refNumber, id]));
}

export const recordsOfCases = (table, caseIds) =>
  caseIds.length > 0 ? table.where(sql`${raw(table.name === 'cases' ? 'id' : '"caseId"')} = ANY(${caseIds})`) : [];
