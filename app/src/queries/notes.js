import { useWithUnsent } from './outbox';
import { usePagedRead } from './useRead';

/** All the notes of a case and its tasks, from one list, so that a task's notes are there offline too. */
export const useCaseNotes = (caseId) => useWithUnsent('note', usePagedRead('notes', caseId), caseId);
