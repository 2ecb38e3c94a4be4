import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { http } from '../services/network/http';
import { keys } from '../services/sync/keys';
import { useOnline } from './connection';
import { useWithUnsent } from './outbox';
import { joinPages, pagedQuery } from './paging';
import { useListedCase, useSavedCases } from './savedCases';

const ACTIVITY_PAGE = 15;

// Each pause in typing is a query of its own, and not worth keeping.
const listLifetime = (q) => (q ? { meta: { watches: ['case'], saved: false }, gcTime: 60_000 } : { meta: { watches: ['case'] } });

export const caseListQuery = ({ status, mine, q, sort }) => {
  const filters = { status, mine: mine || undefined, q: q || undefined, sort };
  return { queryKey: keys.caseList(filters), ...pagedQuery('/cases', filters), ...listLifetime(q) };
};

export const caseQuery = (caseId) => ({
  queryKey: keys.case(caseId),
  queryFn: ({ signal }) => http.get(`/cases/${caseId}`, undefined, { signal }),
  meta: { watches: ['case'], caseId },
});

export const caseActivityQuery = (caseId) => ({
  queryKey: keys.activity(caseId),
  ...pagedQuery(`/cases/${caseId}/activity`, { limit: ACTIVITY_PAGE }),
  meta: { watches: ['activity'], caseId },
});

/** `{ query, totals, offline }`. Offline, the same filters run over the cases that are saved on the device. */
export function useCaseList(filters) {
  const offline = !useOnline();
  const saved = useSavedCases(filters, offline);
  const query = useInfiniteQuery({ ...caseListQuery(filters), select: joinPages, placeholderData: keepPreviousData });
  const counted = { mine: filters.mine || undefined, q: filters.q || undefined };
  const { data: totals } = useQuery({
    queryKey: keys.caseCounts(counted),
    queryFn: ({ signal }) => http.get('/cases/counts', counted, { signal }),
    placeholderData: keepPreviousData,
    ...listLifetime(filters.q),
  });
  if (saved) return { offline, query: { data: saved.cases, isPaused: true, refetch: query.refetch }, totals: { counts: saved.counts, exact: true } };
  // The last filter's cases bridge the wait for these, but must not pass for them when that fails.
  return { offline, query: query.isPlaceholderData && query.failureCount > 0 ? { ...query, data: undefined } : query, totals };
}

/** Starts from what a list already knows, so that a case opens at once. */
export function useCase(caseId) {
  const query = useQuery({ ...caseQuery(caseId), enabled: !!caseId });
  const listed = useListedCase(caseId, query.isPaused && !query.data);
  const listedIsNewer = listed && (!query.data || listed.updatedAt > query.data.updatedAt);
  return useWithUnsent('case', { ...query, data: listedIsNewer ? listed : query.data });
}

export const useCaseActivity = (caseId) => useInfiniteQuery({ ...caseActivityQuery(caseId), select: joinPages });
