import { mentionNames, mentionsIn } from '@teamcase/domain/mentions';
import { noteTextSchema } from '@teamcase/domain/notes';
import { create, destroy, edit } from '../requests';

const pathOf = ({ id }) => `/notes/${id}`;
const show = ({ put }, note) => put.note(note);
const route = ({ caseId, taskId }) => (taskId ? ['Task', { caseId, taskId }] : ['CaseDetail', { caseId, tab: 'info' }]);
const mentionFields = (mentionedAs = {}) => ({ mentionedAs, mentionedMemberIds: Object.keys(mentionedAs) });
const form = { schema: noteTextSchema, labels: { body: 'Note' }, route, show };

export const createNote = {
  ...form,
  name: 'createNote',
  offline: 'queue',
  lane: ({ caseId }) => `notes/${caseId}`,
  movable: true,
  describe: () => 'New note',
  // What is in a slot still shows in its own field.
  preview: ({ id, caseId, slot, taskId = null, values }, { savedAt }) =>
    !slot && { of: 'note', id, add: { id, caseId, taskId, ...values, body: values.body.trim(), pinned: false, createdAt: savedAt } },
  send(attempt) {
    const extra = { writtenAt: attempt.writtenAt, ...mentionFields(attempt.values.mentionedAs) };
    const add = (taskId) => create(attempt, `/cases/${attempt.caseId}/notes`, pathOf(attempt), { taskId, ...extra });
    // The notes of a deleted task pass to its case, and so does one that was still on its way.
    return add(attempt.taskId).catch((error) => (error.fields?.taskId ? add(null) : Promise.reject(error)));
  },
};

export const updateNote = {
  ...form,
  name: 'updateNote',
  offline: 'draft',
  describe: () => 'Changes to a note',
  async send(attempt) {
    const { body = '' } = attempt.values;
    const team = body.includes('@') ? await attempt.api.get('/members') : [];
    return edit(attempt, pathOf(attempt), { extra: mentionFields(mentionsIn(body, mentionNames(team))) });
  },
};

export const markNote = {
  name: 'markNote',
  describe({ values: { pinned, shared } }) {
    if (shared === undefined) return pinned ? 'Pin a note' : 'Unpin a note';
    return shared ? 'Show a note on shared pages' : 'Hide a note from shared pages';
  },
  // Only the words that the person read may be shared.
  send: (attempt) => edit({ ...attempt, strict: !!attempt.values.shared }, pathOf(attempt)),
  show,
};

export const deleteNote = {
  name: 'deleteNote',
  describe: () => 'Delete a note',
  send: (attempt) => destroy(attempt, pathOf(attempt)),
  show: ({ remove }, _note, { id, caseId }) => remove.note({ id, caseId }),
};
