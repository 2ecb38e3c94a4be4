import { useWithUnsent } from './outbox';
import { useRead } from './useRead';

export const usePlannedTasks = (from) => useWithUnsent('task', useRead('plannedTasks', { from }));

export const useComingWork = (from) => useRead('comingWork', { from });
