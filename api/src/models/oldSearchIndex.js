// The search index that 1.0.0 stored: keyed hashes of word beginnings. After an upgrade it keeps each case findable until that has been
// indexed anew. Nothing is added to it.
import { fold } from '@teamcase/domain/typedText';
import { currentScope, query, write } from '../db/scope.js';
import { ownRows, sql } from '../db/sql.js';

// It kept apart these letters and digits, which `fold` now makes one.
const ONCE_DISTINCT = /[\u3041-\u3096کیىةہەٱ]|\p{Nd}/gu;

/** A function from a term of the search `typed` to `{ refNumber, source }` of what holds it. */
export function oldIndexFor(typed) {
  const asTyped = new Map((typed.match(ONCE_DISTINCT) ?? []).map((letter) => [fold(letter), letter]));
  const holders = (term) =>
    query(sql`
      SELECT "refNumber", source FROM entries_with_term(${currentScope().keyring.hashTerm(term)}) entry,
        LATERAL (SELECT "refNumber" FROM cases WHERE ${ownRows()} AND id = entry."caseId" OFFSET 0) visible`);
  return async (term) => {
    const spellings = new Set([term, [...term].map((letter) => asTyped.get(letter) ?? letter).join('')]);
    return (await Promise.all([...spellings].map(holders))).flat();
  };
}

export const removeOldEntries = (refNumbers) =>
  write(sql`
    DELETE FROM search_entries
    WHERE ${ownRows()} AND "caseId" = ANY(ARRAY(SELECT id FROM cases WHERE ${ownRows()} AND "refNumber" = ANY(${refNumbers})))`);
