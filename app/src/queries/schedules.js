import { usePagedRead, useRead } from './useRead';

export const useSchedules = () => usePagedRead('schedules', {});

export const useSchedule = (scheduleId) => useRead('schedule', scheduleId, { enabled: !!scheduleId });

export const useScheduleCases = (scheduleId) => useRead('scheduleCases', scheduleId);
