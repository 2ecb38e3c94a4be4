// The one way to write a statement. Whatever stands in `${…}` is bound as a value, unless it is itself a piece of `sql`. Statements are
// prepared by their text, so `raw` is only for names from the code, and a list is passed as one array: `id = ANY(${ids})`.
import sql, { empty, join, raw } from 'sql-template-tag';
import { currentScope } from './scope.js';

export { empty, join, raw, sql };

export const currentOrg = () => currentScope().orgId;

/** Limits a statement to the scope's organisation. Row-level security does so too, but the indexes need it said. */
export const ownRows = () => sql`"orgId" = ${currentOrg()}`;

export const ofCase = (caseId) => sql`${ownRows()} AND "caseId" = ${caseId}`;

/** Joins with AND those conditions that are not false, null or undefined. */
export function all(...conditions) {
  const wanted = conditions.filter(Boolean);
  return wanted.length > 0 ? join(wanted, ' AND ') : raw('true');
}
