import { useRead } from './useRead';

/** Its data is null for a case without a checklist. */
export const useChecklist = (caseId) => useRead('checklist', caseId);
