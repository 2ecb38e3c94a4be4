import { useMemo } from 'react';
import { keepPreviousData, useInfiniteQuery, useMutationState, useQuery } from '@tanstack/react-query';
import { http } from '../services/network/http';
import { keys } from '../services/sync/keys';
import { joinPages, pagedQuery } from './paging';

export const TASK_WRITES = ['taskWrite'];

export const caseTasksQuery = (caseId) => ({
  queryKey: keys.caseTasks(caseId),
  queryFn: ({ signal }) => http.get(`/cases/${caseId}/tasks`, undefined, { signal }),
  meta: { watches: ['task'], caseId },
});

// Rows name their case, and archiving one takes its tasks out.
const acrossCases = { watches: ['task', 'case'] };

const openTasksQuery = (filters) => ({ queryKey: keys.openTasks(filters), ...pagedQuery('/tasks', filters), meta: acrossCases });

export const myTasksQuery = openTasksQuery({ assignee: 'me' });

/**
 * Lays the writes that are on their way over what the server last said. They show at once, no refetch can hide them, and one that
 * fails vanishes by itself.
 */
function useWithWrites(query, caseId) {
  const writes = useMutationState({ filters: { mutationKey: TASK_WRITES, status: 'pending' }, select: ({ state }) => state.variables });
  const data = useMemo(() => query.data && writes.reduce((tasks, write) => write.preview(tasks, caseId), query.data), [query.data, writes, caseId]);
  return { ...query, data };
}

export const useCaseTasks = (caseId) => useWithWrites(useQuery(caseTasksQuery(caseId)), caseId);

export const useOpenTasks = (filters) => useWithWrites(useInfiniteQuery({ ...openTasksQuery(filters), select: joinPages }));

export const useWorkload = (today) =>
  useQuery({
    queryKey: keys.workload(today),
    queryFn: ({ signal }) => http.get('/tasks/workload', { today }, { signal }),
    placeholderData: keepPreviousData,
    meta: acrossCases,
  });
