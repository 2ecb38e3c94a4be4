import { keepPreviousData } from '@tanstack/react-query';
import { useOnline } from './connection';
import { useWithUnsent } from './outbox';
import { useListedCase, useSavedCases } from './savedCases';
import { usePagedRead, useRead } from './useRead';

const withoutUnset = (filters) => Object.fromEntries(Object.entries(filters).filter(([, value]) => value));

/** `{ query, totals, offline }`. Offline, the same filters run over the cases that are saved on the device. */
export function useCaseList(filters) {
  const offline = !useOnline();
  const query = usePagedRead('caseList', withoutUnset(filters), { placeholderData: keepPreviousData });
  const { data: totals } = useRead('caseCounts', withoutUnset({ ...filters, status: null, archived: null, sort: null }), {
    placeholderData: keepPreviousData,
  });
  const saved = useSavedCases(filters, offline && (!!query.data || query.failureCount > 0));
  if (saved) return { offline, query: { data: saved.cases, isPaused: true, refetch: query.refetch }, totals: { counts: saved.counts, exact: true } };
  // The last filter's cases bridge the wait for these, but must not pass for them when that fails.
  return { offline, query: query.isPlaceholderData && query.failureCount > 0 ? { ...query, data: undefined } : query, totals };
}

/** Starts from what a list already knows, so that a case opens at once. */
export function useCase(caseId) {
  const query = useRead('case', caseId, { enabled: !!caseId });
  const listed = useListedCase(caseId, !!caseId && !query.data);
  return useWithUnsent('case', { ...query, data: query.data ?? listed });
}

export const useCaseActivity = (caseId) => usePagedRead('activity', caseId);
