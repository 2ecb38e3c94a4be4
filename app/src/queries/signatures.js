import { useWithUnsent } from './outbox';
import { useRead } from './useRead';

export const useSignatures = (caseId) => useWithUnsent('signature', useRead('signatures', caseId), caseId);
