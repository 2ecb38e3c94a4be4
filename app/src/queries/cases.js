import { useMemo } from 'react';
import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { http } from '../services/network/http';
import { useOnline } from './connection';
import { forgetCases } from './deletedCases';
import { joinPages, pagedQuery, updateLists } from './paging';
import { createRecord, showResult } from './records';
import { CASE_LISTS, useListedCase, useSavedCases } from './savedCases';
import { useMember } from './session';

const ACTIVITY_PAGE = 15;

// Each pause in typing is a query of its own, and not worth keeping.
const listLifetime = (q) => (q ? { meta: { watches: ['case'], saved: false }, gcTime: 60_000 } : { meta: { watches: ['case'] } });

export const caseListQuery = ({ status, mine, q, sort }) => {
  const filters = { status, mine: mine || undefined, q: q || undefined, sort };
  return { queryKey: [...CASE_LISTS, filters], ...pagedQuery('/cases', filters), ...listLifetime(q) };
};

export const caseQuery = (caseId) => ({
  queryKey: ['case', caseId],
  queryFn: ({ signal }) => http.get(`/cases/${caseId}`, undefined, { signal }),
  meta: { watches: ['case'], caseId },
});

export const caseActivityQuery = (caseId) => ({
  queryKey: ['activity', caseId],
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
    queryKey: ['cases', 'counts', counted],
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
  return { ...query, data: listedIsNewer ? listed : query.data };
}

export const useCaseActivity = (caseId) => useInfiniteQuery({ ...caseActivityQuery(caseId), select: joinPages });

/** Marks as stale all that sums up a case. Live updates do the same, but a network may block them. */
export function refreshCase(queryClient, caseId) {
  for (const queryKey of [['cases'], ['case', caseId], ['activity', caseId], ['tasks']]) queryClient.invalidateQueries({ queryKey });
}

export function useCaseActions() {
  const queryClient = useQueryClient();
  const memberId = useMember().id;
  return useMemo(() => {
    const show = (record) => {
      queryClient.setQueryData(caseQuery(record.id).queryKey, record);
      updateLists(queryClient, CASE_LISTS, (cases) => cases.map((listed) => (listed.id === record.id ? { ...listed, ...record } : listed)));
      refreshCase(queryClient, record.id);
    };
    return {
      create: (id, { templateId, ...values }) => showResult(createRecord('/cases', `/cases/${id}`, { id, values, extra: { templateId } }), show),
      update: ({ id, version }, changes) => showResult(http.patch(`/cases/${id}`, { ...changes, version }), show),
      restore: ({ id }) => showResult(http.post(`/cases/${id}/restore`), show),
      async remove({ id }) {
        await http.delete(`/cases/${id}`);
        forgetCases(queryClient, memberId, [id]);
        queryClient.removeQueries({ predicate: ({ meta }) => meta?.caseId === id });
        refreshCase(queryClient, id);
      },
    };
  }, [queryClient, memberId]);
}
