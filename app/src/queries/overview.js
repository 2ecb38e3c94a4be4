import { usePagedRead, useRead } from './useRead';

export const useOverview = (range, enabled) => useRead('overview', range, { enabled });

export const useDoneTasks = (filters) => usePagedRead('doneTasks', filters);
