import { keepPreviousData } from '@tanstack/react-query';
import { useWithUnsent } from './outbox';
import { usePagedRead, useRead } from './useRead';

export const useConfirmedTasks = (caseId) => useRead('caseTasks', caseId);

export const useCaseTasks = (caseId) => useWithUnsent('task', useConfirmedTasks(caseId), caseId);

export const useOpenTasks = (filters) => useWithUnsent('task', usePagedRead('openTasks', filters));

export const useWorkload = (today) => useRead('workload', { today }, { placeholderData: keepPreviousData });
