import { http } from '../services/network/http';
import { useConfirmed } from './confirmed';
import { createRecord, showResult } from './records';

export function useNoteActions(caseId) {
  const { put, remove } = useConfirmed();
  return {
    create: (id, values, taskId) => showResult(createRecord(`/cases/${caseId}/notes`, `/notes/${id}`, { id, values, extra: { taskId } }), put.note),
    update: ({ id, version }, changes) => showResult(http.patch(`/notes/${id}`, { ...changes, version }), put.note),
    remove: (note) => http.delete(`/notes/${note.id}`).then(() => remove.note(note)),
  };
}
