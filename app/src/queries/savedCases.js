import { useEffect, useMemo, useReducer } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { caseCopies } from '../services/sync/caseLists';
import { filterSavedCases, openSearchableParts } from '../services/sync/savedSearch';
import { useMember } from './session';

const isArrival = ({ query, action }) => action?.type === 'success' && query.meta?.read;

/** A number that grows as reads arrive: after a cold start most are opened a moment after the first screen. */
export function useArrivals(enabled) {
  const queryClient = useQueryClient();
  const [arrivals, noteArrival] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    if (!enabled) return undefined;
    // Some may have arrived since this screen was drawn.
    noteArrival();
    return queryClient.getQueryCache().subscribe((event) => isArrival(event) && noteArrival());
  }, [queryClient, enabled]);
  return arrivals;
}

/** While `enabled`, the newest copy of a case that any list has, if one has. */
export function useListedCase(caseId, enabled) {
  const queryClient = useQueryClient();
  const arrivals = useArrivals(enabled);
  return useMemo(() => ({ arrivals, record: enabled ? caseCopies(queryClient).get(caseId) : undefined }), [queryClient, caseId, enabled, arrivals])
    .record;
}

/** `{ cases, counts }` for the list while offline; null while not `enabled`. */
export function useSavedCases(filters, enabled = true) {
  const queryClient = useQueryClient();
  const member = useMember();
  const arrivals = useArrivals(enabled);
  const isSearching = enabled && !!filters.q;
  useEffect(() => (isSearching ? openSearchableParts(queryClient) : undefined), [queryClient, isSearching]);
  const filtersText = JSON.stringify(filters);
  return useMemo(
    () => (enabled ? { ...filterSavedCases(queryClient, member, JSON.parse(filtersText)), arrivals } : null),
    [queryClient, member, filtersText, enabled, arrivals]
  );
}
