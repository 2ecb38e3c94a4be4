import { useInfiniteQuery } from '@tanstack/react-query';
import { PAGE_SIZE } from '@teamcase/domain/fields';
import { keys } from '../services/sync/keys';
import { useWithUnsent } from './outbox';
import { joinPages, pagedQuery } from './paging';
import { useEveryPage } from './useEveryPage';

export const caseNotesQuery = (caseId) => ({
  queryKey: keys.notes(caseId),
  ...pagedQuery(`/cases/${caseId}/notes`, { limit: PAGE_SIZE.max }),
  meta: { watches: ['note'], caseId },
});

const inOrder = (list) => joinPages(list).sort((a, b) => b.pinned - a.pinned || b.ordinal - a.ordinal);

/** All the notes of a case and its tasks, from one list, so that a task's notes are there offline too. */
export const useCaseNotes = (caseId) => useWithUnsent('note', useEveryPage(useInfiniteQuery({ ...caseNotesQuery(caseId), select: inOrder })), caseId);
