import { useEffect, useMemo, useReducer } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { CASE_COMPARATORS, CASE_STATUSES, isArchived, isMine } from '@teamcase/domain/cases';
import { itemsOf } from '@teamcase/domain/checklists';
import { matchCases, referenceIn, SEARCH_TEXTS } from '@teamcase/domain/search';
import { indexWords } from '@teamcase/domain/searchWords';
import { recordsOf } from '../services/sync/lists';
import { useMember } from './session';

/** The newest copy on the device of each case, from whichever list or screen fetched it: `{ record, fetchedAt }` by id. */
export function savedCaseCopies(queryClient) {
  const copies = new Map();
  const queries = queryClient.getQueryCache().findAll({ predicate: ({ meta }) => meta?.watches?.includes('case') });
  for (const { state } of queries.sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)) {
    for (const record of recordsOf(state.data).filter(({ refNumber }) => refNumber))
      copies.set(record.id, { record, fetchedAt: state.dataUpdatedAt });
  }
  for (const { meta, state } of queries) if (state.error?.status === 404) copies.delete(meta.caseId);
  return copies;
}

// Fetched data is replaced and never changed, so its words are worked out once.
const knownWords = new WeakMap();
function wordsOf(source, data) {
  const records = source === 'checklist' ? recordsOf(data).flatMap(itemsOf) : recordsOf(data);
  if (!knownWords.has(data)) knownWords.set(data, indexWords(records.map(SEARCH_TEXTS[source])));
  return knownWords.get(data);
}

function search(queryClient, cases, q) {
  const known = new Map(cases.map((record) => [record.id, { refNumber: record.refNumber, words: { case: wordsOf('case', record) } }]));
  for (const { meta, state } of queryClient.getQueryCache().getAll()) {
    // The first type of change that a case's query watches.
    const source = meta?.watches?.[0];
    const words = known.get(meta?.caseId)?.words;
    if (words && source !== 'case' && SEARCH_TEXTS[source] && state.data) words[source] = wordsOf(source, state.data).concat(words[source] ?? []);
  }
  const matches = matchCases(q, [...known.values()]);
  return cases.map((record, index) => ({ ...record, matchedIn: matches[index] })).filter(({ matchedIn }) => matchedIn);
}

const withoutMatch = (record) => (record.matchedIn ? { ...record, matchedIn: undefined } : record);

/** The server's filters, search and order, over the cases saved on the device. */
export function filterSavedCases(queryClient, member, { status, mine, q, sort = 'updated' }) {
  const saved = [...savedCaseCopies(queryClient).values()].map(({ record }) => record);
  const scoped = mine ? saved.filter((record) => isMine(member, record)) : saved;
  const found = q?.trim() ? search(queryClient, scoped, q) : scoped.map(withoutMatch);
  const refNumber = q && referenceIn(q);
  return {
    cases: found
      .filter((record) => (status ? record.status === status : !isArchived(record)))
      .sort((a, b) => (b.refNumber === refNumber) - (a.refNumber === refNumber) || CASE_COMPARATORS[sort](a, b)),
    counts: Object.fromEntries(CASE_STATUSES.map((name) => [name, found.filter((record) => record.status === name).length])),
  };
}

const isRestoration = ({ type, query, action }) => (type === 'added' || action?.type === 'setState') && query.state.data;

/** A number that grows as saved reads arrive: after a cold start most come a moment after the first screen. */
function useRestorations(enabled) {
  const queryClient = useQueryClient();
  const [restorations, noteRestoration] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    if (!enabled) return undefined;
    // Some may have arrived since this screen was drawn.
    noteRestoration();
    return queryClient.getQueryCache().subscribe((event) => isRestoration(event) && noteRestoration());
  }, [queryClient, enabled]);
  return restorations;
}

/** The newest copy of a case that any list has, if one has. With `waiting`, it looks again as saved reads arrive. */
export function useListedCase(caseId, waiting) {
  const queryClient = useQueryClient();
  const restorations = useRestorations(waiting);
  return useMemo(() => ({ restorations, ...savedCaseCopies(queryClient).get(caseId) }), [queryClient, caseId, restorations]).record;
}

/** `{ cases, counts }` for the list while offline; null while not `enabled`. */
export function useSavedCases({ status, mine, q, sort }, enabled = true) {
  const queryClient = useQueryClient();
  const member = useMember();
  const restorations = useRestorations(enabled);
  return useMemo(
    () => (enabled ? { ...filterSavedCases(queryClient, member, { status, mine, q, sort }), restorations } : null),
    [queryClient, member, status, mine, q, sort, enabled, restorations]
  );
}
