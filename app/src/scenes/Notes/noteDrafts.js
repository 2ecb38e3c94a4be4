/** The screen that shows the notes of a case or of one of its tasks. */
export const notesRoute = (caseId, taskId) =>
  taskId ? { name: 'TaskEditor', params: { caseId, taskId } } : { name: 'CaseDetail', params: { caseId, tab: 'info' } };

export const editDraftKey = (noteId) => `note/${noteId}`;
