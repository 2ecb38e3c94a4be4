import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { http } from '../services/network/http';
import { keys } from '../services/sync/keys';
import { useWithUnsent } from './outbox';
import { joinPages, pagedQuery } from './paging';

export const caseTasksQuery = (caseId) => ({
  queryKey: keys.caseTasks(caseId),
  queryFn: ({ signal }) => http.get(`/cases/${caseId}/tasks`, undefined, { signal }),
  meta: { watches: ['task'], caseId },
});

// Rows name their case, and archiving one takes its tasks out.
const acrossCases = { watches: ['task', 'case'] };

const openTasksQuery = (filters) => ({ queryKey: keys.openTasks(filters), ...pagedQuery('/tasks', filters), meta: acrossCases });

export const myTasksQuery = openTasksQuery({ assignee: 'me' });

export const useCaseTasks = (caseId) => useWithUnsent('task', useQuery(caseTasksQuery(caseId)), caseId);

export const useOpenTasks = (filters) => useWithUnsent('task', useInfiniteQuery({ ...openTasksQuery(filters), select: joinPages }));

export const useWorkload = (today) =>
  useQuery({
    queryKey: keys.workload(today),
    queryFn: ({ signal }) => http.get('/tasks/workload', { today }, { signal }),
    placeholderData: keepPreviousData,
    meta: acrossCases,
  });
