import { QueryObserver } from '@tanstack/react-query';
import { CASE_COMPARATORS, CASE_STATUSES } from '@teamcase/domain/cases';
import { itemsOf } from '@teamcase/domain/checklists';
import { holdsSearch, matchCases, referenceIn, SEARCH_TEXTS } from '@teamcase/domain/search';
import { indexWords } from '@teamcase/domain/searchWords';
import { SITE_LIMITS, siteSpelling, suggestionOf, withDistinct } from '@teamcase/domain/sites';
import { caseCopies, passesFilters } from './caseLists';
import { recordsOf } from './lists';
import { readOptions } from './readOptions';
import { READS } from './reads';
import { savedReadsOf } from './savedReads';

/** Opens the saved parts of every case that hold text, and keeps them open until the returned function is called. */
export function openSearchableParts(queryClient) {
  const saved = savedReadsOf(queryClient);
  const opening = saved.listsOpened.then(() => {
    const parts = [...saved.cases().values()].flatMap(({ entries }) => entries.filter(({ name }) => READS[name].search));
    return parts.map(({ name, caseId }) => {
      const observer = new QueryObserver(queryClient, { ...readOptions(name, caseId), enabled: false });
      saved.open(observer.getCurrentQuery());
      return observer.subscribe(() => {});
    });
  });
  return () => void opening.then((releases) => releases.forEach((release) => release()));
}

// Fetched data is replaced and never changed, so its words are worked out once.
const knownWords = new WeakMap();
function wordsOf(source, data) {
  const records = () => (source === 'checklist' ? itemsOf(data) : recordsOf(data));
  if (!knownWords.has(data)) knownWords.set(data, indexWords(records().map(SEARCH_TEXTS[source])));
  return knownWords.get(data);
}

function search(queryClient, cases, q) {
  const known = new Map(cases.map((record) => [record.id, { refNumber: record.refNumber, words: { case: wordsOf('case', record) } }]));
  for (const { meta, state } of queryClient.getQueryCache().getAll()) {
    const source = READS[meta?.read]?.search;
    const words = known.get(meta?.caseId)?.words;
    if (words && source && state.data) words[source] = wordsOf(source, state.data);
  }
  const matches = matchCases(q, [...known.values()]);
  return cases.map((record, index) => ({ ...record, matchedIn: matches[index] })).filter(({ matchedIn }) => matchedIn);
}

const withoutMatch = (record) => (record.matchedIn ? { ...record, matchedIn: undefined } : record);

/** The server's filters, search and order, over the cases saved on the device. */
export function filterSavedCases(queryClient, member, { q, sort = 'updated', ...filters }) {
  const inAnyStatus = (record) => passesFilters(member, record, { ...filters, status: record.status });
  const scoped = [...caseCopies(queryClient).values()].filter(inAnyStatus);
  const found = q?.trim() ? search(queryClient, scoped, q) : scoped.map(withoutMatch);
  const refNumber = q && referenceIn(q);
  return {
    cases: found
      .filter((record) => passesFilters(member, record, filters))
      .sort((a, b) => (b.refNumber === refNumber) - (a.refNumber === refNumber) || CASE_COMPARATORS[sort](a, b)),
    counts: Object.fromEntries(CASE_STATUSES.map((name) => [name, found.filter((record) => record.status === name).length])),
  };
}

/** The server's suggestions for a field, from the cases saved on the device. */
export function suggestSaved(queryClient, field, q) {
  const cases = [...caseCopies(queryClient).values()].sort(CASE_COMPARATORS.created);
  const found = withDistinct(field, cases).filter((record) => holdsSearch(indexWords([SEARCH_TEXTS[field](record)]), q));
  const withSameValue = (record) => cases.filter((other) => siteSpelling(other[field]) === siteSpelling(record[field]));
  return found.slice(0, SITE_LIMITS.suggestions).map(withSameValue).map(suggestionOf);
}
