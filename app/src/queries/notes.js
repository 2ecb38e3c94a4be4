import { useMemo } from 'react';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { PAGE_SIZE } from '@teamcase/domain/fields';
import { http } from '../services/network/http';
import { refreshCase } from './cases';
import { joinPages, pagedQuery, updateLists } from './paging';
import { createRecord, showResult } from './records';
import { useEveryPage } from './useEveryPage';

export const caseNotesQuery = (caseId) => ({
  queryKey: ['notes', caseId],
  ...pagedQuery(`/cases/${caseId}/notes`, { limit: PAGE_SIZE.max }),
  meta: { watches: ['note'], caseId },
});

const inOrder = (list) => joinPages(list).sort((a, b) => b.pinned - a.pinned || b.ordinal - a.ordinal);

/** All the notes of a case and its tasks, from one list, so that a task's notes are there offline too. */
export const useCaseNotes = (caseId) => useEveryPage(useInfiniteQuery({ ...caseNotesQuery(caseId), select: inOrder }));

export function useNoteActions(caseId) {
  const queryClient = useQueryClient();
  return useMemo(() => {
    const { queryKey } = caseNotesQuery(caseId);
    function change(update) {
      updateLists(queryClient, queryKey, update);
      queryClient.invalidateQueries({ queryKey });
      refreshCase(queryClient, caseId);
    }
    const without = (notes, id) => notes.filter((note) => note.id !== id);
    const unpinned = (note) => (note.pinned ? { ...note, pinned: false } : note);
    // It goes into every page, since joining the pages keeps one copy.
    const show = (note) => change((notes) => [note, ...without(note.pinned ? notes.map(unpinned) : notes, note.id)]);
    return {
      create: (id, values, taskId) => showResult(createRecord(`/cases/${caseId}/notes`, `/notes/${id}`, { id, values, extra: { taskId } }), show),
      update: ({ id, version }, changes) => showResult(http.patch(`/notes/${id}`, { ...changes, version }), show),
      remove: ({ id }) => http.delete(`/notes/${id}`).then(() => change((notes) => without(notes, id))),
    };
  }, [queryClient, caseId]);
}
