import { indexTerms, queryTerms } from '@teamcase/domain/search';
import { currentScope, query, queryColumn, write } from '../db/scope.js';
import { markTerms } from './case.js';

/** Makes a case findable by the `texts` of one thing in it. `source` is a key of the domain's MATCH_LABELS. */
export function indexForSearch(caseId, source, sourceId, texts) {
  const { orgId, keyring } = currentScope();
  const terms = [...indexTerms(texts)].map(keyring.hashTerm);
  write(
    `INSERT INTO search_entries ("orgId", "caseId", source, "sourceId", terms) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT ("caseId", "orgId", source, "sourceId") DO UPDATE SET terms = excluded.terms`,
    [orgId, caseId, source, sourceId, `{${terms}}`]
  );
  markTerms(caseId, terms);
}

export const removeFromSearch = (caseId, source, sourceId) =>
  write('DELETE FROM search_entries WHERE "orgId" = $1 AND "caseId" = $2 AND source = $3 AND "sourceId" = $4', [
    currentScope().orgId,
    caseId,
    source,
    sourceId,
  ]);

export const hashedQueryTerms = (typed) => queryTerms(typed).map(currentScope().keyring.hashTerm);

/** The cases that hold a term. A case can come more than once. */
export const casesWithTerm = (term) => queryColumn('SELECT id FROM cases_with_term($1) id', [term]);

/** For each of these cases, the sources that hold any of the terms. */
export async function matchedSources(cases, terms) {
  const rows = await query(
    `SELECT "caseId", string_agg(DISTINCT source, ',') AS sources FROM search_entries
     WHERE "orgId" = $1 AND "caseId" = ANY($2) AND terms && $3::bigint[] GROUP BY "caseId"`,
    [currentScope().orgId, cases.map(({ id }) => id), terms]
  );
  return new Map(rows.map(({ caseId, sources }) => [caseId, sources.split(',')]));
}
