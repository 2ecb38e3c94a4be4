import { usePagedRead } from './useRead';

export const useShareLinks = (caseId) => usePagedRead('shareLinks', caseId);
